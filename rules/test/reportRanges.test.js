import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCutOffRange, shiftRange } from '../src/reportRanges.js';

test('a cut-off range contains the given date', () => {
    assert.deepEqual(getCutOffRange('2027-01-20', 21), { from: '2026-12-21', to: '2027-01-20' });
    assert.deepEqual(getCutOffRange('2027-01-21', 21), { from: '2027-01-21', to: '2027-02-20' });
});

test('a month-long range moves by a month', () => {
    assert.deepEqual(shiftRange({ from: '2027-01-01', to: '2027-01-31' }, 1), {
        from: '2027-02-01',
        to: '2027-02-28',
    });
    assert.deepEqual(shiftRange({ from: '2027-02-26', to: '2027-03-25' }, -1), {
        from: '2027-01-26',
        to: '2027-02-25',
    });
});

test('any other range moves by its own length', () => {
    assert.deepEqual(shiftRange({ from: '2027-01-04', to: '2027-01-10' }, 1), {
        from: '2027-01-11',
        to: '2027-01-17',
    });
});
