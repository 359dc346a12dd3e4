import { useFormat } from '../../hooks/useFormat';
import { FactPanel } from '../FactPanel';

export const ProfileFacts = ({ profile }) => {
    const { t, formatDate } = useFormat();
    const facts = [
        [t('common.email'), profile.email],
        [t('people.employeeNo'), profile.employeeNo],
        [t('people.role'), t(`people.roles.${profile.role}`)],
        [t('people.grade'), profile.grade],
        [t('people.manager'), profile.managerName],
        [t('people.workplace'), profile.workplaceName],
        [t('people.joinDate'), profile.joinDate && formatDate(profile.joinDate)],
    ];
    return <FactPanel facts={facts} />;
};
