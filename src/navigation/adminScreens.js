import { AdvanceReportScreen } from '../screens/admin/AdvanceReportScreen';
import { AnnouncementFormScreen } from '../screens/admin/AnnouncementFormScreen';
import { AttendanceReportScreen } from '../screens/admin/AttendanceReportScreen';
import { AuditLogScreen } from '../screens/admin/AuditLogScreen';
import { BillFormScreen } from '../screens/admin/BillFormScreen';
import { ChainFormScreen } from '../screens/admin/ChainFormScreen';
import { ChainListScreen } from '../screens/admin/ChainListScreen';
import { CorrectionScreen } from '../screens/admin/CorrectionScreen';
import { DocumentEditScreen } from '../screens/admin/DocumentEditScreen';
import { DocumentUploadScreen } from '../screens/admin/DocumentUploadScreen';
import { FinancialEntryFormScreen } from '../screens/admin/FinancialEntryFormScreen';
import { ImportListScreen } from '../screens/admin/ImportListScreen';
import { ImportScreen } from '../screens/admin/ImportScreen';
import { InviteScreen } from '../screens/admin/InviteScreen';
import { LeaveReportScreen } from '../screens/admin/LeaveReportScreen';
import { LeaveTypeFormScreen } from '../screens/admin/LeaveTypeFormScreen';
import { LeaveTypeListScreen } from '../screens/admin/LeaveTypeListScreen';
import { MemberDetailScreen } from '../screens/admin/MemberDetailScreen';
import { MemberEditScreen } from '../screens/admin/MemberEditScreen';
import { MemberListScreen } from '../screens/admin/MemberListScreen';
import { OrgPayslipListScreen } from '../screens/admin/OrgPayslipListScreen';
import { OrgRequestListScreen } from '../screens/admin/OrgRequestListScreen';
import { OrgSettingsScreen } from '../screens/admin/OrgSettingsScreen';
import { PayslipFormScreen } from '../screens/admin/PayslipFormScreen';
import { PayslipRevisionScreen } from '../screens/admin/PayslipRevisionScreen';
import { PeopleReportScreen } from '../screens/admin/PeopleReportScreen';
import { ReportListScreen } from '../screens/admin/ReportListScreen';
import { WorkplaceFormScreen } from '../screens/admin/WorkplaceFormScreen';
import { WorkplaceListScreen } from '../screens/admin/WorkplaceListScreen';

export const ADMIN_SCREENS = {
    AdvanceReport: { component: AdvanceReportScreen },
    AnnouncementForm: { component: AnnouncementFormScreen },
    AttendanceReport: { component: AttendanceReportScreen },
    AuditLog: { component: AuditLogScreen },
    BillForm: { component: BillFormScreen },
    ChainForm: { component: ChainFormScreen, getTitle: ({ chain }, t) => t(`requests.types.${chain.type}`) },
    ChainList: { component: ChainListScreen },
    Correction: { component: CorrectionScreen },
    DocumentEdit: { component: DocumentEditScreen },
    DocumentUpload: { component: DocumentUploadScreen },
    FinancialEntryForm: { component: FinancialEntryFormScreen },
    Import: { component: ImportScreen, getTitle: ({ kind }, t) => t(`imports.kinds.${kind}.title`) },
    ImportList: { component: ImportListScreen },
    Invite: { component: InviteScreen },
    LeaveReport: { component: LeaveReportScreen },
    LeaveTypeForm: { component: LeaveTypeFormScreen, getTitle: ({ leaveType }) => leaveType?.name },
    LeaveTypeList: { component: LeaveTypeListScreen },
    MemberDetail: { component: MemberDetailScreen },
    MemberEdit: { component: MemberEditScreen },
    MemberList: { component: MemberListScreen },
    OrgPayslipList: { component: OrgPayslipListScreen },
    OrgRequestList: { component: OrgRequestListScreen },
    OrgSettings: { component: OrgSettingsScreen },
    PayslipForm: { component: PayslipFormScreen },
    PayslipRevision: { component: PayslipRevisionScreen },
    PeopleReport: { component: PeopleReportScreen },
    ReportList: { component: ReportListScreen },
    WorkplaceForm: { component: WorkplaceFormScreen, getTitle: ({ workplace }) => workplace?.name },
    WorkplaceList: { component: WorkplaceListScreen },
};
