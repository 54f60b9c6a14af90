import { buildMember, buildRoutine, buildSnapshot, buildTask, TODAY } from '../../test/factories';
import { findEmoji } from '../../utils/emoji';
import { addDaysToDate } from '../../utils/localTime';
import { isRoutineScheduled } from '../../utils/schedule';
import { REWARD_SUGGESTIONS } from '../rewards/rewardSuggestions';
import { excusedPeriodSchema } from './days-off/excusedPeriodForm';
import { routineSchema, toFormValues, toRoutineBodies } from './editor/routineForm';
import { copyRoutine, createAlternatingRoutine, findRetroactiveTasks } from './routineBodies';
import { ROUTINE_TEMPLATES } from './templates/routineTemplates';

const mira = buildMember({ current_streak: 3 });
const NEXT_FOUR_WEEKS = Array.from({ length: 28 }, (_, index) => addDaysToDate(TODAY, index));
const getSchedule = (routine) => NEXT_FOUR_WEEKS.map((date) => isRoutineScheduled(routine, date));

describe.each(['2026-11-04', '2026-11-15', '2027-01-11', '2027-01-18'])('a biweekly routine from %s', (anchorDate) => {
    const routine = buildRoutine(mira, { recurrence: 'biweekly', anchor_date: anchorDate });

    test('is due exactly when its alternating copy is not', () => {
        const copy = createAlternatingRoutine(routine, 'sibling', TODAY);

        expect(getSchedule(copy)).toEqual(getSchedule(routine).map((isDue) => !isDue));
    });

    test('keeps its weeks through the editor', () => {
        const [saved] = toRoutineBodies(toFormValues(routine, TODAY), { routineId: routine.id, today: TODAY });

        expect(getSchedule(saved)).toEqual(getSchedule(routine));
    });
});

test('a copy shares no id with its source', () => {
    const routine = buildRoutine(mira);

    const copy = copyRoutine(routine, 'sibling');

    expect(copy.id).not.toBe(routine.id);
    expect(copy.tasks[0].id).not.toBe(routine.tasks[0].id);
});

describe('findRetroactiveTasks', () => {
    const NOON = 12 * 60;
    const storedRoutine = buildRoutine(mira);
    const newTask = buildTask({ title: 'Feed the cat' });

    function findTitles({ member = mira, minuteOfDay = NOON, ...changes }) {
        const snapshot = buildSnapshot({ members: [member], routines: [storedRoutine] });
        const routines = [{ ...storedRoutine, tasks: [...storedRoutine.tasks, newTask], ...changes }];
        return findRetroactiveTasks({ snapshot, routines, date: TODAY, minuteOfDay }).map((task) => task.title);
    }

    test('returns only the added task of an ended block', () => {
        expect(findTitles({})).toEqual(['Feed the cat']);
    });

    test.each([
        ['the block has not ended', { minuteOfDay: NOON - 1 }],
        ['the member has no streak', { member: { ...mira, current_streak: 0 } }],
        ['the routine is not due today', { days: 0b0000001 }],
        ['the routine is paused', { active: false }],
        ['the routine runs once', { recurrence: 'once', anchor_date: TODAY }],
    ])('returns nothing when %s', (_, options) => {
        expect(findTitles(options)).toEqual([]);
    });
});

describe('routineSchema', () => {
    function validateValues(changes, snapshot = buildSnapshot({ members: [mira] })) {
        const values = { ...toFormValues(buildRoutine(mira), TODAY), ...changes };
        return routineSchema.validate(values, { context: { snapshot } });
    }

    test.each([
        [{ title: '   ' }, 'Give the routine a name.'],
        [{ title: 'a'.repeat(81) }, 'Use 80 characters or fewer.'],
        [{ days: 0 }, 'Choose at least one day.'],
        [{ member_id: 'deleted-member' }, 'Choose who the routine is for.'],
        [{ recurrence: 'alternating', partner_id: mira.id }, 'Choose who takes the other weeks.'],
    ])('refuses %j', async (changes, expectedMessage) => {
        await expect(validateValues(changes)).rejects.toThrow(expectedMessage);
    });

    test('accepts a one-time routine without weekdays', async () => {
        await expect(validateValues({ recurrence: 'once', days: 0 })).resolves.toMatchObject({ date: TODAY });
    });

    test('names the member at the routine limit verbatim', async () => {
        const routines = Array.from({ length: 30 }, () => buildRoutine(mira));
        const snapshot = buildSnapshot({ members: [{ ...mira, name: '${path}' }], routines });

        await expect(validateValues({}, snapshot)).rejects.toThrow('${path} already has 30 routines.');
    });
});

describe('excusedPeriodSchema', () => {
    function isValidPeriod(firstOffset, lastOffset, repeatsBiweekly) {
        const period = {
            member_ids: [mira.id],
            first_date: addDaysToDate(TODAY, firstOffset),
            last_date: addDaysToDate(TODAY, lastOffset),
            repeats_biweekly: repeatsBiweekly,
        };
        return excusedPeriodSchema.isValidSync(period, { context: { today: TODAY } });
    }

    test.each([
        [-30, 365, false, true],
        [-31, 0, false, false],
        [0, 366, false, false],
        [1, 0, false, false],
        [0, 12, true, true],
        [0, 13, true, false],
    ])('day %i to day %i, biweekly %s: valid is %s', (firstOffset, lastOffset, repeatsBiweekly, isValid) => {
        expect(isValidPeriod(firstOffset, lastOffset, repeatsBiweekly)).toBe(isValid);
    });
});

test('every template task and reward suggestion has a catalogue picture', () => {
    const items = [...ROUTINE_TEMPLATES.flatMap((template) => template.tasks), ...REWARD_SUGGESTIONS];

    expect(items.filter((item) => !findEmoji(item.icon))).toEqual([]);
});
