import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks/useFormat';
import { ActionButton } from '../ActionButton';
import { BottomDialog } from '../BottomDialog';
import { FactPanel } from '../FactPanel';

/** Every figure of one `row` of the attendance report. Its button opens the member's records at `date`. */
export const AttendanceFiguresDialog = ({ row, date, onClose }) => {
    const { t, formatDays, formatDuration, formatNumber } = useFormat();
    const navigation = useNavigation();
    const formatHours = hours => formatDuration(Math.round(hours * 60));
    const facts = [
        [t('common.statuses.present'), formatDays(row.daysPresent)],
        [t('common.statuses.late'), formatDays(row.daysLate)],
        [t('reports.timeLate'), formatDuration(row.minutesLate)],
        [t('common.statuses.absent'), formatDays(row.daysAbsent)],
        ...row.leave.map(({ name, days }) => [name, days > 0 && formatDays(days)]),
        [t('attendance.missingClockOut'), formatNumber(row.missingClockOuts)],
        [t('attendance.syncedLate'), formatNumber(row.syncedLateRecords)],
        [t('reports.workingDayOvertime'), formatHours(row.workingDayOvertimeHours)],
        [t('reports.restDayOvertime'), formatHours(row.restDayOvertimeHours)],
    ];
    const openHistory = () => {
        onClose();
        navigation.navigate('AttendanceMonth', { member: { id: row.memberId, name: row.name }, date });
    };
    const footer = (
        <ActionButton kind="secondary" label={t('screens.AttendanceMonth')} onPress={openHistory} />
    );
    return (
        <BottomDialog flush title={row.name} footer={footer} onClose={onClose}>
            <FactPanel facts={facts} />
        </BottomDialog>
    );
};
