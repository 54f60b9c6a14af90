const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@lobehub',
    'standard-navigation',
    'yaml',
];
const IGNORED_DIRECTORIES = ['<rootDir>/server/', '<rootDir>/e2e/', '<rootDir>/bench/'];

function createProject(platform) {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        // Files that render nothing do not depend on the platform, so one preset runs them.
        testMatch: [platform === 'ios' ? '<rootDir>/**/*.test.js?(x)' : '<rootDir>/**/*.test.jsx'],
        modulePathIgnorePatterns: IGNORED_DIRECTORIES,
        setupFiles: ['<rootDir>/test/mockNativeModules.js'],
        setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
        transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [
            `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
            ...preset.transformIgnorePatterns.slice(1),
        ],
    };
}

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    // Further workers would each compile the same packages on a cold cache.
    maxWorkers: 2,
    // On a cold cache, the first screen test of a worker compiles the whole app.
    testTimeout: 240_000,
};
