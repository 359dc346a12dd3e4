import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getDueInstalment, planInstalments } from '../src/finance.js';
import { formatMoney } from '../src/format.js';
import { MAX_AMOUNT } from '../src/limits.js';
import { fromCents, sumAmounts, toCents } from '../src/money.js';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

const amounts = fc.integer({ min: 1, max: toCents(MAX_AMOUNT) }).map(fromCents);
const monthCounts = fc.integer({ min: 1, max: 12 });

test('0.10 + 0.20 is 0.30', () => {
    assert.equal(sumAmounts([0.1, 0.2]), 0.3);
});

test('the last instalment takes the rest', () => {
    assert.deepEqual(planInstalments(2_000_000, 3), [666_666, 666_666, 666_668]);
});

test('paying what is due each month clears any advance in time', () => {
    fc.assert(
        fc.property(amounts, monthCounts, (amount, repaymentMonths) => {
            let balance = amount;
            for (let month = 0; month < repaymentMonths; month += 1) {
                balance = sumAmounts([balance, -getDueInstalment({ amount, balance, repaymentMonths })]);
            }
            assert.equal(balance, 0);
        }),
    );
});

test('after a partial repayment the rest of that instalment is due', () => {
    assert.equal(getDueInstalment({ amount: 900, balance: 800, repaymentMonths: 3 }), 200);
});

test("amounts are grouped in the reader's language", () => {
    assert.equal(formatMoney(2_000_000, 'IDR', 'id'), 'Rp\u00a02.000.000');
    assert.equal(formatMoney(-1250.5, 'USD', 'en'), '−USD\u00a01,250.50');
});
