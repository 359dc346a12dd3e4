import { listDates } from '@rekan/rules/dates';
import { keyBy } from 'es-toolkit';
import { IS_COUNTED_LATE } from './attendanceReport.js';
import { getMemberFilter } from './filters.js';

const DAILY_COUNTS = `
    count(clock_in) filter (where not ${IS_COUNTED_LATE}) as on_time,
    count(*) filter (where ${IS_COUNTED_LATE}) as late,
    count(*) filter (where status = 'absent') as absent,
    count(*) filter (where status = 'on_leave') as on_leave`;

/** Returns one {date, onTime, late, absent, onLeave} for every date of the query's range. */
export const listDailyCounts = async context => {
    const { db, orgId, query } = context;
    const rows = await db('attendanceRecords')
        .join('members', 'members.id', 'attendanceRecords.memberId')
        .where({ ...getMemberFilter(context), 'attendanceRecords.orgId': orgId })
        .whereBetween('date', [query.from, query.to])
        .groupBy('date')
        .select('date', db.raw(DAILY_COUNTS));
    const rowsByDate = keyBy(rows, ({ date }) => date);
    return listDates(query.from, query.to).map(
        date => rowsByDate[date] ?? { date, onTime: 0, late: 0, absent: 0, onLeave: 0 },
    );
};
