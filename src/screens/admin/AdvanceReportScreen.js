import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { LinkItem } from '../../components/LinkItem';
import { ReportPage } from '../../components/reports/ReportPage';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';

export const AdvanceReportScreen = () => {
    const { t, formatDate, formatMoney } = useFormat();
    const [filters, setFilters] = useState({});
    const renderRow = ({ id, name, date, description, balance, currency }) => (
        <LinkItem
            title={name}
            detail={joinDetails(formatDate(date), description)}
            screen="FinancialRecordDetail"
            params={{ id }}
        >
            <AppText variant="value">
                {t('reports.stillOwed', { amount: formatMoney(balance, currency) })}
            </AppText>
        </LinkItem>
    );
    return (
        <ReportPage
            name="advances"
            filters={filters}
            onChangeFilters={setFilters}
            renderItem={renderRow}
            empty={{
                icon: 'hand-coin-outline',
                title: t('reports.noAdvances'),
                text: t('reports.noAdvancesText'),
            }}
        />
    );
};
