import { useTranslation } from 'react-i18next';
import { queryColleague, queryMember } from '../services/people.service';
import { useIsHrAdmin } from './useHome';
import { useServerData } from './useServerData';

/** Returns the name of `memberId`, or a placeholder until it has loaded. A falsy id loads nothing. */
export const usePersonName = memberId => {
    const { t } = useTranslation();
    // HR's forms can name an inactive member, whom the directory leaves out.
    const queryPerson = useIsHrAdmin() ? queryMember : queryColleague;
    return useServerData(memberId && queryPerson(memberId)).data?.name ?? t('people.selectedPerson');
};
