// A cell is a string, a number, a boolean, a Date at UTC, or null.
import { Refusal } from '../refusal.js';

// Excel keeps 15 significant digits of a number.
const MAX_EXACT_IDENTIFIER = 1e15 - 1;

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|NAME\?|#{2,})$/;
const PLACEHOLDER_PATTERN = /^([-–—]*|[nN]\/[aA]|NULL)$/;

// Most cells are single-spaced ASCII without a marker, and skip the cleaning.
const UNCLEAN_TEXT_PATTERN = /[^ -~]|^[ '=]| {2}| $/;

const cleanText = text =>
    text
        .normalize()
        .replace(/[\u200b\u200e\u200f\u2060\ufeff\u00ad]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^'(?=[\d=+\-@])|^="(.*)"$/, '$1');

/** Returns the cell's text without invisible characters and without the markers '007 and ="007". */
export const toCellText = cell => {
    const text = cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '#NUM!') : String(cell ?? '');
    return UNCLEAN_TEXT_PATTERN.test(text) ? cleanText(text) : text;
};

export const isBlankCell = cell => PLACEHOLDER_PATTERN.test(toCellText(cell));

/** Returns the lower-case words of a heading or a label: "Tgl. Masuk *" becomes "tgl masuk". */
export const toKeywords = cell =>
    toCellText(cell)
        .toLowerCase()
        .replace(/[^\p{L}\p{N}%]+/gu, ' ')
        .trim();

export const readText = cell => {
    const text = toCellText(cell);
    if (FORMULA_ERROR_PATTERN.test(text)) {
        throw new Refusal('cell_formula_error', { params: { text } });
    }
    if (text.includes('\ufffd')) {
        throw new Refusal('cell_encoding_damaged', { params: { text } });
    }
    return text;
};

export const readIdentifier = cell => {
    const text = readText(cell);
    const isInexactNumber =
        typeof cell === 'number' && (!Number.isInteger(cell) || cell > MAX_EXACT_IDENTIFIER);
    if (isInexactNumber || cell instanceof Date || SCIENTIFIC_NOTATION_PATTERN.test(text)) {
        throw new Refusal('cell_identifier_damaged', { params: { text } });
    }
    return text;
};
