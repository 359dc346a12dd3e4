import { FINANCIAL_KINDS } from '@rekan/rules/schemas/finance';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ChipButton, ChipRow } from '../../components/ChipButton';
import { FilterChip } from '../../components/FilterChip';
import { FinancialRecordItem } from '../../components/finance/FinancialRecordItem';
import { ListPage } from '../../components/ListPage';
import { Panel } from '../../components/Panel';
import { PanelItem } from '../../components/PanelItem';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { queryOrgFinancialRecords, queryOwnFinancialRecords } from '../../services/finance.service';

/** The user's own records, or with `everyone` HR's view of who owes what. */
export const FinancialRecordListScreen = ({ route: { params }, navigation }) => {
    const { t, formatMoney } = useFormat();
    const { everyone = false } = params;
    const [kind, setKind] = useState(params.kind ?? null);
    const [open, setOpen] = useState(everyone);
    const list = usePagedList(
        (everyone ? queryOrgFinancialRecords : queryOwnFinancialRecords)({ kind, open }),
    );

    return (
        <ListPage
            list={list}
            toolbar={
                <ChipRow>
                    <FilterChip
                        label={t('common.type')}
                        values={FINANCIAL_KINDS}
                        textPrefix="finance.kinds"
                        value={kind}
                        onChange={setKind}
                    />
                    <ChipButton
                        role="checkbox"
                        aria-checked={open}
                        label={t('finance.openOnly')}
                        selected={open}
                        onPress={() => setOpen(!open)}
                    />
                </ChipRow>
            }
            header={
                <Panel>
                    {list.firstPage?.openBalances.map(total => (
                        <PanelItem
                            key={total.kind + total.currency}
                            title={t(`finance.openTotal.${total.kind}`)}
                            value={formatMoney(total.balance, total.currency)}
                        />
                    ))}
                </Panel>
            }
            renderItem={record => <FinancialRecordItem record={record} showsMember={everyone} />}
            empty={{
                icon: 'wallet-outline',
                title: t('finance.empty'),
                text: t(kind || open ? 'common.changeFilters' : 'finance.emptyText'),
            }}
            footer={
                everyone && (
                    <ActionButton
                        icon="plus"
                        label={t('screens.FinancialEntryForm')}
                        onPress={() => navigation.navigate('FinancialEntryForm')}
                    />
                )
            }
        />
    );
};
