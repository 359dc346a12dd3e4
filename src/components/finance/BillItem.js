import { useFormat } from '../../hooks/useFormat';
import { LinkItem } from '../LinkItem';

export const BillItem = ({ bill }) => (
    <LinkItem
        icon="invoice-text-outline"
        title={bill.vendor}
        detail={useFormat().formatMoney(bill.amount, bill.currency)}
        status={bill.status}
        screen="BillDetail"
        params={{ id: bill.id }}
    />
);
