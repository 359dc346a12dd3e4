import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { buildLeave, createCompany, NIGHT_WORKPLACE, OVERTIME, setUpServer } from '../setup.js';

const server = await setUpServer();

const RANGE = 'from=2026-12-21&to=2027-01-20';

let hr, manager, employee, annualLeave;

beforeEach(async () => {
    ({ hr, manager, employee, annualLeave } = await createCompany(server));
});

const listRows = (filters = '') => hr.listItems(`/admin/reports/attendance?${RANGE}&${filters}`);
const listNames = async filters => (await listRows(filters)).map(({ name }) => name);
const loadEmployeeRow = async () => (await listRows()).find(({ memberId }) => memberId === employee.id);

const clockAt = (wallTime, headers) => {
    server.setTime(wallTime);
    return employee.post('/attendance/clock', { deviceTime: server.clock.now() }, headers);
};

test('lateness counts on working days only', async () => {
    await clockAt('2027-01-15 08:25');
    await clockAt('2027-01-16 10:00');
    const { daysPresent, daysLate, minutesLate } = await loadEmployeeRow();
    assert.deepEqual(
        { daysPresent, daysLate, minutesLate },
        { daysPresent: 2, daysLate: 1, minutesLate: 25 },
    );
});

test('the range includes its last date and no later one', async () => {
    await clockAt('2027-01-20 08:00');
    await clockAt('2027-01-21 08:00');
    assert.equal((await loadEmployeeRow()).daysPresent, 1);
});

test('a record that can still be closed is not a missing clock-out', async () => {
    await clockAt('2027-01-12 08:00');
    await clockAt('2027-01-13 08:00');
    assert.equal((await loadEmployeeRow()).missingClockOuts, 1);
});

test('a queued tap counts as synced late', async () => {
    await clockAt('2027-01-12 08:00', { 'X-Clock-Source': 'queue' });
    assert.equal((await loadEmployeeRow()).syncedLateRecords, 1);
});

test('leave counts its approved days inside the range, by type', async () => {
    for (const payload of [
        buildLeave(annualLeave, '2027-01-19', '2027-01-22'),
        buildLeave(annualLeave, '2027-01-13', '2027-01-13', { halfDay: true }),
    ]) {
        await manager.decideRequest(await employee.submitRequest('leave', payload));
    }
    await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-14'));
    assert.deepEqual(
        (await loadEmployeeRow()).leave.map(({ name, days }) => [name, days]),
        [
            ['Annual leave', 2.5],
            ['Sick leave', 0],
        ],
    );
});

test('approved overtime is split by working day and rest day', async () => {
    for (const payload of [OVERTIME, { ...OVERTIME, date: '2027-01-16', endTime: '18:30' }]) {
        await manager.decideRequest(await employee.submitRequest('overtime', payload));
    }
    await employee.submitRequest('overtime', { ...OVERTIME, date: '2027-01-13' });
    const { workingDayOvertimeHours, restDayOvertimeHours } = await loadEmployeeRow();
    assert.deepEqual([workingDayOvertimeHours, restDayOvertimeHours], [2, 1.5]);
});

test('absences count in the report and in the trend', async () => {
    await clockAt('2027-01-12 08:30');
    server.setTime('2027-01-14 09:00');
    await server.runJob('markAbsences');
    assert.equal((await loadEmployeeRow()).daysAbsent, 1);
    assert.deepEqual((await hr.get('/admin/reports/attendance-trend?from=2027-01-12&to=2027-01-14')).days, [
        { date: '2027-01-12', onTime: 0, late: 1, absent: 2, onLeave: 0 },
        { date: '2027-01-13', onTime: 0, late: 0, absent: 3, onLeave: 0 },
        { date: '2027-01-14', onTime: 0, late: 0, absent: 0, onLeave: 0 },
    ]);
});

test('a deactivated member is listed only with a record in the range', async () => {
    await clockAt('2027-01-12 08:00');
    await hr.patch(`/admin/members/${employee.id}`, { active: false });
    await hr.patch(`/admin/members/${manager.id}`, { active: false });
    assert.deepEqual(await listNames(), ['Eka Lestari', 'Hana Pratiwi']);
});

test('the report filters by department, by workplace and by the main office', async () => {
    const workplace = await hr.post('/admin/workplaces', NIGHT_WORKPLACE);
    await hr.patch(`/admin/members/${manager.id}`, { workplaceId: workplace.id });
    assert.deepEqual(await listNames('department=Finance'), ['Eka Lestari']);
    assert.deepEqual(await listNames(`workplaceId=${workplace.id}`), ['Maman Suherman']);
    assert.deepEqual(await listNames(`workplaceId=${hr.org.id}`), ['Eka Lestari', 'Hana Pratiwi']);
});

test('the list is paged', async () => {
    const { nextCursor } = await hr.get(`/admin/reports/attendance?${RANGE}&limit=2`);
    assert.deepEqual(await listNames(`cursor=${nextCursor}`), ['Maman Suherman']);
});

test('an invalid range, filter or format is refused', async () => {
    for (const query of [
        '',
        'from=x&to=y',
        'from=2027-01-02&to=2027-01-01',
        'from=2025-01-01&to=2027-01-01',
        `${RANGE}&format=pdf`,
        `${RANGE}&department=Legal`,
        `${RANGE}&workplaceId=${randomUUID()}`,
    ]) {
        await assert.rejects(hr.get(`/admin/reports/attendance?${query}`), { status: 422 }, query);
    }
});
