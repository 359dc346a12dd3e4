import { REQUEST_TYPES } from '@rekan/rules/schemas/requests';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../FilterChip';

export const RequestTypeFilterChip = props => {
    const { t } = useTranslation();
    return (
        <FilterChip label={t('common.type')} values={REQUEST_TYPES} textPrefix="requests.types" {...props} />
    );
};
