import { AnnouncementDetailScreen } from '../screens/employee/AnnouncementDetailScreen';
import { AnnouncementListScreen } from '../screens/employee/AnnouncementListScreen';
import { AttachmentViewerScreen } from '../screens/employee/AttachmentViewerScreen';
import { AttendanceMonthScreen } from '../screens/employee/AttendanceMonthScreen';
import { ChangePasswordScreen } from '../screens/employee/ChangePasswordScreen';
import { ClockScreen } from '../screens/employee/ClockScreen';
import { ColleagueScreen } from '../screens/employee/ColleagueScreen';
import { DeviceListScreen } from '../screens/employee/DeviceListScreen';
import { DirectoryScreen } from '../screens/employee/DirectoryScreen';
import { DocumentListScreen } from '../screens/employee/DocumentListScreen';
import { DocumentViewerScreen } from '../screens/employee/DocumentViewerScreen';
import { FinancialRecordDetailScreen } from '../screens/employee/FinancialRecordDetailScreen';
import { FinancialRecordListScreen } from '../screens/employee/FinancialRecordListScreen';
import { HolidayYearScreen } from '../screens/employee/HolidayYearScreen';
import { LeaveBalancesScreen } from '../screens/employee/LeaveBalancesScreen';
import { LeaveLedgerScreen } from '../screens/employee/LeaveLedgerScreen';
import { MyProfileScreen } from '../screens/employee/MyProfileScreen';
import { NotificationListScreen } from '../screens/employee/NotificationListScreen';
import { PayslipDetailScreen } from '../screens/employee/PayslipDetailScreen';
import { PayslipListScreen } from '../screens/employee/PayslipListScreen';
import { RequestDetailScreen } from '../screens/employee/RequestDetailScreen';
import { RequestFormScreen } from '../screens/employee/RequestFormScreen';
import { SettingsScreen } from '../screens/employee/SettingsScreen';
import { TeamCalendarScreen } from '../screens/employee/TeamCalendarScreen';

export const EMPLOYEE_SCREENS = {
    AnnouncementDetail: { component: AnnouncementDetailScreen },
    AnnouncementList: { component: AnnouncementListScreen },
    AttachmentViewer: { component: AttachmentViewerScreen, getTitle: ({ file }) => file.name },
    AttendanceMonth: { component: AttendanceMonthScreen, getTitle: ({ member }) => member?.name },
    ChangePassword: { component: ChangePasswordScreen },
    Clock: { component: ClockScreen },
    Colleague: { component: ColleagueScreen },
    DeviceList: { component: DeviceListScreen },
    Directory: { component: DirectoryScreen },
    DocumentList: { component: DocumentListScreen, getTitle: ({ category }) => category },
    DocumentViewer: { component: DocumentViewerScreen },
    FinancialRecordDetail: { component: FinancialRecordDetailScreen },
    FinancialRecordList: {
        component: FinancialRecordListScreen,
        getTitle: ({ everyone }, t) => everyone && t('finance.whoOwesWhat'),
    },
    HolidayYear: { component: HolidayYearScreen },
    LeaveBalances: { component: LeaveBalancesScreen, getTitle: ({ member }) => member?.name },
    LeaveLedger: { component: LeaveLedgerScreen },
    MyProfile: { component: MyProfileScreen },
    NotificationList: { component: NotificationListScreen },
    PayslipDetail: { component: PayslipDetailScreen },
    PayslipList: { component: PayslipListScreen },
    RequestDetail: { component: RequestDetailScreen },
    RequestForm: { component: RequestFormScreen, getTitle: ({ type }, t) => t(`requests.types.${type}`) },
    Settings: { component: SettingsScreen },
    TeamCalendar: { component: TeamCalendarScreen },
};
