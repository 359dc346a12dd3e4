import { advanceType } from './advance.js';
import { attendanceFixType } from './attendanceFix.js';
import { jobChangeType } from './jobChange.js';
import { leaveType } from './leave.js';
import { overtimeType } from './overtime.js';
import { reimbursementType } from './reimbursement.js';
import { remoteWorkType } from './remoteWork.js';
import { travelType } from './travel.js';

/**
 * A request type has a `payloadSchema`, `validate`, and any of the other hooks. Those without a parameter
 * list are called with (context, request, requester), and a Refusal that they throw names a field of the payload.
 *
 * - filerRoles: the roles that may file it; by default all.
 * - getDateRange(payload): the {startDate, endDate} that it covers.
 * - getTargetId(payload): the member whom it is about, who may not decide it.
 * - listFileIds(payload): the files that it attaches. Also called with the incomplete payload of a draft.
 * - validate: checks it on submit, and returns the `details` that are stored with it.
 * - getQuantity(request): the amount or count that a chain step's `above` is compared with.
 * - reserve: runs once it is pending.
 * - verifyApproval: checks it again before the final approval, and writes nothing.
 * - applyApproval: its effect, which runs once.
 * - findRevocationProblem(request, today): null if it can be withdrawn after approval, else a refusal code.
 * - release: undoes `reserve` and `applyApproval` on rejection or withdrawal.
 * - loadInsights: what the caller needs to know to judge it.
 */
export const REQUEST_TYPE_MODULES = {
    leave: leaveType,
    overtime: overtimeType,
    travel: travelType,
    advance: advanceType,
    job_change: jobChangeType,
    reimbursement: reimbursementType,
    attendance_fix: attendanceFixType,
    remote_work: remoteWorkType,
};
