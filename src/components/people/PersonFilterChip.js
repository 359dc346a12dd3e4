import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog';
import { ChipButton } from '../ChipButton';
import { PersonDialog } from './PersonDialog';

/** Filters a list by one `person` ({id, name}). Pressing it again clears the filter. */
export const PersonFilterChip = ({ person, onChange }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    return person ? (
        <ChipButton
            selected
            icon="close"
            label={person.name}
            aria-label={t('common.clearField', { label: person.name })}
            onPress={() => onChange(null)}
        />
    ) : (
        <>
            <ChipButton icon="chevron-down" label={t('people.person')} onPress={dialog.open} />
            <PersonDialog dialog={dialog} title={t('people.choosePerson')} onSelect={onChange} />
        </>
    );
};
