import { buildColumnList, buildJsonObject, prepareQuery } from '../database/sql.js';

export const SCHEDULE_FIELDS = [
    'name',
    'timeZone',
    'workStart',
    'workEnd',
    'workDays',
    'graceMinutes',
    'officeLat',
    'officeLng',
    'radiusM',
];

/**
 * Returns the SQL for the schedule (see @rekan/rules/schedule) of the row `alias`, which has org_id and
 * workplace_id: the workplace's fields, or the organization's when there is none, and the holidays.
 */
export const selectSchedule = alias => `(
    select ${buildJsonObject('source', SCHEDULE_FIELDS, {
        holidays: `array(select date from holidays where holidays.org_id = ${alias}.org_id)`,
    })}
    from (
        select ${buildColumnList('workplace', SCHEDULE_FIELDS)}
        from workplaces workplace where workplace.id = ${alias}.workplace_id
        union all
        select ${buildColumnList('org', SCHEDULE_FIELDS)}
        from organizations org where org.id = ${alias}.org_id and ${alias}.workplace_id is null
    ) source)`;

const SCHEDULE_OWNERS = `
    select owner.*, ${selectSchedule('owner')} as schedule
    from (
        select id as org_id, null as workplace_id, created_at from organizations
        union all
        select org_id, id, created_at from workplaces
    ) owner`;

const selectOrgSchedules = prepareQuery(`${SCHEDULE_OWNERS} where org_id = :orgId`);

/** Returns one {orgId, workplaceId, createdAt, schedule} for the organization and for each workplace. */
export const listOrgSchedules = (db, orgId) => selectOrgSchedules(db, { orgId });

export const listAllSchedules = db => db.raw(SCHEDULE_OWNERS);
