import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../src/components/ActionButton';
import { BottomDialog } from '../../src/components/BottomDialog';

export const DateTimePicker = ({ mode, title, value, onConfirm, onCancel }) => {
    const { t } = useTranslation();
    const input = useRef(null);
    return (
        <BottomDialog
            title={title}
            footer={
                <ActionButton
                    label={t('common.done')}
                    onPress={() => onConfirm(input.current.value || value)}
                />
            }
            onClose={onCancel}
        >
            <input
                ref={input}
                type={mode}
                aria-label={title}
                defaultValue={value}
                className="date-time-input"
            />
        </BottomDialog>
    );
};
