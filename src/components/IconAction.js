import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from '../theme/metrics';
import { useColors } from '../theme/useColors';

export const IconAction = ({ icon, label, tone = 'text', disabled, onPress }) => {
    const colors = useColors();
    return (
        <IconButton
            icon={icon}
            size={22}
            iconColor={colors[tone]}
            accessibilityLabel={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.button}
        />
    );
};

const styles = StyleSheet.create({
    button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
