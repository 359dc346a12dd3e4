import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { DeviceError } from '../utils/errors';

const TIMEOUT_MS = 15_000;
const PERMISSION_TIMEOUT_MS = 60_000;
const MAX_POSITION_AGE_MS = 10_000;
const APPROXIMATE_ACCURACY_M = 1000;
const WATCH_OPTIONS = { enableHighAccuracy: true, maximumAge: 0, distanceFilter: 0, interval: 1000 };

const prepareAndroidLocation = async () => {
    const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    const results = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
    const isGranted = permission => results[permission] === PermissionsAndroid.RESULTS.GRANTED;
    if (!isGranted(ACCESS_FINE_LOCATION)) {
        throw new DeviceError(isGranted(ACCESS_COARSE_LOCATION) ? 'location_imprecise' : 'location_denied');
    }
    // The default provider uses GPS alone, which rarely gets a fix indoors.
    Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'playServices' });
};

// Only getCurrentPosition reports an earlier denial: requestAuthorization calls back on a change alone.
const prepareIosLocation = () =>
    new Promise((resolve, reject) => {
        const handleError = error =>
            error.code === error.PERMISSION_DENIED ? reject(new DeviceError('location_denied')) : resolve();
        Geolocation.getCurrentPosition(() => resolve(), handleError, { timeout: PERMISSION_TIMEOUT_MS });
    });

// iOS delivers its cached position first, and reveals an approximate-only grant only through the accuracy.
const findIosErrorCode = ({ coords, timestamp }) => {
    if (coords.accuracy >= APPROXIMATE_ACCURACY_M) {
        return 'location_imprecise';
    }
    return Date.now() - timestamp > MAX_POSITION_AGE_MS ? 'location_unavailable' : null;
};

// A watch is used because getCurrentPosition on Play Services ignores `timeout` and cannot be cancelled.
// It has no error callback because both platforms report "unavailable" while they are still searching.
const waitForPosition = () =>
    new Promise((resolve, reject) => {
        let errorCode = 'location_unavailable';
        const handlePosition = position => {
            errorCode = Platform.OS === 'ios' ? findIosErrorCode(position) : null;
            if (!errorCode) {
                clearTimeout(timer);
                Geolocation.clearWatch(watchId);
                resolve(position);
            }
        };
        const watchId = Geolocation.watchPosition(handlePosition, undefined, WATCH_OPTIONS);
        const timer = setTimeout(() => {
            Geolocation.clearWatch(watchId);
            reject(new DeviceError(errorCode));
        }, TIMEOUT_MS);
    });

export const readPosition = async () => {
    await (Platform.OS === 'ios' ? prepareIosLocation() : prepareAndroidLocation());
    const { coords, mocked } = await waitForPosition();
    return {
        latitude: coords.latitude,
        longitude: coords.longitude,
        accuracyM: coords.accuracy,
        mocked: Boolean(mocked),
    };
};
