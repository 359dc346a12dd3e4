import { findRadiusWaiver } from '@rekan/rules/attendance';
import { buildJsonObject, prepareQuery } from '../database/sql.js';

/** The SQL for the approved remote work and travel of :memberId that ends on or after :startDate. */
export const RADIUS_WAIVERS_SQL = `(
    select coalesce(json_agg(${buildJsonObject('requests', ['type', 'startDate', 'endDate'])}), '[]')
    from requests
    where member_id = :memberId and end_date >= :startDate
        and status = 'approved' and type in ('remote_work', 'travel')
        and (select 'remote_work' <> all(disabled_request_types) from organizations where id = :orgId))`;

const selectRadiusWaivers = prepareQuery(`select ${RADIUS_WAIVERS_SQL} as waivers`);

/** Returns "remote_work" or "travel" if the radius does not apply to the member on `date`, else null. */
export const loadRadiusWaiver = async ({ db, orgId }, memberId, date) => {
    const [{ waivers }] = await selectRadiusWaivers(db, { orgId, memberId, startDate: date });
    return findRadiusWaiver(waivers, date);
};
