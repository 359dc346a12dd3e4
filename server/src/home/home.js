import { findCurrentRecord } from '@rekan/rules/attendance';
import { getYear } from '@rekan/rules/dates';
import { findNearestShift } from '@rekan/rules/schedule';
import { getAnnouncementBindings, RECENT_ANNOUNCEMENTS_SQL } from '../announcements/announcements.js';
import { getInboxBindings, INBOX_STEPS_SQL } from '../approvals/eligibility.js';
import { RADIUS_WAIVERS_SQL } from '../attendance/radiusWaivers.js';
import { getAdjacentRange, presentRecord, RECORDS_SQL } from '../attendance/records.js';
import { IS_ASSIGNED_SQL } from '../bills/bills.js';
import { prepareQuery } from '../database/sql.js';
import { buildAccounts, presentBalance, selectLeaveData } from '../leave/accounts.js';

const selectHome = prepareQuery(`
    select ${selectLeaveData('member_id = :memberId')},
        ${RECORDS_SQL} as records,
        (select coalesce(json_agg(date), '[]') from leave_days
            where member_id = :memberId and date >= :startDate and approved and portion = 1) as leave_dates,
        ${RADIUS_WAIVERS_SQL} as radius_waivers,
        ${RECENT_ANNOUNCEMENTS_SQL} as announcements,
        (select count(*) from requests where member_id = :memberId and status = 'pending') as request_count,
        (select count(*) from (${INBOX_STEPS_SQL}) inbox) as approval_count,
        (select count(*) from bills where org_id = :orgId and status = 'pending' and ${IS_ASSIGNED_SQL}) as bill_count,
        (select count(*) from notifications where member_id = :memberId and not read) as unread_count,
        exists (select from members where manager_id = :memberId and active) as is_manager`);

/** Returns everything that Home shows, and that clocking and the forms need offline, with one query. */
export const loadHome = async context => {
    const { db, now, caller, language } = context;
    const { member, org, schedule, today } = caller;
    const shift = findNearestShift(schedule, now);
    const [row] = await selectHome(db, {
        ...getInboxBindings(context),
        ...getAnnouncementBindings(context),
        ...getAdjacentRange(shift),
    });
    const recentRecords = row.records.map(record => presentRecord(record, now));
    const balanceOptions = { year: getYear(today), today, language };

    return {
        member,
        org,
        schedule,
        today: findCurrentRecord(recentRecords, shift, now),
        recentRecords,
        leaveBalances: buildAccounts(row, member).map(account => presentBalance(account, balanceOptions)),
        leaveDates: row.leaveDates,
        radiusWaivers: row.radiusWaivers,
        announcements: row.announcements,
        pending: { requests: row.requestCount, approvals: row.approvalCount, bills: row.billCount },
        unread: row.unreadCount,
        isManager: row.isManager,
        isDeputy: caller.principals.length > 0,
    };
};
