import { useFormat } from '../../hooks/useFormat';
import { LinkItem } from '../LinkItem';

/** The net is left to the detail screen, so that opening the Finance tab shows no pay to a bystander. */
export const PayslipItem = ({ payslip }) => {
    const { t, formatMonth, formatInstant } = useFormat();
    return (
        <LinkItem
            icon="file-document-outline"
            title={formatMonth(payslip.period)}
            detail={t('payslips.publishedAt', { time: formatInstant(payslip.publishedAt) })}
            screen="PayslipDetail"
            params={{ id: payslip.id }}
        />
    );
};
