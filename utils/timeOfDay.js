/** Converts the API's "HH:MM" or "HH:MM:SS" to a minute of the day. */
export function parseTimeOfDay(time) {
    const [hours, minutes] = time.split(':').map(Number);
    return hours * 60 + minutes;
}

/** Converts `minuteOfDay` to the API's "HH:MM:SS". */
export function serializeTimeOfDay(minuteOfDay) {
    return [Math.floor(minuteOfDay / 60), minuteOfDay % 60, 0].map((part) => String(part).padStart(2, '0')).join(':');
}
