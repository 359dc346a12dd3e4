import { sumPayslipLines } from '@rekan/rules/finance';
import { formatMoney } from '@rekan/rules/format';
import { sumAmounts } from '@rekan/rules/money';
import { payslipImportFormSchema, payslipImportQuery } from '@rekan/rules/schemas/imports';
import { groupBy, keyBy, partition } from 'es-toolkit';
import { publishPayslips, revisePayslips } from '../../payslips/publishing.js';
import { iterateChunks } from '../../spreadsheets/chunks.js';
import { defineColumns } from '../../spreadsheets/columns.js';
import { getSheetText } from '../../spreadsheets/texts.js';
import { locateCell } from '../IssueLog.js';
import { createUniquenessCheck, matchMembers } from '../matching.js';
import { saveInChunks } from '../progress.js';
import { buildMemberTemplate } from '../templates.js';
import { allocateRepayments, haveSameAmounts } from './allocation.js';
import { createLineReader } from './lines.js';
import { loadRememberedTargets, rememberTargets } from './rememberedHeadings.js';

const TEMPLATE_FIELDS = [
    'salary',
    'allowance',
    'overtime',
    'socialSecurity',
    'incomeTax',
    'repayment',
    'net',
];

/** Adds to each of `records` its member's `payslip` for the period, if any, and `advances`, oldest first. */
const loadPayData = async ({ db, query }, records) => {
    const selectOfMembers = table =>
        db(table).whereRaw('member_id = any(?)', [records.map(({ member }) => member.id)]);
    const payslips = await selectOfMembers('payslips')
        .where({ period: query.period, retractedAt: null })
        .select('id', 'memberId', 'period', 'lines', 'net', 'currency');
    const advances = await selectOfMembers('financialRecords')
        .where({ kind: 'advance' })
        .orderBy(['date', 'seq'])
        .select('id', 'memberId', 'balance', 'currency');
    const payslipsByMember = keyBy(payslips, ({ memberId }) => memberId);
    const advancesByMember = groupBy(advances, ({ memberId }) => memberId);
    return records.map(record => ({
        ...record,
        payslip: payslipsByMember[record.member.id],
        advances: advancesByMember[record.member.id] ?? [],
    }));
};

/** Returns the {member, period, payslip?, lines} to save for `record`, or null if there is nothing to save. */
const planPayslip = ({ caller, query, language }, { sheet, issues }, record, sheetLines) => {
    const { rowNumber, member, payslip, advances } = record;
    if (sheetLines.length === 0) {
        issues.addWarning({ rowNumber }, 'payslip_row_empty', { name: member.name });
        return null;
    }
    if (payslip && haveSameAmounts(payslip.lines, sheetLines)) {
        return null;
    }
    const currency = payslip?.currency ?? caller.org.currency;
    const { lines, unallocatedLines } = allocateRepayments(
        sheetLines,
        advances.filter(advance => advance.currency === currency),
        payslip?.lines ?? [],
    );
    for (const { label, amount } of unallocatedLines) {
        const column = sheet.columns.find(({ heading }) => heading === label);
        const params = { name: member.name, amount: formatMoney(amount, currency, language) };
        issues.addWarning({ rowNumber, column }, 'repayment_without_advance', params);
    }
    return { member, period: query.period, payslip, lines };
};

export const payslipImporter = {
    kind: 'payslips',
    subject: "a month's payslips",
    input: { query: payslipImportQuery, body: payslipImportFormSchema },

    loadLayoutOptions: async context => ({
        currency: context.caller.org.currency,
        rememberedTargets: await loadRememberedTargets(context),
    }),

    async plan(context, sheet, issues) {
        const readLines = createLineReader(sheet, issues);
        const isFirstRow = createUniquenessCheck(issues, 'row_duplicated');
        const summary = { created: 0, updated: 0, unchanged: 0, negativeNetCount: 0, totalNet: 0 };
        const changes = [];

        const planRecord = record => {
            const sheetLines = readLines(record);
            const { net } = sumPayslipLines(sheetLines);
            summary.totalNet = sumAmounts([summary.totalNet, net]);
            const change = planPayslip(context, { sheet, issues }, record, sheetLines);
            if (!change) {
                summary.unchanged += 1;
                return;
            }
            changes.push(change);
            summary[record.payslip ? 'updated' : 'created'] += 1;
            summary.negativeNetCount += net < 0 ? 1 : 0;
            if (net < 0 && !context.body.confirmNegativeNet) {
                issues.addError(locateCell(sheet, record, 'net'), 'negative_net');
            }
        };

        for await (const chunk of iterateChunks(await matchMembers(context, sheet, issues))) {
            const records = chunk.filter(record =>
                isFirstRow(record.member.id, locateCell(sheet, record, 'employeeNo')),
            );
            (await loadPayData(context, records)).forEach(planRecord);
        }
        return { summary, changes };
    },

    async save(context, changes, sheet) {
        const { body, language } = context;
        await saveInChunks(context, changes, async chunk => {
            const [revisions, newPayslips] = partition(chunk, ({ payslip }) => Boolean(payslip));
            await publishPayslips(context, newPayslips);
            await revisePayslips(context, revisions, body.reason || getSheetText('revisionReason', language));
        });
        await rememberTargets(context, sheet.columns, body.columns);
    },

    buildTemplate: context =>
        buildMemberTemplate(context, 'payroll', defineColumns(TEMPLATE_FIELDS, 'money', context.language)),
};
