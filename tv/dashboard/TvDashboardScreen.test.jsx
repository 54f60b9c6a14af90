import { fireEvent, screen } from '@testing-library/react-native';

import { buildCompletion, buildHousehold, buildMember, buildRoutine, buildTask, TODAY } from '../../test/factories';
import { advanceTime, flushRequests } from '../../test/timers';
import {
    brushTeeth,
    feedDog,
    getColumn,
    getFocusedLabel,
    getTask,
    makeBed,
    mira,
    packBag,
    pushSnapshot,
    renderFamilyTv,
    theo,
} from '../../test/tvHousehold';
import { pressKey } from '../../test/tvRemote';
import { getColorPalette } from '../../utils/color';
import AgendaPanel from '../agenda/AgendaPanel';

jest.mock('../agenda/AgendaPanel', () => jest.fn(jest.requireActual('../agenda/AgendaPanel').default));
jest.mock('../../utils/color', () => {
    const actual = jest.requireActual('../../utils/color');
    return { ...actual, getColorPalette: jest.fn(actual.getColorPalette) };
});

function buildNumberedTasks(count) {
    return Array.from({ length: count }, (_, index) => buildTask({ title: `Task ${index + 1}` }));
}

describe('completing a task', () => {
    test('OK checks the task and raises both star counters', async () => {
        await renderFamilyTv();
        await pressKey('select');
        expect(getTask('Brush teeth')).toBeChecked();
        expect(getColumn('Mira').getByLabelText('2 stars today')).toBeOnTheScreen();
        expect(getColumn('Mira').getByLabelText('12 stars saved')).toBeOnTheScreen();
    });

    test('a second OK undoes it and restores the counters', async () => {
        await renderFamilyTv();
        await pressKey('select');
        await flushRequests();
        await pressKey('select');
        expect(getTask('Brush teeth')).not.toBeChecked();
        expect(getColumn('Mira').getByLabelText('0 stars today')).toBeOnTheScreen();
        expect(getColumn('Mira').getByLabelText('10 stars saved')).toBeOnTheScreen();
    });

    test.each([
        ['07:32:30', false],
        ['07:31:30', true],
    ])('at 07:42, OK on a task completed at %s leaves it checked: %s', async (time, isChecked) => {
        const completion = buildCompletion(mira, brushTeeth, { completed_at: `${TODAY}T${time}Z` });
        await renderFamilyTv({ completions: [completion] });
        await pressKey('up', 'select');
        expect(screen.getByRole('checkbox', { name: 'Brush teeth', checked: isChecked })).toBeOnTheScreen();
        expect(screen.queryAllByText('Ask a grown-up to undo this')).toHaveLength(isChecked ? 1 : 0);
    });

    test('a task whose stars are spent stays done', async () => {
        await renderFamilyTv({ completions: [buildCompletion(theo, feedDog)] });
        await pressKey('right', 'up', 'select');
        expect(getTask('Feed the dog')).toBeChecked();
        expect(screen.getByText('Its stars are already spent')).toBeOnTheScreen();
    });

    test('a later block can be completed through Show all', async () => {
        await renderFamilyTv();
        await pressKey('up', 'up', 'select', 'down', 'down', 'down', 'select');
        expect(getTask('Read a book')).toBeChecked();
    });

    test('a view-only later block cannot be completed', async () => {
        await renderFamilyTv({ household: buildHousehold({ later_blocks_view_only: true }) });
        await pressKey('up', 'up', 'select', 'down', 'down', 'down', 'select');
        expect(getTask('Read a book')).not.toBeChecked();
        expect(screen.getByText('This one is for the evening')).toBeOnTheScreen();
    });

    test('a completion and its confirmation render no other column', async () => {
        const sibling = { ...theo, color: '#44C8CA' };
        await renderFamilyTv({ members: [mira, sibling] });
        getColorPalette.mockClear();
        await pressKey('select');
        await flushRequests();
        // Each render of a column looks up its member's palette.
        expect(new Set(getColorPalette.mock.calls.flat())).toEqual(new Set([mira.color]));
    });

    test('a completion and its confirmation do not render the agenda', async () => {
        await renderFamilyTv();
        AgendaPanel.mockClear();
        await pressKey('select');
        await flushRequests();
        expect(AgendaPanel).not.toHaveBeenCalled();
    });
});

