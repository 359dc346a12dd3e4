import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createCompany, OVERTIME, setUpServer } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee, id;

beforeEach(async () => {
    ({ hr, manager, employee } = await createCompany(server));
    id = randomUUID();
});

const saveOvertime = (client, payload, draft = false) =>
    client.post('/requests', { id, type: 'overtime', payload, draft });

test('submitting twice with one id makes one request', async () => {
    assert.deepEqual(await saveOvertime(employee, OVERTIME), await saveOvertime(employee, OVERTIME));
    assert.equal((await manager.listItems('/notifications')).length, 1);
});

test('a submitted id with another payload is refused', async () => {
    await saveOvertime(employee, OVERTIME);
    await assert.rejects(saveOvertime(employee, { ...OVERTIME, endTime: '18:00' }), { status: 409 });
});

test("another member's draft id is refused", async () => {
    await saveOvertime(employee, {}, true);
    await assert.rejects(saveOvertime(manager, OVERTIME), { status: 409 });
});

test('an incomplete draft is saved but cannot be submitted', async () => {
    assert.equal((await saveOvertime(employee, { date: '2027-01-12' }, true)).status, 'draft');
    await assert.rejects(
        employee.post(`/requests/${id}/submit`),
        error => 'payload.startTime' in error.fields,
    );
});

test('a draft is replaced and then submitted', async () => {
    await saveOvertime(employee, {}, true);
    await saveOvertime(employee, OVERTIME, true);
    const { status, payload } = await employee.post(`/requests/${id}/submit`);
    assert.deepEqual([status, payload], ['pending', OVERTIME]);
});

test('a draft stays private, also once it is withdrawn', async () => {
    await saveOvertime(employee, OVERTIME, true);
    await assert.rejects(hr.get(`/requests/${id}`), { status: 404 });
    await employee.post(`/requests/${id}/withdraw`);
    await assert.rejects(hr.get(`/requests/${id}`), { status: 404 });
    assert.deepEqual(await hr.listItems('/admin/requests'), []);
});

test("a withdrawn request leaves the approver's inbox", async () => {
    await saveOvertime(employee, OVERTIME);
    await employee.post(`/requests/${id}/withdraw`);
    assert.deepEqual(await manager.listItems('/steps'), []);
});

test('approved overtime cannot be withdrawn', async () => {
    await manager.decideRequest(await saveOvertime(employee, OVERTIME));
    await assert.rejects(employee.post(`/requests/${id}/withdraw`), { status: 409 });
});

test('the list filters by type and status', async () => {
    await saveOvertime(employee, OVERTIME);
    await employee.post('/requests', { type: 'overtime', payload: {}, draft: true });
    await employee.post('/requests', { type: 'travel', payload: {}, draft: true });
    assert.deepEqual(
        (await employee.listItems('/requests?type=overtime&status=pending')).map(request => request.id),
        [id],
    );
});

test('a request type that HR turned off is refused', async () => {
    await hr.put('/admin/request-types/overtime', { enabled: false });
    await assert.rejects(saveOvertime(employee, OVERTIME), { status: 422, code: 'request_type_disabled' });
});

test('remote work is off until HR turns it on', async () => {
    const payload = { startDate: '2027-01-12', endDate: '2027-01-12', reason: 'Flooded road' };
    await assert.rejects(employee.submitRequest('remote_work', payload), { code: 'request_type_disabled' });
});
