// A valid call of each route that needs input: {params, query, headers, body, file, caller}, or a list of
// such calls. `params` are in path order, and `file` is the content of the multipart field. The default
// `caller` is "hr" on an HR route and "owner" elsewhere. The access table applies to a route's first call.
import {
    ADVANCE,
    buildLeave,
    buildOrgBody,
    NIGHT_WORKPLACE,
    OFFICE,
    OVERTIME,
    PASSWORD,
    PAYSLIP_LINES,
    PDF_BYTES,
    TRAVEL,
} from '../../setup.js';

const date = '2027-01-08';
const reason = 'Agreed with HR';
const range = { startDate: '2027-01-18', endDate: '2027-01-19' };

const buildAccountExamples = ({ ids, codes, clients }) => {
    const { email } = clients.owner.member;
    const password = PASSWORD;
    const headers = { 'X-Device-Name': 'Pixel 8' };
    return {
        'POST /orgs': { headers, body: buildOrgBody({ ...OFFICE, workDays: [1, 2], graceMinutes: 5 }) },
        'POST /auth/login': { headers, body: { email, password } },
        'POST /auth/accept-invite': { headers, body: { code: codes.invite, password } },
        'POST /auth/forgot-password': { body: { email } },
        'POST /auth/reset-password': { headers, body: { email, code: codes.reset, password } },
        'POST /me/password': { body: { currentPassword: password, password } },
        'PATCH /me': { body: { language: 'id', bannersEnabled: false, emailEnabled: false } },
        'DELETE /me/sessions/:id': { params: [ids.session] },
        'GET /notifications/:id': { params: [ids.notification] },
        'POST /notifications/:id/read': { params: [ids.notification] },
    };
};

const listSubmissions = ids => {
    const jobChange = { targetMemberId: ids.owner, effectiveDate: date };
    const items = [{ date, label: 'Taxi', amount: 50_000, attachmentId: ids.sickNote }];
    return [
        ['leave', buildLeave({ id: ids.annualLeave }, date, date, { attachmentId: ids.sickNote })],
        ['overtime', OVERTIME],
        ['travel', TRAVEL],
        ['advance', ADVANCE],
        ['reimbursement', { purpose: reason, items, travelRequestId: ids.trip }],
        ['attendance_fix', { date, clockIn: '08:00', clockOut: `${date}T17:00:00+07:00`, reason }],
        ['remote_work', { ...range, reason }],
        ['job_change', { ...jobChange, field: 'manager', newValue: ids.approver }, 'hr'],
        ['job_change', { ...jobChange, field: 'grade', newValue: 'G4' }, 'manager'],
    ].map(([type, payload, caller]) => ({ caller, body: { type, payload } }));
};

const buildRequestExamples = ({ ids }) => ({
    'POST /requests': [
        ...listSubmissions(ids),
        { body: { type: 'leave', draft: true, payload: { attachmentId: ids.draftFile } } },
        {
            body: {
                type: 'reimbursement',
                draft: true,
                payload: { items: [{ attachmentId: ids.sickNote }] },
            },
        },
    ],
    'GET /requests/:id': [ids.request, ids.draft, ids.trip, ids.advanceRequest].map(id => ({ params: [id] })),
    'POST /requests/:id/submit': { params: [ids.draft] },
    'POST /requests/:id/withdraw': { params: [ids.request] },
    'GET /admin/requests': [{}, { query: { memberId: ids.owner } }],
    'POST /steps/:id/decision': {
        caller: 'manager',
        params: [ids.step],
        body: { decision: 'approved', comment: reason },
    },
    'POST /steps/approve': { caller: 'manager', body: { stepIds: [ids.step] } },
    'POST /admin/steps/:id/reassign': { params: [ids.step], body: { approverId: ids.approver, reason } },
    'PUT /admin/chains/:type': {
        params: ['advance'],
        body: { steps: [{ kind: 'manager' }, { kind: 'member', value: ids.approver, above: 100 }] },
    },
    'PUT /admin/request-types/:type': { params: ['travel'], body: { enabled: false } },
    'PUT /deputy': { body: { memberId: ids.invitee, ...range } },
});

const buildTimeExamples = ({ ids }) => {
    const query = { memberId: ids.owner };
    const leaveType = { name: 'Study', annualQuota: 5, carryOverCap: 2, carryOverExpiry: '03-31' };
    return {
        'POST /attendance/clock': {
            headers: { 'X-Clock-Source': 'queue' },
            body: { deviceTime: '2027-01-11T09:00:00+07:00', withinRadius: true },
        },
        'GET /attendance': [{ query }, {}],
        'GET /overtime-week': { query: { date } },
        'PUT /admin/attendance/:memberId/:date': {
            params: [ids.owner, date],
            body: { clockIn: '08:00', clockOut: `${date}T17:00:00+07:00`, reason },
        },
        'GET /leave-balances': [{ query }, {}],
        'GET /leave-balances/:leaveTypeId': { params: [ids.annualLeave], query },
        'POST /admin/leave-adjustments': {
            body: { memberId: ids.owner, leaveTypeId: ids.annualLeave, year: 2027, days: -1, reason },
        },
        'POST /admin/leave-types': { body: leaveType },
        'PATCH /admin/leave-types/:id': { params: [ids.annualLeave], body: leaveType },
        'POST /admin/holidays': { body: { date: '2027-01-07', name: 'Election day' } },
        'DELETE /admin/holidays/:id': { params: [ids.holiday] },
        'GET /admin/bundled-holidays': { query: { year: 2027 } },
        'POST /admin/bundled-holidays': { body: { year: 2027, kind: 'collective' } },
    };
};

