import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DATE_FORMATS, detectDateFormat, parseDate } from '../src/cells/dates.js';
import {
    createCurrencyPattern,
    detectNumberFormat,
    NUMBER_FORMATS,
    parseNumber,
    readNumber,
} from '../src/cells/numbers.js';
import { readIdentifier } from '../src/cells/text.js';
import { addDaysToDate } from '../src/dates.js';
import { formatDate, formatMoney, formatNumber } from '../src/format.js';
import { LANGUAGES } from '../src/language.js';
import { fromCents } from '../src/money.js';

const RUPIAH = createCurrencyPattern('IDR');

const amounts = fc.integer({ min: -1e13, max: 1e13 }).map(fromCents);
const dates = fc.nat(17_000).map(dayCount => addDaysToDate('2000-01-01', dayCount));
const languages = fc.constantFrom(...LANGUAGES);

const checkProperty = (...args) => fc.assert(fc.property(...args), { seed: 20270111, numRuns: 300 });

const readColumn = cells =>
    cells.map(cell => readNumber(cell, detectNumberFormat(cells, RUPIAH).format, RUPIAH));

test("a column of amounts in either language's notation reads back exactly", () => {
    checkProperty(fc.array(amounts), languages, (values, language) => {
        assert.deepEqual(readColumn(values.map(value => formatMoney(value, 'IDR', language))), values);
    });
});

test('the wrong number format refuses an amount and never changes it', () => {
    checkProperty(amounts, languages, fc.constantFrom(...NUMBER_FORMATS), (value, language, format) => {
        assert.ok([value, null].includes(parseNumber(formatNumber(value, language), format, RUPIAH)));
    });
});

for (const [text, expected] of [
    ['Rp 2.000.000,00', 2_000_000],
    ['2,000,000.00', 2_000_000],
    ['Rp. 6.000.000,-', 6_000_000],
    ['IDR 2 000 000', 2_000_000],
    ['(Rp 500.000,-)', -500_000],
    ['500-', -500],
    ['Rp -', 0],
    ['3E+00', 3],
    ['4.512345E+06', 4_512_345],
    ['0.30000000000000004', 0.1 + 0.2],
]) {
    test(`"${text}" is ${expected}`, () => assert.deepEqual(readColumn([text]), [expected]));
}

for (const text of ['1.00.000', '4500.000', '5 juta', '10%', '4.5E+06', '$5', 'Rp']) {
    test(`"${text}" is not an amount`, () =>
        assert.throws(() => readColumn([text]), { code: 'cell_not_number' }));
}

test('a day-first date reads back in every usual spelling', () => {
    const patterns = fc.constantFrom(
        'dd/MM/yyyy',
        'd-M-yy',
        'd.M.yyyy',
        'd MMM yyyy',
        'dd-MMM-yy',
        'EEEE, d MMMM yyyy',
        'MMMM d, yyyy',
        'yyyy/MM/dd',
        'yyyyMMdd',
        'yyyy-MM-dd HH:mm:ss',
    );
    checkProperty(dates, languages, patterns, (date, language, pattern) => {
        assert.equal(parseDate(formatDate(date, language, pattern), 'day_first'), date);
    });
});

test('any cell is either a calendar date or null', () => {
    const cells = fc.oneof(
        fc.string(),
        fc.double(),
        fc.date(),
        fc.stringMatching(/^\d{1,4}[-/]\d{1,2}[-/]\d{1,4}$/),
    );
    checkProperty(cells, fc.constantFrom(...DATE_FORMATS), (cell, format) => {
        const date = parseDate(cell, format);
        assert.ok(date === null || new Date(date).toISOString().startsWith(date));
    });
});

test("Excel's serial number is a date", () => assert.equal(parseDate(43694, 'day_first'), '2019-08-17'));

test('30 February is not a date', () => assert.equal(parseDate('30/02/2027', 'day_first'), null));

test('one date that fits only one order decides the column', () => {
    assert.deepEqual(detectDateFormat(['03/02/2021', '08/17/2019']), {
        format: 'month_first',
        isAssumed: false,
    });
    assert.deepEqual(detectDateFormat(['03/02/2021', '17/08/2019']), {
        format: 'day_first',
        isAssumed: false,
    });
    assert.deepEqual(detectDateFormat(['03/02/2021']), { format: 'day_first', isAssumed: true });
});

test('an identifier keeps every digit, with or without a text marker', () => {
    checkProperty(fc.stringMatching(/^\d{1,20}$/), digits => {
        assert.deepEqual([digits, `'${digits}`, `="${digits}"`].map(readIdentifier), [
            digits,
            digits,
            digits,
        ]);
    });
});

test('an identifier that Excel converted is refused', () => {
    for (const cell of ['6,11203E+15', '6.11203E+15', '1E+15', 6112030405060700, 1.5, new Date(0)]) {
        assert.throws(() => readIdentifier(cell), { code: 'cell_identifier_damaged' }, String(cell));
    }
});
