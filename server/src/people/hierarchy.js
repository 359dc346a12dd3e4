import { Refusal } from '@rekan/rules/refusal';
import { prepareQuery } from '../database/sql.js';
import { findMember } from './members.js';

const selectCycle = prepareQuery(`
    with recursive superiors as (
        select id, manager_id from members where id = :managerId
        union
        select members.id, members.manager_id from members join superiors on members.id = superiors.manager_id
    )
    select id from superiors where id = :memberId`);

/** Returns the refusal code that stops `managerId` from managing `memberId`, or null. */
export const findManagerProblem = async (context, memberId, managerId) => {
    const manager = await findMember(context, managerId);
    if (!manager?.active) {
        return 'unknown_member';
    }
    const cycle = await selectCycle(context.db, { memberId, managerId });
    return cycle.length > 0 ? 'manager_cycle' : null;
};

export const requireValidManager = async (context, memberId, managerId, field) => {
    const code = await findManagerProblem(context, memberId, managerId);
    if (code) {
        throw new Refusal(code, { field });
    }
};
