import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompany, listNotificationKinds, setUpServer, toJakartaInstant } from '../setup.js';

const server = await setUpServer();

const DATE = '2027-01-08';

const correctRecord = ({ hr, employee }, clockIn, clockOut) =>
    hr.put(`/admin/attendance/${employee.id}/${DATE}`, { clockIn, clockOut, reason: 'Gate log' });

const sendQueuedTap = (client, intent, time, date = DATE) =>
    client.post(
        '/attendance/clock',
        { deviceTime: toJakartaInstant(`${date} ${time}`) },
        { 'X-Clock-Intent': intent, 'X-Clock-Source': 'queue' },
    );

test('a correction recomputes the status and audits the old values', async () => {
    const company = await createCompany(server);
    await sendQueuedTap(company.employee, 'in', '08:30');
    const record = await correctRecord(company, toJakartaInstant(`${DATE} 08:00`), null);
    const [{ before, after, reason }] = await company.hr.listItems(`/admin/audit?refId=${record.id}`);
    assert.deepEqual([before.status, after.status, reason], ['late', 'present', 'Gate log']);
});

test('a correction notifies the member', async () => {
    const company = await createCompany(server);
    await correctRecord(company, '08:00', '17:00');
    assert.deepEqual(await listNotificationKinds(company.employee), ['attendance_corrected']);
});

test('repeating the displayed clock-in keeps its seconds and its lateness', async () => {
    const company = await createCompany(server);
    await sendQueuedTap(company.employee, 'in', '08:10:30');
    assert.equal((await correctRecord(company, '08:10', '17:00')).status, 'late');
});

test('a corrected clock-in wins over a queued one', async () => {
    const company = await createCompany(server);
    const record = await correctRecord(company, '08:00', null);
    assert.deepEqual(await sendQueuedTap(company.employee, 'in', '08:30'), record);
});

test('a queued clock-out fills the one that a correction left empty', async () => {
    const company = await createCompany(server);
    await correctRecord(company, '08:00', null);
    assert.equal(
        (await sendQueuedTap(company.employee, 'out', '17:05')).clockOut,
        toJakartaInstant(`${DATE} 17:05`),
    );
});

test('a corrected clock-out before the clock-in is refused', async () => {
    await assert.rejects(correctRecord(await createCompany(server), '09:00', '08:00'), {
        code: 'clock_out_before_clock_in',
    });
});

test('a corrected clock-in on another day is refused', async () => {
    const correction = correctRecord(await createCompany(server), toJakartaInstant('2027-01-06 08:00'), null);
    await assert.rejects(correction, { code: 'time_outside_date' });
});

test('an approved attendance fix sets its time and keeps the other', async () => {
    const { manager, employee } = await createCompany(server);
    const { clockIn } = await sendQueuedTap(employee, 'in', '08:00');
    const fix = { date: DATE, clockIn: null, clockOut: '17:30', reason: 'I forgot to clock out' };
    await manager.decideRequest(await employee.submitRequest('attendance_fix', fix));
    const [record] = await employee.listItems('/attendance');
    assert.deepEqual(
        [record.clockIn, record.clockOut, record.correctedBy],
        [clockIn, toJakartaInstant(`${DATE} 17:30`), manager.id],
    );
});

test("HR's Today board counts everyone", async () => {
    const { hr, manager, employee } = await createCompany(server);
    await sendQueuedTap(manager, 'in', '07:50', '2027-01-11');
    await sendQueuedTap(employee, 'in', '08:30', '2027-01-11');
    assert.deepEqual((await hr.get('/attendance/today')).counts, {
        present: 1,
        late: 1,
        on_leave: 0,
        not_in: 1,
        day_off: 0,
    });
});

test("a manager's Today board lists only their reports", async () => {
    const { manager, employee } = await createCompany(server);
    assert.deepEqual(
        (await manager.listItems('/attendance/today?status=not_in')).map(({ id }) => id),
        [employee.id],
    );
});
