import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDialog } from '../../hooks/useDialog';
import { usePersonName } from '../../hooks/usePersonName';
import { PersonDialog } from '../people/PersonDialog';
import { PickerControl } from './PickerControl';

/** A field whose value is a member's id. `filters` narrow the search; see GET /colleagues. */
export const FormPerson = ({ name, filters, onPick, ...controlProps }) => {
    const { field, fieldState } = useController({ name });
    const dialog = useDialog();
    const [pickedPerson, setPickedPerson] = useState(null);
    const isPicked = pickedPerson !== null && pickedPerson.id === field.value;
    const storedName = usePersonName(!isPicked && field.value);
    const personName = isPicked ? pickedPerson.name : storedName;

    const handleSelect = selectedPerson => {
        setPickedPerson(selectedPerson);
        field.onChange(selectedPerson.id);
        onPick?.(selectedPerson.id);
    };
    return (
        <>
            <PickerControl
                icon="account-search-outline"
                text={field.value ? personName : null}
                error={fieldState.error}
                onPress={dialog.open}
                onClear={() => field.onChange(null)}
                {...controlProps}
            />
            <PersonDialog
                dialog={dialog}
                title={controlProps.label}
                filters={filters}
                onSelect={handleSelect}
            />
        </>
    );
};
