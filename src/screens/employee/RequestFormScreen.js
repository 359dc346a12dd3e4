import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormPage } from '../../components/form/FormPage';
import { HeaderAction } from '../../components/HeaderAction';
import { OfflineBanner } from '../../components/OfflineBanner';
import { REQUEST_TYPE_VIEWS } from '../../components/requests/types';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useHome, useToday } from '../../hooks/useHome';
import { DraftFilesContext, useRequestDraft } from '../../hooks/useRequestDraft';

/** The route's params are a draft, or just the {type, values?} of a new one. */
export const RequestFormScreen = ({ route: { params } }) => {
    const { t } = useTranslation();
    const { schema, createValues, Fields } = REQUEST_TYPE_VIEWS[params.type];
    const values = { ...createValues({ home: useHome(), today: useToday() }), ...params.values };
    const draft = useRequestDraft({ ...params, values }, schema);
    const saving = useAction(draft.save);
    const discardDialog = useDialog();

    return (
        <FormPage
            form={draft.form}
            submitLabel={t('requests.submit')}
            secondaryButton={
                <ActionButton
                    kind="secondary"
                    label={t('requests.saveDraft')}
                    loading={saving.isRunning}
                    onPress={saving.run}
                />
            }
            guardsChanges={false}
        >
            <HeaderAction
                icon="trash-can-outline"
                label={t('requests.discardDraft')}
                onPress={discardDialog.open}
            />
            <OfflineBanner text={t('requests.offlineText')} />
            <DraftFilesContext value={draft.draftFiles}>
                <Fields />
            </DraftFilesContext>
            <ConfirmDialog
                dialog={discardDialog}
                title={t('requests.discardQuestion')}
                text={t('common.discard.text')}
                confirmLabel={t('common.discard.confirm')}
                onConfirm={draft.discard}
            />
        </FormPage>
    );
};
