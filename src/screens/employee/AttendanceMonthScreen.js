import { ATTENDANCE_STATUSES } from '@rekan/rules/attendance';
import { getMonth } from '@rekan/rules/dates';
import { DayDialog } from '../../components/attendance/DayDialog';
import { RecordItem } from '../../components/attendance/RecordItem';
import { Figures } from '../../components/Figures';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryView, RefreshFailure } from '../../components/QueryState';
import { StateMessage } from '../../components/StateMessage';
import { getStatusTone } from '../../components/StatusChip';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { queryAttendanceMonth } from '../../services/attendanceRecord.service';

const MonthRecords = ({ records, onDatePress }) => {
    const { t } = useFormat();
    if (records.length === 0) {
        return (
            <StateMessage
                icon="calendar-blank-outline"
                title={t('attendance.emptyMonth')}
                text={t('attendance.emptyMonthText')}
            />
        );
    }
    const figures = ATTENDANCE_STATUSES.map(status => ({
        label: t(`common.statuses.${status}`),
        value: records.filter(record => record.status === status).length,
    }));
    return (
        <>
            <Panel>
                <Figures figures={figures} />
            </Panel>
            <Panel>
                {[...records].reverse().map(record => (
                    <RecordItem key={record.date} record={record} onPress={() => onDatePress(record.date)} />
                ))}
            </Panel>
        </>
    );
};

/** The user's own attendance, or that of `member`, in the month of `date`. */
export const AttendanceMonthScreen = ({ route, navigation }) => {
    const { t } = useFormat();
    const today = useToday();
    const { member, date = today } = route.params;
    const month = getMonth(date);
    const query = useServerData(queryAttendanceMonth(month, member?.id));
    const dayDialog = useDialog();

    const findRecord = recordDate => query.data?.items.find(record => record.date === recordDate);
    const getMark = markDate => {
        const status = findRecord(markDate)?.status;
        return status && { tone: getStatusTone(status), label: t(`common.statuses.${status}`) };
    };

    return (
        <Page>
            <Panel>
                <MonthCalendar
                    month={month}
                    outlinedDate={today}
                    getMark={getMark}
                    onMonthChange={newMonth => navigation.setParams({ date: `${newMonth}-01` })}
                    onDatePress={dayDialog.open}
                />
            </Panel>
            <RefreshFailure query={query} />
            <QueryView query={query}>
                {({ items }) => <MonthRecords records={items} onDatePress={dayDialog.open} />}
            </QueryView>
            {dayDialog.isOpen && query.data && (
                <DayDialog
                    date={dayDialog.subject}
                    record={findRecord(dayDialog.subject)}
                    member={member}
                    onClose={dayDialog.close}
                />
            )}
        </Page>
    );
};
