// `owner` has one record of every kind, `manager` manages them and approves their requests and the bill,
// `colleague` is their teammate and deputy, and `approver` has no tie to them. See scenario.js.
const MEMBER_NAMES = ['owner', 'colleague', 'manager', 'approver', 'hr'];

export const ALLOWED = 'allowed';

const assignOutcome = (names, outcome) => Object.fromEntries(names.map(name => [name, outcome]));

/** Returns each caller's outcome: ALLOWED for `names`, 401 without a valid token, else `refusalStatus`. */
const allowOnly = (names, refusalStatus = 404) => ({
    stranger: 401,
    deactivated: 401,
    ...assignOutcome([...MEMBER_NAMES, 'foreignHr'], refusalStatus),
    ...assignOutcome(names, ALLOWED),
});

// The call names no record, so each caller works on their own data.
const ANYONE = allowOnly([...MEMBER_NAMES, 'foreignHr', 'stranger', 'deactivated']);
const ANY_MEMBER = allowOnly([...MEMBER_NAMES, 'foreignHr']);
const ANY_HR = allowOnly(['hr', 'foreignHr'], 403);

// The call names a record of the owner's organization.
const OWNER = allowOnly(['owner']);
const OWNER_AND_HR = allowOnly(['owner', 'hr']);
const OWNER_MANAGER_AND_HR = allowOnly(['owner', 'manager', 'hr']);
const HR_WITH_ID_IN_PATH = { ...ANY_HR, foreignHr: 404 };
const HR_WITH_ID_IN_BODY = { ...ANY_HR, foreignHr: 422 };

/** The outcome of each route's first example for each caller. */
export const ACCESS_TABLE = {
    'GET /health': ANYONE,
    'GET /server': ANYONE,
    'GET /time-zones': ANYONE,
    'POST /orgs': ANYONE,
    'POST /auth/login': ANYONE,
    'POST /auth/accept-invite': ANYONE,
    'POST /auth/forgot-password': ANYONE,
    'POST /auth/reset-password': ANYONE,

    'POST /auth/logout': ANY_MEMBER,
    'GET /home': ANY_MEMBER,
    'GET /me': ANY_MEMBER,
    'PATCH /me': ANY_MEMBER,
    'POST /me/password': ANY_MEMBER,
    'GET /me/sessions': ANY_MEMBER,
    'DELETE /me/sessions/:id': OWNER,
    'GET /notifications': ANY_MEMBER,
    'GET /notifications/:id': OWNER,
    'POST /notifications/:id/read': OWNER,
    'POST /notifications/read': ANY_MEMBER,

    'GET /requests': ANY_MEMBER,
    // The example attaches the owner's file.
    'POST /requests': allowOnly(['owner'], 422),
    'GET /requests/:id': OWNER_MANAGER_AND_HR,
    'POST /requests/:id/submit': OWNER,
    'POST /requests/:id/withdraw': { ...OWNER, manager: 403, hr: 403 },
    'GET /steps': ANY_MEMBER,
    'POST /steps/:id/decision': { ...allowOnly(['manager']), owner: 403, hr: 403 },
    // The reply holds a result for each step.
    'POST /steps/approve': ANY_MEMBER,
    'GET /deputy': ANY_MEMBER,
    'PUT /deputy': allowOnly(MEMBER_NAMES, 422),
    'DELETE /deputy': ANY_MEMBER,
    'GET /admin/requests': ANY_HR,
    'POST /admin/steps/:id/reassign': HR_WITH_ID_IN_PATH,
    'GET /admin/chains': ANY_HR,
    'PUT /admin/chains/:type': HR_WITH_ID_IN_BODY,
    'PUT /admin/request-types/:type': ANY_HR,

    'POST /attendance/clock': ANY_MEMBER,
    'GET /attendance': OWNER_MANAGER_AND_HR,
    'GET /attendance/today': ANY_MEMBER,
    'GET /overtime-week': ANY_MEMBER,
    'PUT /admin/attendance/:memberId/:date': HR_WITH_ID_IN_PATH,

    'GET /leave-types': ANY_MEMBER,
    'GET /leave-balances': OWNER_MANAGER_AND_HR,
    'GET /leave-balances/:leaveTypeId': OWNER_MANAGER_AND_HR,
    'GET /holidays': ANY_MEMBER,
    'POST /admin/leave-types': ANY_HR,
    'PATCH /admin/leave-types/:id': HR_WITH_ID_IN_PATH,
    'POST /admin/leave-adjustments': HR_WITH_ID_IN_BODY,
    'POST /admin/holidays': ANY_HR,
    'DELETE /admin/holidays/:id': HR_WITH_ID_IN_PATH,
    'GET /admin/bundled-holidays': ANY_HR,
    'POST /admin/bundled-holidays': ANY_HR,

    'GET /payslips': ANY_MEMBER,
    'GET /payslips/:id': OWNER_AND_HR,
    'GET /payslips/:id/pdf': OWNER_AND_HR,
    'GET /admin/payslips': ANY_HR,
    'POST /admin/payslips': HR_WITH_ID_IN_BODY,
    'POST /admin/payslips/:id/revise': HR_WITH_ID_IN_PATH,
    'POST /admin/payslips/:id/retract': HR_WITH_ID_IN_PATH,

    'GET /finance': ANY_MEMBER,
    'GET /finance/:id': OWNER_AND_HR,
    'GET /admin/finance': ANY_HR,
    'POST /admin/finance': HR_WITH_ID_IN_BODY,
    'POST /admin/finance/:id/pay': HR_WITH_ID_IN_PATH,

    'GET /bills': ANY_MEMBER,
    'GET /bills/:id': allowOnly(['manager', 'hr']),
    'POST /bills/:id/decision': { ...allowOnly(['manager']), hr: 403 },
    'POST /admin/bills': HR_WITH_ID_IN_BODY,

    'POST /files': ANY_MEMBER,
    'GET /files/:id': OWNER_MANAGER_AND_HR,
    'GET /documents': ANY_MEMBER,
    'GET /document-categories': ANY_MEMBER,
    'GET /documents/:id': OWNER_AND_HR,
    'POST /admin/documents': HR_WITH_ID_IN_BODY,
    'PATCH /admin/documents/:id': HR_WITH_ID_IN_PATH,
    'DELETE /admin/documents/:id': HR_WITH_ID_IN_PATH,

    'GET /announcements': ANY_MEMBER,
    // The example is addressed to the owner's department.
    'GET /announcements/:id': OWNER_AND_HR,
    'POST /admin/announcements': ANY_HR,
    'DELETE /admin/announcements/:id': HR_WITH_ID_IN_PATH,

    'GET /colleagues': ANY_MEMBER,
    'GET /colleagues/:id': allowOnly(MEMBER_NAMES),
    'GET /team-calendar': ANY_MEMBER,
    'POST /admin/invites': HR_WITH_ID_IN_BODY,
    'POST /admin/invites/all': ANY_HR,
    'GET /admin/members': ANY_HR,
    'GET /admin/members/:id': HR_WITH_ID_IN_PATH,
    'PATCH /admin/members/:id': HR_WITH_ID_IN_PATH,
    'POST /admin/members/:id/sign-out': HR_WITH_ID_IN_PATH,
    'GET /admin/departments': ANY_HR,

    'GET /admin/overview': ANY_HR,
    'GET /admin/audit': ANY_HR,
    'PATCH /admin/org': ANY_HR,
    'GET /admin/workplaces': ANY_HR,
    'POST /admin/workplaces': ANY_HR,
    'PATCH /admin/workplaces/:id': HR_WITH_ID_IN_PATH,
    'DELETE /admin/workplaces/:id': HR_WITH_ID_IN_PATH,

    'POST /admin/imports/people': ANY_HR,
    'POST /admin/imports/leave-balances': HR_WITH_ID_IN_BODY,
    'POST /admin/imports/payslips': HR_WITH_ID_IN_BODY,
    'GET /admin/imports/people/template': ANY_HR,
    'GET /admin/imports/leave-balances/template': ANY_HR,
    'GET /admin/imports/payslips/template': ANY_HR,
    'GET /admin/imports/progress': ANY_HR,
    'GET /admin/reports/attendance': ANY_HR,
    'GET /admin/reports/attendance-trend': ANY_HR,
    'GET /admin/reports/leave-balances': ANY_HR,
    'GET /admin/reports/advances': ANY_HR,
    'GET /admin/reports/people': ANY_HR,
};

