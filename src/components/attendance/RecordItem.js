import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import { PanelItem } from '../PanelItem';

export const RecordItem = ({ record, onPress }) => {
    const { t, formatDate, formatClockTimes } = useFormat();
    const detail = joinDetails(
        formatClockTimes(record),
        record.missingClockOut && t('attendance.missingClockOut'),
        record.syncedLate && t('attendance.syncedLate'),
        record.correctedBy && t('attendance.corrected'),
        record.radiusWaiver && t(`requests.types.${record.radiusWaiver}`),
    );
    return (
        <PanelItem
            title={formatDate(record.date, 'EEE, d MMM')}
            detail={detail}
            status={record.status}
            onPress={onPress}
        />
    );
};
