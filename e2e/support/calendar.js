const { API_URL } = require('./addresses');
const { callApi } = require('./api');

const SAMPLE_GOOGLE_EMAIL = 'sam.family@example.com';
const SCHOOL_FEED_URL = `${API_URL}/dev/feeds/school.ics`;

/** Answers the consent page of the Google fake, which then returns to the app. */
async function allowGoogleAccess(page, email = SAMPLE_GOOGLE_EMAIL) {
    await page.getByRole('radio', { name: email }).check();
    await page.getByRole('button', { name: 'Allow' }).click();
}

/** Connects the fake's sample account from a phone that shows the "Connect Google Calendar" row. */
async function connectGoogle(page, email) {
    await page.getByRole('button', { name: 'Connect Google Calendar' }).click();
    await allowGoogleAccess(page, email);
    await page.getByText('Google Calendar is connected').waitFor();
}

/** Syncs the household's calendars while the Google fake fails with `failure`. */
async function syncWithGoogleFailure(household, failure) {
    await callApi('POST', '/dev/google', { body: { failure } });
    try {
        await household.request('POST', '/calendars/sync');
    } finally {
        await callApi('POST', '/dev/google', { body: { failure: null } });
    }
}

module.exports = { SCHOOL_FEED_URL, allowGoogleAccess, connectGoogle, syncWithGoogleFailure };
