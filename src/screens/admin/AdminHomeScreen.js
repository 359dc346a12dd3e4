import { useTranslation } from 'react-i18next';
import { BoardFigures } from '../../components/attendance/BoardFigures';
import { LinkItem } from '../../components/LinkItem';
import { OfflineBanner } from '../../components/OfflineBanner';
import { AttentionPanel } from '../../components/organization/AttentionPanel';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { PersonLinkItem } from '../../components/people/PersonLinkItem';
import { QueryPlaceholder, RefreshFailure } from '../../components/QueryState';
import { useServerData } from '../../hooks/useServerData';
import { queryTodayBoard } from '../../services/attendanceRecord.service';

export const AdminHomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const board = useServerData(queryTodayBoard({ limit: 1 }));
    return (
        <Page>
            <OfflineBanner />
            <RefreshFailure query={board} />
            <Panel
                title={t('home.today')}
                link={{ label: t('screens.TodayBoard'), onPress: () => navigation.navigate('TodayBoard') }}
            >
                {board.isError && !board.data ? (
                    <QueryPlaceholder query={board} />
                ) : (
                    <BoardFigures counts={board.data?.counts} />
                )}
            </Panel>
            <AttentionPanel />
            <Panel title={t('admin.peopleAndTime')}>
                <LinkItem icon="account-multiple-outline" screen="MemberList" />
                <LinkItem icon="text-box-multiple-outline" screen="OrgRequestList" />
                <PersonLinkItem
                    icon="clock-edit-outline"
                    title={t('screens.Correction')}
                    screen="AttendanceMonth"
                />
                <LinkItem icon="bullhorn-outline" screen="AnnouncementList" />
                <LinkItem icon="folder-outline" screen="DocumentList" />
            </Panel>
            <Panel title={t('admin.money')}>
                <PersonLinkItem
                    icon="file-document-plus-outline"
                    title={t('screens.PayslipForm')}
                    screen="PayslipForm"
                />
                <LinkItem icon="file-document-multiple-outline" screen="OrgPayslipList" />
                <LinkItem
                    icon="hand-coin-outline"
                    title={t('finance.whoOwesWhat')}
                    screen="FinancialRecordList"
                    params={{ everyone: true }}
                />
                <LinkItem icon="cash-plus" screen="FinancialEntryForm" />
                <LinkItem icon="invoice-text-outline" screen="BillList" />
                <LinkItem icon="invoice-text-plus-outline" screen="BillForm" />
            </Panel>
            <Panel title={t('admin.companyRules')}>
                <LinkItem icon="office-building-outline" screen="OrgSettings" />
                <LinkItem icon="map-marker-outline" screen="WorkplaceList" />
                <LinkItem icon="flag-outline" screen="HolidayYear" />
                <LinkItem icon="umbrella-beach-outline" screen="LeaveTypeList" />
                <LinkItem icon="sitemap-outline" screen="ChainList" />
            </Panel>
            <Panel title={t('admin.data')}>
                <LinkItem icon="chart-bar" screen="ReportList" />
                <LinkItem icon="file-upload-outline" screen="ImportList" />
                <LinkItem icon="history" screen="AuditLog" />
            </Panel>
        </Page>
    );
};