const buildMoneyExamples = ({ ids }) => {
    const repayment = { kind: 'deduction', amount: 100, advanceId: ids.advance };
    const lines = [PAYSLIP_LINES[0], { ...repayment, label: 'Instalment' }];
    return {
        'GET /payslips/:id': { params: [ids.payslip] },
        'GET /payslips/:id/pdf': { params: [ids.payslip] },
        'GET /admin/payslips': [{}, { query: { memberId: ids.owner } }],
        'POST /admin/payslips': { body: { memberId: ids.owner, period: '2027-01', lines } },
        'POST /admin/payslips/:id/revise': { params: [ids.payslip], body: { lines, reason } },
        'POST /admin/payslips/:id/retract': { params: [ids.payslip], body: { reason } },
        'GET /finance/:id': { params: [ids.advance] },
        'GET /admin/finance': [{}, { query: { memberId: ids.owner } }],
        'POST /admin/finance': { body: { ...repayment, memberId: ids.owner, date, description: reason } },
        'POST /admin/finance/:id/pay': { params: [ids.reimbursement] },
        'GET /bills/:id': { caller: 'manager', params: [ids.bill] },
        'POST /bills/:id/decision': {
            caller: 'manager',
            params: [ids.bill],
            body: { decision: 'declined', comment: reason },
        },
        'POST /admin/bills': { body: { vendor: 'PLN', amount: 1, currency: 'USD', approverId: ids.manager } },
    };
};

const buildDocumentExamples = ({ ids }) => {
    const details = { category: 'Policies', title: 'Handbook', visibleTo: ids.colleague };
    return {
        'POST /files': { file: PDF_BYTES },
        'GET /files/:id': [ids.sickNote, ids.draftFile, ids.documentFile].map(id => ({ params: [id] })),
        'GET /documents': [{}, { query: { search: 'contract' } }],
        'GET /documents/:id': { params: [ids.document] },
        'POST /admin/documents': { body: { ...details, fileId: ids.documentFile } },
        'PATCH /admin/documents/:id': { params: [ids.document], body: details },
        'DELETE /admin/documents/:id': { params: [ids.document] },
        'GET /announcements/:id': { params: [ids.announcement] },
        'POST /admin/announcements': { body: { title: 'Payday', body: reason, department: 'Finance' } },
        'DELETE /admin/announcements/:id': { params: [ids.announcement] },
    };
};

const buildOrgExamples = ({ ids }) => {
    const job = { role: 'approver', managerId: ids.approver, workplaceId: ids.workplace, joinDate: date };
    const member = { ...job, name: 'Nina', position: 'Clerk', department: 'Sales', employeeNo: 'E7' };
    const schedule = { ...NIGHT_WORKPLACE, ...OFFICE, name: 'Pabrik', workDays: [6, 7], graceMinutes: 5 };
    return {
        'GET /colleagues': [{}, { query: { managerId: ids.manager } }],
        'GET /colleagues/:id': { params: [ids.owner] },
        'POST /admin/invites': { body: { ...member, email: 'nina@example.com' } },
        'GET /admin/members/:id': { params: [ids.owner] },
        'PATCH /admin/members/:id': [
            { params: [ids.owner], body: member },
            { params: [ids.manager], body: { active: false } },
        ],
        'POST /admin/members/:id/sign-out': { params: [ids.owner] },
        'PATCH /admin/org': { body: { ...schedule, currency: 'USD' } },
        'POST /admin/workplaces': { body: schedule },
        'PATCH /admin/workplaces/:id': { params: [ids.workplace], body: schedule },
        'DELETE /admin/workplaces/:id': { params: [ids.workplace] },
        'GET /admin/audit': [{}, { query: { memberId: ids.owner } }, { query: { refId: ids.payslip } }],
    };
};

const buildSheetExamples = ({ ids, clients }) => {
    const { email } = clients.colleague.member;
    const buildImport = (text, query) => ({ file: Buffer.from(text), query: { ...query, commit: true } });
    // The search for private values cannot read a compressed workbook.
    const csv = { format: 'csv' };
    const month = { from: '2027-01-01', to: '2027-01-31' };
    const listReports = query => [{ query }, { query: { ...query, workplaceId: ids.workplace } }];
    return {
        'POST /admin/imports/people': buildImport('Name,E-mail\nNina,nina@example.com'),
        'POST /admin/imports/leave-balances': buildImport(`E-mail,Leave type,Used\n${email},Annual leave,2`),
        'POST /admin/imports/payslips': buildImport(`E-mail,Basic salary\n${email},5000`, {
            period: '2027-01',
        }),
        'GET /admin/imports/people/template': { query: csv },
        'GET /admin/imports/leave-balances/template': { query: csv },
        'GET /admin/imports/payslips/template': { query: csv },
        'GET /admin/reports/attendance': listReports({ ...csv, ...month }),
        'GET /admin/reports/attendance-trend': listReports(month),
        'GET /admin/reports/leave-balances': listReports(csv),
        'GET /admin/reports/advances': listReports(csv),
        'GET /admin/reports/people': listReports(csv),
    };
};

export const buildRouteExamples = scenario => ({
    ...buildAccountExamples(scenario),
    ...buildRequestExamples(scenario),
    ...buildTimeExamples(scenario),
    ...buildMoneyExamples(scenario),
    ...buildDocumentExamples(scenario),
    ...buildOrgExamples(scenario),
    ...buildSheetExamples(scenario),
});
