import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../theme/useColors';

export const AppIcon = ({ name, size = 22, tone = 'muted', color }) => {
    const colors = useColors();
    return <MaterialDesignIcons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
};
