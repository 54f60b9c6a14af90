const { runJobs, setServerClock } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const { setWeatherAvailable } = require('../support/weather');

test.afterEach(() => setWeatherAvailable(true));

test('the dashboard shows the cached weather with its age when the provider is unreachable', async ({
    household,
    openTv,
}) => {
    const { weather } = await household.getSnapshot();
    await setWeatherAvailable(false);
    await setServerClock(new Date(Date.parse(weather.fetched_at) + 130 * 60_000).toISOString());
    await runJobs();

    const tv = await openTv(household);

    await expect(tv.getByTestId('current-weather')).toContainText(
        `${Math.round(weather.current_temp)}°${weather.description}`,
    );
    await expect(tv.getByTestId('current-weather')).toContainText('Updated 2 h ago');
});
