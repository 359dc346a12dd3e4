module.exports = {
    preset: '@react-native/jest-preset',
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    setupFiles: ['<rootDir>/test/phone/setup.js'],
    // These packages are published as ES modules or with JSX.
    transformIgnorePatterns: [
        'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|@notifee|uuid))',
    ],
    testTimeout: 60_000,
};
