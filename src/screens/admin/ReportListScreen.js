import { useTranslation } from 'react-i18next';
import { LinkItem } from '../../components/LinkItem';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';

export const ReportListScreen = () => {
    const { t } = useTranslation();
    return (
        <Page refreshable={false}>
            <Panel>
                <LinkItem
                    icon="chart-bar"
                    screen="AttendanceReport"
                    detail={t('reports.details.attendance')}
                />
                <LinkItem
                    icon="umbrella-beach-outline"
                    screen="LeaveReport"
                    detail={t('reports.details.leave')}
                />
                <LinkItem
                    icon="hand-coin-outline"
                    screen="AdvanceReport"
                    detail={t('reports.details.advances')}
                />
                <LinkItem
                    icon="account-multiple-outline"
                    screen="PeopleReport"
                    detail={t('reports.details.people')}
                />
            </Panel>
        </Page>
    );
};