/** Returns the scenario's private `values`, grouped by the only `viewers` whose replies may contain them. */
export const listPrivateValues = ({ ids, clients }) => [
    {
        viewers: ['owner'],
        values: [ids.draft, ids.draftFile, 'private-draft-reason', 'private-draft-file'],
    },
    { viewers: ['owner'], values: [ids.notification, ids.session] },
    { viewers: ['owner', 'hr'], values: [ids.payslip, 'private-salary', '98765.43'] },
    { viewers: ['owner', 'hr'], values: [ids.advance, ids.reimbursement, 'private-entry'] },
    { viewers: ['owner', 'hr'], values: [ids.document, 'private-category', 'private-contract-title'] },
    { viewers: ['owner', 'hr'], values: [ids.documentFile, 'private-contract-file'] },
    { viewers: ['owner', 'hr'], values: [ids.announcement, 'private-announcement'] },
    { viewers: ['owner', 'hr'], values: ['private-grade', 'private-number'] },
    { viewers: ['owner', 'manager', 'hr'], values: [ids.request, 'private-leave-reason'] },
    { viewers: ['owner', 'manager', 'hr'], values: [ids.sickNote, 'private-sick-note'] },
    { viewers: ['owner', 'manager', 'hr'], values: [ids.trip, 'private-trip-purpose'] },
    { viewers: ['owner', 'manager', 'hr'], values: [ids.attendance, 'private-correction', 'T00:53:00'] },
    { viewers: ['owner', 'manager', 'hr'], values: ['private-adjustment'] },
    { viewers: ['manager', 'hr'], values: [ids.bill, 'private-vendor'] },
    { viewers: MEMBER_NAMES, values: [ids.org, ids.owner, clients.owner.member.email] },
    { viewers: MEMBER_NAMES, values: [ids.annualLeave, ids.holiday] },
    { viewers: ['hr'], values: [ids.workplace, ids.deactivated] },
];
