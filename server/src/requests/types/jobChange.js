import { jobChangePayloadSchema } from '@rekan/rules/schemas/payloads';
import { APPROVING_ROLES } from '@rekan/rules/schemas/people';
import { requireValidManager } from '../../people/hierarchy.js';
import { getJobValue, scheduleJobChange } from '../../people/jobChanges.js';
import { findMember, loadActiveMember } from '../../people/members.js';
import { loadMemberProfile } from '../../people/profiles.js';

const verifyChange = async (context, { payload }) => {
    const target = await loadActiveMember(context, payload.targetMemberId, 'targetMemberId');
    if (payload.field === 'manager') {
        await requireValidManager(context, target.id, payload.newValue, 'newValue');
    }
    return target;
};

export const jobChangeType = {
    payloadSchema: jobChangePayloadSchema,
    filerRoles: APPROVING_ROLES,
    getTargetId: payload => payload.targetMemberId,

    async validate(context, request) {
        const { field, newValue } = request.payload;
        const target = await verifyChange(context, request);
        const newManager = field === 'manager' ? await findMember(context, newValue) : null;
        return { targetName: target.name, newManagerName: newManager?.name };
    },

    verifyApproval: verifyChange,
    applyApproval: scheduleJobChange,

    async loadInsights(context, { id, memberId, status, payload }) {
        const { db, caller } = context;
        if (status !== 'pending' && status !== 'approved') {
            return {};
        }
        const change = await db('jobChanges').where({ requestId: id }).first('status', 'oldValue');
        const hidesOldValue = payload.field === 'grade' && memberId === caller.member.id && !caller.isHrAdmin;
        if (hidesOldValue) {
            return { changeStatus: change?.status };
        }
        const oldValue =
            change?.status === 'applied'
                ? change.oldValue
                : getJobValue(await loadMemberProfile(context, payload.targetMemberId), payload.field);
        return { changeStatus: change?.status, oldValue };
    },
};
