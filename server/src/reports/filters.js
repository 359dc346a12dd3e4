import { Refusal } from '@rekan/rules/refusal';
import { omitBy } from 'es-toolkit';

/** Returns the conditions on `members` for the query's filters. The organization's id means "no workplace". */
export const getMemberFilter = ({ orgId, query: { department, workplaceId } }) =>
    omitBy(
        {
            'members.orgId': orgId,
            'members.department': department,
            'members.workplaceId': workplaceId === orgId ? null : workplaceId,
        },
        value => value === undefined,
    );

export const requireKnownFilters = async ({ db, orgId, query: { department, workplaceId } }) => {
    if (department && !(await db('members').where({ orgId, department }).first('id'))) {
        throw new Refusal('unknown_department', { field: 'department' });
    }
    const namesWorkplace = workplaceId && workplaceId !== orgId;
    if (namesWorkplace && !(await db('workplaces').where({ orgId, id: workplaceId }).first('id'))) {
        throw new Refusal('unknown_workplace', { field: 'workplaceId' });
    }
};
