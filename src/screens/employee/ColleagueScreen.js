import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Headline } from '../../components/Headline';
import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { Panel } from '../../components/Panel';
import { PanelItem } from '../../components/PanelItem';
import { ColleagueItem } from '../../components/people/ColleagueItem';
import { QueryView } from '../../components/QueryState';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusChip } from '../../components/StatusChip';
import { useAction } from '../../hooks/useAction';
import { useHome } from '../../hooks/useHome';
import { usePagedList } from '../../hooks/usePagedList';
import { useServerData } from '../../hooks/useServerData';
import { queryColleague, queryColleagues } from '../../services/people.service';
import { joinDetails } from '../../utils/text';

export const ColleagueScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const { id } = route.params;
    const ownId = useHome().member.id;
    const query = useServerData(queryColleague(id));
    const reports = usePagedList(queryColleagues({ managerId: id }));
    const mailing = useAction(email => Linking.openURL(`mailto:${email}`));
    const openColleague = colleagueId => navigation.push('Colleague', { id: colleagueId });

    const renderHeader = ({ name, email, position, department, managerId, managerName, away }) => (
        <>
            <Headline title={name} detail={joinDetails(position, department)}>
                {away && <StatusChip status="away" />}
            </Headline>
            <Panel>
                <PanelItem icon="email-outline" title={email} onPress={() => mailing.run(email)} />
                {managerId === ownId && (
                    <LinkItem
                        icon="calendar-check-outline"
                        screen="AttendanceMonth"
                        params={{ member: { id, name } }}
                    />
                )}
                {managerId === ownId && (
                    <LinkItem
                        icon="umbrella-beach-outline"
                        screen="LeaveBalances"
                        params={{ member: { id, name } }}
                    />
                )}
            </Panel>
            <Panel title={t('people.manager')}>
                {managerId && (
                    <PanelItem
                        personName={managerName}
                        title={managerName}
                        onPress={() => openColleague(managerId)}
                    />
                )}
            </Panel>
            {reports.items.length > 0 && <SectionTitle title={t('people.reports')} />}
        </>
    );

    return (
        <QueryView query={query}>
            {colleague => (
                <ListPage
                    list={reports}
                    header={renderHeader(colleague)}
                    renderItem={report => (
                        <ColleagueItem colleague={report} onPress={() => openColleague(report.id)} />
                    )}
                />
            )}
        </QueryView>
    );
};
