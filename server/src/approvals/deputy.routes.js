import { addDaysToDate } from '@rekan/rules/dates';
import { Refusal } from '@rekan/rules/refusal';
import { deputySchema } from '@rekan/rules/schemas/approvals';
import { toInstant } from '@rekan/rules/timeZones';
import { defineRoute } from '../http/route.js';
import { loadActiveMember } from '../people/members.js';

const saveDeputy = async context => {
    const { db, orgId, actorId, caller, outbox, body } = context;
    const { startDate, endDate } = body;
    if (body.memberId === actorId) {
        throw new Refusal('deputy_is_self', { field: 'memberId' });
    }
    const deputy = await loadActiveMember(context, body.memberId, 'memberId');
    const periodBounds = [startDate, addDaysToDate(endDate, 1)].map(date =>
        toInstant(date, '00:00', caller.schedule.timeZone),
    );
    const period = db.raw('tstzrange(?, ?)', periodBounds);
    const changedRows = await db('deputies')
        .insert({ orgId, memberId: actorId, deputyId: deputy.id, startDate, endDate, period }, ['memberId'])
        .onConflict('memberId')
        .merge()
        .whereRaw('(deputies.deputy_id, deputies.period) <> (excluded.deputy_id, excluded.period)');

    if (changedRows.length > 0) {
        const params = { name: caller.member.name, startDate, endDate };
        outbox.notifyMembers([deputy.id], { kind: 'deputy_named', refId: actorId, params });
        outbox.addAuditEntry('member.deputy_named', {
            refId: actorId,
            memberId: actorId,
            after: { deputyName: deputy.name, startDate, endDate },
        });
    }
    return { ...body, name: deputy.name };
};

export const deputyRoutes = [
    defineRoute('GET /deputy', {
        summary: "Read the caller's current or coming deputy; null if there is none",
        access: 'member',
        input: {},
        handle: async ({ db, caller }) => {
            const deputy = await db('deputies')
                .join('members', 'members.id', 'deputies.deputyId')
                .where('deputies.memberId', caller.member.id)
                .where('endDate', '>=', caller.today)
                .first({ memberId: 'deputyId' }, 'name', 'startDate', 'endDate');
            return deputy ?? null;
        },
    }),

    defineRoute('PUT /deputy', {
        summary: "Name a deputy who may decide the caller's steps in a date range",
        access: 'member',
        input: { body: deputySchema },
        handle: saveDeputy,
    }),

    defineRoute('DELETE /deputy', {
        summary: "Remove the caller's deputy",
        access: 'member',
        input: {},
        handle: async ({ db, actorId, outbox }) => {
            const [deputy] = await db('deputies').where({ memberId: actorId }).delete(['deputyId']);
            if (deputy) {
                outbox.publishChange([deputy.deputyId], 'deputy', actorId);
                outbox.addAuditEntry('member.deputy_removed', { refId: actorId, memberId: actorId });
            }
        },
    }),
];
