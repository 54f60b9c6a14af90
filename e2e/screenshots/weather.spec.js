const { API_URL } = require('../support/addresses');
const { setServerClock } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const { capturePhone, captureTv } = require('../support/screenshots');
const { setWeatherAvailable } = require('../support/weather');

test.afterEach(() => setWeatherAvailable(true));

/** Gives the snapshot's weather its widest values and a provider credit. */
function injectLongestWeather(page) {
    return page.route(`${API_URL}/sync*`, async (route) => {
        const response = await route.fetch();
        if (response.status() !== 200) return route.fulfill({ response });
        const json = await response.json();
        const credit = { text: 'Open-Meteo.com', url: 'https://open-meteo.com/' };
        Object.assign(json.weather, { current_temp: -24, icon: 'rain', description: 'Freezing drizzle', credit });
        Object.assign(json.weather.forecast[0], { temp_min: -30, temp_max: -20 });
        return route.fulfill({ response, json });
    });
}

test('forecast sheet', async ({ household, openPhone }) => {
    const phone = await openPhone(household);
    await phone.getByRole('button', { name: 'Weather' }).click();
    await capturePhone(phone, 'weather-forecast');
});

test('stale report with the longest values', async ({ household, openPhone, openTv }) => {
    await household.addRoutine(await household.addMember());
    await setWeatherAvailable(false);
    await setServerClock('2027-01-12T10:30:00Z');

    const tv = await openTv(household, { prepare: injectLongestWeather });
    await expect(tv.getByText('Freezing drizzle')).toBeVisible();
    await expect(tv.getByText('Updated 2 h ago')).toBeVisible();
    await captureTv(tv, 'weather-stale');

    const phone = await openPhone(household, { prepare: injectLongestWeather });
    await expect(phone.getByRole('button', { name: 'Weather' })).toBeVisible();
    await capturePhone(phone, 'weather-stale');
    await phone.getByRole('button', { name: 'Weather' }).click();
    await capturePhone(phone, 'weather-forecast-stale');
});
