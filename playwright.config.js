const { API_PORT, API_URL, PHONE_URL, TV_URL } = require('./e2e/support/addresses');
const { getLaunchOptions } = require('./e2e/support/chromium');
const { getDisposableDatabaseUrl } = require('./scripts/environment');

module.exports = {
    testDir: 'e2e',
    // The tests move the server's one clock, so they cannot overlap.
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 10_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: { launchOptions: getLaunchOptions(), actionTimeout: 15_000 },
    projects: [
        { name: 'tests', testIgnore: 'e2e/screenshots/**' },
        { name: 'screenshots', testDir: 'e2e/screenshots' },
    ],
    webServer: [
        {
            command: 'poetry -C server run python -m dev.serve --reset --no-demo',
            env: {
                HOST: '127.0.0.1',
                PORT: String(API_PORT),
                DATABASE_URL: getDisposableDatabaseUrl('e2e'),
                PUBLIC_URL: API_URL,
                APP_LINK_URL: `${PHONE_URL}/`,
            },
            url: `${API_URL}/health`,
            timeout: 180_000,
            gracefulShutdown: { signal: 'SIGTERM', timeout: 3000 },
        },
        { command: 'node e2e/support/servePreviews.js', url: TV_URL },
    ],
};
