import { isBlankCell, toCellText } from '@rekan/rules/cells/text';
import { Refusal } from '@rekan/rules/refusal';
import {
    MAX_HEADING_ROW,
    MAX_SHEET_CELLS,
    MAX_SHEET_COLUMNS,
    MAX_SHEET_ROWS,
} from '@rekan/rules/spreadsheets';
import { maxBy } from 'es-toolkit';
import { findPersonField, IDENTITY_FIELDS } from './headings.js';

const isFilled = cell => !isBlankCell(cell);

const namesIdentity = heading => IDENTITY_FIELDS.includes(findPersonField(heading));

/** A row scores one for each heading that `layout` recognizes. Naming a person's identity outweighs those. */
const scoreHeadingRow = (cells, layout) => {
    const headings = cells.slice(0, MAX_SHEET_COLUMNS).filter(isFilled).map(toCellText);
    const identityScore = headings.some(namesIdentity) ? MAX_SHEET_COLUMNS : 0;
    const recognizedCount = headings.filter(layout.recognizesHeading).length;
    return headings.length > 1 ? recognizedCount + identityScore : 0;
};

const findHeadingRow = (sheet, layout) => {
    const candidates = sheet.rows
        .slice(0, MAX_HEADING_ROW)
        .map((cells, index) => ({ sheet, headingRow: index + 1, score: scoreHeadingRow(cells, layout) }));
    return maxBy(candidates, ({ score }) => score);
};

/** Whether `cells` divide merged `headings`, as "BPJS" and "Koperasi" divide "Potongan". */
const isSubheadingRow = (cells, headings) =>
    cells.some((cell, index) => isFilled(cell) && headings[index] === '') &&
    cells.filter(isFilled).length > 1 &&
    cells.every(
        (cell, index) =>
            !isFilled(cell) || (!namesIdentity(headings[index]) && /^\p{L}/u.test(toCellText(cell))),
    );

/** Returns {headings, groups, lastHeadingRow}. `groups` holds the merged heading above each subheading, or "". */
const readHeadings = (rows, headingRow) => {
    const topHeadings = rows[headingRow - 1].map(toCellText);
    const hasSubheadings = isSubheadingRow(rows[headingRow] ?? [], topHeadings);
    const subheadings = hasSubheadings ? rows[headingRow].map(toCellText) : [];
    return {
        headings: topHeadings.map((heading, index) => subheadings[index] || heading),
        groups: topHeadings.map(
            (_heading, index) =>
                (subheadings[index] && topHeadings.slice(0, index + 1).findLast(Boolean)) ?? '',
        ),
        lastHeadingRow: hasSubheadings ? headingRow + 1 : headingRow,
    };
};

const requireTableSize = (rowCount, columnCount) => {
    if (rowCount > MAX_SHEET_ROWS) {
        throw new Refusal('sheet_too_many_rows', { params: { maximum: MAX_SHEET_ROWS } });
    }
    if (columnCount > MAX_SHEET_COLUMNS) {
        throw new Refusal('sheet_too_many_columns', { params: { maximum: MAX_SHEET_COLUMNS } });
    }
    if (rowCount * columnCount > MAX_SHEET_CELLS) {
        throw new Refusal('sheet_too_large');
    }
};

/**
 * Finds the table in the sheet named `sheetName`, or else in the sheet whose headings fit `layout` best.
 * Its `rows` are the non-empty rows under the headings, each {rowNumber, cells}.
 */
export const findTable = (sheets, layout, sheetName) => {
    const candidates = sheets.map(sheet => findHeadingRow(sheet, layout)).filter(match => match?.score > 0);
    if (candidates.length === 0) {
        throw new Refusal('sheet_headings_missing');
    }
    const selected = sheetName
        ? candidates.find(({ sheet }) => sheet.name === sheetName)
        : maxBy(candidates, ({ score }) => score);
    if (!selected) {
        throw new Refusal('sheet_not_found', { params: { name: sheetName } });
    }

    const { sheet, headingRow } = selected;
    requireTableSize(0, sheet.rows[headingRow - 1].length);
    const { headings, groups, lastHeadingRow } = readHeadings(sheet.rows, headingRow);
    const repeatsHeadings = cells => headings.every((heading, index) => heading === toCellText(cells[index]));
    const rows = sheet.rows
        .map((cells, index) => ({ rowNumber: index + 1, cells }))
        .filter(
            ({ rowNumber, cells }) =>
                rowNumber > lastHeadingRow && cells.some(isFilled) && !repeatsHeadings(cells),
        );
    requireTableSize(rows.length, headings.length);

    const sheetNames = candidates.map(candidate => candidate.sheet.name).filter(Boolean);
    return { sheetName: sheet.name, sheetNames, headingRow, headings, groups, rows };
};
