import { getYear } from '@rekan/rules/dates';
import { formatDate } from '@rekan/rules/format';
import { listLeaveDays, sumLeaveDays, sumLeaveDaysByYear } from '@rekan/rules/leave';
import { computeBalance, findLeaveShortage, findOverlappingDate } from '@rekan/rules/leaveBalance';
import { Refusal } from '@rekan/rules/refusal';
import { leavePayloadSchema } from '@rekan/rules/schemas/leave';
import { getDateInZone } from '@rekan/rules/timeZones';
import { getAccount, loadAccounts } from '../../leave/accounts.js';
import { chargeLeaveDays, releaseLeaveDays, reserveLeaveDays } from '../../leave/leaveDays.js';
import { listOthersAway } from '../../people/away.js';

const getToday = ({ now }, requester) => getDateInZone(now, requester.schedule.timeZone);

const requireSufficientBalance = (account, leaveDays, today) => {
    const shortage = leaveDays.length > 0 && findLeaveShortage(account, leaveDays, today);
    if (shortage) {
        const params = { ...shortage, year: String(shortage.year) };
        throw new Refusal('insufficient_balance', { field: 'endDate', params });
    }
};

const loadReservation = async (context, request, requester) => {
    const account = getAccount(await loadAccounts(context, requester), request.payload.leaveTypeId);
    return { account, leaveDays: account.pendingDays.filter(day => day.requestId === request.id) };
};

export const leaveType = {
    payloadSchema: leavePayloadSchema,
    getDateRange: payload => payload,
    listFileIds: payload => [payload.attachmentId],
    getQuantity: request => request.details.days,

    async validate(context, { payload }, requester) {
        const today = getToday(context, requester);
        const distantField = ['startDate', 'endDate'].find(
            field => Math.abs(getYear(payload[field]) - getYear(today)) > 1,
        );
        if (distantField) {
            throw new Refusal('leave_year_out_of_range', { field: distantField });
        }
        const accounts = await loadAccounts(context, requester);
        const account = getAccount(accounts, payload.leaveTypeId);
        if (account.leaveType.requiresAttachment && !payload.attachmentId) {
            throw new Refusal('leave_attachment_required', { field: 'attachmentId' });
        }
        const leaveDays = listLeaveDays(requester.schedule, payload);
        if (leaveDays.length === 0) {
            throw new Refusal('no_working_days', { field: 'endDate' });
        }
        const overlappingDate = findOverlappingDate(accounts, leaveDays);
        if (overlappingDate) {
            const params = { date: formatDate(overlappingDate, context.language) };
            throw new Refusal('leave_overlap', { field: 'startDate', params });
        }
        requireSufficientBalance(account, leaveDays, today);
        return { days: sumLeaveDays(leaveDays) };
    },

    reserve: (context, request, requester) =>
        reserveLeaveDays(context, request, listLeaveDays(requester.schedule, request.payload)),

    async verifyApproval(context, request, requester) {
        const { account, leaveDays } = await loadReservation(context, request, requester);
        requireSufficientBalance(account, leaveDays, getToday(context, requester));
    },

    applyApproval: chargeLeaveDays,

    findRevocationProblem: ({ payload }, today) =>
        payload.startDate > today ? null : 'leave_already_started',

    release: releaseLeaveDays,

    async loadInsights(context, request, requester) {
        if (request.status !== 'pending') {
            return {};
        }
        const { account, leaveDays } = await loadReservation(context, request, requester);
        const balances = sumLeaveDaysByYear(leaveDays)
            .map(({ year, days }) => ({
                ...computeBalance(account, year, getToday(context, requester)),
                days,
            }))
            .filter(({ quota }) => quota !== null)
            .map(({ year, remaining, days }) => ({ year, remaining, remainingAfter: remaining - days }));
        return { balances, othersAway: await listOthersAway(context, requester, request.payload) };
    },
};
