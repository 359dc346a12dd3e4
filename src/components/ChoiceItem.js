import { useTranslation } from 'react-i18next';
import { useDialog } from '../hooks/useDialog';
import { AppText } from './AppText';
import { ChoiceDialog } from './ChoiceDialog';
import { PanelItem } from './PanelItem';

/** A row that shows which of `options` ({value, label, tone?}) is selected, and opens a dialog to change it. */
export const ChoiceItem = ({ title, options, value, onSelect, ...itemProps }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    const selectedOption = options.find(option => option.value === value);
    return (
        <>
            <PanelItem {...itemProps} title={title} onPress={dialog.open}>
                <AppText variant="label" tone={selectedOption ? (selectedOption.tone ?? 'accent') : 'danger'}>
                    {selectedOption?.label ?? t('common.choose')}
                </AppText>
            </PanelItem>
            <ChoiceDialog
                dialog={dialog}
                title={title}
                options={options}
                selectedValue={value}
                onSelect={onSelect}
            />
        </>
    );
};
