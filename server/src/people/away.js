import { listWorkingDays } from '@rekan/rules/schedule';
import { selectSchedule } from '../organization/schedule.js';

const MAX_OTHERS_AWAY = 20;

// A member is away during approved leave and approved travel. Colleagues are not told which of the two.
const AWAY_REQUESTS = `
    from requests
    where requests.member_id = members.id and requests.status = 'approved'
        and requests.type in ('leave', 'travel')
        and requests.end_date >= :startDate and requests.start_date <= :endDate`;

export const selectIsAway = (db, date) =>
    db.raw(`exists (select ${AWAY_REQUESTS}) as away`, { startDate: date, endDate: date });

/** Selects the members of `member`'s team (self, manager, peers and reports) who are away in `range`. */
export const selectAwayTeammates = ({ db, orgId }, member, range) =>
    db('members')
        .where({ orgId, active: true })
        .whereRaw('(id in (:id, :managerId) or manager_id in (:id, :managerId))', {
            id: member.id,
            managerId: member.managerId ?? member.id,
        })
        .whereRaw(`exists (select ${AWAY_REQUESTS})`, range)
        .select('id', 'name', 'sortName')
        .select(db.raw(`${selectSchedule('members')} as schedule`))
        .select(db.raw(`(select json_agg(array[start_date, end_date]) ${AWAY_REQUESTS}) as periods`, range));

/** Turns a row of selectAwayTeammates into {id, name, dates}, with the working days inside `range`. */
export const presentAwayTeammate = ({ id, name, schedule, periods }, { startDate, endDate }) => ({
    id,
    name,
    dates: listWorkingDays(schedule, startDate, endDate).filter(date =>
        periods.some(([firstDate, lastDate]) => firstDate <= date && date <= lastDate),
    ),
});

/** Returns the first of `member`'s teammates who are away on a working day between the two dates. */
export const listOthersAway = async (context, member, { startDate, endDate }) => {
    const range = { startDate, endDate };
    const rows = await selectAwayTeammates(context, member, range)
        .whereNot({ id: member.id })
        .orderBy('sortName')
        .limit(MAX_OTHERS_AWAY);
    return rows.map(row => presentAwayTeammate(row, range)).filter(({ dates }) => dates.length > 0);
};
