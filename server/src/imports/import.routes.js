// An importer is {kind, subject, input, loadLayoutOptions?, plan, save, buildTemplate}. `plan(context, sheet,
// issues)` only reads, and returns {summary, changes}; `save(context, changes, sheet)` writes those changes.
import { Refusal } from '@rekan/rules/refusal';
import { templateQuery } from '@rekan/rules/schemas/imports';
import { MAX_SHEET_BYTES } from '@rekan/rules/spreadsheets';
import { pick } from 'es-toolkit';
import { defineRoute } from '../http/route.js';
import { createSheetReply } from '../spreadsheets/writing.js';
import { IssueLog } from './IssueLog.js';
import { leaveImporter } from './leave/importer.js';
import { parseUpload } from './parser.js';
import { payslipImporter } from './payslips/importer.js';
import { peopleImporter } from './people/importer.js';
import { findSavedFraction } from './progress.js';

const COLUMN_FIELDS = ['letter', 'heading', 'target', 'example', 'format', 'formats'];

const runImport = async (context, importer) => {
    const { prepared: sheet, query, language } = context;
    const issues = new IssueLog(language, sheet.issueSummary);
    const { summary, changes } = await importer.plan(context, sheet, issues);
    const preview = {
        committed: false,
        ...summary,
        ...issues.getSummary(),
        sheet: sheet.name,
        sheets: sheet.sheetNames,
        columns: sheet.columns.map(column => pick(column, COLUMN_FIELDS)),
        targets: sheet.targets,
    };
    if (!query.commit) {
        return preview;
    }
    if (issues.hasErrors) {
        throw new Refusal('import_has_errors', { extra: preview });
    }
    await importer.save(context, changes, sheet);
    return { ...preview, committed: true };
};

const defineImportRoutes = importer => [
    defineRoute(`POST /admin/imports/${importer.kind}`, {
        summary: `Preview a sheet of ${importer.subject}, or with commit=true save all of its rows or none`,
        access: 'hr_admin',
        input: importer.input,
        upload: { maxBytes: MAX_SHEET_BYTES },
        prepare: async context =>
            parseUpload({
                path: context.upload.path,
                kind: importer.kind,
                layoutOptions: await importer.loadLayoutOptions?.(context),
                sheetName: context.body.sheet,
                choices: context.body.columns,
                language: context.language,
            }),
        // Only a commit opens a transaction, so a preview takes no lock.
        transaction: false,
        orgLock: 'exclusive',
        handle: context =>
            context.query.commit
                ? context.runTransaction(transactionContext => runImport(transactionContext, importer))
                : runImport(context, importer),
    }),

    defineRoute(`GET /admin/imports/${importer.kind}/template`, {
        summary: `Download the template for ${importer.subject}`,
        access: 'hr_admin',
        input: { query: templateQuery },
        handle: async context =>
            createSheetReply(await importer.buildTemplate(context), context.query.format),
    }),
];

export const importRoutes = [
    ...[peopleImporter, leaveImporter, payslipImporter].flatMap(defineImportRoutes),

    defineRoute('GET /admin/imports/progress', {
        summary: 'Read how much of the running import is saved',
        access: 'hr_admin',
        input: {},
        handle: async context => ({ savedFraction: await findSavedFraction(context) }),
    }),
];
