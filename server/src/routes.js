import { accountRoutes } from './accounts/account.routes.js';
import { inviteRoutes } from './accounts/invite.routes.js';
import { passwordRoutes } from './accounts/password.routes.js';
import { sessionRoutes } from './accounts/session.routes.js';
import { announcementRoutes } from './announcements/announcement.routes.js';
import { chainRoutes } from './approvals/chain.routes.js';
import { deputyRoutes } from './approvals/deputy.routes.js';
import { stepRoutes } from './approvals/step.routes.js';
import { attendanceRoutes } from './attendance/attendance.routes.js';
import { auditRoutes } from './audit/audit.routes.js';
import { billRoutes } from './bills/bill.routes.js';
import { documentRoutes } from './documents/document.routes.js';
import { fileRoutes } from './files/file.routes.js';
import { financeRoutes } from './finance/finance.routes.js';
import { homeRoutes } from './home/home.routes.js';
import { healthRoutes } from './http/health.routes.js';
import { importRoutes } from './imports/import.routes.js';
import { balanceRoutes } from './leave/balance.routes.js';
import { leaveTypeRoutes } from './leave/leaveType.routes.js';
import { notificationRoutes } from './notifications/notification.routes.js';
import { holidayRoutes } from './organization/holiday.routes.js';
import { orgRoutes } from './organization/org.routes.js';
import { workplaceRoutes } from './organization/workplace.routes.js';
import { payslipRoutes } from './payslips/payslip.routes.js';
import { directoryRoutes } from './people/directory.routes.js';
import { memberRoutes } from './people/member.routes.js';
import { reportRoutes } from './reports/report.routes.js';
import { requestRoutes } from './requests/request.routes.js';

// Express tries routes in order, so the busiest subjects come first.
export const API_ROUTES = [
    ...homeRoutes,
    ...attendanceRoutes,
    ...requestRoutes,
    ...stepRoutes,
    ...notificationRoutes,
    ...healthRoutes,
    ...accountRoutes,
    ...announcementRoutes,
    ...auditRoutes,
    ...balanceRoutes,
    ...billRoutes,
    ...chainRoutes,
    ...deputyRoutes,
    ...directoryRoutes,
    ...documentRoutes,
    ...fileRoutes,
    ...financeRoutes,
    ...holidayRoutes,
    ...importRoutes,
    ...inviteRoutes,
    ...leaveTypeRoutes,
    ...memberRoutes,
    ...orgRoutes,
    ...passwordRoutes,
    ...payslipRoutes,
    ...reportRoutes,
    ...sessionRoutes,
    ...workplaceRoutes,
];
