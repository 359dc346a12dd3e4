// The route to every screen, as [screen, tab, ...buttons]. "Screen/variant" names a dialog or a second state.
// A button is a key of the app's texts, or a RegExp for a record of the demo company.
const MONTH_PATTERN = /^\S+ 20\d\d/;

const GUEST_ROUTES = [
    ['SignIn', null],
    ['SignIn/errors', null, 'screens.SignIn'],
    ['SignIn/server', null, 'account.server'],
    ['AcceptInvite', null, 'account.haveInvite'],
    ['CreateOrg', null, 'screens.CreateOrg'],
    ['ResetCodeRequest', null, 'account.forgotPassword'],
    ['PasswordReset', null, 'account.forgotPassword', 'account.haveCode'],
];

const TAB_ROUTES = [
    ['Home', 'Home'],
    ['Requests', 'Requests'],
    ['Finance', 'Finance'],
    ['More', 'More'],
];

const getFormRoute = type => [`RequestForm/${type}`, 'Requests', 'requests.new', `requests.types.${type}`];

const EMPLOYEE_ROUTES = [
    ...TAB_ROUTES,
    ['Clock', 'Home', 'attendance.clock.in'],
    ['AttendanceMonth', 'More', 'screens.AttendanceMonth'],
    ['AttendanceMonth/day', 'More', 'screens.AttendanceMonth', /\d\d:\d\d/],
    ['NotificationList', 'More', 'screens.NotificationList'],
    ['Requests/types', 'Requests', 'requests.new'],
    ...['leave', 'overtime', 'travel', 'advance', 'reimbursement', 'attendance_fix', 'remote_work'].map(
        getFormRoute,
    ),
    ['RequestDetail', 'Requests', /Pending|Menunggu/],
    ['RequestDetail/draft', 'Requests', /Draf/],
    ['RequestDetail/rejected', 'Requests', /Rejected|Ditolak/],
    ['RequestDetail/reimbursement', 'Requests', /^Reimbursement/],
    ['AttachmentViewer', 'Requests', /^Reimbursement/, /^Kuitansi/],
    ['PayslipDetail', 'Finance', MONTH_PATTERN],
    ['PayslipList', 'Finance', 'finance.seeAll.PayslipList'],
    ['FinancialRecordList', 'Finance', 'finance.seeAll.FinancialRecordList'],
    ['FinancialRecordDetail', 'Finance', /^(Advance|Kasbon)/],
    ['LeaveBalances', 'More', 'screens.LeaveBalances'],
    ['LeaveLedger', 'Home', /^(Annual leave|Cuti tahunan)/],
    ['DocumentList', 'More', 'screens.DocumentList'],
    ['DocumentList/category', 'More', 'screens.DocumentList', /^Policies/],
    ['DocumentViewer', 'More', 'screens.DocumentList', /^Policies/, /^Travel/],
    ['TeamCalendar', 'More', 'screens.TeamCalendar'],
    ['Directory', 'More', 'screens.Directory'],
    ['Colleague', 'More', 'screens.Directory', /^Budi/],
    ['HolidayYear', 'More', 'screens.HolidayYear'],
    ['AnnouncementList', 'More', 'screens.AnnouncementList'],
    ['AnnouncementDetail', 'Home', /^Pemeriksaan/],
    ['Settings', 'More', 'screens.Settings'],
    ['Settings/signOut', 'More', 'screens.Settings', 'account.signOut'],
    ...['MyProfile', 'ChangePassword', 'DeviceList'].map(screen => [
        screen,
        'More',
        'screens.Settings',
        `screens.${screen}`,
    ]),
];

