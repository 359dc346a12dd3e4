// The worker thread that turns an uploaded file into records. It has no database access.
//
// A layout describes one kind of sheet:
// - targets: a Map of what a column may hold; see targets.js.
// - dataTargets: the text targets that make a row a record even when it has no identifier.
// - unitPattern: the unit that may stand beside a number.
// - recognizesHeading(heading): whether the heading is typical of this kind of sheet.
// - proposeTarget({heading, keywords, hasNumbers}, allHeadings): a target, or null to ask HR.
// - checkColumns(columns, addError): reports the columns that are missing or unusable.
import { readFile } from 'node:fs/promises';
import { parentPort } from 'node:worker_threads';
import { Refusal } from '@rekan/rules/refusal';
import { chunk } from 'es-toolkit';
import { readSheets } from '../spreadsheets/reading.js';
import { mapColumns } from './columnMapping.js';
import { IssueLog } from './IssueLog.js';
import { createLeaveLayout } from './leave/layout.js';
import { createPayslipLayout } from './payslips/layout.js';
import { createPeopleLayout } from './people/layout.js';
import { readRecords } from './records.js';
import { findTable } from './table.js';
import { IGNORED_TARGET } from './targets.js';

const RECORDS_PER_CHUNK = 2000;

const LAYOUT_FACTORIES = {
    people: createPeopleLayout,
    'leave-balances': createLeaveLayout,
    payslips: createPayslipLayout,
};

const parseFile = async ({ path, kind, layoutOptions, sheetName, choices = {}, language }) => {
    const layout = LAYOUT_FACTORIES[kind](layoutOptions, language);
    const table = findTable(await readSheets(await readFile(path)), layout, sheetName);
    const issues = new IssueLog(language);
    const columns = mapColumns(table, layout, choices, issues);
    // Rows are not read while a column is in doubt, because every row would repeat that error.
    const records = issues.hasErrors ? [] : readRecords(table, columns, { layout, language, issues });
    if (records.length === 0 && !issues.hasErrors) {
        issues.addError({ rowNumber: table.headingRow }, 'sheet_has_no_rows');
    }
    if (!sheetName && table.sheetNames.length > 1) {
        issues.addWarning({ rowNumber: table.headingRow }, 'sheet_assumed', { text: table.sheetName });
    }
    return {
        name: table.sheetName,
        sheetNames: table.sheetNames,
        targets: [
            ...[...layout.targets].map(([target, { label }]) => ({ target, label })),
            { target: IGNORED_TARGET },
        ],
        columns,
        records,
        issueSummary: issues.getSummary(),
    };
};

parentPort.on('message', async task => {
    try {
        const { records, ...sheet } = await parseFile(task);
        // The main thread parses these one at a time, where one large message would block its event loop.
        const recordChunks = chunk(records, RECORDS_PER_CHUNK).map(items => JSON.stringify(items));
        parentPort.postMessage({ sheet, recordChunks });
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        parentPort.postMessage({ refusal: { code: error.code, params: error.params } });
    }
});
