import { Refusal } from '@rekan/rules/refusal';
import { MAX_HEADING_ROW, MAX_SHEET_ROWS } from '@rekan/rules/spreadsheets';
import chardet from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { readWorkbook } from './workbook.js';

// Formats that are not XLSX are listed too, so that they are refused instead of being decoded as text.
const BINARY_EXTENSIONS = ['xlsx', 'xlsm', 'zip', 'cfb', 'ods', 'docx', 'pdf', 'jpg', 'png'];

// Papa Parse prefers the earlier delimiter, and commas also occur in amounts. Excel hides a "sep=" line.
const CSV_OPTIONS = { delimitersToGuess: ['\t', ';', '|', ','], comments: 'sep=' };

const readCsv = bytes => {
    const text = iconv.decode(bytes, chardet.detect(bytes)).replace(/\r\n?/g, '\n');
    const { delimiter } = Papa.parse(text, { ...CSV_OPTIONS, preview: 1, skipEmptyLines: 'greedy' }).meta;
    const rows = [];
    let rowNumber = 0;
    const addRow = ({ data: cells, errors }) => {
        rowNumber += 1;
        if (errors.length > 0) {
            throw new Refusal('sheet_quote_unclosed', { params: { row: String(rowNumber) } });
        }
        if (rowNumber <= MAX_HEADING_ROW + MAX_SHEET_ROWS) {
            rows.push(cells);
        } else if (cells.some(Boolean)) {
            throw new Refusal('sheet_too_many_rows', { params: { maximum: MAX_SHEET_ROWS } });
        }
    };
    Papa.parse(text, { ...CSV_OPTIONS, delimiter, step: addRow });
    return [{ name: null, rows }];
};

/** Returns one {name, rows} for each sheet of an XLSX or CSV file. Empty rows keep their index. */
export const readSheets = async bytes => {
    try {
        const fileType = await fileTypeFromBuffer(bytes);
        return BINARY_EXTENSIONS.includes(fileType?.ext) ? readWorkbook(bytes) : readCsv(bytes);
    } catch (error) {
        throw error instanceof Refusal ? error : new Refusal('sheet_unreadable');
    }
};
