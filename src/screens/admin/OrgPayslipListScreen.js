import { getMonth } from '@rekan/rules/dates';
import { useState } from 'react';
import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { MonthStepper } from '../../components/PeriodStepper';
import { QueryView } from '../../components/QueryState';
import { SearchBox } from '../../components/SearchBox';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useHome';
import { usePagedList } from '../../hooks/usePagedList';
import { useInitialData } from '../../hooks/useServerData';
import { queryOrgPayslips } from '../../services/payslip.service';

const PeriodPayslips = ({ initialPeriod }) => {
    const { t, formatMoney } = useFormat();
    const [period, setPeriod] = useState(initialPeriod);
    const [search, setSearch] = useState('');
    return (
        <ListPage
            list={usePagedList(queryOrgPayslips({ period, search }))}
            toolbar={
                <>
                    <MonthStepper month={period} onChange={setPeriod} />
                    <SearchBox label={t('people.search')} onSearch={setSearch} />
                </>
            }
            renderItem={({ id, memberName, position, net, currency }) => (
                <LinkItem
                    title={memberName}
                    detail={position}
                    value={formatMoney(net, currency)}
                    screen="PayslipDetail"
                    params={{ id }}
                />
            )}
            empty={{
                icon: 'file-document-outline',
                title: t('payslips.empty'),
                text: t('payslips.emptyPeriodText'),
            }}
        />
    );
};

/** Opens at the latest period that has payslips. */
export const OrgPayslipListScreen = () => {
    const currentMonth = getMonth(useToday());
    return (
        <QueryView query={useInitialData(queryOrgPayslips({ limit: 1 }))}>
            {({ items }) => <PeriodPayslips initialPeriod={items[0]?.period ?? currentMonth} />}
        </QueryView>
    );
};
