import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createCompany, PAYSLIP_LINES, setUpServer } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee;

beforeEach(async () => {
    ({ hr, manager, employee } = await createCompany(server));
});

const publishPayslip = (lines = PAYSLIP_LINES, fields = {}) =>
    hr.post('/admin/payslips', { memberId: employee.id, period: '2026-12', lines, ...fields });

const createAdvance = () =>
    hr.post('/admin/finance', { memberId: employee.id, kind: 'advance', amount: 900, date: '2026-11-02' });
const addRepayment = (advance, amount) => [
    ...PAYSLIP_LINES,
    { label: 'Kasbon', kind: 'deduction', amount, advanceId: advance.id },
];
const getBalance = async advance => (await employee.get(`/finance/${advance.id}`)).balance;

test('the server computes the net', async () => {
    assert.equal((await publishPayslip(PAYSLIP_LINES, { net: 1 })).net, 4500);
});

test('a member has one payslip for a period', async () => {
    await publishPayslip();
    await assert.rejects(publishPayslip(), { status: 409, code: 'payslip_exists' });
});

test('the line manager cannot read a payslip or its PDF', async () => {
    const { id } = await publishPayslip();
    await assert.rejects(manager.get(`/payslips/${id}`), { status: 404 });
    await assert.rejects(manager.get(`/payslips/${id}/pdf`), { status: 404 });
});

test('a negative net needs confirmation', async () => {
    const lines = [{ label: 'Damages', kind: 'deduction', amount: 100 }];
    await assert.rejects(publishPayslip(lines), { status: 422, code: 'negative_net' });
    assert.equal((await publishPayslip(lines, { confirmNegativeNet: true })).net, -100);
});

test('a repayment line cannot exceed the balance', async () => {
    await assert.rejects(
        publishPayslip(addRepayment(await createAdvance(), 901)),
        error => 'lines.2.amount' in error.fields,
    );
});

test('a revision corrects the advance repayment', async () => {
    const advance = await createAdvance();
    const { id } = await publishPayslip(addRepayment(advance, 800));
    assert.equal(await getBalance(advance), 100);
    await hr.post(`/admin/payslips/${id}/revise`, {
        lines: addRepayment(advance, 300),
        reason: 'Wrong instalment',
    });
    assert.equal(await getBalance(advance), 600);
});

test('a revision keeps the replaced figures for HR', async () => {
    const { id } = await publishPayslip();
    const { net, revisions } = await hr.post(`/admin/payslips/${id}/revise`, {
        lines: [PAYSLIP_LINES[0]],
        reason: 'No tax due',
    });
    assert.deepEqual([net, revisions[0].net, revisions[0].reason], [5000, 4500, 'No tax due']);
});

test('a retraction restores the advance', async () => {
    const advance = await createAdvance();
    const { id } = await publishPayslip(addRepayment(advance, 300));
    await hr.post(`/admin/payslips/${id}/retract`, { reason: 'Wrong person' });
    assert.equal(await getBalance(advance), 900);
});

test('a retracted payslip is hidden from its member and frees the period', async () => {
    const { id } = await publishPayslip();
    await hr.post(`/admin/payslips/${id}/retract`, { reason: 'Wrong person' });
    await assert.rejects(employee.get(`/payslips/${id}`), { status: 404 });
    const replacement = await publishPayslip();
    assert.deepEqual(
        (await employee.listItems('/payslips')).map(payslip => payslip.id),
        [replacement.id],
    );
});

test('a long payslip is a PDF of several pages with an embedded font', async () => {
    const lines = Array.from({ length: 60 }, (_, index) => ({
        label: `Allowance ${index}`,
        kind: 'earning',
        amount: 1,
    }));
    const { id } = await publishPayslip(lines);
    const pdf = (await employee.get(`/payslips/${id}/pdf`)).toString('latin1');
    assert.equal(pdf.match(/\/Type \/Page\n/g).length, 3);
    assert.match(pdf, /PlusJakartaSans[\s\S]*\/FontFile2/);
});