const APPROVER_ROUTES = [
    ...TAB_ROUTES,
    ['Approvals', 'Approvals'],
    ['Approvals/selection', 'Approvals', /^(Select several|Pilih beberapa)/, 'approvals.selectAll'],
    ['RequestDetail', 'Approvals', /^Sari/],
    ['RequestDetail/advance', 'Approvals', /^Agus.*Rp/],
    ['RequestDetail/rejection', 'Approvals', /^Kadek/, 'approvals.action.rejected'],
    getFormRoute('job_change'),
    ['Deputy', 'Approvals', 'screens.Deputy'],
    ['BillList', 'Finance', 'finance.seeAll.BillList'],
    ['BillDetail', 'Finance', /^Harbour/],
    ['TodayBoard', 'More', 'screens.TodayBoard'],
];

const ADMIN_LISTS = [
    'TodayBoard',
    'MemberList',
    'OrgRequestList',
    'OrgPayslipList',
    'BillList',
    'OrgSettings',
    'WorkplaceList',
    'HolidayYear',
    'LeaveTypeList',
    'ChainList',
    'AuditLog',
    'ImportList',
    'ReportList',
];

const HR_ROUTES = [
    ...TAB_ROUTES,
    ['Admin', 'Admin'],
    ['Admin/person', 'Admin', 'screens.Correction'],
    ...ADMIN_LISTS.map(screen => [screen, 'Admin', `screens.${screen}`]),
    ['Invite', 'Admin', 'screens.MemberList', 'screens.Invite'],
    ['MemberDetail', 'Admin', 'screens.MemberList', /^Agus/],
    ['MemberEdit', 'Admin', 'screens.MemberList', /^Agus/, 'screens.MemberEdit'],
    ['Correction', 'Admin', 'screens.Correction', /^Agus/, /\d\d:\d\d/, 'attendance.correct'],
    ['RequestDetail', 'Admin', 'screens.OrgRequestList', /^Ratna/],
    ['PayslipForm', 'Admin', 'screens.PayslipForm', /^Agus/],
    ['PayslipDetail', 'Admin', 'screens.OrgPayslipList', /^Sari/],
    ['PayslipRevision', 'Admin', 'screens.OrgPayslipList', /^Sari/, 'screens.PayslipRevision'],
    ['FinancialRecordList', 'Admin', 'finance.whoOwesWhat'],
    ['FinancialEntryForm', 'Admin', 'finance.whoOwesWhat', 'screens.FinancialEntryForm'],
    ['BillForm', 'Admin', 'screens.BillList', 'screens.BillForm'],
    ['DocumentUpload', 'Admin', 'screens.DocumentList', 'screens.DocumentUpload'],
    ['DocumentEdit', 'Admin', 'screens.DocumentList', /^Contracts/, /^Perjanjian/, 'screens.DocumentEdit'],
    ['AnnouncementForm', 'Admin', 'screens.AnnouncementList', 'screens.AnnouncementForm'],
    ['WorkplaceForm', 'Admin', 'screens.WorkplaceList', 'screens.WorkplaceForm'],
    ['LeaveTypeForm', 'Admin', 'screens.LeaveTypeList', /^(Annual leave|Cuti tahunan)/],
    ['Import', 'Admin', 'screens.ImportList', 'imports.kinds.payslips.name'],
    ...['AttendanceReport', 'LeaveReport', 'AdvanceReport', 'PeopleReport'].map(screen => [
        screen,
        'Admin',
        'screens.ReportList',
        `screens.${screen}`,
    ]),
    ['ChainForm', 'Admin', 'screens.ChainList', 'requests.types.advance'],
];

const ROUTES_BY_ROLE = {
    guest: GUEST_ROUTES,
    employee: EMPLOYEE_ROUTES,
    manager: APPROVER_ROUTES,
    hr: HR_ROUTES,
};

export const ROLES = Object.keys(ROUTES_BY_ROLE);

export const listScreenRoutes = role =>
    ROUTES_BY_ROLE[role].map(([name, tab, ...buttons]) => ({
        name,
        tab,
        buttons,
        needsDemoData: buttons.some(button => button instanceof RegExp),
    }));
