import { getYear } from '@rekan/rules/dates';
import { findPolicy } from '@rekan/rules/leaveBalance';
import { importFormSchema, leaveImportQuery } from '@rekan/rules/schemas/imports';
import { memoize, sumBy } from 'es-toolkit';
import { loadAccountsOfMembers } from '../../leave/accounts.js';
import { listLeaveTypes } from '../../leave/leaveTypes.js';
import { appendLedgerEntries } from '../../leave/ledger.js';
import { forEachInChunks, iterateChunks } from '../../spreadsheets/chunks.js';
import { defineLeaveColumn } from '../../spreadsheets/columns.js';
import { getSheetText } from '../../spreadsheets/texts.js';
import { locateCell } from '../IssueLog.js';
import { createUniquenessCheck, matchMembers } from '../matching.js';
import { saveInChunks } from '../progress.js';
import { buildMemberTemplate } from '../templates.js';
import { findLeaveType, parseDaysTarget } from './layout.js';
import { planOpeningBalance } from './openingBalance.js';

const getImportYear = ({ query, caller }) => query.year ?? getYear(caller.today);

const loadLayoutOptions = async context => {
    const year = getImportYear(context);
    const leaveTypes = (await listLeaveTypes(context)).map(leaveType => ({
        ...leaveType,
        hasQuota: findPolicy(leaveType.policies, year).annualQuota !== null,
    }));
    return { year, leaveTypes };
};

/** Returns one {member, leaveTypeId, used?, remaining?, location} for each leave type that `record` fills in. */
const listRecordFigures = ({ member, rowNumber, numbers }, daysColumns, rowLeaveTypeId) => {
    const figuresByType = new Map();
    for (const column of daysColumns.filter(({ index }) => index in numbers)) {
        const { measure, leaveTypeId = rowLeaveTypeId } = parseDaysTarget(column.target);
        figuresByType.set(leaveTypeId, {
            ...figuresByType.get(leaveTypeId),
            member,
            leaveTypeId,
            location: { rowNumber, column },
            [measure]: numbers[column.index],
        });
    }
    return [...figuresByType.values()];
};

const listSheetFigures = async (context, sheet, issues) => {
    const leaveTypes = await listLeaveTypes(context);
    const findLeaveTypeId = memoize(text => text && findLeaveType(leaveTypes, text)?.id);
    const daysColumns = sheet.columns.filter(({ target }) => parseDaysTarget(target));
    const isFirstRow = createUniquenessCheck(issues, 'row_duplicated');
    const sheetFigures = [];
    await forEachInChunks(await matchMembers(context, sheet, issues), record => {
        const text = record.fields.leaveType;
        for (const figures of listRecordFigures(record, daysColumns, findLeaveTypeId(text))) {
            if (!figures.leaveTypeId) {
                const code = text ? 'leave_type_not_found' : 'leave_type_missing';
                issues.addError(locateCell(sheet, record, 'leaveType'), code, { text });
            } else if (isFirstRow(`${record.member.id} ${figures.leaveTypeId}`, figures.location)) {
                sheetFigures.push(figures);
            }
        }
    });
    return sheetFigures;
};

export const leaveImporter = {
    kind: 'leave-balances',
    subject: 'opening leave balances',
    input: { query: leaveImportQuery, body: importFormSchema },
    loadLayoutOptions,

    async plan(context, sheet, issues) {
        const options = { year: getImportYear(context), today: context.caller.today, issues };
        const summary = { created: 0, updated: 0, unchanged: 0 };
        const changes = [];
        for await (const chunk of iterateChunks(await listSheetFigures(context, sheet, issues))) {
            const results = await loadAccountsOfMembers(
                context,
                chunk.map(({ member }) => member),
            );
            chunk.forEach((figures, index) => {
                const account = results[index].accounts.find(
                    ({ leaveType }) => leaveType.id === figures.leaveTypeId,
                );
                const change = planOpeningBalance(account, figures, options);
                if (change?.entries.length > 0) {
                    summary[change.isNew ? 'created' : 'updated'] += 1;
                    changes.push({ entries: change.entries, name: account.leaveType.name });
                } else if (change) {
                    summary.unchanged += 1;
                }
            });
        }
        return { summary, changes };
    },

    save(context, changes) {
        const reason = getSheetText('openingBalanceReason', context.language);
        return saveInChunks(context, changes, async chunk => {
            await appendLedgerEntries(
                context,
                chunk.flatMap(({ entries }) => entries.map(entry => ({ ...entry, reason }))),
            );
            for (const { name, entries } of chunk) {
                const [{ memberId, leaveTypeId, year }] = entries;
                const after = { name, year, days: sumBy(entries, ({ days }) => days) };
                context.outbox.addAuditEntry('leave_balance.adjusted', {
                    refId: leaveTypeId,
                    memberId,
                    after,
                    reason,
                });
            }
        });
    },

    async buildTemplate(context) {
        const { leaveTypes } = await loadLayoutOptions(context);
        const columns = leaveTypes.flatMap(leaveType =>
            (leaveType.hasQuota ? ['used', 'remaining'] : ['used']).map(field =>
                defineLeaveColumn(field, leaveType, context.language),
            ),
        );
        return buildMemberTemplate(context, 'leaveBalances', columns);
    },
};
