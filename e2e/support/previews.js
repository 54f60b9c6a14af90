const { API_URL, PHONE_URL, TV_URL } = require('./addresses');

const PREVIEWS = {
    phone: { origin: PHONE_URL, viewport: { width: 390, height: 844 } },
    tv: { origin: TV_URL, viewport: { width: 1920, height: 1080 } },
};

/** Creates a browser context for the 'phone' or 'tv' preview, signed in with `token` if one is given. */
function createPreviewContext(
    browser,
    previewName,
    { token, apiUrl = API_URL, isDevPanelVisible = false, ...contextOptions },
) {
    const { origin, viewport } = PREVIEWS[previewName];
    const items = {
        'starnest.dev.apiUrl': apiUrl,
        ...(!isDevPanelVisible && { 'starnest.dev.isPanelHidden': 'true' }),
        ...(token && { 'starnest.token': token }),
    };
    const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
    return browser.newContext({
        baseURL: origin,
        viewport,
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...contextOptions,
    });
}

module.exports = { createPreviewContext };
