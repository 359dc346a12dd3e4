import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog';
import { useIsHrAdmin } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { queryColleague, queryMember } from '../../services/people.service';
import { PersonDialog } from '../people/PersonDialog';
import { PickerControl } from './PickerControl';

/** A field whose value is a member's id. `filters` narrow the search; see GET /colleagues. */
export const FormPerson = ({ name, filters, onPick, ...controlProps }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ name });
    const dialog = useDialog();
    const [pickedPerson, setPickedPerson] = useState(null);
    const isPicked = pickedPerson?.id === field.value;
    // HR's forms can name an inactive member, whom the directory leaves out.
    const queryPerson = useIsHrAdmin() ? queryMember : queryColleague;
    const { data: storedPerson } = useServerData(field.value && !isPicked && queryPerson(field.value));
    const person = isPicked ? pickedPerson : storedPerson;

    const handleSelect = selectedPerson => {
        setPickedPerson(selectedPerson);
        field.onChange(selectedPerson.id);
        onPick?.(selectedPerson.id);
    };
    return (
        <>
            <PickerControl
                icon="account-search-outline"
                text={field.value ? (person?.name ?? t('people.selectedPerson')) : null}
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
