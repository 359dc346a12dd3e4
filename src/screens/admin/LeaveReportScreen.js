import { getYear } from '@rekan/rules/dates';
import { useState } from 'react';
import { LinkItem } from '../../components/LinkItem';
import { YearStepper } from '../../components/PeriodStepper';
import { ReportPage } from '../../components/reports/ReportPage';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useHome';

export const LeaveReportScreen = ({ route }) => {
    const { t, formatNumber } = useFormat();
    const currentYear = getYear(useToday());
    const [filters, setFilters] = useState({ year: route.params.year ?? currentYear });

    const describeBalance = ({ name, quota, used, remaining }) =>
        quota === null
            ? t('reports.leaveUsed', { name, used: formatNumber(used) })
            : t('reports.leaveRemaining', {
                  name,
                  remaining: formatNumber(remaining),
                  quota: formatNumber(quota),
              });

    const renderRow = ({ id, name, leave }) => (
        <LinkItem
            title={name}
            detail={leave
                .filter(({ quota, used }) => quota !== null || used > 0)
                .map(describeBalance)
                .join('\n')}
            screen="LeaveBalances"
            params={{ member: { id, name }, year: filters.year }}
        />
    );

    return (
        <ReportPage
            name="leave-balances"
            filters={filters}
            onChangeFilters={setFilters}
            periodControl={
                <YearStepper year={filters.year} onChange={year => setFilters({ ...filters, year })} />
            }
            renderItem={renderRow}
        />
    );
};
