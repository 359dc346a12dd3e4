import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog';
import { ConfirmDialog } from '../ConfirmDialog';
import { Page } from '../Page';
import { SubmitFooter } from './SubmitFooter';

const DiscardGuard = ({ form }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dialog = useDialog();
    const { isDirty } = useFormState();
    usePreventRemove(isDirty && !form.isCompleted, ({ data }) => dialog.open(data.action));
    return (
        <ConfirmDialog
            dialog={dialog}
            title={t('common.discard.title')}
            text={t('common.discard.text')}
            confirmLabel={t('common.discard.confirm')}
            cancelLabel={t('common.discard.cancel')}
            onConfirm={action => navigation.dispatch(action)}
        />
    );
};

/**
 * A screen for `form` (of useServerForm), with `summary` pinned above its buttons.
 * It asks before typed text is lost, unless `guardsChanges` is false.
 */
export const FormPage = ({ form, submitLabel, secondaryButton, summary, guardsChanges = true, children }) => {
    const { t } = useTranslation();
    const footer = (
        <>
            {summary}
            <SubmitFooter
                form={form}
                label={submitLabel ?? t('common.save')}
                secondaryButton={secondaryButton}
            />
        </>
    );
    return (
        <FormProvider {...form.methods}>
            <Page refreshable={false} footer={footer}>
                {children}
            </Page>
            {guardsChanges && <DiscardGuard form={form} />}
        </FormProvider>
    );
};
