import { getMonthRange } from '@rekan/rules/dates';
import { leaveTypeSchema } from '@rekan/rules/schemas/leave';
import { compact, range, union } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { FormInput } from '../../components/form/FormInput';
import { FormNumber } from '../../components/form/FormNumber';
import { FormPage } from '../../components/form/FormPage';
import { FormSelect } from '../../components/form/FormSelect';
import { FormToggle } from '../../components/form/FormToggle';
import { useFormat } from '../../hooks/useFormat';
import { useServerForm } from '../../hooks/useServerForm';
import { saveLeaveType } from '../../services/leave.service';

const NEW_LEAVE_TYPE = {
    name: '',
    annualQuota: null,
    requiresAttachment: false,
    prorated: false,
    carryOverCap: 0,
    carryOverExpiry: null,
};

// An expiry is "MM-DD", so its choices are the month ends of a leap year.
const LEAP_YEAR = 2000;
const MONTH_ENDS = range(1, 12).map(month =>
    getMonthRange(`${LEAP_YEAR}-${String(month).padStart(2, '0')}`).endDate.slice(5),
);

const QuotaPolicyFields = () => {
    const { t, formatDate } = useFormat();
    const [annualQuota, carryOverCap, carryOverExpiry] = useWatch({
        name: ['annualQuota', 'carryOverCap', 'carryOverExpiry'],
    });
    if (annualQuota === null) {
        return null;
    }
    const expiryOptions = union(MONTH_ENDS, compact([carryOverExpiry])).map(value => ({
        value,
        label: formatDate(`${LEAP_YEAR}-${value}`, 'd MMMM'),
    }));
    return (
        <>
            <FormToggle name="prorated" label={t('leave.prorated')} hint={t('leave.proratedHint')} />
            <FormNumber name="carryOverCap" label={t('leave.carryOverCap')} hint={t('leave.carryOverHint')} />
            {carryOverCap > 0 && (
                <FormSelect
                    name="carryOverExpiry"
                    label={t('leave.carryOverExpiry')}
                    emptyLabel={t('leave.noExpiry')}
                    options={expiryOptions}
                />
            )}
        </>
    );
};

export const LeaveTypeFormScreen = ({ route, navigation }) => {
    const { t } = useFormat();
    const { leaveType = NEW_LEAVE_TYPE } = route.params;
    const form = useServerForm({
        schema: leaveTypeSchema,
        defaultValues: leaveType,
        submit: values => saveLeaveType(leaveType.id, values),
        successText: t('common.saved'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form}>
            <FormInput name="name" label={t('common.name')} />
            <FormToggle name="requiresAttachment" label={t('leave.requiresAttachment')} />
            <FormNumber
                optional
                name="annualQuota"
                label={t('leave.annualQuota')}
                hint={t('leave.annualQuotaHint')}
            />
            <QuotaPolicyFields />
        </FormPage>
    );
};
