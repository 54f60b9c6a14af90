export const UNIT_OPTIONS = [
    { value: 'metric', label: '°C', subtitle: 'Celsius' },
    { value: 'imperial', label: '°F', subtitle: 'Fahrenheit' },
];

export const CLOCK_FORMAT_OPTIONS = [
    { value: 12, label: '12-hour', subtitle: '5:30 pm' },
    { value: 24, label: '24-hour', subtitle: '17:30' },
];

/** Returns the household fields that a result of GET /cities sets. */
export function toLocationFields(city) {
    return { lat: city.lat, lon: city.lon, place_label: city.name };
}

export function formatTimeZone(timeZone) {
    return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}
