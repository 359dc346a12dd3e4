import { WEEKDAYS } from '@rekan/rules/schemas/organization';
import { isTimeZone } from '@rekan/rules/timeZones';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { union, xor } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat';
import { useServerData } from '../../hooks/useServerData';
import { queryTimeZones } from '../../services/account.service';
import { ChipButton, ChipRow } from '../ChipButton';
import { FieldFrame } from '../form/FieldFrame';
import { FieldRow } from '../form/FieldRow';
import { FormTime } from '../form/FormDate';
import { FormNumber } from '../form/FormNumber';
import { FormSelect } from '../form/FormSelect';

const TimeZoneField = () => {
    const { t } = useFormat();
    const timeZone = useWatch({ name: 'timeZone' });
    const timeZones = union(useServerData(queryTimeZones()).data?.items ?? [], [timeZone]);
    // The server's list may hold a zone that is newer than the phone's database.
    const offset = isTimeZone(timeZone) ? `UTC${formatInTimeZone(new Date(), timeZone, 'xxx')}` : undefined;
    const options = timeZones.map(value => ({ value, label: value.replace(/_/g, ' ') }));
    return <FormSelect name="timeZone" label={t('org.timeZone')} hint={offset} options={options} />;
};

const WorkDaysField = () => {
    const { t, formatWeekday } = useFormat();
    const { field, fieldState } = useController({ name: 'workDays' });
    return (
        <FieldFrame label={t('org.workDays')} error={fieldState.error}>
            <ChipRow>
                {WEEKDAYS.map(weekday => (
                    <ChipButton
                        key={weekday}
                        role="checkbox"
                        aria-checked={field.value.includes(weekday)}
                        selected={field.value.includes(weekday)}
                        label={formatWeekday(weekday)}
                        onPress={() => field.onChange(xor(field.value, [weekday]))}
                    />
                ))}
            </ChipRow>
        </FieldFrame>
    );
};

export const WorkHoursFields = () => {
    const { t } = useFormat();
    const [workStart, workEnd] = useWatch({ name: ['workStart', 'workEnd'] });
    return (
        <>
            <TimeZoneField />
            <FieldRow>
                <FormTime name="workStart" label={t('org.workStart')} />
                <FormTime
                    name="workEnd"
                    label={t('org.workEnd')}
                    hint={workEnd < workStart ? t('org.endsNextDay') : undefined}
                />
            </FieldRow>
        </>
    );
};

export const WorkWeekFields = () => {
    const { t } = useFormat();
    return (
        <>
            <WorkDaysField />
            <FormNumber
                name="graceMinutes"
                label={t('org.graceMinutes')}
                hint={t('org.graceHint')}
                inputMode="numeric"
            />
        </>
    );
};
