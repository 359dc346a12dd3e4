// Orders of events that random races meet too rarely, forced with database locks.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildLeave, createCompany, PAYSLIP_LINES, setUpServer, toJakartaInstant } from '../setup.js';
import { holdLock, PAUSE_COMMITS_SQL, waitForBlockedSessions } from './support/database.js';

const server = await setUpServer({ environment: { DATABASE_POOL_SIZE: '4' } });
const { db } = server;

let hr, manager, employee, annualLeave;

beforeEach(async () => {
    ({ hr, manager, employee, annualLeave } = await createCompany(server));
});

const toOutcome = call =>
    call.then(
        () => 'accepted',
        error => error.code,
    );

/** Starts `sendSecond` while `sendFirst` is about to commit, and returns both outcomes. */
const overlapCalls = async (sendFirst, sendSecond) => {
    const releaseLock = await holdLock(db, PAUSE_COMMITS_SQL);
    const firstOutcome = toOutcome(sendFirst());
    await waitForBlockedSessions(db, 1);
    const secondOutcome = toOutcome(sendSecond());
    await waitForBlockedSessions(db, 2);
    await releaseLock();
    return Promise.all([firstOutcome, secondOutcome]);
};

test('a holiday declared during a clock-in applies to its record', async () => {
    const tap = { deviceTime: toJakartaInstant('2027-01-11 09:00'), withinRadius: null };
    await overlapCalls(
        () => employee.post('/attendance/clock', tap),
        () => hr.post('/admin/holidays', { date: '2027-01-11', name: 'Flood' }),
    );
    const [record] = await employee.listItems('/attendance');
    assert.equal(record.workingDay, false);
});

test('an adjustment cannot remove the days that an approval is charging', async () => {
    const request = await employee.submitRequest('leave', buildLeave(annualLeave, '2027-02-01'));
    const adjustment = {
        memberId: employee.id,
        leaveTypeId: annualLeave.id,
        year: 2027,
        days: -12,
        reason: 'Unpaid year',
    };
    const outcomes = await overlapCalls(
        () => manager.decideRequest(request),
        () => hr.post('/admin/leave-adjustments', adjustment),
    );
    assert.deepEqual(outcomes, ['accepted', 'quota_below_used']);
});

test('two HR admins cannot both step down', async () => {
    await hr.patch(`/admin/members/${manager.id}`, { role: 'hr_admin' });
    const outcomes = await overlapCalls(
        () => hr.patch(`/admin/members/${hr.id}`, { role: 'employee' }),
        () => manager.patch(`/admin/members/${manager.id}`, { role: 'employee' }),
    );
    assert.deepEqual(outcomes, ['accepted', 'last_hr_admin']);
});

test('an import of employee numbers does not deadlock with an announcement', async () => {
    const rows = [employee, manager, hr].map(
        ({ member }, index) => `${member.name},${member.email},N${index}`,
    );
    const sheet = ['Name,Email,Employee No', ...rows].join('\n');
    const outcomes = await overlapCalls(
        () => hr.post('/admin/announcements', { title: 'Welcome', body: 'Selamat datang.' }),
        () => hr.uploadFile(sheet, 'people.csv', '/admin/imports/people?commit=true'),
    );
    assert.deepEqual(outcomes, ['accepted', 'accepted']);
});

test('an advance created during a payslip revision does not deadlock a repayment', async () => {
    const entry = { memberId: employee.id, date: '2027-01-11' };
    const { id: advanceId } = await hr.post('/admin/finance', { ...entry, kind: 'advance', amount: 1000 });
    const repayment = { kind: 'deduction', amount: 100, advanceId };
    const lines = [...PAYSLIP_LINES, { ...repayment, label: 'Instalment' }];
    const payslip = await hr.post('/admin/payslips', { memberId: employee.id, period: '2026-12', lines });

    const releaseLock = await holdLock(
        db,
        `select from financial_records where kind = 'deduction' for update`,
    );
    const revisionOutcome = toOutcome(
        hr.post(`/admin/payslips/${payslip.id}/revise`, { lines, reason: 'Tax' }),
    );
    await waitForBlockedSessions(db, 1);
    const newAdvance = await hr.post('/admin/finance', { ...entry, kind: 'advance', amount: 1000 });
    // The lowest id puts the new advance first in any order of row locks.
    await db('financialRecords')
        .where({ id: newAdvance.id })
        .update({ id: '00000000-0000-4000-8000-000000000000' });
    const repaymentOutcome = toOutcome(hr.post('/admin/finance', { ...entry, ...repayment }));
    await waitForBlockedSessions(db, 2);
    await releaseLock();

    assert.deepEqual(await Promise.all([revisionOutcome, repaymentOutcome]), ['accepted', 'accepted']);
});
