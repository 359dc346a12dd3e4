import { getYear } from '@rekan/rules/dates';
import { findPolicy } from '@rekan/rules/leaveBalance';
import { Refusal } from '@rekan/rules/refusal';
import { idField } from '@rekan/rules/schemas/fields';
import { leaveAdjustmentSchema, leaveBalanceQuery } from '@rekan/rules/schemas/leave';
import { getDateInZone } from '@rekan/rules/timeZones';
import * as z from 'zod';
import { slicePage } from '../database/pagination.js';
import { defineRoute, requireFound } from '../http/route.js';
import { loadSelfOrSupervised, lockMember, requireMember } from '../people/members.js';
import { getAccount, loadAccounts, presentBalance, requireCoveredBalances } from './accounts.js';
import { appendLedgerEntries, listStatementLines } from './ledger.js';

const listBalances = async (context, member, year) => {
    const today = getDateInZone(context.now, member.schedule.timeZone);
    const options = { year: year ?? getYear(today), today, language: context.language };
    return (await loadAccounts(context, member)).map(account => presentBalance(account, options));
};

const loadBalance = async (context, member, { leaveTypeId, year }) =>
    requireFound(
        (await listBalances(context, member, year)).find(balance => balance.leaveTypeId === leaveTypeId),
    );

export const balanceRoutes = [
    defineRoute('GET /leave-balances', {
        summary: "List the caller's balances, or those of a member whom the caller supervises",
        access: 'member',
        input: { query: leaveBalanceQuery },
        handle: async context => {
            const { query } = context;
            const member = await loadSelfOrSupervised(context, query.memberId);
            return slicePage(await listBalances(context, member, query.year), query);
        },
    }),

    defineRoute('GET /leave-balances/:leaveTypeId', {
        summary: 'Read one balance with the ledger lines behind it',
        access: 'member',
        input: {
            params: z.object({ leaveTypeId: idField }),
            query: leaveBalanceQuery.pick({ year: true, memberId: true }),
        },
        handle: async context => {
            const { params, query } = context;
            const member = await loadSelfOrSupervised(context, query.memberId);
            const balance = await loadBalance(context, member, { ...params, year: query.year });
            return { ...balance, memberName: member.name, lines: await listStatementLines(context, balance) };
        },
    }),

    defineRoute('POST /admin/leave-adjustments', {
        summary: "Add days to, or take days from, a member's quota for a year",
        access: 'hr_admin',
        input: { body: leaveAdjustmentSchema },
        idempotent: true,
        handle: async context => {
            const { outbox, body } = context;
            const { memberId, leaveTypeId, year, days, reason } = body;
            const member = requireMember(await lockMember(context, memberId), 'memberId');
            const account = getAccount(await loadAccounts(context, member), leaveTypeId);
            if (findPolicy(account.policies, year).annualQuota === null) {
                throw new Refusal('leave_type_has_no_quota', { field: 'leaveTypeId' });
            }
            await appendLedgerEntries(context, [{ ...body, kind: 'adjustment' }]);
            await requireCoveredBalances(context, [member], 'days');

            const after = { name: account.leaveType.name, year, days };
            outbox.addAuditEntry('leave_balance.adjusted', { refId: leaveTypeId, memberId, after, reason });
            if (member.userId) {
                outbox.notifyMembers([memberId], {
                    kind: 'leave_adjusted',
                    refId: leaveTypeId,
                    params: { year },
                });
            }
            return loadBalance(context, member, body);
        },
    }),
];
