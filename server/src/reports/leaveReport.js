import { getYear } from '@rekan/rules/dates';
import { findPolicy } from '@rekan/rules/leaveBalance';
import { leaveReportQuery } from '@rekan/rules/schemas/reports';
import { pick } from 'es-toolkit';
import { MEMBER_NAME_ORDER } from '../database/pagination.js';
import { loadAccountsOfMembers, presentBalance } from '../leave/accounts.js';
import { listLeaveTypes } from '../leave/leaveTypes.js';
import { defineLeaveColumn } from '../spreadsheets/columns.js';
import { defineMemberColumns, selectMemberRows } from './memberRows.js';

const BALANCE_FIELDS = ['quota', 'used', 'pending', 'remaining'];

const getReportYear = ({ query, caller }) => query.year ?? getYear(caller.today);

export const leaveReport = {
    name: 'leave-balances',
    summary: "Report each active member's leave balances in a year",
    titleKey: 'leaveBalances',
    query: leaveReportQuery,
    ordering: MEMBER_NAME_ORDER,

    selectRows: context =>
        selectMemberRows(context).where({ active: true }).select('members.id', 'joinDate', 'createdOn'),

    async buildItems(context, members) {
        const options = {
            year: getReportYear(context),
            today: context.caller.today,
            language: context.language,
        };
        return (await loadAccountsOfMembers(context, members)).map(({ member, accounts }) => ({
            ...member,
            leave: accounts.map(account =>
                pick(presentBalance(account, options), ['leaveTypeId', 'name', ...BALANCE_FIELDS]),
            ),
        }));
    },

    async listColumns(context) {
        const { language } = context;
        const balanceColumns = (await listLeaveTypes(context)).flatMap(leaveType => {
            const { annualQuota } = findPolicy(leaveType.policies, getReportYear(context));
            const fields = annualQuota === null ? ['used', 'pending'] : BALANCE_FIELDS;
            return fields.map(field => defineLeaveColumn(field, leaveType, language));
        });
        return [...defineMemberColumns(language), ...balanceColumns];
    },
};
