import { useTranslation } from 'react-i18next';
import { useDialog } from '../hooks/useDialog';
import { toTextOptions } from '../utils/text';
import { ChipButton } from './ChipButton';
import { ChoiceDialog } from './ChoiceDialog';

/** Filters a list by one of `options`, each {value, label}. Null means all. */
export const OptionChip = ({ label, options, value = null, onChange }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    const selectedOption = options.find(option => option.value === value);
    const allOptions = [{ value: null, label: t('common.all') }, ...options];
    return (
        <>
            <ChipButton
                label={selectedOption?.label ?? label}
                icon="chevron-down"
                selected={Boolean(selectedOption)}
                onPress={dialog.open}
            />
            <ChoiceDialog
                dialog={dialog}
                title={label}
                options={allOptions}
                selectedValue={value}
                onSelect={onChange}
            />
        </>
    );
};

/** An OptionChip for `values` whose labels are the texts under `textPrefix`. */
export const FilterChip = ({ values, textPrefix, ...chipProps }) => {
    const { t } = useTranslation();
    return <OptionChip options={toTextOptions(values, t, textPrefix)} {...chipProps} />;
};

export const StatusFilterChip = props => {
    const { t } = useTranslation();
    return <FilterChip label={t('common.status')} textPrefix="common.statuses" {...props} />;
};
