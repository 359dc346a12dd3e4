import { Platform } from 'react-native';
import Config from 'react-native-config';
import { createPhoneDevice } from '../../../src/device';
import { OfficeMap } from '../../../src/device/OfficeMap';

const createDevice = (platform, settings) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Object.assign(Config, { SERVER_URL: undefined, GOOGLE_MAPS_API_KEY: undefined }, settings);
    return createPhoneDevice();
};

test('refuses HTTP and has no push gateway', () => {
    expect(createDevice('android')).toMatchObject({ allowsHttp: false, pushGateway: null });
});

test('takes the default server from SERVER_URL without its trailing slash', () => {
    const device = createDevice('android', { SERVER_URL: 'https://hr.example.com/' });
    expect(device.defaultServerUrl).toBe('https://hr.example.com');
});

test.each([undefined, ''])('has no default server when SERVER_URL is %p', serverUrl => {
    expect(createDevice('android', { SERVER_URL: serverUrl }).defaultServerUrl).toBeNull();
});

test('has no map on Android without a key', () => {
    expect(createDevice('android', { GOOGLE_MAPS_API_KEY: '' }).OfficeMap).toBeNull();
});

test('has a map on Android with a key', () => {
    expect(createDevice('android', { GOOGLE_MAPS_API_KEY: 'key' }).OfficeMap).toBe(OfficeMap);
});

test('has a map on iOS without a key', () => {
    expect(createDevice('ios').OfficeMap).toBe(OfficeMap);
});

test('names the phone in ASCII', () => {
    jest.spyOn(Platform, 'constants', 'get').mockReturnValueOnce({
        Manufacturer: '小米',
        Model: 'Redmi 12',
        Release: '14',
    });
    expect(createDevice('android').name).toBe('Redmi 12 (Android 14)');
});
