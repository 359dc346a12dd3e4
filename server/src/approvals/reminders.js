import { addWorkingDays } from '@rekan/rules/schedule';
import { DAY_MS, toInstant, toWallClock } from '@rekan/rules/timeZones';
import { iterateBatches, orderBySeq } from '../database/pagination.js';
import { selectMemberName } from '../database/sql.js';
import { runTransaction } from '../database/transaction.js';
import { isolateFailure } from '../jobs/isolation.js';
import { selectSchedule } from '../organization/schedule.js';
import { listStepRecipientIds } from './eligibility.js';

const OVERDUE_AFTER_WORKING_DAYS = 2;

export const selectOverdueSteps = ({ db, orgId }) =>
    db('approvalSteps').where({ orgId, decision: 'pending', overdue: true });

const getDeadline = ({ waitingSince, schedule }) => {
    const { date, time } = toWallClock(waitingSince, schedule.timeZone);
    return toInstant(addWorkingDays(schedule, date, OVERDUE_AFTER_WORKING_DAYS), time, schedule.timeZone);
};

const remindApprovers = async (context, step) => {
    const { id, waitingSince, requestId, requesterName, type } = step;
    const updatedCount = await context
        .db('approvalSteps')
        .where({ id, waitingSince, overdue: false })
        .update({ overdue: true });
    if (updatedCount > 0) {
        context.outbox.notifyMembers(await listStepRecipientIds(context, step), {
            kind: 'step_overdue',
            refId: requestId,
            params: { name: requesterName, requestType: type },
        });
    }
};

const remindIfOverdue = async (services, step) => {
    if (getDeadline(step) <= services.clock.now()) {
        await runTransaction(services, { orgId: step.orgId }, context => remindApprovers(context, step));
    }
};

/** Working days are the approver's, or the requester's for a step that waits for a role. */
export const remindOverdueApprovers = async services => {
    const { db, clock } = services;
    const now = clock.now();
    const candidates = db('approvalSteps')
        .join('requests', 'requests.id', 'approvalSteps.requestId')
        .joinRaw('join members on members.id = coalesce(approver_id, requester_id)')
        .where({ decision: 'pending', overdue: false })
        .where('waitingSince', '<', new Date(now - DAY_MS))
        .select('approvalSteps.*', 'requests.type')
        .select(
            db.raw(
                `${selectMemberName('requester_id')} as requester_name, ${selectSchedule('members')} as schedule`,
            ),
        );

    for await (const steps of iterateBatches(candidates, orderBySeq('approvalSteps'))) {
        for (const step of steps) {
            await isolateFailure(services, step.orgId, () => remindIfOverdue(services, step));
        }
    }
};
