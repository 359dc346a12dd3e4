import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    buildLeave,
    createCompany,
    createOrg,
    OFFICE,
    setUpServer,
    toJakartaInstant,
    TRAVEL,
} from '../setup.js';

const server = await setUpServer();

const sendTap = (client, wallTime, { withinRadius = null, intent, source } = {}) =>
    client.post(
        '/attendance/clock',
        { deviceTime: toJakartaInstant(wallTime), withinRadius },
        { ...(intent && { 'X-Clock-Intent': intent }), ...(source && { 'X-Clock-Source': source }) },
    );

const tapAt = (client, wallTime, options) => {
    server.setTime(wallTime);
    return sendTap(client, wallTime, options);
};

for (const [time, expectedStatus] of [
    ['08:10:00.999', 'present'],
    ['08:10:01', 'late'],
]) {
    test(`a clock-in at ${time} is ${expectedStatus}`, async () => {
        assert.equal((await tapAt(await createOrg(server), `2027-01-12 ${time}`)).status, expectedStatus);
    });
}

test("the organization's time zone decides the month", async () => {
    const hr = await createOrg(server);
    await tapAt(hr, '2027-02-01 06:30');
    assert.deepEqual(
        (await hr.listItems('/attendance?month=2027-02')).map(({ date }) => date),
        ['2027-02-01'],
    );
});

test('outside the radius a clock-in is refused and makes no record', async () => {
    const hr = await createOrg(server, OFFICE);
    for (const withinRadius of [false, null]) {
        await assert.rejects(tapAt(hr, '2027-01-12 08:00', { withinRadius }), {
            status: 422,
            code: 'outside_radius',
        });
    }
    assert.deepEqual(await hr.listItems('/attendance'), []);
});

test('the radius does not limit a clock-out', async () => {
    const hr = await createOrg(server, OFFICE);
    await tapAt(hr, '2027-01-12 08:00', { withinRadius: true });
    assert.ok((await tapAt(hr, '2027-01-12 17:00', { withinRadius: false })).clockOut);
});

test('without a radius withinRadius is stored as null', async () => {
    assert.equal(
        (await tapAt(await createOrg(server), '2027-01-12 08:00', { withinRadius: true })).withinRadius,
        null,
    );
});

test('a tap with coordinates is refused', async () => {
    const hr = await createOrg(server);
    const tap = hr.post('/attendance/clock', {
        deviceTime: server.clock.now(),
        withinRadius: true,
        latitude: -6.2,
    });
    await assert.rejects(tap, { status: 422, fields: { latitude: 'This field is not accepted.' } });
});

test('a second clock-in returns the record unchanged', async () => {
    const hr = await createOrg(server);
    const record = await tapAt(hr, '2027-01-12 08:00', { intent: 'in' });
    assert.deepEqual(await tapAt(hr, '2027-01-12 08:30', { intent: 'in' }), record);
});

test('a clock-out that repeats the recorded time returns the record unchanged', async () => {
    const hr = await createOrg(server);
    await tapAt(hr, '2027-01-12 08:00');
    const record = await tapAt(hr, '2027-01-12 17:00', { intent: 'out' });
    assert.deepEqual(await sendTap(hr, '2027-01-12 17:00', { intent: 'out', source: 'queue' }), record);
});

test('a clock-out without an open record never becomes a clock-in', async () => {
    await assert.rejects(tapAt(await createOrg(server), '2027-01-12 17:00', { intent: 'out' }), {
        code: 'not_clocked_in',
    });
});

test('without an intent, a tap within 5 seconds is a repeat', async () => {
    const hr = await createOrg(server);
    await tapAt(hr, '2027-01-12 08:00:00');
    assert.equal((await tapAt(hr, '2027-01-12 08:00:05')).clockOut, null);
});

test('without an intent, a third tap is refused', async () => {
    const hr = await createOrg(server);
    await tapAt(hr, '2027-01-12 08:00');
    await tapAt(hr, '2027-01-12 17:00');
    await assert.rejects(tapAt(hr, '2027-01-12 18:00'), { status: 409, code: 'day_complete' });
});

test('a clock-out closes the record until 3 hours before the next shift', async () => {
    const hr = await createOrg(server);
    await tapAt(hr, '2027-01-12 08:00');
    assert.equal((await tapAt(hr, '2027-01-13 04:59')).date, '2027-01-12');
});

test('after the deadline the record is flagged and Home has no record for today', async () => {
    const hr = await createOrg(server);
    await tapAt(hr, '2027-01-12 08:00');
    server.setTime('2027-01-13 05:00');
    assert.equal((await hr.listItems('/attendance'))[0].missingClockOut, true);
    assert.equal((await hr.get('/home')).today, null);
});

test('Home returns the same record as the clock', async () => {
    const hr = await createOrg(server);
    const record = await tapAt(hr, '2027-01-12 08:00');
    assert.deepEqual((await hr.get('/home')).today, record);
});

test('a queued tap keeps its device time and is marked synced late', async () => {
    const record = await sendTap(await createOrg(server), '2027-01-11 07:55', { source: 'queue' });
    assert.deepEqual(
        [record.clockIn, record.status, record.syncedLate],
        [toJakartaInstant('2027-01-11 07:55'), 'present', true],
    );
});

for (const [description, wallTime, source, code] of [
    ['a live tap over 2 minutes behind', '2027-01-11 08:57', 'live', 'device_clock_wrong'],
    ['a queued tap over 2 minutes ahead', '2027-01-11 09:03', 'queue', 'device_clock_wrong'],
    ['a tap over 31 days old', '2026-12-10 08:00', 'queue', 'tap_too_old'],
]) {
    test(`${description} is refused`, async () => {
        await assert.rejects(sendTap(await createOrg(server), wallTime, { source }), { status: 422, code });
    });
}

test('a late clock-in on a date with approved leave is present', async () => {
    const { manager, employee, annualLeave } = await createCompany(server);
    const halfDay = buildLeave(annualLeave, '2027-01-12', '2027-01-12', { halfDay: true });
    await manager.decideRequest(await employee.submitRequest('leave', halfDay));
    assert.equal((await tapAt(employee, '2027-01-12 13:00')).status, 'present');
});

test('approved travel waives the radius only once remote work is turned on', async () => {
    const { hr, manager, employee } = await createCompany(server, OFFICE);
    await manager.decideRequest(await employee.submitRequest('travel', TRAVEL));
    await assert.rejects(tapAt(employee, '2027-01-12 08:00'), { code: 'outside_radius' });
    await hr.put('/admin/request-types/remote_work', { enabled: true });
    assert.equal((await tapAt(employee, '2027-01-12 08:00')).radiusWaiver, 'travel');
});

test('approved remote work waives the radius on its dates only', async () => {
    const { hr, manager, employee } = await createCompany(server, OFFICE);
    await hr.put('/admin/request-types/remote_work', { enabled: true });
    const remoteWork = { startDate: '2027-01-12', endDate: '2027-01-12', reason: 'Flooded road' };
    await manager.decideRequest(await employee.submitRequest('remote_work', remoteWork));
    assert.equal((await tapAt(employee, '2027-01-12 08:00')).radiusWaiver, 'remote_work');
    await assert.rejects(tapAt(employee, '2027-01-13 08:00'), { code: 'outside_radius' });
});
