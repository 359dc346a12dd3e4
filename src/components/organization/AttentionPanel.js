import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { queryAdminOverview } from '../../services/organization.service';
import { LinkItem } from '../LinkItem';
import { Panel } from '../Panel';

export const AttentionPanel = () => {
    const { t } = useTranslation();
    const today = useToday();
    const { data: overview = {} } = useServerData(queryAdminOverview());
    const {
        overdueRequestCount,
        uninvitedMemberCount,
        unpaidReimbursementCount,
        yearWithoutHolidays: year,
    } = overview;
    // The government publishes a year's holidays around the October before.
    const areHolidaysDue = Boolean(year) && today >= `${year - 1}-10-01`;
    return (
        <Panel title={t('admin.attention')}>
            {overdueRequestCount > 0 && (
                <LinkItem
                    icon="clock-alert-outline"
                    title={t('admin.overdueRequests')}
                    value={overdueRequestCount}
                    screen="OrgRequestList"
                    params={{ status: 'overdue' }}
                />
            )}
            {uninvitedMemberCount > 0 && (
                <LinkItem
                    icon="email-outline"
                    title={t('admin.uninvitedMembers')}
                    value={uninvitedMemberCount}
                    screen="MemberList"
                />
            )}
            {unpaidReimbursementCount > 0 && (
                <LinkItem
                    icon="receipt-text-outline"
                    title={t('admin.unpaidReimbursements')}
                    value={unpaidReimbursementCount}
                    screen="FinancialRecordList"
                    params={{ everyone: true, kind: 'reimbursement' }}
                />
            )}
            {areHolidaysDue && (
                <LinkItem
                    icon="flag-outline"
                    title={t('holidays.empty', { year })}
                    screen="HolidayYear"
                    params={{ year }}
                />
            )}
        </Panel>
    );
};
