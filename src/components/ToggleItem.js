import { Switch } from 'react-native-paper';
import { PanelItem } from './PanelItem';

export const ToggleItem = ({ title, detail, value, disabled, onChange }) => (
    <PanelItem
        title={title}
        detail={detail}
        trailing={
            <Switch accessibilityLabel={title} value={value} disabled={disabled} onValueChange={onChange} />
        }
    />
);
