import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DetailPage } from '../../components/DetailPage';
import { FactPanel } from '../../components/FactPanel';
import { Figures } from '../../components/Figures';
import { getRecordStatus } from '../../components/finance/FinancialRecordItem';
import { Headline } from '../../components/Headline';
import { LinkItem } from '../../components/LinkItem';
import { Panel } from '../../components/Panel';
import { PanelItem } from '../../components/PanelItem';
import { StatusChip } from '../../components/StatusChip';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useIsHrAdmin } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { markReimbursementPaid, queryFinancialRecord } from '../../services/finance.service';

const RecordContent = ({ record }) => {
    const { t, formatDate, formatInstant, formatMoney } = useFormat();
    const formatAmount = amount => formatMoney(amount, record.currency);
    const status = getRecordStatus(record);
    const figureFields = status ? ['amount', 'balance'] : ['amount'];
    return (
        <>
            <Headline title={t(`finance.kinds.${record.kind}`)} detail={record.memberName}>
                {status && <StatusChip status={status} />}
            </Headline>
            <Panel>
                <Figures
                    figures={figureFields.map(field => ({
                        label: t(`finance.${field}`),
                        value: formatAmount(record[field]),
                    }))}
                />
            </Panel>
            <FactPanel
                facts={[
                    [t('common.date'), formatDate(record.date)],
                    [t('finance.nextInstalment'), record.dueInstalment && formatAmount(record.dueInstalment)],
                    [t('common.statuses.paid'), record.paidAt && formatInstant(record.paidAt)],
                    [t('common.description'), record.description],
                ]}
            />
            <Panel title={t('finance.repayments')}>
                {record.repayments?.map(({ id, date, description, amount }) => (
                    <PanelItem
                        key={id}
                        title={formatDate(date)}
                        detail={description}
                        value={formatAmount(amount)}
                    />
                ))}
            </Panel>
            <Panel title={t('finance.plan')}>
                {record.instalments?.map((amount, index) => (
                    <PanelItem
                        key={index}
                        title={t('finance.instalmentNumber', { number: index + 1 })}
                        value={formatAmount(amount)}
                    />
                ))}
            </Panel>
            <Panel>
                {record.linkedRequestId && (
                    <LinkItem
                        icon="text-box-outline"
                        screen="RequestDetail"
                        params={{ id: record.linkedRequestId }}
                    />
                )}
                {record.advanceId && (
                    <LinkItem
                        icon="hand-coin-outline"
                        title={t('finance.kinds.advance')}
                        screen="FinancialRecordDetail"
                        params={{ id: record.advanceId }}
                    />
                )}
                {record.payslipId && (
                    <LinkItem
                        icon="file-document-outline"
                        screen="PayslipDetail"
                        params={{ id: record.payslipId }}
                    />
                )}
            </Panel>
        </>
    );
};

const PaymentButton = ({ record: { id, memberName, amount, currency } }) => {
    const { t, formatMoney } = useFormat();
    const dialog = useDialog();
    return (
        <>
            <ActionButton label={t('finance.markPaid')} onPress={dialog.open} />
            <ConfirmDialog
                dialog={dialog}
                tone="accent"
                title={t('finance.markPaidQuestion')}
                text={t('finance.markPaidText', { name: memberName, amount: formatMoney(amount, currency) })}
                confirmLabel={t('finance.markPaid')}
                onConfirm={() => markReimbursementPaid(id)}
            />
        </>
    );
};

export const FinancialRecordDetailScreen = ({ route }) => {
    const isHrAdmin = useIsHrAdmin();
    return (
        <DetailPage
            query={useServerData(queryFinancialRecord(route.params.id))}
            renderFooter={record =>
                isHrAdmin && getRecordStatus(record) === 'unpaid' && <PaymentButton record={record} />
            }
        >
            {record => <RecordContent record={record} />}
        </DetailPage>
    );
};
