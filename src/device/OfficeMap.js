import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useColors } from '../theme/useColors';

const METRES_PER_DEGREE = 111_195;
const SPAN_TO_RADIUS_RATIO = 3;
const DEFAULT_SPAN_M = 400;
const FILL_ALPHA_HEX = '26';

/** A static map of the office. It never shows the user's position, so the map's vendor does not receive it. */
export const OfficeMap = ({ latitude, longitude, radiusM }) => {
    const colors = useColors();
    const office = { latitude, longitude };
    const spanDegrees = (radiusM ? radiusM * SPAN_TO_RADIUS_RATIO : DEFAULT_SPAN_M) / METRES_PER_DEGREE;
    return (
        <View pointerEvents="none" style={styles.fill}>
            <MapView
                liteMode
                region={{ ...office, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees }}
                showsUserLocation={false}
                toolbarEnabled={false}
                style={styles.fill}
            >
                <Marker coordinate={office} pinColor={colors.accent} />
                {radiusM ? (
                    <Circle
                        center={office}
                        radius={radiusM}
                        strokeColor={colors.accent}
                        fillColor={`${colors.accent}${FILL_ALPHA_HEX}`}
                    />
                ) : null}
            </MapView>
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
