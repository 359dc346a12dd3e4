import { inviteSchema } from '@rekan/rules/schemas/people';
import { pickBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { FormPage } from '../../components/form/FormPage';
import { InviteCodeDialog } from '../../components/people/InviteCodeDialog';
import { EMPTY_MEMBER, MemberFields } from '../../components/people/MemberFields';
import { useDialog } from '../../hooks/useDialog';
import { useServerData } from '../../hooks/useServerData';
import { useServerForm } from '../../hooks/useServerForm';
import { queryServerInfo } from '../../services/account.service';
import { inviteMember } from '../../services/people.service';

export const InviteScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { data: server } = useServerData(queryServerInfo());
    const codeDialog = useDialog();
    const form = useServerForm({
        schema: inviteSchema,
        defaultValues: EMPTY_MEMBER,
        // Empty fields are left out, so that inviting an imported person keeps their job details.
        submit: values => inviteMember(pickBy(values, Boolean)),
        onSuccess: codeDialog.open,
    });
    return (
        <FormPage form={form} submitLabel={t('people.sendInvite')}>
            {server?.sendsMail === false && <Callout tone="warning" text={t('people.inviteNotMailed')} />}
            <MemberFields />
            {codeDialog.isOpen && (
                <InviteCodeDialog invite={codeDialog.subject} onClose={navigation.goBack} />
            )}
        </FormPage>
    );
};
