import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { Figures } from '../Figures';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

export const TodayPanel = ({ clockState: { shift, record }, ...panelProps }) => {
    const { t, formatTime } = useFormat();
    const { schedule } = useHome();
    const status = record?.status ?? (shift.workingDay ? 'not_in' : 'day_off');
    return (
        <Panel {...panelProps}>
            <PanelItem
                icon="clock-outline"
                title={`${schedule.workStart}–${schedule.workEnd}`}
                detail={schedule.name}
                status={status}
            />
            <Figures
                figures={[
                    { label: t('attendance.timeIn'), value: formatTime(record?.clockIn) },
                    { label: t('attendance.timeOut'), value: formatTime(record?.clockOut) },
                ]}
            />
        </Panel>
    );
};
