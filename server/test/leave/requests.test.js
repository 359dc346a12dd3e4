import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
    buildLeave,
    createCompany,
    getAnnualBalance,
    listNotificationKinds,
    PDF_BYTES,
    setUpServer,
} from '../setup.js';

const server = await setUpServer();

let manager, employee, annualLeave, sickLeave;

beforeEach(async () => {
    ({ manager, employee, annualLeave, sickLeave } = await createCompany(server));
});

const submitLeave = (...dates) => employee.submitRequest('leave', buildLeave(annualLeave, ...dates));
const takeLeave = async (...dates) => manager.decideRequest(await submitLeave(...dates));

test('weekends and holidays are not counted', async () => {
    assert.equal((await submitLeave('2027-03-05', '2027-03-12')).details.days, 3);
});

test('a request for zero days is refused', async () => {
    await assert.rejects(submitLeave('2027-01-16', '2027-01-17'), { status: 422, code: 'no_working_days' });
});

test('a date holds two halves and no more', async () => {
    const submitHalf = () => submitLeave('2027-01-18', '2027-01-18', { halfDay: true });
    await submitHalf();
    await submitHalf();
    await assert.rejects(submitHalf(), { code: 'leave_overlap' });
});

test('dates beyond next year are refused', async () => {
    await assert.rejects(submitLeave('2029-01-02'), { code: 'leave_year_out_of_range' });
});

test('pending days are shown but not used', async () => {
    await submitLeave('2027-01-18', '2027-01-19');
    const { used, pending, remaining } = await getAnnualBalance(employee);
    assert.deepEqual({ used, pending, remaining }, { used: 0, pending: 2, remaining: 12 });
});

test('each day is charged to its own year', async () => {
    await takeLeave('2026-12-30', '2027-01-04');
    assert.deepEqual(
        [(await getAnnualBalance(employee, 2026)).used, (await getAnnualBalance(employee)).used],
        [2, 1],
    );
});

test('a request over the remaining quota is refused with the balance', async () => {
    await takeLeave('2027-01-18', '2027-01-29');
    await assert.rejects(submitLeave('2027-02-01', '2027-02-03'), {
        status: 422,
        fields: { 'payload.endDate': 'Not enough leave balance in 2027: 3 requested, 2 left.' },
    });
});

test('a final approval that the balance cannot cover leaves the request pending', async () => {
    const request = await submitLeave('2027-02-01', '2027-02-03');
    await takeLeave('2027-01-18', '2027-01-29');
    await assert.rejects(manager.decideRequest(request), { code: 'insufficient_balance' });
    assert.equal((await employee.get(`/requests/${request.id}`)).status, 'pending');
});

test('sick leave needs an attachment', async () => {
    const submitSickLeave = fields =>
        employee.submitRequest('leave', buildLeave(sickLeave, '2027-01-08', '2027-01-08', fields));
    await assert.rejects(submitSickLeave(), { code: 'leave_attachment_required' });
    const note = await employee.uploadFile(PDF_BYTES, 'note.pdf');
    assert.equal((await submitSickLeave({ attachmentId: note.id })).attachments[0].id, note.id);
});

test('approved leave is listed in attendance', async () => {
    await takeLeave('2027-01-18');
    const [{ date, status }] = await employee.listItems('/attendance?month=2027-01');
    assert.deepEqual([date, status], ['2027-01-18', 'on_leave']);
});

test('withdrawing approved leave returns its days once', async () => {
    const { id } = await takeLeave('2027-01-12', '2027-01-13');
    await employee.post(`/requests/${id}/withdraw`);
    await assert.rejects(employee.post(`/requests/${id}/withdraw`), { status: 409 });
    assert.equal((await getAnnualBalance(employee)).remaining, 12);
    assert.deepEqual(await employee.listItems('/attendance'), []);
});

test('withdrawing approved leave tells its approvers', async () => {
    const { id } = await takeLeave('2027-01-12');
    await employee.post(`/requests/${id}/withdraw`);
    assert.deepEqual(await listNotificationKinds(manager), ['request_withdrawn', 'step_waiting']);
});

test('approved leave cannot be withdrawn on its first day', async () => {
    const { id } = await takeLeave('2027-01-12');
    server.setTime('2027-01-12 00:00');
    await assert.rejects(employee.post(`/requests/${id}/withdraw`), {
        status: 409,
        code: 'leave_already_started',
    });
});

test('the approver sees the balance after the leave', async () => {
    const { id } = await submitLeave('2027-01-18', '2027-01-20');
    const { insights } = await manager.get(`/requests/${id}`);
    assert.deepEqual(insights.balances, [{ year: 2027, remaining: 12, remainingAfter: 9 }]);
});
