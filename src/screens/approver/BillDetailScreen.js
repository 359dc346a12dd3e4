import { billDecisionSchema } from '@rekan/rules/schemas/finance';
import { DecisionButtons } from '../../components/DecisionButtons';
import { DetailPage } from '../../components/DetailPage';
import { FactPanel } from '../../components/FactPanel';
import { FormDialog } from '../../components/form/FormDialog';
import { FormInput } from '../../components/form/FormInput';
import { Headline } from '../../components/Headline';
import { StatusChip } from '../../components/StatusChip';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useServerData } from '../../hooks/useServerData';
import { decideBill, queryBill } from '../../services/bill.service';
import { joinDetails } from '../../utils/text';

const BillDecision = ({ bill }) => {
    const { t, formatMoney } = useFormat();
    const dialogs = { authorized: useDialog(), declined: useDialog() };
    return (
        <>
            <DecisionButtons
                acceptLabel={t('bills.action.authorized')}
                declineLabel={t('bills.action.declined')}
                onAccept={dialogs.authorized.open}
                onDecline={dialogs.declined.open}
            />
            {Object.entries(dialogs).map(([decision, dialog]) => (
                <FormDialog
                    key={decision}
                    dialog={dialog}
                    title={t(`bills.question.${decision}`)}
                    text={joinDetails(bill.vendor, formatMoney(bill.amount, bill.currency))}
                    submitLabel={t(`bills.action.${decision}`)}
                    tone={decision === 'declined' ? 'danger' : 'accent'}
                    schema={billDecisionSchema}
                    defaultValues={{ decision, comment: '' }}
                    submit={values => decideBill(bill.id, values)}
                >
                    <FormInput optional name="comment" label={t('approvals.comment')} />
                </FormDialog>
            ))}
        </>
    );
};

export const BillDetailScreen = ({ route }) => {
    const { t, formatMoney, formatInstant } = useFormat();
    return (
        <DetailPage
            query={useServerData(queryBill(route.params.id))}
            renderFooter={bill => bill.decidable && <BillDecision key={bill.id} bill={bill} />}
        >
            {bill => (
                <>
                    <Headline title={formatMoney(bill.amount, bill.currency)} detail={bill.vendor}>
                        <StatusChip status={bill.status} />
                    </Headline>
                    <FactPanel
                        facts={[
                            [t('common.description'), bill.description],
                            [t('bills.enteredBy'), bill.createdByName],
                            [t('bills.enteredAt'), formatInstant(bill.createdAt)],
                            [t('bills.approver'), bill.approverName ?? t('approvals.anyOfRole.hr_admin')],
                            [t('bills.decidedAt'), bill.decidedAt && formatInstant(bill.decidedAt)],
                            [t('approvals.comment'), bill.comment],
                        ]}
                    />
                </>
            )}
        </DetailPage>
    );
};
