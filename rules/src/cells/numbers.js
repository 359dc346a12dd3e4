import { Refusal } from '../refusal.js';
import { detectFormat } from './formats.js';
import { readText, toCellText } from './text.js';

// Exactly three decimals are refused, so that "250.000" is never read as 250.
const NUMBER_SYNTAX = {
    decimal_comma: {
        pattern: /^(\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d{1,2}|\d{4,}))?$/,
        example: '2.000.000,50',
    },
    decimal_point: {
        pattern: /^(\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d{1,2}|\d{4,}))?$/,
        example: '2,000,000.50',
    },
};

export const NUMBER_FORMATS = Object.keys(NUMBER_SYNTAX);

const NEGATIVE_PATTERN = /^\((.*)\)$|^[-−–](.+)$|^(.+)-$/;
const EXPONENT_PATTERN = /^-?\d[.,]?(\d*)E\+?(\d+)$/i;
const SINGLE_GROUP_PATTERN = /^\D*\d{1,3}[.,]\d{3}\D*$/;

const CURRENCY_SYMBOLS = {
    IDR: 'rp',
    USD: '(?:us)?\\$',
    SGD: 's?\\$',
    AUD: 'a?\\$',
    MYR: 'rm',
    EUR: '€',
    GBP: '£',
};

export const DAY_UNIT_PATTERN = /days?|hari/i;

/** Matches only the code and symbol of `currency`, so that an amount in another currency is refused. */
export const createCurrencyPattern = currency =>
    new RegExp(`(?:${currency}|${CURRENCY_SYMBOLS[currency] ?? currency})\\.?`, 'i');

/** Returns the cell's number, or null if it is not a number in `format`. A lone dash is 0. */
export const parseNumber = (cell, format, unitPattern) => {
    if (typeof cell === 'number') {
        return Number.isFinite(cell) ? cell : null;
    }
    const text = toCellText(cell)
        .replace(unitPattern, '')
        .trim()
        .replace(/[.,]-+(?=\)?$)|^\+/, '');
    if (/^[-–—]$/.test(text)) {
        return 0;
    }
    const exponentMatch = text.match(EXPONENT_PATTERN);
    if (exponentMatch) {
        // A narrow column shows 4,512,345 as 4.5E+06, so the notation must spell out every whole digit.
        return exponentMatch[1].length >= Number(exponentMatch[2]) ? Number(text.replace(',', '.')) : null;
    }
    const negatedText = text.match(NEGATIVE_PATTERN)?.slice(1).find(Boolean);
    const match = (negatedText ?? text).trim().match(NUMBER_SYNTAX[format].pattern);
    if (!match) {
        return null;
    }
    const magnitude = Number(`${match[1].replace(/\D/g, '')}.${match[2] ?? 0}`);
    return negatedText ? 0 - magnitude : magnitude;
};

export const isNumberCell = (cell, unitPattern) =>
    NUMBER_FORMATS.some(format => parseNumber(cell, format, unitPattern) !== null);

/**
 * Returns {format, isAssumed}. `format` is null for a column without separators, and is assumed when the only
 * evidence is a value such as "1.250".
 */
export const detectNumberFormat = (cells, unitPattern) => {
    const separatedCells = cells.filter(cell => typeof cell === 'string' && /\d[.,]\d/.test(cell));
    if (separatedCells.length === 0) {
        return { format: null, isAssumed: false };
    }
    const { format } = detectFormat(separatedCells, NUMBER_FORMATS, (cell, candidate) =>
        parseNumber(cell, candidate, unitPattern),
    );
    return { format, isAssumed: separatedCells.every(cell => SINGLE_GROUP_PATTERN.test(cell)) };
};

export const readNumber = (cell, columnFormat, unitPattern) => {
    const format = columnFormat ?? NUMBER_FORMATS[0];
    const value = parseNumber(cell, format, unitPattern);
    if (value === null) {
        const params = { text: readText(cell), example: NUMBER_SYNTAX[format].example };
        throw new Refusal('cell_not_number', { params });
    }
    return value;
};
