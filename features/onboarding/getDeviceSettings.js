import { getCalendars, getLocales } from 'expo-localization';

/** Returns the phone's time zone, temperature unit and clock format as household fields. */
export function getDeviceSettings() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    const [{ temperatureUnit }] = getLocales();
    return {
        timezone: timeZone ?? 'UTC',
        units: temperatureUnit === 'fahrenheit' ? 'imperial' : 'metric',
        clock_format: uses24hourClock ? 24 : 12,
    };
}
