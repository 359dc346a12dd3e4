import { nameField } from '@rekan/rules/schemas/fields';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useDialog } from '../../hooks/useDialog';
import { selectServer } from '../../services/account.service';
import { getServerUrl } from '../../services/http.service';
import { usePreferenceStore } from '../../store/preferenceStore';
import { FormDialog } from '../form/FormDialog';
import { FormInput } from '../form/FormInput';
import { PanelItem } from '../PanelItem';

const schema = z.object({ address: nameField });

export const ServerItem = () => {
    const { t } = useTranslation();
    const dialog = useDialog();
    const serverUrl = usePreferenceStore(getServerUrl);
    return (
        <>
            <PanelItem
                icon="server-outline"
                title={t('account.server')}
                detail={serverUrl?.replace('https://', '') || t('account.serverMissing')}
                onPress={dialog.open}
            />
            <FormDialog
                dialog={dialog}
                title={t('account.server')}
                submitLabel={t('common.save')}
                schema={schema}
                defaultValues={{ address: serverUrl ?? '' }}
                submit={({ address }) => selectServer(address)}
            >
                <FormInput
                    name="address"
                    label={t('account.serverAddress')}
                    hint={t('account.serverHint')}
                    inputMode="url"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
            </FormDialog>
        </>
    );
};
