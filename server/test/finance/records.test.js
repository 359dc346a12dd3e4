import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createCompany, listNotificationKinds, setUpServer } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee;

beforeEach(async () => {
    ({ hr, manager, employee } = await createCompany(server));
});

const addEntry = (kind, amount, fields, headers) =>
    hr.post(
        '/admin/finance',
        { memberId: employee.id, kind, amount, date: '2027-01-11', ...fields },
        headers,
    );

const addBill = (approver = manager) =>
    hr.post('/admin/bills', {
        vendor: 'PLN',
        amount: 1250.5,
        currency: 'USD',
        description: 'Power',
        approverId: approver.id,
    });

test('a deduction that names an advance lowers its balance', async () => {
    const advance = await addEntry('advance', 2_000_000, { repaymentMonths: 3 });
    await addEntry('deduction', 666_666, { advanceId: advance.id });
    const { balance, dueInstalment, repayments } = await employee.get(`/finance/${advance.id}`);
    assert.deepEqual([balance, dueInstalment, repayments.length], [1_333_334, 666_666, 1]);
});

test("an advance's balance never goes below zero", async () => {
    const advance = await addEntry('advance', 100);
    await assert.rejects(addEntry('deduction', 100.01, { advanceId: advance.id }), {
        code: 'repayment_exceeds_balance',
    });
});

test("a deduction cannot repay another member's advance", async () => {
    const advance = await addEntry('advance', 100, { memberId: manager.id });
    await assert.rejects(addEntry('deduction', 50, { advanceId: advance.id }), { code: 'unknown_advance' });
});

test('a reimbursement is marked paid once', async () => {
    const { id } = await addEntry('reimbursement', 75_000);
    assert.equal((await hr.post(`/admin/finance/${id}/pay`)).balance, 0);
    await assert.rejects(hr.post(`/admin/finance/${id}/pay`), { status: 409 });
});

test('open balances in different currencies are not added', async () => {
    await addEntry('advance', 100);
    await hr.patch('/admin/org', { currency: 'USD' });
    await addEntry('advance', 5);
    const { openBalances } = await hr.get('/admin/finance?open=true');
    assert.deepEqual(
        openBalances.map(({ currency, balance }) => [currency, balance]),
        [
            ['IDR', 100],
            ['USD', 5],
        ],
    );
});

test('a retry with the same Idempotency-Key makes one record', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    assert.deepEqual(
        await addEntry('advance', 100, {}, headers),
        await addEntry('advance', 100, {}, headers),
    );
    assert.equal((await employee.listItems('/finance')).length, 1);
});

test("a bill's approver needs the approver or HR admin role", async () => {
    await assert.rejects(addBill(employee), { status: 422, code: 'bill_approver_invalid' });
});

test('only the named approver decides a bill', async () => {
    const { id } = await addBill();
    await assert.rejects(hr.post(`/bills/${id}/decision`, { decision: 'authorized' }), { status: 403 });
});

test('a bill is decided once', async () => {
    const { id } = await addBill();
    await manager.post(`/bills/${id}/decision`, { decision: 'authorized' });
    await assert.rejects(manager.post(`/bills/${id}/decision`, { decision: 'declined' }), { status: 409 });
});

test('a bill notifies its approver, and the decision notifies HR', async () => {
    const { id } = await addBill();
    await manager.post(`/bills/${id}/decision`, { decision: 'declined' });
    assert.deepEqual(
        [await listNotificationKinds(manager), await listNotificationKinds(hr)],
        [['bill_waiting'], ['bill_declined']],
    );
});

test("deactivation moves the approver's bills to the HR admins", async () => {
    const { id } = await addBill();
    await hr.patch(`/admin/members/${manager.id}`, { active: false });
    assert.equal((await hr.get('/home')).pending.bills, 1);
    assert.equal((await hr.post(`/bills/${id}/decision`, { decision: 'authorized' })).approverId, hr.id);
});
