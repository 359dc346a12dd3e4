import { isTimeOfDay } from '@rekan/rules/corrections';
import { attendanceFixPayloadSchema } from '@rekan/rules/schemas/payloads';
import { useTranslation } from 'react-i18next';
import { CorrectedTimeFields } from '../../attendance/CorrectedTimeFields';
import { FormDate } from '../../form/FormDate';

const AttendanceFixFields = () => {
    const { t } = useTranslation();
    return (
        <>
            <FormDate name="date" label={t('common.date')} />
            <CorrectedTimeFields hint={t('requests.attendanceFix.hint')} />
        </>
    );
};

const describeChange = (recordedTime, requestedTime, timeZone, { formatTime }) => {
    if (!requestedTime) {
        return null;
    }
    const newTime = isTimeOfDay(requestedTime) ? requestedTime : formatTime(requestedTime, timeZone);
    return recordedTime ? `${formatTime(recordedTime, timeZone)} → ${newTime}` : newTime;
};

export const attendanceFixType = {
    icon: 'clock-edit-outline',
    schema: attendanceFixPayloadSchema,
    Fields: AttendanceFixFields,
    createValues: ({ today }) => ({ date: today, clockIn: null, clockOut: null, reason: '' }),
    summarize: ({ payload }, { formatDate }) => [formatDate(payload.date, 'EEE, d MMM yyyy')],
    listFacts: ({ payload, details }, format) => [
        [format.t('common.date'), format.formatDate(payload.date, 'EEE, d MMM yyyy')],
        [
            format.t('attendance.timeIn'),
            describeChange(details.recordedClockIn, payload.clockIn, details.timeZone, format),
        ],
        [
            format.t('attendance.timeOut'),
            describeChange(details.recordedClockOut, payload.clockOut, details.timeZone, format),
        ],
        [format.t('common.reason'), payload.reason],
    ],
};
