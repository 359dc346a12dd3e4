import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { readPosition } from '../../../src/device/location';

const WATCH_ID = 1000;

const buildPosition = ({ latitude = -6.2, accuracy = 12, ageMs = 0, mocked } = {}) => ({
    coords: { latitude, longitude: 106.8, accuracy },
    timestamp: Date.now() - ageMs,
    mocked,
});

/** Emits `positions` to the watch, runs out every timer, and returns the position or the error. */
const readWithPositions = async positions => {
    Geolocation.watchPosition.mockImplementation(onPosition => {
        positions.forEach(position => setTimeout(onPosition, 0, position));
        return WATCH_ID;
    });
    const result = readPosition().catch(error => error);
    await jest.runAllTimersAsync();
    return result;
};

beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers();
});

describe('on Android', () => {
    const mockPermissions = ({ fine, coarse }) =>
        jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
            'android.permission.ACCESS_FINE_LOCATION': fine,
            'android.permission.ACCESS_COARSE_LOCATION': coarse,
        });

    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
        mockPermissions({ fine: 'granted', coarse: 'granted' });
    });

    test('returns the coordinates and their accuracy', async () => {
        expect(await readWithPositions([buildPosition()])).toEqual({
            latitude: -6.2,
            longitude: 106.8,
            accuracyM: 12,
            mocked: false,
        });
    });

    test('requests a precise, uncached position', async () => {
        await readWithPositions([buildPosition()]);
        const [, , options] = Geolocation.watchPosition.mock.lastCall;
        expect(options).toMatchObject({ enableHighAccuracy: true, maximumAge: 0 });
    });

    test('marks a mocked position', async () => {
        expect(await readWithPositions([buildPosition({ mocked: true })])).toMatchObject({ mocked: true });
    });

    test('stops watching after the first position', async () => {
        await readWithPositions([buildPosition()]);
        expect(Geolocation.clearWatch.mock.calls).toEqual([[WATCH_ID]]);
    });

    test('fails with location_unavailable on a timeout', async () => {
        expect(await readWithPositions([])).toMatchObject({ code: 'location_unavailable' });
    });

    test('stops watching on a timeout', async () => {
        await readWithPositions([]);
        expect(Geolocation.clearWatch.mock.calls).toEqual([[WATCH_ID]]);
    });

    test.each(['denied', 'never_ask_again'])('fails with location_denied for the result %s', async result => {
        mockPermissions({ fine: result, coarse: result });
        expect(await readWithPositions([buildPosition()])).toMatchObject({ code: 'location_denied' });
    });

    test('fails with location_imprecise for an approximate-only grant', async () => {
        mockPermissions({ fine: 'denied', coarse: 'granted' });
        expect(await readWithPositions([buildPosition()])).toMatchObject({ code: 'location_imprecise' });
    });
});

describe('on iOS', () => {
    const mockPositionError = code =>
        Geolocation.getCurrentPosition.mockImplementation((_onPosition, onError) =>
            onError({ code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 }),
        );

    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'ios');
        Geolocation.getCurrentPosition.mockImplementation(onPosition => onPosition(buildPosition()));
    });

    test('skips a cached position', async () => {
        const positions = [buildPosition({ latitude: 1, ageMs: 60_000 }), buildPosition({ latitude: 2 })];
        expect(await readWithPositions(positions)).toMatchObject({ latitude: 2 });
    });

    test('keeps searching after POSITION_UNAVAILABLE', async () => {
        mockPositionError(2);
        expect(await readWithPositions([buildPosition()])).toMatchObject({ latitude: -6.2 });
    });

    test('fails with location_denied after PERMISSION_DENIED', async () => {
        mockPositionError(1);
        expect(await readWithPositions([])).toMatchObject({ code: 'location_denied' });
    });

    test('fails with location_imprecise when only approximate positions arrive', async () => {
        expect(await readWithPositions([buildPosition({ accuracy: 5000 })])).toMatchObject({
            code: 'location_imprecise',
        });
    });
});
