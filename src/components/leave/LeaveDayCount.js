import { countDates } from '@rekan/rules/dates';
import { listLeaveDays, sumLeaveDays, sumLeaveDaysByYear } from '@rekan/rules/leave';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { queryLeaveBalances } from '../../services/leave.service';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

// Leave lies in last year, this year or next year, so a longer range is refused anyway.
const MAX_COUNTED_DATES = 3 * 366;

const YearBalance = ({ currentBalance, year, days }) => {
    const { t, formatDays } = useFormat();
    const isCurrentYear = year === currentBalance.year;
    const { data } = useServerData(!isCurrentYear && queryLeaveBalances(year));
    const balance = isCurrentYear
        ? currentBalance
        : data?.items.find(({ leaveTypeId }) => leaveTypeId === currentBalance.leaveTypeId);
    const title = t('leave.balanceOfYear', { year });
    if (!balance || balance.quota === null) {
        return <PanelItem title={title} value={balance ? t('leave.noQuota') : '–'} />;
    }
    const isShort = days > balance.remaining;
    return (
        <PanelItem
            title={title}
            value={formatDays(balance.remaining)}
            valueTone={isShort ? 'danger' : undefined}
        >
            {isShort && (
                <AppText variant="detail" tone="danger">
                    {t('leave.balanceShort')}
                </AppText>
            )}
            {balance.pending > 0 && (
                <AppText variant="detail" tone="warning">
                    {t('leave.pendingWarning', { days: formatDays(balance.pending) })}
                </AppText>
            )}
        </PanelItem>
    );
};

/** The working days that the leave form's dates cover, against the balance of each year. */
export const LeaveDayCount = () => {
    const { t, formatDays } = useFormat();
    const { schedule, leaveBalances } = useHome();
    const [leaveTypeId, startDate, endDate, halfDay] = useWatch({
        name: ['leaveTypeId', 'startDate', 'endDate', 'halfDay'],
    });
    const isCountable = startDate && endDate && countDates(startDate, endDate) <= MAX_COUNTED_DATES;
    const leaveDays = isCountable ? listLeaveDays(schedule, { startDate, endDate, halfDay }) : [];
    const currentBalance = leaveBalances.find(balance => balance.leaveTypeId === leaveTypeId);
    const years =
        leaveDays.length > 0 ? sumLeaveDaysByYear(leaveDays) : [{ year: currentBalance?.year, days: 0 }];
    return (
        <Panel>
            <PanelItem title={t('leave.daysCounted')} value={formatDays(sumLeaveDays(leaveDays))} />
            {currentBalance &&
                years.map(({ year, days }) => (
                    <YearBalance key={year} currentBalance={currentBalance} year={year} days={days} />
                ))}
        </Panel>
    );
};
