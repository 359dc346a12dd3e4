import { listLeaveDays, sumLeaveDays } from '@rekan/rules/leave';
import { leavePayloadSchema } from '@rekan/rules/schemas/leave';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../../hooks/useFormat';
import { useHome } from '../../../hooks/useHome';
import { FormDateRange } from '../../form/FormDate';
import { FormInput } from '../../form/FormInput';
import { FormSelect } from '../../form/FormSelect';
import { FormToggle } from '../../form/FormToggle';
import { LeaveDayCount } from '../../leave/LeaveDayCount';
import { Panel } from '../../Panel';
import { PanelItem } from '../../PanelItem';
import { AwayPanel } from '../../people/AwayPanel';
import { FormAttachment } from '../FormAttachment';

const findBalance = (home, leaveTypeId) =>
    home.leaveBalances.find(balance => balance.leaveTypeId === leaveTypeId);

const LeaveFields = () => {
    const { t } = useFormat();
    const home = useHome();
    const [leaveTypeId, startDate, endDate, halfDay] = useWatch({
        name: ['leaveTypeId', 'startDate', 'endDate', 'halfDay'],
    });
    const options = home.leaveBalances.map(balance => ({ value: balance.leaveTypeId, label: balance.name }));
    return (
        <>
            <FormSelect name="leaveTypeId" label={t('leave.type')} options={options} />
            <FormDateRange />
            {(startDate === endDate || halfDay) && <FormToggle name="halfDay" label={t('leave.halfDay')} />}
            <LeaveDayCount />
            <FormInput optional multiline name="reason" label={t('common.reason')} />
            <FormAttachment
                name="attachmentId"
                label={t('requests.attachment')}
                optional={!findBalance(home, leaveTypeId)?.requiresAttachment}
            />
        </>
    );
};

const LeaveInsights = ({ insights: { balances = [], othersAway } }) => {
    const { t, formatDays } = useFormat();
    return (
        <>
            <Panel>
                {balances.map(({ year, remaining, remainingAfter }) => (
                    <PanelItem
                        key={year}
                        title={t('leave.balanceAfter')}
                        detail={t('leave.balanceNow', { days: formatDays(remaining), year })}
                        value={formatDays(remainingAfter)}
                        valueTone={remainingAfter < 0 ? 'danger' : undefined}
                    />
                ))}
            </Panel>
            <AwayPanel title={t('approvals.othersAway')} people={othersAway} />
        </>
    );
};

export const leaveType = {
    icon: 'umbrella-beach-outline',
    schema: leavePayloadSchema,
    thresholdUnit: 'days',
    Fields: LeaveFields,
    Insights: LeaveInsights,
    createValues: ({ home, today }) => ({
        leaveTypeId: home.leaveBalances[0].leaveTypeId,
        startDate: today,
        endDate: today,
        halfDay: false,
        reason: '',
        attachmentId: null,
    }),
    estimateDetails: (payload, home) => ({ days: sumLeaveDays(listLeaveDays(home.schedule, payload)) }),
    getTitle: ({ payload }, home) => findBalance(home, payload.leaveTypeId)?.name,
    summarize: ({ payload, details }, format) => [
        format.formatDateRange(payload),
        format.formatDays(details.days),
    ],
    listFacts: ({ payload, details }, { t, formatDateRange, formatDays }) => [
        [t('common.dates'), formatDateRange(payload)],
        [t('leave.daysCounted'), formatDays(details.days)],
        [t('common.reason'), payload.reason],
    ],
};
