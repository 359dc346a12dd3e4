import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { Callout } from '../Callout';

/** The submit button of `form` (of useServerForm), under the reason why its last attempt failed. */
export const SubmitFooter = ({ form, label, tone, secondaryButton }) => {
    const { t } = useTranslation();
    const { errors, isSubmitting } = useFormState({ control: form.methods.control });
    const hasFieldErrors = Object.keys(errors).length > 0;
    return (
        <>
            {form.failure ? <Callout tone="danger" text={form.failure} /> : null}
            {hasFieldErrors && !form.failure && (
                <AppText variant="detail" tone="danger" align="center">
                    {t('common.checkFields')}
                </AppText>
            )}
            <ButtonRow>
                {secondaryButton}
                <ActionButton
                    label={label}
                    tone={tone}
                    loading={isSubmitting}
                    disabled={form.isCompleted}
                    onPress={form.submit}
                />
            </ButtonRow>
        </>
    );
};
