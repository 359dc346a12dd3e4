import { ROLES } from '@rekan/rules/schemas/people';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWholeList } from '../../hooks/usePagedList';
import { queryWorkplaces } from '../../services/organization.service';
import { toTextOptions } from '../../utils/text';
import { FormDate } from '../form/FormDate';
import { FormEmail, FormInput } from '../form/FormInput';
import { FormPerson } from '../form/FormPerson';
import { FormSelect } from '../form/FormSelect';

export const EMPTY_MEMBER = {
    name: '',
    email: '',
    role: 'employee',
    managerId: null,
    workplaceId: null,
    position: '',
    department: '',
    grade: '',
    employeeNo: null,
    joinDate: null,
};

export const MemberFields = ({ hasJoined }) => {
    const { t } = useTranslation();
    const role = useWatch({ name: 'role' });
    const workplaceOptions = useWholeList(queryWorkplaces()).items.map(({ id, name }) => ({
        value: id,
        label: name,
    }));
    return (
        <>
            <FormInput name="name" label={t('people.fullName')} autoCapitalize="words" />
            <FormEmail readOnly={hasJoined} hint={hasJoined ? t('people.emailLocked') : undefined} />
            <FormSelect
                name="role"
                label={t('people.role')}
                hint={t(`people.roleHints.${role}`)}
                options={toTextOptions(ROLES, t, 'people.roles')}
            />
            <FormPerson optional name="managerId" label={t('people.manager')} />
            {workplaceOptions.length > 0 && (
                <FormSelect
                    name="workplaceId"
                    label={t('people.workplace')}
                    emptyLabel={t('org.mainOffice')}
                    options={workplaceOptions}
                />
            )}
            <FormInput optional name="position" label={t('people.position')} autoCapitalize="words" />
            <FormInput optional name="department" label={t('people.department')} autoCapitalize="words" />
            <FormInput optional name="grade" label={t('people.grade')} />
            <FormInput optional name="employeeNo" label={t('people.employeeNo')} autoCorrect={false} />
            <FormDate optional name="joinDate" label={t('people.joinDate')} />
        </>
    );
};
