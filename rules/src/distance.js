const EARTH_RADIUS_M = 6_371_000;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the haversine distance between two {latitude, longitude} points, in whole metres. */
export const measureDistance = (from, to) => {
    const latitudeTerm = Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2;
    const longitudeTerm =
        Math.cos(toRadians(from.latitude)) *
        Math.cos(toRadians(to.latitude)) *
        Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
    const haversine = Math.min(1, latitudeTerm + longitudeTerm);
    return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine)));
};

// Indoor fixes are rarely more accurate than this, so such a fix is taken at face value.
const PRECISE_ACCURACY_M = 50;

/** Returns {distanceM, verdict}, where verdict is "inside", "outside", "coarse" or "mocked". */
export const evaluatePosition = (position, { officeLat, officeLng, radiusM }) => {
    const distanceM = measureDistance(position, { latitude: officeLat, longitude: officeLng });
    if (position.mocked) {
        return { distanceM, verdict: 'mocked' };
    }
    const errorCrossesBoundary = position.accuracyM > Math.abs(distanceM - radiusM);
    const acceptedAccuracyM =
        distanceM <= radiusM ? Math.max(PRECISE_ACCURACY_M, radiusM) : PRECISE_ACCURACY_M;
    if (errorCrossesBoundary && position.accuracyM > acceptedAccuracyM) {
        return { distanceM, verdict: 'coarse' };
    }
    return { distanceM, verdict: distanceM <= radiusM ? 'inside' : 'outside' };
};
