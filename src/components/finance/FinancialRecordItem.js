import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { LinkItem } from '../LinkItem';

/** Returns null for a deduction, which has no status. */
export const getRecordStatus = ({ kind, balance }) => {
    if (kind === 'advance') {
        return balance > 0 ? 'repaying' : 'repaid';
    }
    if (kind === 'reimbursement') {
        return balance > 0 ? 'unpaid' : 'paid';
    }
    return null;
};

export const FinancialRecordItem = ({ record, showsMember }) => {
    const { t, formatDate, formatMoney } = useFormat();
    const status = getRecordStatus(record);
    const kindName = t(`finance.kinds.${record.kind}`);
    const amount = formatMoney(record.amount, record.currency);
    return (
        <LinkItem
            title={showsMember ? record.memberName : kindName}
            detail={joinDetails(showsMember && kindName, formatDate(record.date))}
            status={status}
            screen="FinancialRecordDetail"
            params={{ id: record.id }}
        >
            <AppText variant="label">
                {status === 'repaying'
                    ? t('finance.balanceOf', {
                          balance: formatMoney(record.balance, record.currency),
                          amount,
                      })
                    : amount}
            </AppText>
        </LinkItem>
    );
};
