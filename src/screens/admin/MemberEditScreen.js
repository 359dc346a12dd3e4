import { inviteSchema } from '@rekan/rules/schemas/people';
import { pickBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/form/FormPage';
import { MemberFields } from '../../components/people/MemberFields';
import { useServerForm } from '../../hooks/useServerForm';
import { updateMember } from '../../services/people.service';

export const MemberEditScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const { member } = route.params;
    const form = useServerForm({
        schema: inviteSchema,
        defaultValues: member,
        // Only edited fields are sent, so that a job change that applied meanwhile is not undone.
        submit: values =>
            updateMember(
                member.id,
                pickBy(values, (value, field) => value !== member[field]),
            ),
        successText: t('common.saved'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form}>
            <MemberFields hasJoined={Boolean(member.userId)} />
        </FormPage>
    );
};
