import { selectMemberName } from '../database/sql.js';
import { requireFound } from '../http/route.js';
import { selectMembers } from './members.js';

/** Selects members with the names and the invite that HR's screens and the member's own profile show. */
export const selectMemberProfiles = context =>
    selectMembers(context).select(
        context.db.raw(`
            ${selectMemberName('members.manager_id')} as manager_name,
            (select name from workplaces where workplaces.id = members.workplace_id) as workplace_name,
            (select expires_at from invites where member_id = members.id and not used) as invite_expires_at`),
    );

export const loadMemberProfile = async (context, id) => {
    const { sortName, ...profile } = requireFound(await selectMemberProfiles(context).where({ id }).first());
    return profile;
};
