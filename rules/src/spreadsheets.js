import { CSV_MIME, XLSX_MIME } from './files.js';

export const SHEET_MIME_TYPES = { xlsx: XLSX_MIME, csv: CSV_MIME };
export const SHEET_FORMATS = Object.keys(SHEET_MIME_TYPES);

export const MAX_SHEET_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
export const MAX_SHEET_ROWS = 50_000;
export const MAX_SHEET_COLUMNS = 200;
export const MAX_SHEET_CELLS = 2_000_000;
/** The heading row is searched for in this many rows from the top. */
export const MAX_HEADING_ROW = 50;
