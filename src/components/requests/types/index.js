import { advanceType } from './advance';
import { attendanceFixType } from './attendanceFix';
import { jobChangeType } from './jobChange';
import { leaveType } from './leave';
import { overtimeType } from './overtime';
import { reimbursementType } from './reimbursement';
import { remoteWorkType } from './remoteWork';
import { travelType } from './travel';

/**
 * What a request type adds to the shared form, list and detail screens. `format` is useFormat's result.
 *
 * - icon, schema, and `filerRoles` if only some roles may file it.
 * - createValues({home, today}): the empty form, in the shape of the payload.
 * - thresholdUnit, optional: "amount", "days" or "hours", if a chain step can apply above a threshold.
 * - Fields: the form's fields.
 * - estimateDetails(payload, home), optional: the `details` that the server would derive, to show a draft.
 * - getTitle(request, home), optional: a title more specific than the type's name.
 * - summarize(request, format): the parts of a submitted request's second line in a list.
 * - listFacts(request, format): its [label, value] pairs on the detail screen.
 * - Insights, optional: a component that gets {request, insights} and appears under those.
 */
export const REQUEST_TYPE_VIEWS = {
    leave: leaveType,
    overtime: overtimeType,
    travel: travelType,
    advance: advanceType,
    reimbursement: reimbursementType,
    attendance_fix: attendanceFixType,
    remote_work: remoteWorkType,
    job_change: jobChangeType,
};

/** A newer server may send a type that this version of the app has no view for. */
export const isKnownType = type => type in REQUEST_TYPE_VIEWS;

export const getRequestTitle = (request, home, t) =>
    (request.payload && REQUEST_TYPE_VIEWS[request.type].getTitle?.(request, home)) ||
    t(`requests.types.${request.type}`);

/** Returns an unsubmitted `request` in the shape of a submitted one, or null if its payload is incomplete. */
export const withDraftDetails = (request, home) => {
    const { schema, estimateDetails } = REQUEST_TYPE_VIEWS[request.type];
    const { data: payload } = schema.safeParse(request.payload);
    return payload
        ? {
              ...request,
              payload,
              details: { currency: home.org.currency, ...estimateDetails?.(payload, home) },
          }
        : null;
};

export const listFileableTypes = ({ member, org }) =>
    Object.keys(REQUEST_TYPE_VIEWS).filter(
        type =>
            !org.disabledRequestTypes.includes(type) &&
            (REQUEST_TYPE_VIEWS[type].filerRoles?.includes(member.role) ?? true),
    );
