import { countOvertimeMinutes, WEEKLY_OVERTIME_WARNING_MINUTES } from '@rekan/rules/overtime';
import { overtimePayloadSchema } from '@rekan/rules/schemas/payloads';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../../hooks/useFormat';
import { useServerData } from '../../../hooks/useServerData';
import { queryWeekOvertime } from '../../../services/request.service';
import { Callout } from '../../Callout';
import { FactPanel } from '../../FactPanel';
import { FieldRow } from '../../form/FieldRow';
import { FormDate, FormTime } from '../../form/FormDate';
import { FormInput } from '../../form/FormInput';

const WeekTotal = ({ weekMinutes }) => {
    const { t, formatDuration } = useFormat();
    if (weekMinutes === 0) {
        return null;
    }
    return (
        <>
            <FactPanel facts={[[t('requests.overtime.weekTotal'), formatDuration(weekMinutes)]]} />
            {weekMinutes > WEEKLY_OVERTIME_WARNING_MINUTES && (
                <Callout tone="warning" text={t('requests.overtime.weekWarning')} />
            )}
        </>
    );
};

const OvertimeFields = () => {
    const { t } = useFormat();
    const [date, startTime, endTime] = useWatch({ name: ['date', 'startTime', 'endTime'] });
    const { data: week } = useServerData(date && queryWeekOvertime(date));
    const minutes = startTime && endTime ? Math.max(0, countOvertimeMinutes({ startTime, endTime })) : 0;
    return (
        <>
            <FormDate name="date" label={t('common.date')} hint={t('requests.overtime.limitHint')} />
            <FieldRow>
                <FormTime name="startTime" label={t('requests.overtime.startTime')} />
                <FormTime name="endTime" label={t('requests.overtime.endTime')} initialValue={startTime} />
            </FieldRow>
            {week && <WeekTotal weekMinutes={week.minutes + minutes} />}
            <FormInput multiline name="reason" label={t('common.reason')} />
        </>
    );
};

export const overtimeType = {
    icon: 'clock-plus-outline',
    schema: overtimePayloadSchema,
    thresholdUnit: 'hours',
    Fields: OvertimeFields,
    Insights: ({ insights }) => <WeekTotal weekMinutes={insights.weekMinutes} />,
    createValues: ({ home, today }) => ({
        date: today,
        startTime: home.schedule.workEnd,
        endTime: null,
        reason: '',
    }),
    estimateDetails: payload => ({ minutes: countOvertimeMinutes(payload) }),
    summarize: ({ payload, details }, format) => [
        format.formatDate(payload.date),
        format.formatDuration(details.minutes),
    ],
    listFacts: ({ payload, details }, { t, formatDate, formatDuration }) => [
        [t('common.date'), formatDate(payload.date, 'EEE, d MMM yyyy')],
        [
            t('requests.overtime.time'),
            `${payload.startTime}–${payload.endTime} (${formatDuration(details.minutes)})`,
        ],
        [t('common.reason'), payload.reason],
    ],
};
