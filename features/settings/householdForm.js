export const UNIT_OPTIONS = [
    { value: 'metric', label: '°C' },
    { value: 'imperial', label: '°F' },
];

export const CLOCK_FORMAT_OPTIONS = [
    { value: 12, label: '12-hour' },
    { value: 24, label: '24-hour' },
];

/** Returns the household fields that a result of GET /cities sets. */
export function toLocationFields(city) {
    return { lat: city.lat, lon: city.lon, place_label: city.name };
}

export function formatTimeZone(timeZone) {
    return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}
