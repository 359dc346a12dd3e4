import { selectUninvitedMembers } from '../accounts/invites.js';
import { selectOverdueSteps } from '../approvals/reminders.js';
import { defineRoute } from '../http/route.js';
import { findYearWithoutHolidays } from '../organization/holidays.js';
import { loadHome } from './home.js';

const countRows = async query => (await query.count().first()).count;

export const homeRoutes = [
    defineRoute('GET /home', {
        summary: 'Read what the Home screen shows',
        access: 'member',
        input: {},
        handle: loadHome,
    }),

    defineRoute('GET /admin/overview', {
        summary: "Read what needs HR's attention",
        access: 'hr_admin',
        input: {},
        handle: async context => {
            const { db, orgId } = context;
            const unpaidReimbursements = db('financialRecords')
                .where({ orgId, kind: 'reimbursement' })
                .whereRaw('balance > 0');
            return {
                overdueRequestCount: await countRows(selectOverdueSteps(context)),
                uninvitedMemberCount: await countRows(selectUninvitedMembers(context)),
                unpaidReimbursementCount: await countRows(unpaidReimbursements),
                yearWithoutHolidays: await findYearWithoutHolidays(context),
            };
        },
    }),
];
