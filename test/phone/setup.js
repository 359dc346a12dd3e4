/* eslint-env jest */
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// The libraries below export no mock of their own, so each is reduced to its documented interface.
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativeDateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/geolocation', () => ({
    setRNConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    watchPosition: jest.fn(),
    clearWatch: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    types: { pdf: 'com.adobe.pdf' },
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
}));
jest.mock('react-native-blob-util', () => ({
    fs: { dirs: {}, cp: jest.fn(), exists: jest.fn(), mkdir: jest.fn(), stat: jest.fn(), unlink: jest.fn() },
    ios: { excludeFromBackupKey: jest.fn() },
    config: jest.fn(),
    fetch: jest.fn(),
    wrap: path => `ReactNativeBlobUtil-file://${path}`,
}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: 'MapView',
    Circle: 'Circle',
    Marker: 'Marker',
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({ open: jest.fn() }));
