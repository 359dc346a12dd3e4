import { useTranslation } from 'react-i18next';
import { FormNumber } from '../form/FormNumber';

export const RepaymentMonthsField = () => {
    const { t } = useTranslation();
    return (
        <FormNumber
            name="repaymentMonths"
            label={t('finance.repaymentMonths')}
            hint={t('finance.repaymentMonthsHint')}
            inputMode="numeric"
        />
    );
};
