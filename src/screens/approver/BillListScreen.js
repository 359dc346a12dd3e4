import { BILL_STATUSES } from '@rekan/rules/schemas/finance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ChipRow } from '../../components/ChipButton';
import { StatusFilterChip } from '../../components/FilterChip';
import { BillItem } from '../../components/finance/BillItem';
import { ListPage } from '../../components/ListPage';
import { usePagedList } from '../../hooks/usePagedList';
import { queryBills } from '../../services/bill.service';

/** The bills `assigned` to the user, or else HR's list of all bills. */
export const BillListScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const { assigned = false } = route.params;
    const [status, setStatus] = useState(null);
    return (
        <ListPage
            list={usePagedList(queryBills({ assigned, status }))}
            toolbar={
                <ChipRow>
                    <StatusFilterChip values={BILL_STATUSES} value={status} onChange={setStatus} />
                </ChipRow>
            }
            renderItem={bill => <BillItem bill={bill} />}
            empty={{
                icon: 'invoice-text-outline',
                title: t('bills.empty'),
                text: t(status ? 'common.changeFilters' : 'bills.emptyText'),
            }}
            footer={
                !assigned && (
                    <ActionButton
                        icon="plus"
                        label={t('screens.BillForm')}
                        onPress={() => navigation.navigate('BillForm')}
                    />
                )
            }
        />
    );
};
