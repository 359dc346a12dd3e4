import { useNavigation } from '@react-navigation/native';
import { APPROVING_ROLES } from '@rekan/rules/schemas/people';
import { useTranslation } from 'react-i18next';
import { BillItem } from '../../components/finance/BillItem';
import { FinancialRecordItem } from '../../components/finance/FinancialRecordItem';
import { PayslipItem } from '../../components/finance/PayslipItem';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { PanelItem } from '../../components/PanelItem';
import { QueryPlaceholder } from '../../components/QueryState';
import { useHome } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { queryBills } from '../../services/bill.service';
import { queryOwnFinancialRecords } from '../../services/finance.service';
import { queryOwnPayslips } from '../../services/payslip.service';

const PREVIEW = { limit: 3 };

/** The first rows of a list, with a link to `screen`, which shows all of it. */
const ListPreview = ({ query, screen, params, emptyText, renderItem }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const result = useServerData(query);
    const items = result.data?.items;
    return (
        <Panel
            title={t(`screens.${screen}`)}
            link={{
                label: t(`finance.seeAll.${screen}`),
                onPress: () => navigation.navigate(screen, params),
            }}
        >
            {items ? items.map(renderItem) : <QueryPlaceholder query={result} />}
            {items?.length === 0 && <PanelItem tone="muted" title={emptyText} />}
        </Panel>
    );
};

export const FinanceScreen = () => {
    const { t } = useTranslation();
    const { member } = useHome();
    return (
        <Page>
            <OfflineBanner />
            {APPROVING_ROLES.includes(member.role) && (
                <ListPreview
                    query={queryBills({ ...PREVIEW, assigned: true, status: 'pending' })}
                    screen="BillList"
                    params={{ assigned: true }}
                    emptyText={t('bills.nonePending')}
                    renderItem={bill => <BillItem key={bill.id} bill={bill} />}
                />
            )}
            <ListPreview
                query={queryOwnPayslips(PREVIEW)}
                screen="PayslipList"
                emptyText={t('payslips.empty')}
                renderItem={payslip => <PayslipItem key={payslip.id} payslip={payslip} />}
            />
            <ListPreview
                query={queryOwnFinancialRecords(PREVIEW)}
                screen="FinancialRecordList"
                emptyText={t('finance.empty')}
                renderItem={record => <FinancialRecordItem key={record.id} record={record} />}
            />
        </Page>
    );
};
