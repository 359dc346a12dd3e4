import { getYear } from '@rekan/rules/dates';
import { localizeName } from '@rekan/rules/language';
import { sumLeaveDays } from '@rekan/rules/leave';
import { computeBalance, findShortBalance } from '@rekan/rules/leaveBalance';
import { Refusal } from '@rekan/rules/refusal';
import { groupBy } from 'es-toolkit';
import { buildJsonObject, prepareQuery } from '../database/sql.js';
import { LEAVE_TYPES_SQL } from './leaveTypes.js';

const ENTRY_JSON = buildJsonObject('leave_ledger', [
    'memberId',
    'leaveTypeId',
    'year',
    'kind',
    'days',
    'date',
]);
const LEAVE_DAY_JSON = buildJsonObject('leave_days', [
    'memberId',
    'leaveTypeId',
    'requestId',
    'date',
    'portion',
]);

/** Returns the SQL for the columns that buildAccounts reads, for the rows that match `memberCondition`. */
export const selectLeaveData = memberCondition => `
    ${LEAVE_TYPES_SQL} as leave_types,
    (select coalesce(json_agg(${ENTRY_JSON}), '[]') from leave_ledger where ${memberCondition}) as entries,
    (select coalesce(json_agg(${LEAVE_DAY_JSON} order by date), '[]')
        from leave_days where ${memberCondition} and not approved) as pending_days`;

const selectMemberLeaveData = prepareQuery(`select ${selectLeaveData('member_id = :memberId')}`);

/** Returns `member`'s account (see @rekan/rules/leaveBalance) in each leave type, with its pending days. */
export const buildAccounts = ({ leaveTypes, entries = [], pendingDays = [] }, member) =>
    leaveTypes.map(leaveType => ({
        leaveType,
        memberId: member.id,
        policies: leaveType.policies,
        joinDate: member.joinDate,
        firstYear: Math.max(leaveType.createdYear, getYear(member.createdOn), getYear(member.joinDate ?? '')),
        entries: entries.filter(entry => entry.leaveTypeId === leaveType.id),
        pendingDays: pendingDays.filter(day => day.leaveTypeId === leaveType.id),
    }));

export const loadAccounts = async ({ db, orgId }, member) =>
    buildAccounts((await selectMemberLeaveData(db, { orgId, memberId: member.id }))[0], member);

/** Returns the account in `leaveTypeId`, or refuses the input "leaveTypeId". */
export const getAccount = (accounts, leaveTypeId) => {
    const account = accounts.find(({ leaveType }) => leaveType.id === leaveTypeId);
    if (!account) {
        throw new Refusal('unknown_leave_type', { field: 'leaveTypeId' });
    }
    return account;
};

/** Returns one {member, accounts} for each of `members`, with one query. */
export const loadAccountsOfMembers = async ({ db, orgId }, members) => {
    const [{ leaveTypes, entries, pendingDays }] = await db.raw(
        `select ${selectLeaveData('member_id = any(:memberIds)')}`,
        { orgId, memberIds: members.map(({ id }) => id) },
    );
    const entriesByMember = groupBy(entries, entry => entry.memberId);
    const pendingDaysByMember = groupBy(pendingDays, day => day.memberId);
    return members.map(member => ({
        member,
        accounts: buildAccounts(
            { leaveTypes, entries: entriesByMember[member.id], pendingDays: pendingDaysByMember[member.id] },
            member,
        ),
    }));
};

export const presentBalance = (account, { year, today, language }) => {
    const { shortfall, ...balance } = computeBalance(account, year, today);
    return {
        memberId: account.memberId,
        leaveTypeId: account.leaveType.id,
        name: localizeName(account.leaveType, language),
        requiresAttachment: account.leaveType.requiresAttachment,
        pending: sumLeaveDays(account.pendingDays.filter(({ date }) => getYear(date) === year)),
        ...balance,
    };
};

export const findFirstShortBalance = (accounts, today) =>
    accounts.map(account => findShortBalance(account, today)).find(Boolean);

/** Refuses the input `field` if this transaction's changes leave any of `members` below what they have used. */
export const requireCoveredBalances = async (context, members, field) => {
    for (const { member, accounts } of await loadAccountsOfMembers(context, members)) {
        const balance = findFirstShortBalance(accounts, context.caller.today);
        if (balance) {
            const params = { name: member.name, used: balance.used, year: String(balance.year) };
            throw new Refusal('quota_below_used', { field, params });
        }
    }
};
