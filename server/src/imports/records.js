import { readDate } from '@rekan/rules/cells/dates';
import { isNumberCell, readNumber } from '@rekan/rules/cells/numbers';
import { isBlankCell, readIdentifier, readText, toCellText, toKeywords } from '@rekan/rules/cells/text';
import { Refusal } from '@rekan/rules/refusal';
import { createParseOptions } from '@rekan/rules/validation';
import { checkTotalRows } from './totals.js';

const CELL_READERS = { text: readText, identifier: readIdentifier, date: readDate, number: readNumber };

const TOTAL_LABEL_PATTERN = /^(grand |sub ?)?(totals?|jumlah|jml)\b/;

const isTotalLabel = cell => typeof cell === 'string' && TOTAL_LABEL_PATTERN.test(toKeywords(cell));

/** Returns "record", "total", or "note" for a section title, a footnote or a signature. */
const classifyRow = (cells, filledColumns, layout) => {
    const isIdentifier = ({ target, index }) =>
        ['employeeNo', 'email'].includes(target) &&
        (toCellText(cells[index]).includes('@') || !isTotalLabel(cells[index])) &&
        (filledColumns.length > 1 || !toCellText(cells[index]).includes(' '));
    if (filledColumns.some(isIdentifier)) {
        return 'record';
    }
    if (cells.some(isTotalLabel)) {
        return 'total';
    }
    const isData = ({ type, target, index }) =>
        type === 'number'
            ? isNumberCell(cells[index], layout.unitPattern)
            : layout.dataTargets.includes(target);
    return filledColumns.some(isData) ? 'record' : 'note';
};

const createCellReader = ({ unitPattern }, language, issues) => {
    const parseOptions = createParseOptions(language);
    return (cell, location, schema) => {
        const { type, format } = location.column;
        try {
            const value = CELL_READERS[type](cell, format, unitPattern);
            const result = schema?.safeParse(value, parseOptions) ?? { data: value };
            if (result.error) {
                issues.addError(location, 'invalid_value', { message: result.error.issues[0].message });
            }
            return result.data;
        } catch (error) {
            if (!(error instanceof Refusal)) {
                throw error;
            }
            issues.addError(location, error.code, error.params);
            return undefined;
        }
    };
};

/**
 * Reads the rows of `table` as records {rowNumber, fields, numbers, isValid}, and checks its total rows.
 * `fields` holds text and dates by target, and `numbers` holds numbers by column index. Both omit blank cells.
 */
export const readRecords = (table, columns, { layout, language, issues }) => {
    const readCell = createCellReader(layout, language, issues);
    const importedColumns = columns
        .filter(({ target }) => layout.targets.has(target))
        .map(column => ({ ...column, ...layout.targets.get(column.target) }));

    const readRow = ({ rowNumber, cells }, filledColumns) => {
        const record = { rowNumber, fields: {}, numbers: {}, isValid: true };
        for (const column of filledColumns) {
            const value = readCell(cells[column.index], { rowNumber, column }, column.schema);
            if (value === undefined) {
                record.isValid = false;
            } else if (column.type === 'number') {
                record.numbers[column.index] = value;
            } else {
                record.fields[column.target] = value;
            }
        }
        return record;
    };

    const records = [];
    const totalRows = [];
    for (const row of table.rows) {
        const { rowNumber, cells } = row;
        const filledColumns = importedColumns.filter(({ index }) => !isBlankCell(cells[index]));
        const rowKind = classifyRow(cells, filledColumns, layout);
        if (!cells.slice(table.headings.length).every(isBlankCell)) {
            issues.addError({ rowNumber }, 'row_too_long');
        } else if (rowKind === 'record') {
            records.push(readRow(row, filledColumns));
        } else if (rowKind === 'total') {
            // A total may exceed the limit for one value, so it is read without the column's schema.
            const numberColumns = filledColumns.filter(({ type }) => type === 'number');
            totalRows.push(
                readRow(
                    row,
                    numberColumns.map(({ schema, ...column }) => column),
                ),
            );
        } else {
            issues.addWarning({ rowNumber }, 'row_skipped', {
                text: toCellText(cells.map(toCellText).join(' ')),
            });
        }
    }
    if (!issues.hasErrors) {
        checkTotalRows(records, totalRows, importedColumns, issues);
    }
    return records;
};
