import { DAY_MS, getDateInZone, HOUR_MS } from '@rekan/rules/timeZones';
import { buildJsonObject, prepareQuery } from '../database/sql.js';
import { SCHEDULE_FIELDS, selectSchedule } from '../organization/schedule.js';
import { MEMBER_FIELDS } from '../people/members.js';
import { hashSecret } from './secrets.js';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
const MAX_LIFETIME_MS = 180 * DAY_MS;
const LAST_USE_RESOLUTION_MS = HOUR_MS;

const ORG_FIELDS = ['id', ...SCHEDULE_FIELDS, 'currency', 'disabledRequestTypes'];

const selectCaller = prepareQuery(`
    select sessions.id as session_id, sessions.last_used_at, cast(organizations.xmin as text) as org_version,
        ${buildJsonObject('members', MEMBER_FIELDS)} as member,
        ${buildJsonObject('organizations', ORG_FIELDS)} as org,
        ${selectSchedule('members')} as schedule,
        (select coalesce(json_agg(${buildJsonObject('principal', ['id', 'role'])}), '[]')
            from deputies join members principal on principal.id = deputies.member_id
            where deputies.deputy_id = members.id and deputies.period @> cast(:now as timestamptz)
        ) as principals
    from sessions
    join members on members.id = sessions.member_id
    join organizations on organizations.id = members.org_id
    where sessions.token_hash = :tokenHash and members.active
        and sessions.last_used_at > :usedAfter and sessions.created_at > :createdAfter`);

const updateLastUse = prepareQuery('update sessions set last_used_at = :now where id = :sessionId');

/** A session is valid at `now` if it was last used after `usedAfter` and created after `createdAfter`. */
export const getSessionCutoffs = now => ({
    usedAfter: new Date(now - IDLE_TIMEOUT_MS),
    createdAfter: new Date(now - MAX_LIFETIME_MS),
});

/**
 * Returns {sessionId, member, org, orgVersion, schedule, principals, today, isHrAdmin} for a valid `token`,
 * else null. `principals` are the members for whom the caller is deputy now.
 */
export const findCaller = async (db, token, now) => {
    const [row] = await selectCaller(db, { tokenHash: hashSecret(token), now, ...getSessionCutoffs(now) });
    if (!row) {
        return null;
    }
    if (now - row.lastUsedAt > LAST_USE_RESOLUTION_MS) {
        await updateLastUse(db, { now, sessionId: row.sessionId });
    }
    return {
        ...row,
        today: getDateInZone(now, row.schedule.timeZone),
        isHrAdmin: row.member.role === 'hr_admin',
    };
};
