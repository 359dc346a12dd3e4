import { getDueInstalment } from '@rekan/rules/finance';
import { sumAmounts } from '@rekan/rules/money';
import { reportQuery } from '@rekan/rules/schemas/reports';
import { orderBySeq } from '../database/pagination.js';
import { defineColumns } from '../spreadsheets/columns.js';
import { defineMemberColumns, selectMemberRows } from './memberRows.js';

const ADVANCE_FIELDS = [
    'id',
    'seq',
    'date',
    'description',
    'currency',
    'amount',
    'balance',
    'repaymentMonths',
];

export const advanceReport = {
    name: 'advances',
    summary: 'Report the advances that are not fully repaid, in the order in which they were recorded',
    titleKey: 'advances',
    query: reportQuery,
    ordering: orderBySeq('financialRecords', 'asc'),

    selectRows: context =>
        selectMemberRows(context)
            .join('financialRecords', 'financialRecords.memberId', 'members.id')
            .where({ 'financialRecords.orgId': context.orgId, kind: 'advance' })
            .whereRaw('balance > 0')
            .select(ADVANCE_FIELDS.map(field => `financialRecords.${field}`)),

    buildItems: (_context, advances) =>
        advances.map(advance => ({
            ...advance,
            repaid: sumAmounts([advance.amount, -advance.balance]),
            dueInstalment: getDueInstalment(advance),
        })),

    listColumns: ({ language }) => [
        ...defineMemberColumns(language),
        ...defineColumns(['date'], 'date', language),
        ...defineColumns(['description', 'currency'], 'text', language),
        ...defineColumns(['amount', 'repaid', 'balance', 'dueInstalment'], 'money', language),
    ],
};
