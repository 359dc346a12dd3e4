import { toInstant } from '@rekan/rules/timeZones';
import { groupBy } from 'es-toolkit';
import { lockOrgResource } from '../database/orgLock.js';
import { runTransaction } from '../database/transaction.js';
import { isolateFailure } from '../jobs/isolation.js';
import { findManagerProblem } from './hierarchy.js';
import { findMember, listHrAdminIds } from './members.js';
import { loadMemberProfile } from './profiles.js';

/** Returns the value that a job change of `field` replaces, as people read it. */
export const getJobValue = (profile, field) => (field === 'manager' ? profile.managerName : profile[field]);

const applyJobChange = async (context, { id: requestId, payload }, { notifiesTarget }) => {
    const { db, outbox } = context;
    const { targetMemberId: memberId, field, newValue } = payload;
    const selectScheduled = () => db('jobChanges').where({ requestId, status: 'scheduled' });

    await lockOrgResource(context, 'hierarchy');
    if (!(await selectScheduled().first('requestId'))) {
        return;
    }
    const target = await loadMemberProfile(context, memberId);
    if (field === 'manager' && (await findManagerProblem(context, memberId, newValue))) {
        await selectScheduled().update({ status: 'failed' });
        const notification = { kind: 'job_change_failed', refId: requestId, params: { name: target.name } };
        outbox.notifyMembers(await listHrAdminIds(context), notification);
        return;
    }

    const column = field === 'manager' ? 'managerId' : field;
    await db('members').where({ id: memberId }).update(column, newValue);
    await selectScheduled().update({ status: 'applied', oldValue: getJobValue(target, field) });
    outbox.addAuditEntry('member.job_changed', {
        refId: memberId,
        memberId,
        before: { [column]: target[column] },
        after: { [column]: newValue },
    });
    if (notifiesTarget) {
        outbox.notifyMembers([memberId], { kind: 'job_details_changed', refId: memberId });
    }
};

/** Schedules an approved job change for the start of its effective date, or applies it if that has come. */
export const scheduleJobChange = async (context, request) => {
    const { db, now, orgId } = context;
    const target = await findMember(context, request.payload.targetMemberId);
    const effectiveAt = toInstant(request.payload.effectiveDate, '00:00', target.schedule.timeZone);
    await db('jobChanges').insert({ requestId: request.id, orgId, effectiveAt });
    if (effectiveAt <= now) {
        // The requester is already notified of this decision.
        await applyJobChange(context, request, { notifiesTarget: target.id !== request.memberId });
    }
};

const applyJobChangesInOrder = async (services, orgId, requests) => {
    for (const request of requests) {
        await runTransaction(services, { orgId }, context =>
            applyJobChange(context, request, { notifiesTarget: true }),
        );
    }
};

export const applyDueJobChanges = async services => {
    const dueRequests = await services
        .db('jobChanges')
        .join('requests', 'requests.id', 'jobChanges.requestId')
        .where('jobChanges.status', 'scheduled')
        .where('effectiveAt', '<=', services.clock.now())
        .orderBy(['effectiveAt', 'jobChanges.seq'])
        .select('requests.id', 'requests.orgId', 'payload');
    for (const [orgId, requests] of Object.entries(groupBy(dueRequests, request => request.orgId))) {
        await isolateFailure(services, orgId, () => applyJobChangesInOrder(services, orgId, requests));
    }
};
