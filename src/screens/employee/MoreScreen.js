import { LinkItem } from '../../components/LinkItem';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useHome } from '../../hooks/useHome';
import { joinDetails } from '../../utils/text';

export const MoreScreen = () => {
    const { member, org, isManager } = useHome();
    return (
        <Page>
            <Panel>
                <LinkItem
                    personName={member.name}
                    title={member.name}
                    detail={joinDetails(member.position, org.name)}
                    screen="MyProfile"
                />
            </Panel>
            <Panel>
                <LinkItem icon="folder-outline" screen="DocumentList" />
                <LinkItem icon="calendar-check-outline" screen="AttendanceMonth" />
                <LinkItem icon="umbrella-beach-outline" screen="LeaveBalances" />
                <LinkItem icon="bell-outline" screen="NotificationList" />
            </Panel>
            <Panel>
                {isManager && <LinkItem icon="account-clock-outline" screen="TodayBoard" />}
                <LinkItem icon="calendar-account-outline" screen="TeamCalendar" />
                <LinkItem icon="card-account-details-outline" screen="Directory" />
                <LinkItem icon="flag-outline" screen="HolidayYear" />
                <LinkItem icon="bullhorn-outline" screen="AnnouncementList" />
            </Panel>
            <Panel>
                <LinkItem icon="cog-outline" screen="Settings" />
            </Panel>
        </Page>
    );
};
