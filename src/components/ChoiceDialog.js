import { AppIcon } from './AppIcon';
import { BottomDialog } from './BottomDialog';
import { PanelItem } from './PanelItem';

/** Lists `options`, each {value, label, icon?, detail?}, while `dialog` (of useDialog) is open. */
export const ChoiceDialog = ({ dialog, title, options, selectedValue, onSelect }) => {
    const selectOption = value => {
        dialog.close();
        onSelect(value);
    };
    return dialog.isOpen ? (
        <BottomDialog flush title={title} onClose={dialog.close}>
            {options.map(({ value, label, icon, detail }) => (
                <PanelItem
                    key={String(value)}
                    icon={icon}
                    title={label}
                    detail={detail}
                    trailing={value === selectedValue ? <AppIcon name="check" tone="accent" /> : null}
                    onPress={() => selectOption(value)}
                />
            ))}
        </BottomDialog>
    ) : null;
};
