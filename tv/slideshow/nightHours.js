import { parseTimeOfDay } from '../../utils/timeOfDay';

/** Whether `minuteOfDay` is in the household's night hours, which may cross midnight and exclude their end. */
export function isInNightHours(household, minuteOfDay) {
    if (!household.night_hours_enabled) return false;
    const start = parseTimeOfDay(household.night_starts_at);
    const end = parseTimeOfDay(household.night_ends_at);
    return start <= end ? minuteOfDay >= start && minuteOfDay < end : minuteOfDay >= start || minuteOfDay < end;
}
