// Turns the snapshot's events into the rows that the phone and the TV show. An entry is one event on one date.
// `time` is the household's `{ nowMs, date, minuteOfDay }`.
import { COLORS } from '../constants/theme';
import { MINUTE_MS } from '../constants/time';
import { formatClockTime } from './formatTime';
import { addDaysToDate, countDaysBetween } from './localTime';
import { parseTimeOfDay } from './timeOfDay';

/** Today and the 14 days after it. */
export const AGENDA_DAY_COUNT = 15;

const ALL_DAY_LABEL = 'All day';

/**
 * Returns the date and the minute of the day of an event's time. The server writes it with the household's offset,
 * which, unlike the snapshot's `utc_offsets`, is also right years away.
 */
export function parseEventTime(isoTime) {
    const [date, timeOfDay] = isoTime.split('T');
    return { date, minuteOfDay: parseTimeOfDay(timeOfDay) };
}

/** Returns the inclusive dates that `event` covers and, for a timed event, its wall-clock minutes. */
export function getEventSpan(event) {
    if (event.all_day) return { firstDate: event.start_date, lastDate: addDaysToDate(event.end_date, -1) };

    const start = parseEventTime(event.start);
    const end = parseEventTime(event.end);
    const endsAtMidnight = end.minuteOfDay === 0 && end.date > start.date;
    return {
        firstDate: start.date,
        lastDate: endsAtMidnight ? addDaysToDate(end.date, -1) : end.date,
        startMinute: start.minuteOfDay,
        endMinute: end.minuteOfDay,
    };
}

function getAllDayLabels({ firstDate, lastDate }, date) {
    const dayCount = countDaysBetween(firstDate, lastDate) + 1;
    const timeLabel = dayCount === 1 ? ALL_DAY_LABEL : `Day ${countDaysBetween(firstDate, date) + 1} of ${dayCount}`;
    return { isAllDay: true, timeLabel, shortTimeLabel: ALL_DAY_LABEL };
}

/** Names am or pm once when both times share it: "5:00 – 5:45 pm". */
function formatRange(startLabel, endLabel) {
    const [startTime, startPeriod] = startLabel.split(' ');
    return `${endLabel.endsWith(` ${startPeriod}`) ? startTime : startLabel} – ${endLabel}`;
}

function getTimedLabels({ firstDate, lastDate, startMinute, endMinute }, date, clockFormat) {
    const startLabel = formatClockTime(startMinute, clockFormat);
    const endLabel = formatClockTime(endMinute, clockFormat);
    if (firstDate === lastDate) {
        const timeLabel = startMinute === endMinute ? startLabel : formatRange(startLabel, endLabel);
        return { isAllDay: false, timeLabel, shortTimeLabel: startLabel };
    }
    if (date === firstDate) return { isAllDay: false, timeLabel: `from ${startLabel}`, shortTimeLabel: startLabel };

    const timeLabel = date === lastDate ? `until ${endLabel}` : ALL_DAY_LABEL;
    return { isAllDay: date !== lastDate, timeLabel, shortTimeLabel: timeLabel };
}

function getStatus(event, date, time) {
    if (date > time.date) return 'upcoming';
    if (event.all_day) return 'current';
    if (Date.parse(event.end) <= time.nowMs) return 'finished';
    return Date.parse(event.start) <= time.nowMs ? 'current' : 'upcoming';
}

/** Returns the members and colors of `event`: its own member's, or those of each calendar that holds it. */
function getOwners(event, snapshot) {
    const calendars = snapshot.calendars.filter(({ id }) => event.calendar_link_ids.includes(id));
    const memberIds = [event, ...calendars].map(({ member_id }) => member_id);
    const members = snapshot.members.filter(({ id }) => memberIds.includes(id));
    const colors = (calendars.length > 0 ? calendars : members).map(({ color }) => color);
    return { members, colors: colors.length > 0 ? [...new Set(colors)] : [COLORS.accentText] };
}

/** Returns the entry of `event` on `date`, which defaults to the event's first date. */
export function createEntry(event, snapshot, time, date) {
    const span = getEventSpan(event);
    const entryDate = date ?? span.firstDate;
    const clockFormat = snapshot.household.clock_format;
    return {
        key: `${event.id}/${event.occurrence_date}/${entryDate}`,
        event,
        date: entryDate,
        status: getStatus(event, entryDate, time),
        countdown: null,
        ...(event.all_day ? getAllDayLabels(span, entryDate) : getTimedLabels(span, entryDate, clockFormat)),
        ...getOwners(event, snapshot),
    };
}

function compareEntries(first, second) {
    const getStartMs = ({ event }) => Date.parse(event.start ?? event.start_date);
    return (
        second.isAllDay - first.isAllDay ||
        getStartMs(first) - getStartMs(second) ||
        first.event.title.localeCompare(second.event.title)
    );
}

function formatCountdown(remainingMs) {
    const totalMinutes = Math.ceil(remainingMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return `in ${minutes} min`;
    return minutes === 0 ? `in ${hours} h` : `in ${hours} h ${minutes} min`;
}

function addCountdown(todayEntries, time) {
    const nextEntry = todayEntries.find(({ status }) => status === 'upcoming');
    if (!nextEntry) return todayEntries;
    const countdown = formatCountdown(Date.parse(nextEntry.event.start) - time.nowMs);
    return todayEntries.map((entry) => (entry === nextEntry ? { ...entry, countdown } : entry));
}

/** Returns `dayCount` days from today as `{ date, entries }`, all-day entries first. */
export function getAgendaDays(snapshot, time, dayCount = AGENDA_DAY_COUNT) {
    const spans = snapshot.events.map((event) => ({ event, ...getEventSpan(event) }));
    return Array.from({ length: dayCount }, (_, dayIndex) => {
        const date = addDaysToDate(time.date, dayIndex);
        const entries = spans
            .filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate)
            .map(({ event }) => createEntry(event, snapshot, time, date))
            .sort(compareEntries);
        return { date, entries: dayIndex === 0 ? addCountdown(entries, time) : entries };
    });
}

/** Returns the first entry of each of the next `count` events that have not finished. */
export function getUpcomingEntries(snapshot, time, count) {
    const entryByEvent = new Map();
    for (const entry of getAgendaDays(snapshot, time).flatMap(({ entries }) => entries)) {
        if (entry.status !== 'finished' && !entryByEvent.has(entry.event)) entryByEvent.set(entry.event, entry);
    }
    return [...entryByEvent.values()].slice(0, count);
}

/** Returns the next timed entry that starts today, which has a `countdown`, or null. */
export function getNextEntry(snapshot, time) {
    const [today] = getAgendaDays(snapshot, time, 1);
    return today.entries.find(({ countdown }) => countdown !== null) ?? null;
}

/** Returns "8:15 · in 33 min" for the next entry, "Now · 8:15 – 8:45" for one in progress, or its `timeLabel`. */
export function formatLiveTime(entry) {
    if (entry.countdown) return `${entry.shortTimeLabel} · ${entry.countdown}`;
    return isHighlighted(entry) ? `Now · ${entry.timeLabel}` : entry.timeLabel;
}

export function formatMemberNames(entry) {
    return entry.members.map(({ name }) => name).join(', ');
}

export function joinLabels(...labels) {
    return labels.filter(Boolean).join(' · ');
}

/** Whether `entry` is the next timed one or one in progress. */
export function isHighlighted(entry) {
    return entry.countdown !== null || (entry.status === 'current' && !entry.isAllDay);
}
