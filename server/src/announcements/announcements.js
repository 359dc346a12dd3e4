import { DAY_MS } from '@rekan/rules/timeZones';
import { buildJsonObject } from '../database/sql.js';

const HOME_ANNOUNCEMENT_COUNT = 2;
const HOME_DISPLAY_MS = 14 * DAY_MS;

/** The SQL condition for the announcements that the caller can see. Takes getAnnouncementBindings. */
export const IS_VISIBLE_SQL =
    'org_id = :orgId and (department is null or department = :department or :isHrAdmin)';

export const RECENT_ANNOUNCEMENTS_SQL = `(
    select coalesce(json_agg(${buildJsonObject('recent', ['id', 'title', 'createdAt'])}), '[]')
    from (
        select id, title, created_at from announcements
        where ${IS_VISIBLE_SQL} and created_at > :postedAfter order by seq desc limit ${HOME_ANNOUNCEMENT_COUNT}
    ) recent)`;

export const getAnnouncementBindings = ({ orgId, caller, now }) => ({
    orgId,
    department: caller.member.department,
    isHrAdmin: caller.isHrAdmin,
    postedAfter: new Date(now - HOME_DISPLAY_MS),
});
