import { toWallClock } from '@rekan/rules/timeZones';
import { ActionButton } from '../../components/ActionButton';
import { ClockQueueStatus } from '../../components/attendance/ClockQueueStatus';
import { TodayPanel } from '../../components/attendance/TodayPanel';
import { Headline } from '../../components/Headline';
import { HomeBar } from '../../components/home/HomeBar';
import { BalanceItem } from '../../components/leave/BalanceItem';
import { LinkItem } from '../../components/LinkItem';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { RefreshFailure } from '../../components/QueryState';
import { useClockState } from '../../hooks/useClockState';
import { useFormat } from '../../hooks/useFormat';
import { useHasApprovals, useHome, useHomeQuery } from '../../hooks/useHome';
import { getGreetingName } from '../../utils/text';

const DAY_PART_ENDS = { morning: '11:00', midday: '15:00', afternoon: '18:00', evening: '24:00' };

const getDayPart = time => Object.keys(DAY_PART_ENDS).find(part => time < DAY_PART_ENDS[part]);

export const HomeScreen = ({ navigation }) => {
    const { t, formatDate, formatInstant } = useFormat();
    const { member, schedule, pending, leaveBalances, announcements } = useHome();
    const homeQuery = useHomeQuery();
    const hasApprovals = useHasApprovals();
    const clockState = useClockState();
    const { date, time } = toWallClock(clockState.now, schedule.timeZone);
    const clockButton = clockState.nextIntent && (
        <ActionButton
            label={t(`attendance.clock.${clockState.nextIntent}`)}
            onPress={() => navigation.navigate('Clock')}
        />
    );

    return (
        <>
            <HomeBar />
            <Page footer={clockButton}>
                <Headline
                    title={t(`home.greeting.${getDayPart(time)}`, { name: getGreetingName(member.name) })}
                    detail={formatDate(date, 'EEEE, d MMMM')}
                />
                <OfflineBanner text={t('attendance.offlineText')} />
                <RefreshFailure query={homeQuery} />
                <ClockQueueStatus />
                <TodayPanel
                    clockState={clockState}
                    title={t('home.today')}
                    link={{
                        label: t('screens.AttendanceMonth'),
                        onPress: () => navigation.navigate('AttendanceMonth'),
                    }}
                />
                <Panel title={t('home.pending')}>
                    <LinkItem
                        icon="text-box-outline"
                        title={t('home.myRequests')}
                        value={pending.requests}
                        screen="Requests"
                    />
                    {hasApprovals && (
                        <LinkItem
                            icon="check-circle-outline"
                            title={t('home.toApprove')}
                            value={pending.approvals}
                            screen="Approvals"
                        />
                    )}
                    {pending.bills > 0 && (
                        <LinkItem
                            icon="invoice-text-outline"
                            title={t('home.billsToAuthorize')}
                            value={pending.bills}
                            screen="BillList"
                            params={{ assigned: true }}
                        />
                    )}
                </Panel>
                <Panel title={t('screens.LeaveBalances')}>
                    {leaveBalances.map(balance => (
                        <BalanceItem key={balance.leaveTypeId} balance={balance} />
                    ))}
                </Panel>
                <Panel title={t('screens.AnnouncementList')}>
                    {announcements.map(({ id, title, createdAt }) => (
                        <LinkItem
                            key={id}
                            icon="bullhorn-outline"
                            title={title}
                            detail={formatInstant(createdAt)}
                            screen="AnnouncementDetail"
                            params={{ id }}
                        />
                    ))}
                </Panel>
            </Page>
        </>
    );
};
