// The editor's values. Unlike the API's, `end_date` is inclusive, and a timed event has a date and a minute of the day.
import { number, object, string } from 'yup';

import { parseEventTime } from '../../../utils/agenda';
import { createTitleSchema } from '../../../utils/fieldSchemas';
import { addDaysToDate, countDaysBetween } from '../../../utils/localTime';
import { serializeTimeOfDay } from '../../../utils/timeOfDay';
import { getWeekdayBit } from '../../../utils/weekdays';

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_START_MINUTE = 9 * 60;
const LATEST_DEFAULT_START_MINUTE = 22 * 60;
const DEFAULT_DURATION_MINUTES = 60;

function getDurationMinutes({ start_date, start_minute, end_date, end_minute }) {
    return countDaysBetween(start_date, end_date) * MINUTES_PER_DAY + end_minute - start_minute;
}

export const eventSchema = object({
    title: createTitleSchema('Give the event a title.'),
    end_date: string().test('isAfterStart', 'Choose an end after the start.', (endDate, { parent }) =>
        parent.all_day ? endDate >= parent.start_date : getDurationMinutes(parent) >= 0,
    ),
    repeat_days: number().when('repeat', { is: 'weekly', then: (days) => days.min(1, 'Choose at least one day.') }),
    repeat_until: string()
        .nullable()
        .test(
            'isAfterStart',
            'Choose a last date on or after the first event.',
            (until, { parent }) => parent.repeat === 'never' || until === null || until >= parent.start_date,
        ),
});

/** Returns the values that change when the start moves to `start`: the end keeps the event's length. */
export function moveStart(values, start) {
    const { start_date, start_minute } = { ...values, ...start };
    const endMinutes = start_minute + getDurationMinutes(values);
    const dayCount = Math.floor(endMinutes / MINUTES_PER_DAY);
    const hasDefaultDays = values.repeat_days === getWeekdayBit(values.start_date);
    return {
        start_date,
        start_minute,
        end_date: addDaysToDate(start_date, dayCount),
        end_minute: endMinutes - dayCount * MINUTES_PER_DAY,
        repeat_days: hasDefaultDays ? getWeekdayBit(start_date) : values.repeat_days,
    };
}

/** A new event on `date` starts at the next full hour today, and at 09:00 on another day. */
export function getNewEventValues(date, time) {
    const nextHourMinute = Math.min((Math.floor(time.minuteOfDay / 60) + 1) * 60, LATEST_DEFAULT_START_MINUTE);
    const startMinute = date === time.date ? nextHourMinute : DEFAULT_START_MINUTE;
    return {
        title: '',
        member_id: null,
        all_day: false,
        start_date: date,
        start_minute: startMinute,
        end_date: date,
        end_minute: startMinute + DEFAULT_DURATION_MINUTES,
        repeat: 'never',
        repeat_days: getWeekdayBit(date),
        repeat_until: null,
    };
}

function getSpanValues(event) {
    if (event.all_day) {
        return {
            start_date: event.start_date,
            start_minute: DEFAULT_START_MINUTE,
            end_date: addDaysToDate(event.end_date, -1),
            end_minute: DEFAULT_START_MINUTE + DEFAULT_DURATION_MINUTES,
        };
    }
    const start = parseEventTime(event.start);
    const end = parseEventTime(event.end);
    return { start_date: start.date, start_minute: start.minuteOfDay, end_date: end.date, end_minute: end.minuteOfDay };
}

/** Returns the values of `event`, or with `occurrenceDate` those of that one occurrence. */
export function getStoredEventValues(event, occurrenceDate) {
    const { title, member_id, all_day, repeat, repeat_until } = event;
    const span = getSpanValues(event);
    const repeatDays = event.repeat_days || getWeekdayBit(span.start_date);
    const values = { title, member_id, all_day, ...span, repeat, repeat_days: repeatDays, repeat_until };
    if (!occurrenceDate) return values;
    return { ...values, ...moveStart(values, { start_date: occurrenceDate }), repeat: 'never' };
}

/** Times are sent without an offset, and the server reads them in the household's zone. */
export function toEventFields({ start_date, start_minute, end_date, end_minute, ...fields }) {
    if (fields.all_day) return { ...fields, start_date, end_date: addDaysToDate(end_date, 1) };
    return {
        ...fields,
        start: `${start_date}T${serializeTimeOfDay(start_minute)}`,
        end: `${end_date}T${serializeTimeOfDay(end_minute)}`,
    };
}

/** Returns the fields of a PATCH. The dates, times and repeat depend on each other, so they are sent together. */
export function toEventChanges(values, changedValues) {
    const { title, member_id, ...scheduleChanges } = changedValues;
    const isScheduleChanged = Object.keys(scheduleChanges).length > 0;
    return { ...(isScheduleChanged && toEventFields(values)), title, member_id };
}
