import { importFormSchema, importQuery } from '@rekan/rules/schemas/imports';
import { partition } from 'es-toolkit';
import { createMembers, settleRoleChanges, updateMemberDetails } from '../../people/memberChanges.js';
import { forEachInChunks } from '../../spreadsheets/chunks.js';
import { defineColumns } from '../../spreadsheets/columns.js';
import { getSheetText } from '../../spreadsheets/texts.js';
import { locateCell } from '../IssueLog.js';
import { createUniquenessCheck } from '../matching.js';
import { MemberIndex, toNameKey } from '../MemberIndex.js';
import { saveInChunks } from '../progress.js';
import { checkJoinDates, checkNewEmails, checkRoles } from './checks.js';
import { assignManagers } from './managers.js';
import { planRow } from './rows.js';

const MAIN_OFFICE_NAMES = ['Main office', 'Head office', 'Kantor pusat', 'Kantor utama'];

const TEMPLATE_FIELDS = [
    'employeeNo',
    'name',
    'email',
    'role',
    'position',
    'department',
    'grade',
    'manager',
    'workplaceName',
];

/** Maps each workplace's name to its id, and the names of the organization's own office to null. */
const loadWorkplaceIds = async ({ db, orgId, caller }) => {
    const mainOffices = [...MAIN_OFFICE_NAMES, caller.org.name].map(name => ({ id: null, name }));
    const workplaces = await db('workplaces').where({ orgId }).select('id', 'name');
    return new Map([...mainOffices, ...workplaces].map(({ id, name }) => [toNameKey(name), id]));
};

/** Returns the planned rows by member id, without those that repeat an earlier row's person. */
const planDistinctRows = async scope => {
    const { sheet, issues } = scope;
    const isFirstValue = createUniquenessCheck(issues, 'value_duplicated');
    const isFirstRow = createUniquenessCheck(issues, 'row_duplicated');
    const rowsByMemberId = new Map();
    await forEachInChunks(sheet.records, record => {
        const row = planRow(scope, record);
        const hasUniqueValues = ['employeeNo', 'email'].every(field => {
            const text = record.fields[field];
            return !text || isFirstValue(`${field} ${text}`, locateCell(sheet, record, field), text);
        });
        if (hasUniqueValues && isFirstRow(row.member.id, locateCell(sheet, record, 'email'))) {
            rowsByMemberId.set(row.member.id, row);
        }
    });
    return rowsByMemberId;
};

const buildResultIndex = async (index, rowsByMemberId) => {
    const resultIndex = new MemberIndex();
    const otherMembers = [...index.byId.values()].filter(({ id }) => !rowsByMemberId.has(id));
    await forEachInChunks(otherMembers, member => resultIndex.add(member));
    await forEachInChunks([...rowsByMemberId.values()], ({ member }) => resultIndex.add(member));
    return resultIndex;
};

export const peopleImporter = {
    kind: 'people',
    subject: 'people',
    input: { query: importQuery, body: importFormSchema },

    async plan(context, sheet, issues) {
        const index = await MemberIndex.load(context);
        const scope = { sheet, index, issues, workplaceIds: await loadWorkplaceIds(context) };
        const rowsByMemberId = await planDistinctRows(scope);
        const resultIndex = await buildResultIndex(index, rowsByMemberId);
        const rows = await assignManagers(scope, resultIndex, rowsByMemberId);
        checkRoles(scope, rows, resultIndex);
        await checkNewEmails(context, scope, rows);
        await checkJoinDates(context, scope, rows);

        const changes = rows.filter(row => Object.keys(row.changes).length > 0);
        const updated = changes.filter(({ existing }) => existing).length;
        return {
            summary: { created: changes.length - updated, updated, unchanged: rows.length - changes.length },
            changes,
        };
    },

    async save(context, rows) {
        await saveInChunks(context, rows, async chunk => {
            const [updatedRows, newRows] = partition(chunk, ({ existing }) => Boolean(existing));
            await createMembers(
                context,
                newRows.map(({ member }) => member),
            );
            await updateMemberDetails(
                context,
                updatedRows.map(({ existing, changes }) => ({ member: existing, changes })),
            );
        });
        if (rows.some(({ existing, changes }) => existing && changes.role)) {
            await settleRoleChanges(context);
        }
    },

    buildTemplate: ({ language }) => ({
        title: getSheetText('people', language),
        columns: [
            ...defineColumns(TEMPLATE_FIELDS, 'text', language),
            ...defineColumns(['joinDate'], 'date', language),
        ],
        batches: [],
    }),
};
