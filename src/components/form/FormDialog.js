import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useServerForm } from '../../hooks/useServerForm';
import { BottomDialog } from '../BottomDialog';
import { SubmitFooter } from './SubmitFooter';

const OpenFormDialog = ({ title, text, submitLabel, tone, onDismiss, children, ...formOptions }) => {
    const form = useServerForm(formOptions);
    return (
        <BottomDialog
            title={title}
            text={text}
            footer={<SubmitFooter form={form} label={submitLabel} tone={tone} />}
            onClose={() => onDismiss(form.methods.getValues())}
        >
            <FormProvider {...form.methods}>{children}</FormProvider>
        </BottomDialog>
    );
};

/**
 * A short form in a sheet, shown while `dialog` (of useDialog) is open. It takes the options of useServerForm,
 * and what was typed is still there when a dismissed sheet is opened again.
 */
export const FormDialog = ({ dialog, defaultValues, onSuccess, ...props }) => {
    const dismissedValues = useRef(null);
    const closeDialog = values => {
        dismissedValues.current = values;
        dialog.close();
    };
    const handleSuccess = result => {
        closeDialog(null);
        onSuccess?.(result);
    };
    return dialog.isOpen ? (
        <OpenFormDialog
            {...props}
            defaultValues={dismissedValues.current ?? defaultValues}
            onDismiss={closeDialog}
            onSuccess={handleSuccess}
        />
    ) : null;
};