describe('focus', () => {
    test('starts on the first open task', async () => {
        await renderFamilyTv({ completions: [buildCompletion(mira, brushTeeth), buildCompletion(mira, makeBed)] });
        expect(getFocusedLabel()).toBe('Feed the dog');
    });

    test('Right lands on the next member’s first open task', async () => {
        await renderFamilyTv({ completions: [buildCompletion(theo, feedDog)] });
        await pressKey('right');
        expect(getFocusedLabel()).toBe('Pack bag');
    });

    test('Right lands on the avatar of a member who has finished', async () => {
        await renderFamilyTv({ completions: [buildCompletion(theo, feedDog), buildCompletion(theo, packBag)] });
        await pressKey('right');
        expect(getFocusedLabel()).toBe('Theo’s week');
    });

    test('is handed to the platform on each move', async () => {
        const { services } = await renderFamilyTv();
        await pressKey('down');
        const [view] = services.remoteControl.requestFocus.mock.lastCall;
        expect(view.props.accessibilityLabel).toBe('Make bed');
    });

    test('is taken back when the platform drops it', async () => {
        const { services } = await renderFamilyTv();
        services.remoteControl.requestFocus.mockClear();
        fireEvent(getTask('Brush teeth'), 'blur', { nativeEvent: {} });
        expect(services.remoteControl.requestFocus).toHaveBeenCalledTimes(1);
    });

    test('stays in the column when its task is deleted', async () => {
        const { server } = await renderFamilyTv();
        await pressKey('right');
        await pushSnapshot(server, { routines: [buildRoutine(mira), buildRoutine(theo, { tasks: [packBag] })] });
        expect(getFocusedLabel()).toBe('Pack bag');
    });

    test('moves to another member when its member is deleted', async () => {
        const { server } = await renderFamilyTv();
        await pressKey('right');
        await pushSnapshot(server, { members: [mira] });
        expect(getFocusedLabel()).toBe('Brush teeth');
    });

    test('a long list scrolls with it and counts the hidden tasks', async () => {
        await renderFamilyTv({ routines: [buildRoutine(mira, { tasks: buildNumberedTasks(15) })] });
        await pressKey(...Array(6).fill('down'));
        expect(getFocusedLabel()).toBe('Task 7');
        expect(screen.getByLabelText('2 more, press up')).toBeOnTheScreen();
        expect(screen.getByLabelText('8 more, press down')).toBeOnTheScreen();
    });

    test('with 20 members of 300 tasks each, only the rows in view are mounted', async () => {
        const members = Array.from({ length: 20 }, (_, index) => buildMember({ name: `Child ${index + 1}` }));
        const routines = members.map((member) => buildRoutine(member, { tasks: buildNumberedTasks(300) }));
        await renderFamilyTv({ members, routines });
        await pressKey('right', 'right', 'right', 'right');
        expect(screen.getAllByLabelText(/^Child \d+$/).map((column) => column.props['aria-label'])).toEqual([
            'Child 2',
            'Child 3',
            'Child 4',
            'Child 5',
        ]);
        expect(screen.getAllByLabelText(/^Task \d+$/)).toHaveLength(16);
    });
});

describe('the household’s clock', () => {
    test('decides the date, time and block, whatever the zone of the TV', async () => {
        const utc_offsets = [{ starts_at: '2026-11-01T09:00:00Z', offset_minutes: -480 }];
        await renderFamilyTv({ utc_offsets }, { now: '2027-01-11T03:00:00Z' });
        expect(screen.getByLabelText('19:00, Sunday, 10 January')).toBeOnTheScreen();
        expect(getTask('Read a book')).toBeOnTheScreen();
    });

    test('decides the date of an evening completion', async () => {
        const utc_offsets = [{ starts_at: '2026-11-01T06:00:00Z', offset_minutes: -300 }];
        const { server } = await renderFamilyTv({ utc_offsets }, { now: '2027-01-12T01:30:00Z' });
        await pressKey('select');
        await flushRequests();
        expect(server.getRequests('POST /tv/completions')[0].body.local_date).toBe('2027-01-11');
    });

    test.each([
        ['11:59:58', 'Afternoon', 'Mira’s week'],
        ['16:59:58', 'Evening', 'Read a book'],
        ['23:59:58', 'Morning', 'Brush teeth'],
    ])('offline, the block after %s is %s and the focus is on %s', async (time, blockLabel, focusedLabel) => {
        const { server } = await renderFamilyTv({}, { now: `${TODAY}T${time}Z` });
        await pressKey('down');
        server.setReachable(false);
        await advanceTime(3000);
        expect(screen.getByText(blockLabel)).toBeOnTheScreen();
        expect(getFocusedLabel()).toBe(focusedLabel);
    });

    test('midnight reopens the tasks and resets the stars of the day', async () => {
        await renderFamilyTv({ completions: [buildCompletion(mira, brushTeeth)] }, { now: `${TODAY}T23:59:58Z` });
        await advanceTime(3000);
        expect(getTask('Brush teeth')).not.toBeChecked();
        expect(getColumn('Mira').getByLabelText('0 stars today')).toBeOnTheScreen();
    });
});

describe('a column with no task to show', () => {
    test('says when the next tasks are due', async () => {
        await renderFamilyTv({}, { now: `${TODAY}T13:00:00Z` });
        expect(getColumn('Mira').getByText('This evening')).toBeOnTheScreen();
        expect(getColumn('Theo').getByText('Tomorrow morning')).toBeOnTheScreen();
    });

    test('counts the open tasks of earlier blocks', async () => {
        await renderFamilyTv({ completions: [buildCompletion(theo, feedDog)] }, { now: `${TODAY}T13:00:00Z` });
        expect(getColumn('Theo').getByText('1 left from earlier')).toBeOnTheScreen();
    });

    test('shows an excused date as a rest day', async () => {
        const period = { member_ids: [mira.id], first_date: TODAY, last_date: TODAY, repeats_biweekly: false };
        await renderFamilyTv({ excused_periods: [period] });
        expect(getColumn('Mira').getByText('Rest day')).toBeOnTheScreen();
        expect(screen.queryByText('Brush teeth')).not.toBeOnTheScreen();
    });

    test('is narrow, without counters, for a parent', async () => {
        await renderFamilyTv({ members: [mira, buildMember({ name: 'Sam', role: 'parent' })] });
        expect(getColumn('Sam').queryByLabelText(/saved/)).not.toBeOnTheScreen();
    });

    test('a household without members is told what to do', async () => {
        await renderFamilyTv({ members: [], routines: [] });
        expect(screen.getByText('Who lives here?')).toBeOnTheScreen();
        expect(getFocusedLabel()).toBe('Show all');
    });
});
