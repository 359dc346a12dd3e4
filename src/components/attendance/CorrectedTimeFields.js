import { useTranslation } from 'react-i18next';
import { useHome } from '../../hooks/useHome';
import { Callout } from '../Callout';
import { FieldRow } from '../form/FieldRow';
import { FormTime } from '../form/FormDate';
import { FormInput } from '../form/FormInput';

/** The fields of HR's correction and of an employee's attendance fix. */
export const CorrectedTimeFields = ({ hint }) => {
    const { t } = useTranslation();
    const { workStart, workEnd } = useHome().schedule;
    return (
        <>
            <FieldRow>
                <FormTime optional name="clockIn" label={t('attendance.timeIn')} initialValue={workStart} />
                <FormTime optional name="clockOut" label={t('attendance.timeOut')} initialValue={workEnd} />
            </FieldRow>
            <FormInput multiline name="reason" label={t('common.reason')} />
            <Callout text={hint} />
        </>
    );
};
