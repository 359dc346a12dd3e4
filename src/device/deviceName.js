import { Platform } from 'react-native';

const NON_ASCII_PATTERN = /[^ -~]/g;

/** The name is sent in an HTTP header, where Android's client accepts only ASCII. */
export const getDeviceName = () => {
    const { Manufacturer, Model, Release, systemName, osVersion } = Platform.constants;
    const name =
        Platform.OS === 'ios'
            ? `iPhone (${systemName} ${osVersion})`
            : `${Manufacturer} ${Model} (Android ${Release})`;
    return name.replace(NON_ASCII_PATTERN, '').trim();
};
