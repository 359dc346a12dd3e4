import { PassThrough } from 'node:stream';
import { SHEET_MIME_TYPES } from '@rekan/rules/spreadsheets';
import Papa from 'papaparse';
import { FileReply } from '../http/fileReply.js';
import { iterateChunks } from './chunks.js';

// Without it Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const XLSX_ROWS_PER_CHUNK = 200;

const COLUMN_TYPES = {
    text: { numFmt: '@', minWidth: 24 },
    date: { numFmt: 'yyyy-mm-dd', minWidth: 12 },
    money: { numFmt: '#,##0.00', minWidth: 18 },
    number: { numFmt: 'General', minWidth: 10 },
};

const listValues = (columns, item) => columns.map(column => column.getValue(item) ?? null);

async function* generateCsv({ columns, batches }) {
    const toLines = rows => `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
    yield BYTE_ORDER_MARK + toLines([columns.map(({ heading }) => heading)]);
    for await (const items of batches) {
        yield toLines(items.map(item => listValues(columns, item)));
    }
}

// XLSX reads "_x0041_" as "A", and ExcelJS does not escape it.
const escapeXlsxValue = value =>
    typeof value === 'string' ? value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : value;

const fillWorkbook = async (workbook, output, { title, columns, batches }) => {
    const sheet = workbook.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = columns.map(({ heading, type }) => ({
        header: heading,
        width: Math.max(COLUMN_TYPES[type].minWidth, heading.length + 2),
        style: { numFmt: COLUMN_TYPES[type].numFmt },
    }));
    sheet.getRow(1).font = { bold: true };
    const toCell = (value, index) =>
        value && columns[index].type === 'date' ? new Date(value) : escapeXlsxValue(value);

    for await (const items of batches) {
        if (output.destroyed) {
            return;
        }
        for await (const chunk of iterateChunks(items, XLSX_ROWS_PER_CHUNK)) {
            chunk.forEach(item => sheet.addRow(listValues(columns, item).map(toCell)).commit());
        }
    }
    await workbook.commit();
};

const createXlsxContent = async table => {
    // Loaded on first use, because it adds to the start-up time and memory of every process.
    const { default: ExcelJS } = await import('exceljs');
    const output = new PassThrough();
    // Without shared strings ExcelJS stores text as formula results, which SheetJS unescapes twice.
    const options = { stream: output, useStyles: true, useSharedStrings: true };
    const workbook = new ExcelJS.stream.xlsx.WorkbookWriter(options);
    fillWorkbook(workbook, output, table).catch(error => output.destroy(error));
    return output;
};

/**
 * Streams `table` ({title, columns, batches}) as a download in `format`. A column is {heading, type,
 * getValue(item)} with a key of COLUMN_TYPES, and `batches` is an iterable, or an async one, of arrays of items.
 */
export const createSheetReply = async (table, format, name = table.title) =>
    new FileReply({
        name,
        mime: SHEET_MIME_TYPES[format],
        content: format === 'csv' ? generateCsv(table) : await createXlsxContent(table),
    });
