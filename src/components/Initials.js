import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

const SIZE = 36;

const getInitials = name =>
    name
        .split(/\s+/, 2)
        .map(word => [...word][0])
        .join('')
        .toUpperCase();

export const Initials = ({ name }) => {
    const colors = useColors();
    return (
        <View aria-hidden style={[styles.circle, { backgroundColor: colors.mutedSoft }]}>
            <AppText variant="label" tone="muted" allowFontScaling={false}>
                {getInitials(name)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    circle: {
        width: SIZE,
        height: SIZE,
        borderRadius: SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
