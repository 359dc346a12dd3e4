const TEST_FILES = ['**/*.test.js', '**/test/**'];

// Node and Chromium have these, so only the linter notices that Hermes or React Native does not.
const HERMES_RULES = {
    'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder', 'crypto'],
    'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'formatToParts' },
        { object: 'Object', property: 'groupBy' },
        { object: 'StyleSheet', property: 'absoluteFillObject' },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'supportedValuesOf'].map(
            property => ({ object: 'Intl', property }),
        ),
    ],
};

// Imports run down this list, never up.
const APP_LAYERS = [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['services'],
    ['store', 'theme', 'utils'],
];

const forbidImports = directories => ({
    'no-restricted-imports': [
        'error',
        {
            patterns: ['dev', 'test', ...directories].flatMap(directory => [
                `./${directory}/**`,
                `../**/${directory}/**`,
            ]),
        },
    ],
});

module.exports = {
    root: true,
    extends: ['eslint:recommended', '@react-native'],
    ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/'],
    plugins: ['import', 'simple-import-sort'],
    settings: { 'import/ignore': ['node_modules'] },
    env: { es2022: true },
    rules: {
        curly: 'error',
        'import/named': 'error',
        'import/no-duplicates': 'error',
        'simple-import-sort/imports': ['error', { groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']] }],
        'no-restricted-syntax': [
            'error',
            {
                selector: 'CallExpression[callee.property.name="pluck"][arguments.0.value=/[A-Z]/]',
                message: 'Knex plucks before keys become camelCase, so this yields undefined. Use select().',
            },
        ],
        'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        'react-native/no-unused-styles': 'error',
        'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
    overrides: [
        {
            files: ['server/**', 'dev/**', 'test/**', 'bench/**', 'rules/test/**', '*.config.js'],
            env: { node: true },
        },
        { files: ['dev/browser/**', 'test/**', 'bench/**'], env: { browser: true } },
        {
            files: ['index.js', 'src/**', 'server/**', 'rules/**'],
            excludedFiles: TEST_FILES,
            rules: forbidImports([]),
        },
        {
            files: ['src/**', 'rules/src/**'],
            rules: { ...HERMES_RULES, 'no-console': 'error' },
        },
        ...APP_LAYERS.map((directories, index) => ({
            files: directories.map(directory => `src/${directory}/**`),
            rules: forbidImports(['device', ...APP_LAYERS.slice(0, index).flat()]),
        })),
        // Playwright's expect is not Jest's.
        { files: ['test/journeys/**'], rules: { 'jest/valid-expect': 'off' } },
        {
            files: ['server/migrations/**'],
            rules: { 'no-restricted-imports': ['error', { patterns: ['*'] }] },
        },
    ],
};
