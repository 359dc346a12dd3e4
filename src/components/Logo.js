import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { SPACING } from '../theme/metrics';
import { PALETTES } from '../theme/palettes';
import { AppText } from './AppText';

const { accent, onAccent } = PALETTES.light;

/** Two colleagues side by side, and the name. */
export const Logo = () => (
    <View accessible role="img" aria-label="Rekan" style={styles.logo}>
        <Svg width={32} height={32} viewBox="0 0 48 48">
            <Rect width={48} height={48} rx={12} fill={accent} />
            <Circle cx={31} cy={18.5} r={4.5} fill={onAccent} opacity={0.6} />
            <Path d="M22 35a9 9 0 0 1 18 0z" fill={onAccent} opacity={0.6} />
            <Circle cx={18.5} cy={16.5} r={5.5} fill={onAccent} />
            <Path d="M8 35a10.5 10.5 0 0 1 21 0z" fill={onAccent} />
        </Svg>
        <AppText variant="display" allowFontScaling={false}>
            Rekan
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
