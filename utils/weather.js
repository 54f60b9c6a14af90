import { HOUR_MS } from '../constants/time';
import { formatElapsedTime } from './formatTime';

// The server refreshes every 30 minutes, so a report this old has missed a refresh.
const STALE_AGE_MS = HOUR_MS;
const MAX_AGE_MS = 6 * HOUR_MS;

const EMOJI_BY_ICON = {
    sun: '☀️',
    moon: '🌙',
    mostly_sun: '🌤️',
    partly_cloud: '⛅',
    cloud: '☁️',
    fog: '🌫️',
    showers: '🌦️',
    rain: '🌧️',
    snow: '🌨️',
    thunderstorm: '⛈️',
};

function formatTemperature(celsius, units) {
    return `${Math.round(units === 'imperial' ? celsius * 1.8 + 32 : celsius)}°`;
}

function describeDay(day, units) {
    return {
        date: day.date,
        emoji: EMOJI_BY_ICON[day.icon] ?? EMOJI_BY_ICON.cloud,
        description: day.description,
        high: formatTemperature(day.temp_max, units),
        low: formatTemperature(day.temp_min, units),
    };
}

/**
 * Returns the snapshot's `weather` in display form, or null when there is none or it is too old to show.
 * `today` is looked up by `date`, because a cached report can outlive midnight.
 */
export function describeWeather(weather, { units, nowMs, date }) {
    if (!weather) return null;
    const ageMs = nowMs - Date.parse(weather.fetched_at);
    if (ageMs >= MAX_AGE_MS) return null;

    const days = weather.forecast.filter((day) => day.date >= date).map((day) => describeDay(day, units));
    return {
        emoji: EMOJI_BY_ICON[weather.icon] ?? EMOJI_BY_ICON.cloud,
        temperature: formatTemperature(weather.current_temp, units),
        description: weather.description,
        age: formatElapsedTime(ageMs),
        isStale: ageMs >= STALE_AGE_MS,
        today: days.find((day) => day.date === date),
        days,
        credit: weather.credit,
    };
}
