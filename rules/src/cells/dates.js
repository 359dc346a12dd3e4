import { Refusal } from '../refusal.js';
import { DAY_MS } from '../timeZones.js';
import { detectFormat } from './formats.js';
import { readText, toCellText } from './text.js';

const DATE_EXAMPLES = { day_first: '31/12/2026', month_first: '12/31/2026' };

export const DATE_FORMATS = Object.keys(DATE_EXAMPLES);

const MONTH_NAMES = [
    'jan january januari',
    'feb february februari peb pebruari',
    'mar march maret mrt',
    'apr april',
    'may mei',
    'jun june juni',
    'jul july juli',
    'aug august agustus agu agt ags agst agust',
    'sep sept september',
    'oct october okt oktober',
    'nov november nop nopember',
    'dec december des desember',
].map(names => names.split(' '));

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const TWO_DIGIT_YEAR_PIVOT = 50;

const EXCEL_SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const WEEKDAY_PATTERN =
    /^([a-z]+day|mon|tue|wed|thu|fri|sat|sun|senin|selasa|rabu|kamis|jum'?at|sabtu|minggu),? /;
const TIME_PATTERN = /[ t]\d{1,2}[:.]\d{2}([:.]\d{2}(\.\d+)?)? ?([ap]m|z|[+-]\d{2}:?\d{2})?$/;
const ORDER_DEPENDENT_PATTERN = /^\d{1,2}[-/. ]+\d{1,2}[-/. ]+\d{2}/;

const isMonthName = part => /^[a-z]/.test(part);

const toMonthNumber = part =>
    isMonthName(part) ? MONTH_NAMES.findIndex(names => names.includes(part)) + 1 : Number(part);

const toFullYear = part =>
    part.length === 2 ? `${Number(part) < TWO_DIGIT_YEAR_PIVOT ? 20 : 19}${part}` : part;

/** Returns [year, month, day]. */
const orderParts = ([first, second, third], format) => {
    if (/^\d{4}$/.test(first)) {
        return [first, second, third];
    }
    const isMonthFirst = isMonthName(first) || (format === 'month_first' && !isMonthName(second));
    return isMonthFirst ? [third, first, second] : [third, second, first];
};

/** Returns the cell's date as "YYYY-MM-DD", or null if it is not a date in `format`. */
export const parseDate = (cell, format) => {
    const text = toCellText(cell).toLowerCase();
    if (EXCEL_SERIAL_PATTERN.test(text)) {
        return toCellText(new Date(EXCEL_EPOCH_MS + parseInt(text, 10) * DAY_MS));
    }
    const parts = text
        .replace(WEEKDAY_PATTERN, '')
        .replace(TIME_PATTERN, '')
        .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
        .replace(/(\d)(st|nd|rd|th)\b/, '$1')
        .match(/\d+|[a-z]+/g);
    if (parts?.length !== 3) {
        return null;
    }
    const [year, month, day] = orderParts(parts, format);
    const date = [toFullYear(year), toMonthNumber(month), day]
        .map(part => String(part).padStart(2, '0'))
        .join('-');
    // The Date constructor rolls 30 February over into March, which the comparison detects.
    return toCellText(new Date(`${date}T00:00:00Z`)) === date ? date : null;
};

/** Returns {format, isAssumed}. `format` is null when no cell depends on the order of day and month. */
export const detectDateFormat = cells => {
    const numericCells = cells.filter(cell => ORDER_DEPENDENT_PATTERN.test(toCellText(cell)));
    return numericCells.length > 0
        ? detectFormat(numericCells, DATE_FORMATS, parseDate)
        : { format: null, isAssumed: false };
};

export const readDate = (cell, columnFormat) => {
    const format = columnFormat ?? DATE_FORMATS[0];
    const date = parseDate(cell, format);
    if (date === null) {
        throw new Refusal('cell_not_date', {
            params: { text: readText(cell), example: DATE_EXAMPLES[format] },
        });
    }
    return date;
};
