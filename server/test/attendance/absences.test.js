import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLeave, createCompany, createOrg, setUpServer, TRAVEL } from '../setup.js';

const server = await setUpServer();

const markAbsencesAt = wallTime => {
    server.setTime(wallTime);
    return server.runJob('markAbsences');
};

const listAbsentDates = async (client, memberId = client.id) =>
    (await client.listItems(`/attendance?month=2027-01&memberId=${memberId}`))
        .filter(({ status }) => status === 'absent')
        .map(({ date }) => date);

test('missed days are caught up, without the joining day, holidays, rest days or today', async () => {
    const hr = await createOrg(server);
    await hr.post('/admin/holidays', { date: '2027-01-14', name: 'Company outing' });
    await markAbsencesAt('2027-01-18 23:00');
    assert.deepEqual(await listAbsentDates(hr), ['2027-01-12', '2027-01-13', '2027-01-15']);
});

test('a night shift is not absent while a clock-in can still belong to it', async () => {
    const hr = await createOrg(server, { workStart: '22:00', workEnd: '06:00' });
    await markAbsencesAt('2027-01-13 13:59');
    assert.deepEqual(await listAbsentDates(hr), []);
    await markAbsencesAt('2027-01-13 14:00');
    assert.deepEqual(await listAbsentDates(hr), ['2027-01-12']);
});

test('an inactive member is not marked absent', async () => {
    const { hr, employee } = await createCompany(server);
    await hr.patch(`/admin/members/${employee.id}`, { active: false });
    await markAbsencesAt('2027-01-14 09:00');
    assert.deepEqual(await listAbsentDates(hr, employee.id), []);
});

test('approved travel prevents an absence', async () => {
    const hr = await createOrg(server);
    await hr.submitRequest('travel', TRAVEL);
    await markAbsencesAt('2027-01-14 09:00');
    assert.deepEqual(await listAbsentDates(hr), []);
});

const REPLACEMENTS = {
    'a late sync': hr => hr.post('/attendance/clock', { deviceTime: '2027-01-12T08:00:00+07:00' }),
    'approved travel': hr => hr.submitRequest('travel', TRAVEL),
    'approved leave': async hr =>
        hr.submitRequest('leave', buildLeave((await hr.listItems('/leave-types'))[0], '2027-01-12')),
    'a holiday': hr => hr.post('/admin/holidays', { date: '2027-01-12', name: 'Flood' }),
    'a correction': hr =>
        hr.put(`/admin/attendance/${hr.id}/2027-01-12`, {
            clockIn: '08:00',
            clockOut: null,
            reason: 'Forgot',
        }),
};

for (const [description, replaceAbsence] of Object.entries(REPLACEMENTS)) {
    test(`${description} replaces an absence`, async () => {
        const hr = await createOrg(server);
        await markAbsencesAt('2027-01-13 09:00');
        assert.deepEqual(await listAbsentDates(hr), ['2027-01-12']);
        await replaceAbsence(hr);
        assert.deepEqual(await listAbsentDates(hr), []);
    });
}
