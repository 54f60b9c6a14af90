import { screen } from '@testing-library/react-native';

import { buildCompletion, buildRoutine } from '../test/factories';
import { advanceTime } from '../test/timers';
import {
    brushTeeth,
    getFocusedLabel,
    getTask,
    mira,
    pushSnapshot,
    readBook,
    renderFamilyTv,
    theo,
} from '../test/tvHousehold';
import { pressKey } from '../test/tvRemote';

describe('celebrations', () => {
    const reward = { id: 'reward', title: 'Movie night', icon: '🎬', cost: 12, goal_member_ids: [mira.id] };

    test('finishing a block is celebrated for a few seconds', async () => {
        await renderFamilyTv();
        await pressKey('select', 'down', 'select');
        expect(screen.getByText('Morning routine finished')).toBeOnTheScreen();
        await advanceTime(3100);
        expect(screen.queryByText('Morning routine finished')).not.toBeOnTheScreen();
    });

    test('deleting the last open task is not celebrated', async () => {
        const { server } = await renderFamilyTv({ completions: [buildCompletion(mira, brushTeeth)] });
        await pushSnapshot(server, { routines: [buildRoutine(mira, { tasks: [brushTeeth] })] });
        expect(screen.queryByText('Morning routine finished')).not.toBeOnTheScreen();
    });

    test('a column shows the progress toward its goal', async () => {
        await renderFamilyTv({ rewards: [reward] });
        expect(screen.getByRole('progressbar', { name: 'Goal: Movie night' })).toHaveTextContent(/10 \/ 12/);
    });

    test('reaching the goal is celebrated', async () => {
        await renderFamilyTv({ rewards: [reward] });
        await pressKey('select');
        expect(screen.getByText('Goal reached, Mira!')).toBeOnTheScreen();
    });
});

describe('the member page', () => {
    test('OK on an avatar shows the whole day', async () => {
        await renderFamilyTv({ completions: [buildCompletion(mira, readBook)] });
        await pressKey('up', 'select');
        expect(getTask('Brush teeth')).not.toBeChecked();
        expect(getTask('Read a book')).toBeChecked();
    });

    test('shows the outcome of each of the last seven days', async () => {
        const recent_days = [
            { local_date: '2027-01-09', tasks_due: 0, tasks_done: 0, complete: false, excused: true },
            { local_date: '2027-01-10', tasks_due: 3, tasks_done: 1, complete: false, excused: false },
            { local_date: '2027-01-11', tasks_due: 3, tasks_done: 3, complete: true, excused: false },
        ];
        await renderFamilyTv({ members: [{ ...mira, recent_days }] });
        await pressKey('up', 'select');
        const labels = screen.getAllByLabelText(/^\w+day: /).map((day) => day.props['aria-label']);
        expect(labels.slice(3)).toEqual([
            'Friday: no record',
            'Saturday: rest day',
            'Sunday: 1 of 3 done',
            'Monday: all done',
        ]);
    });

    test('completes a task of any block', async () => {
        await renderFamilyTv();
        await pressKey('up', 'select', 'down', 'right', 'select');
        expect(getTask('Read a book')).toBeChecked();
    });

    test('Back returns to the same focus', async () => {
        await renderFamilyTv();
        await pressKey('right', 'up', 'select', 'down', 'down', 'back');
        expect(getFocusedLabel()).toBe('Theo’s week');
    });

    test('closes when its member is deleted', async () => {
        const { server } = await renderFamilyTv();
        await pressKey('up', 'select');
        await pushSnapshot(server, { members: [theo] });
        expect(getFocusedLabel()).toBe('Feed the dog');
    });
});
