import { array, object, string } from 'yup';

import { HISTORY_DAY_COUNT } from '../../../constants/limits';
import { noteSchema } from '../../../utils/fieldSchemas';
import { addDaysToDate, countDaysBetween } from '../../../utils/localTime';

const MAX_DAYS_AHEAD = 365;
const MAX_BIWEEKLY_DAY_COUNT = 13;

export function getExcusableRange(today) {
    return { minimumDate: addDaysToDate(today, -HISTORY_DAY_COUNT), maximumDate: addDaysToDate(today, MAX_DAYS_AHEAD) };
}

const dateSchema = string().test('in-range', 'Choose a date from 30 days ago to a year ahead.', (date, { options }) => {
    const { minimumDate, maximumDate } = getExcusableRange(options.context.today);
    return minimumDate <= date && date <= maximumDate;
});

/** Validates with the context `{ today }`. */
export const excusedPeriodSchema = object({
    member_ids: array().min(1, 'Choose who has the days off.'),
    first_date: dateSchema,
    last_date: dateSchema
        .test('ordered', 'The last day can’t be before the first.', (date, { parent }) => date >= parent.first_date)
        .test(
            'fits-cycle',
            `To repeat every other week, choose up to ${MAX_BIWEEKLY_DAY_COUNT} days.`,
            (date, { parent }) =>
                !parent.repeats_biweekly || countDaysBetween(parent.first_date, date) < MAX_BIWEEKLY_DAY_COUNT,
        ),
    note: noteSchema,
});

export function hasPeriodEnded(period, today) {
    return !period.repeats_biweekly && period.last_date < today;
}
