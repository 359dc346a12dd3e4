import { leaveAdjustmentSchema } from '@rekan/rules/schemas/leave';
import { ActionButton } from '../../components/ActionButton';
import { DetailPage } from '../../components/DetailPage';
import { Figures } from '../../components/Figures';
import { FormDialog } from '../../components/form/FormDialog';
import { FormInput } from '../../components/form/FormInput';
import { FormNumber } from '../../components/form/FormNumber';
import { Headline } from '../../components/Headline';
import { Panel } from '../../components/Panel';
import { PanelItem } from '../../components/PanelItem';
import { StateMessage } from '../../components/StateMessage';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useIsHrAdmin } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { adjustLeaveBalance, queryLeaveLedger } from '../../services/leave.service';
import { joinDetails } from '../../utils/text';

const LedgerLine = ({ line }) => {
    const { t, formatDate, formatDateRange, formatNumber } = useFormat();
    const dates = line.startDate
        ? formatDateRange(line)
        : line.endDate && t('leave.usableUntil', { date: formatDate(line.endDate) });
    return (
        <PanelItem
            title={t(`leave.lines.${line.kind}`)}
            detail={joinDetails(dates, line.reason)}
            value={`${line.days > 0 ? '+' : '−'}${formatNumber(Math.abs(line.days))}`}
        />
    );
};

const AdjustmentButton = ({ balance: { memberId, leaveTypeId, year } }) => {
    const { t } = useFormat();
    const dialog = useDialog();
    return (
        <>
            <ActionButton label={t('leave.adjust')} onPress={dialog.open} />
            <FormDialog
                dialog={dialog}
                title={t('leave.adjust')}
                submitLabel={t('common.save')}
                schema={leaveAdjustmentSchema}
                defaultValues={{ memberId, leaveTypeId, year, days: null, reason: '' }}
                submit={adjustLeaveBalance}
                successText={t('common.saved')}
            >
                <FormNumber signed name="days" label={t('leave.days')} hint={t('leave.adjustHint')} />
                <FormInput name="reason" label={t('common.reason')} />
            </FormDialog>
        </>
    );
};

export const LeaveLedgerScreen = ({ route }) => {
    const { t, formatNumber } = useFormat();
    const isHrAdmin = useIsHrAdmin();
    const { leaveTypeId, year, memberId } = route.params;

    const listFigures = balance =>
        ['quota', 'used', 'pending', 'remaining']
            .filter(field => balance[field] !== null)
            .map(field => ({ label: t(`leave.figures.${field}`), value: formatNumber(balance[field]) }));

    return (
        <DetailPage
            query={useServerData(queryLeaveLedger(leaveTypeId, year, memberId))}
            renderFooter={balance =>
                isHrAdmin && balance.quota !== null && <AdjustmentButton balance={balance} />
            }
        >
            {balance => (
                <>
                    <Headline title={balance.name} detail={joinDetails(balance.memberName, balance.year)} />
                    <Panel>
                        <Figures figures={listFigures(balance)} />
                    </Panel>
                    <Panel>
                        {balance.lines.map((line, index) => (
                            <LedgerLine key={index} line={line} />
                        ))}
                    </Panel>
                    {balance.lines.length === 0 && (
                        <StateMessage icon="umbrella-beach-outline" title={t('leave.emptyLedger')} />
                    )}
                </>
            )}
        </DetailPage>
    );
};
