const definePlatformProject = (platform, testPattern) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [`<rootDir>/test/phone/${testPattern}`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setup.js'],
    // These packages are published as ES modules or with JSX.
    transformIgnorePatterns: [
        'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|@notifee|uuid))',
    ],
});

module.exports = {
    projects: [definePlatformProject('ios', '**/*.test.js'), definePlatformProject('android', 'app.test.js')],
    testTimeout: 60_000,
};
