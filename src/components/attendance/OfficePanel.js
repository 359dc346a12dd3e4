import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { getDevice } from '../../services/device.service';
import { useColors } from '../../theme/useColors';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

const DRAWN_RADIUS = 56;
const MAX_DRAWN_DISTANCE = 128;

/** Stands in for the map in a build that has none: the office, its radius, and the user at `distanceM`. */
const OfficeDiagram = ({ radiusM, distanceM }) => {
    const colors = useColors();
    const userX = Math.min(MAX_DRAWN_DISTANCE, (distanceM / radiusM) * DRAWN_RADIUS);
    const userColor = distanceM <= radiusM ? colors.success : colors.danger;
    return (
        <Svg width="100%" height="100%" viewBox="-144 -76 288 152">
            {radiusM !== null && (
                <Circle
                    r={DRAWN_RADIUS}
                    fill={colors.accentSoft}
                    stroke={colors.accent}
                    strokeDasharray="4 4"
                />
            )}
            {distanceM !== null && (
                <Line x1={0} y1={0} x2={userX} y2={0} stroke={colors.outline} strokeDasharray="2 4" />
            )}
            <Path d="M0 0C-7-9-11-14-11-20a11 11 0 0 1 22 0c0 6-4 11-11 20z" fill={colors.accent} />
            <Circle cy={-20} r={4} fill={colors.surface} />
            {distanceM !== null && (
                <Circle cx={userX} r={7} fill={userColor} stroke={colors.surface} strokeWidth={2} />
            )}
        </Svg>
    );
};

/** The office's pin and what its radius means today. `distanceM` is null until the position has been read. */
export const OfficePanel = ({ distanceM, radiusWaiver }) => {
    const { t, formatDistance } = useFormat();
    const { officeLat, officeLng, radiusM } = useHome().schedule;
    const { OfficeMap } = getDevice();
    if (officeLat === null) {
        return null;
    }
    return (
        <Panel note={radiusM !== null && t('attendance.privacyNote')}>
            <View aria-hidden style={styles.map}>
                {OfficeMap ? (
                    <OfficeMap latitude={officeLat} longitude={officeLng} radiusM={radiusM} />
                ) : (
                    <OfficeDiagram radiusM={radiusM} distanceM={distanceM} />
                )}
            </View>
            {radiusM !== null && (
                <PanelItem
                    icon="map-marker-radius-outline"
                    title={
                        radiusWaiver
                            ? t(`attendance.waiver.${radiusWaiver}`)
                            : t('attendance.radiusRule', { radius: formatDistance(radiusM) })
                    }
                    detail={
                        distanceM !== null &&
                        t('attendance.distance', { distance: formatDistance(distanceM) })
                    }
                />
            )}
        </Panel>
    );
};

const styles = StyleSheet.create({
    map: { height: 152 },
});
