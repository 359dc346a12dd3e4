import { payslipRetractionSchema } from '@rekan/rules/schemas/finance';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { DetailPage } from '../../components/DetailPage';
import { Figures } from '../../components/Figures';
import { FormDialog } from '../../components/form/FormDialog';
import { FormInput } from '../../components/form/FormInput';
import { Headline } from '../../components/Headline';
import { LinkItem } from '../../components/LinkItem';
import { Panel } from '../../components/Panel';
import { PanelItem } from '../../components/PanelItem';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useIsHrAdmin } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { queryPayslip, retractPayslip, sharePayslipPdf } from '../../services/payslip.service';
import { joinDetails } from '../../utils/text';

const PayslipAdminActions = ({ payslip }) => {
    const { t } = useFormat();
    const dialog = useDialog();
    return (
        <>
            <Panel>
                <LinkItem icon="pencil-outline" screen="PayslipRevision" params={{ payslip }} />
                <LinkItem icon="history" screen="AuditLog" params={{ refId: payslip.id }} />
                <PanelItem
                    icon="file-cancel-outline"
                    tone="danger"
                    title={t('payslips.retract')}
                    onPress={dialog.open}
                />
            </Panel>
            <FormDialog
                dialog={dialog}
                tone="danger"
                title={t('payslips.retractQuestion')}
                text={t('payslips.retractText')}
                submitLabel={t('payslips.retract')}
                schema={payslipRetractionSchema}
                defaultValues={{ reason: '' }}
                submit={values => retractPayslip(payslip.id, values)}
            >
                <FormInput name="reason" label={t('common.reason')} />
            </FormDialog>
        </>
    );
};

const PayslipContent = ({ payslip }) => {
    const { t, formatMoney, formatMonth, formatInstant } = useFormat();
    const isHrAdmin = useIsHrAdmin();
    const formatAmount = amount => formatMoney(amount, payslip.currency);
    const renderLines = kind =>
        payslip.lines
            .filter(line => line.kind === kind)
            .map((line, index) => (
                <PanelItem key={index} title={line.label} value={formatAmount(line.amount)} />
            ));

    return (
        <>
            <Headline
                title={formatMonth(payslip.period)}
                detail={joinDetails(payslip.memberName, payslip.position)}
            />
            {payslip.retractedAt && (
                <Callout
                    tone="danger"
                    title={t('common.statuses.retracted')}
                    text={payslip.retractionReason}
                />
            )}
            <Panel>
                <Figures large figures={[{ label: t('payslips.net'), value: formatAmount(payslip.net) }]} />
                <Figures
                    figures={['earnings', 'deductions'].map(total => ({
                        label: t(`payslips.${total}`),
                        value: formatAmount(payslip[total]),
                    }))}
                />
            </Panel>
            <Panel title={t('payslips.earnings')}>{renderLines('earning')}</Panel>
            <Panel title={t('payslips.deductions')}>{renderLines('deduction')}</Panel>
            <Panel title={t('payslips.revisions')}>
                {payslip.revisions.map(({ reason, revisedAt, net }, index) => (
                    <PanelItem
                        key={index}
                        title={reason}
                        detail={joinDetails(
                            formatInstant(revisedAt),
                            net !== undefined && t('payslips.previousNet', { net: formatAmount(net) }),
                        )}
                    />
                ))}
            </Panel>
            {isHrAdmin && !payslip.retractedAt && <PayslipAdminActions payslip={payslip} />}
        </>
    );
};

export const PayslipDetailScreen = ({ route }) => {
    const { t, formatMonth } = useFormat();
    const sharing = useAction(({ id, period, memberName }) =>
        sharePayslipPdf(id, `${t('screens.PayslipDetail')} ${formatMonth(period)} ${memberName}`),
    );
    const renderFooter = payslip =>
        !payslip.retractedAt && (
            <ActionButton
                icon="share-variant-outline"
                label={t('payslips.sharePdf')}
                loading={sharing.isRunning}
                onPress={() => sharing.run(payslip)}
            />
        );
    return (
        <DetailPage query={useServerData(queryPayslip(route.params.id))} renderFooter={renderFooter}>
            {payslip => <PayslipContent payslip={payslip} />}
        </DetailPage>
    );
};
