// The editor's values are a routine's fields, with `date` for a one-time routine, `week_start` for a biweekly one,
// and the extra recurrence 'alternating', which saves a biweekly routine and its counterpart for `partner_id`.
import { array, number, object, string } from 'yup';

import { MAX_TASK_STARS, MAX_TASKS_PER_ROUTINE } from '../../../constants/limits';
import { createTitleSchema } from '../../../utils/fieldSchemas';
import { getWeekdayBit, getWeekStart } from '../../../utils/weekdays';
import { getRoutineLimitMessage } from '../memberSelection';
import { createAlternatingRoutine, getNextDueWeekStart } from '../routineBodies';

export const taskSchema = object({
    title: createTitleSchema('Give the task a name.'),
    icon: string().required(),
    stars: number().integer().min(0).max(MAX_TASK_STARS),
});

function createMemberIdSchema(requiredMessage) {
    return string()
        .required(requiredMessage)
        .test('has-room', (memberId, { options, createError }) => {
            const { snapshot, routineId } = options.context;
            if (!snapshot.members.some((member) => member.id === memberId)) {
                return createError({ message: requiredMessage });
            }
            const limitMessage = getRoutineLimitMessage(snapshot, [memberId], routineId);
            // yup interpolates `${}` in a string message, and this one holds a member's name.
            return limitMessage ? createError({ message: () => limitMessage }) : true;
        });
}

/** Validates with the context `{ snapshot, routineId }`. */
export const routineSchema = object({
    title: createTitleSchema('Give the routine a name.'),
    member_id: createMemberIdSchema('Choose who the routine is for.'),
    days: number().when('recurrence', { is: 'once', otherwise: (days) => days.min(1, 'Choose at least one day.') }),
    partner_id: string()
        .nullable()
        .when(['recurrence', 'member_id'], ([recurrence, memberId], partnerId) => {
            const message = 'Choose who takes the other weeks.';
            return recurrence === 'alternating'
                ? createMemberIdSchema(message).notOneOf([memberId], message)
                : partnerId;
        }),
    tasks: array()
        .min(1, 'Add at least one task.')
        .max(MAX_TASKS_PER_ROUTINE, `A routine can have up to ${MAX_TASKS_PER_ROUTINE} tasks.`),
});

export function toFormValues(routine, today) {
    const { title, member_id, days, block, active, recurrence, anchor_date } = routine;
    return {
        ...{ title, member_id, days, block, active, recurrence },
        date: recurrence === 'once' ? anchor_date : today,
        week_start: recurrence === 'biweekly' ? getNextDueWeekStart(anchor_date, today) : getWeekStart(today),
        partner_id: null,
        tasks: routine.tasks.map(({ id, title, icon, stars, starts_on }) => ({ id, title, icon, stars, starts_on })),
    };
}

function getScheduleFields({ recurrence, days, date, week_start }) {
    if (recurrence === 'weekly') return { recurrence, days, anchor_date: null };
    if (recurrence === 'once') return { recurrence, days: getWeekdayBit(date), anchor_date: date };
    return { recurrence: 'biweekly', days, anchor_date: week_start };
}

/** Returns the edited routine, followed by its counterpart if the recurrence is 'alternating'. */
export function toRoutineBodies(values, { routineId, partnerRoutineId, today }) {
    const { title, member_id, block, active, tasks } = values;
    const routine = { id: routineId, title, member_id, block, active, tasks, ...getScheduleFields(values) };
    if (values.recurrence !== 'alternating') return [routine];
    return [routine, { ...createAlternatingRoutine(routine, values.partner_id, today), id: partnerRoutineId }];
}
