import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { ActionButton } from './ActionButton';
import { BottomDialog } from './BottomDialog';
import { ButtonRow } from './ButtonRow';

/** Asks before running `onConfirm`, and closes `dialog` (of useDialog) once that has succeeded. */
export const ConfirmDialog = ({
    dialog,
    title,
    text,
    confirmLabel,
    cancelLabel,
    tone = 'danger',
    successText,
    onConfirm,
    onSuccess,
}) => {
    const { t } = useTranslation();
    const confirmation = useAction(async () => onConfirm(dialog.subject), {
        successText,
        onSuccess: result => {
            dialog.close();
            onSuccess?.(result);
        },
    });
    if (!dialog.isOpen) {
        return null;
    }
    const footer = (
        <ButtonRow>
            <ActionButton
                kind="secondary"
                tone="text"
                label={cancelLabel ?? t('common.cancel')}
                onPress={dialog.close}
            />
            <ActionButton
                tone={tone}
                label={confirmLabel}
                loading={confirmation.isRunning}
                onPress={confirmation.run}
            />
        </ButtonRow>
    );
    return <BottomDialog title={title} text={text} footer={footer} onClose={dialog.close} />;
};
