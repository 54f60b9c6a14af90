// Hermes rejects some valid IANA zone names, so local time comes from the snapshot's `utc_offsets`, never from Intl.
// A date is a 'YYYY-MM-DD' string; arithmetic on it runs in UTC, which has no clock changes.
import { DAY_MS, MINUTE_MS } from '../constants/time';

function getOffsetMinutes(instantMs, utcOffsets) {
    const current = utcOffsets.findLast(({ starts_at }) => Date.parse(starts_at) <= instantMs) ?? utcOffsets[0];
    return current.offset_minutes;
}

function toDateString(utcMs) {
    return new Date(utcMs).toISOString().slice(0, 10);
}

/** Converts `instant` (an ISO 8601 string or epoch milliseconds) to the household's date and minute of the day. */
export function toLocalTime(instant, utcOffsets) {
    const instantMs = new Date(instant).getTime();
    const wallClock = new Date(instantMs + getOffsetMinutes(instantMs, utcOffsets) * MINUTE_MS);
    return { date: toDateString(wallClock), minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes() };
}

export function addDaysToDate(date, dayCount) {
    return toDateString(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(fromDate, toDate) {
    return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date) {
    return (new Date(date).getUTCDay() + 6) % 7;
}
