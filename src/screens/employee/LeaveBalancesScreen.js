import { getYear } from '@rekan/rules/dates';
import { useState } from 'react';
import { BalanceItem } from '../../components/leave/BalanceItem';
import { ListPage } from '../../components/ListPage';
import { YearStepper } from '../../components/PeriodStepper';
import { useToday } from '../../hooks/useHome';
import { usePagedList } from '../../hooks/usePagedList';
import { queryLeaveBalances } from '../../services/leave.service';

/** The user's own balances, or those of the route's `member`. */
export const LeaveBalancesScreen = ({ route }) => {
    const currentYear = getYear(useToday());
    const [year, setYear] = useState(route.params.year ?? currentYear);
    return (
        <ListPage
            list={usePagedList(queryLeaveBalances(year, route.params.member?.id))}
            toolbar={<YearStepper year={year} onChange={setYear} />}
            getKey={balance => balance.leaveTypeId}
            renderItem={balance => <BalanceItem balance={balance} />}
        />
    );
};
