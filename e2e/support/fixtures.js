const { expect, test: baseTest } = require('@playwright/test');

const { createHousehold, setServerClock } = require('./api');
const { installNetworkSwitch } = require('./network');
const { createPreviewContext } = require('./previews');

// Chromium itself logs each refused or failed request.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

function collectProblems(page, problems) {
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
        if (isProblem) problems.push(message.text());
    });
}

const test = baseTest.extend({
    /** The server's time at the start of a test: Tuesday 07:42 in the default household. Override with test.use(). */
    now: ['2027-01-12T07:42:00Z', { option: true }],

    serverClock: [
        async ({ now }, provide) => {
            await setServerClock(now);
            await provide();
        },
        { auto: true },
    ],

    /** A subscribed household without members. */
    household: async ({ serverClock }, provide) => provide(await createHousehold()),

    /**
     * Opens a preview and returns its page, with `page.network.disconnect()` and `reconnect()`.
     * `prepare(page)` runs before the first navigation. A page error or a console warning fails the test.
     */
    openPreview: async ({ browser }, provide) => {
        const contexts = [];
        const problems = [];
        await provide(async (previewName, { path = '/', prepare, ...options }) => {
            const context = await createPreviewContext(browser, previewName, options);
            contexts.push(context);
            const page = await context.newPage();
            collectProblems(page, problems);
            page.network = await installNetworkSwitch(page);
            await prepare?.(page);
            await page.goto(path);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(problems).toEqual([]);
    },

    /** `openPhone(household, options)` is signed in as its parent; `openPhone()` is a new install. */
    openPhone: async ({ openPreview }, provide) =>
        provide((parent, options) => openPreview('phone', { token: parent?.token, ...options })),

    /** `openTv(household, options)` is paired with it; `openTv()` is a new install. */
    openTv: async ({ openPreview }, provide) =>
        provide(async (household, options) => openPreview('tv', { token: await household?.pairTv(), ...options })),
});

module.exports = { expect, test };
