import { useTranslation } from 'react-i18next';
import { useDialog } from '../hooks/useDialog';
import { ChipButton } from './ChipButton';
import { ChoiceDialog } from './ChoiceDialog';

/** Filters a list by one of `values`, whose labels are the texts under `textPrefix`. Null means all. */
export const FilterChip = ({ label, values, textPrefix, value, onChange }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    const options = values.map(option => ({ value: option, label: t(`${textPrefix}.${option}`) }));
    return (
        <>
            <ChipButton
                label={value ? t(`${textPrefix}.${value}`) : label}
                icon="chevron-down"
                selected={Boolean(value)}
                onPress={dialog.open}
            />
            <ChoiceDialog
                dialog={dialog}
                title={label}
                options={[{ value: null, label: t('common.all') }, ...options]}
                selectedValue={value}
                onSelect={onChange}
            />
        </>
    );
};
