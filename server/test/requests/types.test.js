import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ADVANCE, createCompany, OVERTIME, setUpServer, TRAVEL, TWO_STEP_CHAIN } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee;

beforeEach(async () => {
    ({ hr, manager, employee } = await createCompany(server));
});

const submitOvertime = fields => employee.submitRequest('overtime', { ...OVERTIME, ...fields });
const approveNew = async (type, payload) =>
    manager.decideRequest(await employee.submitRequest(type, payload));

const buildReimbursement = travelRequestId => ({
    purpose: 'Client visit',
    items: [
        { date: '2027-01-08', label: 'Parking', amount: 0.1 },
        { date: '2027-01-08', label: 'Toll', amount: 0.2 },
    ],
    travelRequestId,
});

test("overtime is limited to 4 hours over the date's requests", async () => {
    await submitOvertime();
    await submitOvertime({ startTime: '19:00', endTime: '21:00' });
    await assert.rejects(submitOvertime({ startTime: '21:00', endTime: '21:01' }), {
        code: 'overtime_too_long',
    });
});

test('overlapping overtime is refused', async () => {
    await submitOvertime();
    await assert.rejects(submitOvertime({ startTime: '18:30', endTime: '19:30' }), {
        code: 'overtime_overlap',
    });
});

test("the approver sees the week's overtime", async () => {
    await submitOvertime({ date: '2027-01-10' });
    await submitOvertime({ date: '2027-01-17' });
    const { id } = await submitOvertime();
    assert.equal((await manager.get(`/requests/${id}`)).insights.weekMinutes, 240);
});

test('approved travel creates no financial record', async () => {
    await approveNew('travel', TRAVEL);
    assert.deepEqual(await employee.listItems('/finance'), []);
});

test('an approved advance creates a record whose balance is the amount', async () => {
    const { id } = await approveNew('advance', ADVANCE);
    const [{ kind, balance, linkedRequestId }] = await employee.listItems('/finance');
    assert.deepEqual([kind, balance, linkedRequestId], ['advance', 2_000_000, id]);
});

test('an approver sees what the requester owes only while deciding', async () => {
    const decidedRequest = await approveNew('advance', ADVANCE);
    const { id } = await employee.submitRequest('advance', ADVANCE);
    assert.equal((await manager.get(`/requests/${id}`)).insights.owed[0].balance, 2_000_000);
    assert.deepEqual((await manager.get(`/requests/${decidedRequest.id}`)).insights, {});
});

test('an approver who has decided no longer sees what the requester owes', async () => {
    await hr.put('/admin/chains/advance', TWO_STEP_CHAIN);
    const { id } = await manager.decideRequest(await employee.submitRequest('advance', ADVANCE));
    assert.deepEqual((await manager.get(`/requests/${id}`)).insights, {});
});

for (const [field, value] of [
    ['amount', 0],
    ['amount', 0.001],
    ['repaymentMonths', 13],
    ['repaymentMonths', 1.5],
]) {
    test(`an advance with ${field} ${value} is refused`, async () => {
        await assert.rejects(
            employee.submitRequest('advance', { ...ADVANCE, [field]: value }),
            error => `payload.${field}` in error.fields,
        );
    });
}

test('an approved reimbursement creates a record of the exact total', async () => {
    await approveNew('reimbursement', buildReimbursement());
    const [{ kind, balance }] = await employee.listItems('/finance');
    assert.deepEqual([kind, balance], ['reimbursement', 0.3]);
});

test("a reimbursement is shown against its trip's estimate", async () => {
    const trip = await approveNew('travel', TRAVEL);
    const { id } = await employee.submitRequest('reimbursement', buildReimbursement(trip.id));
    const { insights } = await manager.get(`/requests/${id}`);
    assert.deepEqual(insights.trip, {
        destination: 'Surabaya',
        estimatedCost: 3_000_000,
        claimed: 0.3,
        currency: 'IDR',
    });
});

test('a reimbursement cannot name a trip that is not approved', async () => {
    const trip = await employee.submitRequest('travel', TRAVEL);
    await assert.rejects(employee.submitRequest('reimbursement', buildReimbursement(trip.id)), {
        code: 'unknown_trip',
    });
});
