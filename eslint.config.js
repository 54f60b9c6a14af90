const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', '**/*.test.jsx', 'test/**'];
const SHARED_DIRECTORIES = ['components', 'constants', 'hooks', 'services', 'utils'];
const TOOLING_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'test'];

// Imports point one way: entries, then features, then shared code.
const IMPORT_ZONES = [
    { target: ['app', 'features', 'index.js', 'tv', ...SHARED_DIRECTORIES], from: TOOLING_DIRECTORIES },
    { target: SHARED_DIRECTORIES, from: ['app', 'features', 'tv'] },
    { target: 'tv', from: ['app', 'features'] },
    { target: ['app', 'features'], from: 'tv' },
];

// The root of each of these packages pulls every function, font or icon set into the bundle.
const ROOT_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/outfit'].map((name) => ({
    name,
    message: 'Import the single function, font weight or icon family by its subpath.',
}));

const COLOR_LITERAL = {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*\\))$/i]',
    message: 'Use a color token from constants/theme.js.',
};

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'server/', 'services/api/schema.d.ts']),
    expoConfig,
    {
        rules: {
            'no-empty': 'error',
            'no-nested-ternary': 'error',
            'no-restricted-imports': ['error', { paths: ROOT_IMPORTS }],
        },
    },
    { ignores: TEST_FILES, rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] } },
    {
        files: ['app', 'features', 'tv', ...SHARED_DIRECTORIES].map((directory) => `${directory}/**/*.{js,jsx}`),
        ignores: [...TEST_FILES, 'constants/theme.js', '**/*.config.js'],
        rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL] },
    },
    { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
    {
        files: ['**/*.config.js', 'bench/**', 'dev/scripts/**', 'e2e/**', 'scripts/**'],
        languageOptions: { globals: globals.node },
    },
]);
