import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDaysToDate } from '../src/dates.js';
import { computeBalance, findLeaveShortage, toTakenEntry } from '../src/leaveBalance.js';

const POLICY = { year: 0, annualQuota: 12, prorated: false, carryOverCap: 5, carryOverExpiry: '03-31' };

const buildAccount = (...leaveDays) => ({
    policies: [POLICY],
    firstYear: 2026,
    entries: leaveDays.map(toTakenEntry),
});

test('leave before the expiry date uses the carried days first', () => {
    const { expired, remaining } = computeBalance(
        buildAccount({ date: '2027-03-01', portion: 3 }),
        2027,
        '2027-04-01',
    );
    assert.deepEqual({ expired, remaining }, { expired: 2, remaining: 12 });
});

test('carried days cannot be booked for a date after their expiry', () => {
    const shortage = findLeaveShortage(buildAccount(), [{ date: '2027-06-01', portion: 13 }], '2027-01-11');
    assert.deepEqual(shortage, { year: 2027, days: 13, remaining: 12 });
});

test('leave filed late for last year lowers the carry-over', () => {
    assert.equal(
        computeBalance(buildAccount({ date: '2026-12-01', portion: 10 }), 2027, '2027-01-11').carried,
        2,
    );
});

test('days that were carried over and used cannot be used again for last year', () => {
    const account = buildAccount({ date: '2027-02-01', portion: 17 });
    assert.deepEqual(findLeaveShortage(account, [{ date: '2026-12-01', portion: 8 }], '2027-03-01'), {
        year: 2026,
        days: 8,
        remaining: 7,
    });
});

test('accepted leave never makes used pass the quota, on any later date', () => {
    const leaveDays = fc.record({
        date: fc.integer({ min: 0, max: 3 * 365 }).map(offset => addDaysToDate('2026-01-01', offset)),
        portion: fc.integer({ min: 1, max: 16 }).map(halves => halves / 2),
    });
    fc.assert(
        fc.property(fc.array(leaveDays, { minLength: 10, maxLength: 30 }), requestedDays => {
            const account = buildAccount();
            for (const day of requestedDays) {
                if (!findLeaveShortage(account, [day], '2027-01-11')) {
                    account.entries.push(toTakenEntry(day));
                }
            }
            for (const today of ['2027-01-11', '2027-04-01', '2028-01-01', '2028-12-31']) {
                assert.ok(
                    [2026, 2027, 2028].every(year => computeBalance(account, year, today).remaining >= 0),
                );
            }
        }),
        { seed: 2027 },
    );
});
