import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildLeave, createCompany, getAnnualBalance, setUpServer, signInAgain } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee, annualLeave;

beforeEach(async () => {
    ({ hr, manager, employee, annualLeave } = await createCompany(server));
});

const takeTenDays = async () =>
    manager.decideRequest(
        await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-18', '2027-01-29')),
    );
const changePolicy = changes => hr.patch(`/admin/leave-types/${annualLeave.id}`, changes);
const adjustQuota = days =>
    hr.post('/admin/leave-adjustments', {
        memberId: employee.id,
        leaveTypeId: annualLeave.id,
        year: 2027,
        days,
        reason: 'Long service',
    });

test('a new quota leaves past years alone', async () => {
    await changePolicy({ annualQuota: 15 });
    const balances = await Promise.all([2026, 2027, 2028].map(year => getAnnualBalance(employee, year)));
    assert.deepEqual(
        balances.map(({ quota }) => quota),
        [12, 15, 15],
    );
});

test('a quota below what someone has used is refused', async () => {
    await takeTenDays();
    await assert.rejects(changePolicy({ annualQuota: 9 }), { status: 422, code: 'quota_below_used' });
});

test('an adjustment below what the member has used is refused', async () => {
    await takeTenDays();
    await assert.rejects(adjustQuota(-2.5), { code: 'quota_below_used' });
});

test('the ledger lines add up to the balance', async () => {
    await takeTenDays();
    await adjustQuota(1.5);
    const { lines, remaining } = await employee.get(`/leave-balances/${annualLeave.id}`);
    assert.deepEqual(
        lines.map(({ kind, days }) => [kind, days]),
        [
            ['quota', 12],
            ['taken', -10],
            ['adjustment', 1.5],
        ],
    );
    assert.equal(remaining, 3.5);
});

test('pro-rating applies in the year of joining', async () => {
    await hr.patch(`/admin/members/${employee.id}`, { joinDate: '2027-04-15' });
    await changePolicy({ prorated: true });
    assert.deepEqual(
        [(await getAnnualBalance(employee)).quota, (await getAnnualBalance(employee, 2028)).quota],
        [9, 12],
    );
});

test('a join date that would pro-rate the quota below what is used is refused', async () => {
    await takeTenDays();
    await changePolicy({ prorated: true });
    await assert.rejects(hr.patch(`/admin/members/${employee.id}`, { joinDate: '2027-06-01' }), {
        code: 'quota_below_used',
    });
});

test('unused days carry over up to the cap, and lapse after the expiry date', async () => {
    await changePolicy({ carryOverCap: 5, carryOverExpiry: '03-31' });
    server.setTime('2028-03-31 23:00');
    const client = await signInAgain(employee);
    assert.equal((await getAnnualBalance(client, 2028)).remaining, 17);
    server.setTime('2028-04-01 00:00');
    assert.equal((await getAnnualBalance(client, 2028)).remaining, 12);
});

test('nothing carries over from a year before the organization used Rekan', async () => {
    await changePolicy({ carryOverCap: 5 });
    assert.equal((await getAnnualBalance(employee)).quota, 12);
});
