import { useTranslation } from 'react-i18next';
import { PayslipItem } from '../../components/finance/PayslipItem';
import { ListPage } from '../../components/ListPage';
import { usePagedList } from '../../hooks/usePagedList';
import { queryOwnPayslips } from '../../services/payslip.service';

export const PayslipListScreen = () => {
    const { t } = useTranslation();
    return (
        <ListPage
            list={usePagedList(queryOwnPayslips())}
            renderItem={payslip => <PayslipItem payslip={payslip} />}
            empty={{
                icon: 'file-document-outline',
                title: t('payslips.empty'),
                text: t('payslips.emptyText'),
            }}
        />
    );
};
