import { getHomeKey, queryClient } from '../../src/services/queryClient';
import { getSession } from '../../src/store/sessionStore';
import { DeviceError } from '../../src/utils/errors';
import { DEMO_OFFICE } from '../demo/people';

const METRES_PER_DEGREE = 111_195;
const AWAY_MARGIN_M = 400;

const readBrowserPosition = () =>
    new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(
            ({ coords }) =>
                resolve({
                    latitude: coords.latitude,
                    longitude: coords.longitude,
                    accuracyM: coords.accuracy,
                    mocked: false,
                }),
            error =>
                reject(
                    new DeviceError(
                        error.code === error.PERMISSION_DENIED ? 'location_denied' : 'location_unavailable',
                    ),
                ),
            { enableHighAccuracy: true, maximumAge: 0, timeout: 15_000 },
        ),
    );

const simulatePosition = isAway => {
    const schedule = queryClient.getQueryData(getHomeKey(getSession()))?.schedule;
    const { officeLat, officeLng, radiusM } = schedule?.radiusM ? schedule : DEMO_OFFICE;
    const distanceM = isAway ? radiusM + AWAY_MARGIN_M : radiusM / 4;
    return {
        latitude: officeLat + distanceM / METRES_PER_DEGREE,
        longitude: officeLng,
        accuracyM: 10,
        mocked: false,
    };
};

/** Reads the position that the `select` beside the phone names. "?position=" in the address presets it. */
export const createLocation = select => {
    select.value = new URLSearchParams(window.location.search).get('position') ?? 'browser';
    return {
        readPosition: async () =>
            select.value === 'browser' ? readBrowserPosition() : simulatePosition(select.value === 'away'),
    };
};
