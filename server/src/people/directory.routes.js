import { getMonth, getMonthRange } from '@rekan/rules/dates';
import { Refusal } from '@rekan/rules/refusal';
import { idParams, monthField, pageQuery } from '@rekan/rules/schemas/fields';
import { APPROVING_ROLES, colleagueQuery } from '@rekan/rules/schemas/people';
import { pick } from 'es-toolkit';
import { loadPage, MEMBER_NAME_ORDER } from '../database/pagination.js';
import { selectMemberName } from '../database/sql.js';
import { defineRoute, requireFound } from '../http/route.js';
import { presentAwayTeammate, selectAwayTeammates, selectIsAway } from './away.js';
import { loadMemberPage } from './search.js';

const selectColleagues = ({ db, orgId, caller }) =>
    db('members')
        .where({ orgId, active: true })
        .select('id', 'name', 'email', 'position', 'department', 'managerId')
        .select(db.raw(`${selectMemberName('members.manager_id')} as manager_name`))
        .select(selectIsAway(db, caller.today));

export const directoryRoutes = [
    defineRoute('GET /colleagues', {
        summary: 'Search the directory by name, e-mail address, position or department',
        access: 'member',
        input: { query: colleagueQuery },
        handle: context => {
            const { caller, query } = context;
            // This filter reveals roles, which the directory does not show.
            if (query.canApprove && !caller.isHrAdmin) {
                throw new Refusal('forbidden');
            }
            const colleagues = selectColleagues(context)
                .select('sortName')
                .where(pick(query, ['managerId']));
            if (query.canApprove) {
                colleagues.whereIn('role', APPROVING_ROLES);
            }
            return loadMemberPage(colleagues, query);
        },
    }),

    defineRoute('GET /colleagues/:id', {
        summary: 'Read a colleague',
        access: 'member',
        input: { params: idParams },
        handle: async context => requireFound(await selectColleagues(context).where(context.params).first()),
    }),

    defineRoute('GET /team-calendar', {
        summary: "List who in the caller's team is away in a month",
        access: 'member',
        input: { query: pageQuery.extend({ month: monthField.optional() }) },
        handle: context => {
            const { caller, query } = context;
            const range = getMonthRange(query.month ?? getMonth(caller.today));
            const teammates = selectAwayTeammates(context, caller.member, range);
            return loadPage(teammates, query, MEMBER_NAME_ORDER, row => presentAwayTeammate(row, range));
        },
    }),
];
