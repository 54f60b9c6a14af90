import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildRoutine, buildSnapshot, buildTask } from '../../../test/factories';
import { createErrorReply } from '../../../test/mockServer';
import { getModalTitles } from '../../../test/modals';
import { renderPhone } from '../../../test/renderPhone';
import { flushRequests } from '../../../test/timers';
import { pressControl, typeInField } from '../../../test/userActions';

const EVENING = '2027-01-12T19:30:00Z';
const mira = buildMember({ current_streak: 6 });
const theo = buildMember({ name: 'Theo' });
const [makeBed, brushTeeth] = ['Make bed', 'Brush teeth'].map((title) => buildTask({ title }));
const routine = buildRoutine(mira, { tasks: [makeBed, brushTeeth] });

async function renderEditor({ path = `/routine?id=${routine.id}`, routes, now } = {}) {
    const { server } = await renderPhone({
        path,
        now,
        snapshot: buildSnapshot({ members: [mira, theo], routines: [routine] }),
        routes: { 'POST /routines/batch': [], 'PUT /routines/{id}': routine, ...routes },
    });
    return server;
}

const getCreatedRoutines = (server) => server.getRequests('POST /routines/batch').flatMap(({ body }) => body.routines);
const getLastReplacement = (server) => server.getRequests('PUT /routines/{id}').at(-1)?.body;

async function addTask(title) {
    await pressControl('Add task');
    await typeInField('Task', title);
    await pressControl('Add');
}

describe('a new routine', () => {
    test('is saved with its member, days, block and tasks', async () => {
        const server = await renderEditor({ path: '/routine' });
        await typeInField('Name', ' Bedtime ');
        await pressControl('Theo', 'radio');
        await pressControl('Sunday', 'checkbox');
        await pressControl('Evening', 'radio');
        await pressControl('Add task');
        await typeInField('Task', 'Read a story');
        await pressControl('3', 'radio');
        await pressControl('Add and write another');
        await typeInField('Task', 'Bath');
        await pressControl('Add');

        await pressControl('Save');

        expect(getCreatedRoutines(server)).toMatchObject([
            {
                ...{ title: 'Bedtime', member_id: theo.id, days: 0b0111111, block: 'evening', active: true },
                tasks: [
                    { title: 'Read a story', icon: '📖', stars: 3 },
                    { title: 'Bath', icon: '🛁', stars: 1 },
                ],
            },
        ]);
    });

    test('needs a name and a task', async () => {
        const server = await renderEditor({ path: '/routine' });

        await pressControl('Save');

        expect(screen.getByText('Give the routine a name.')).toBeVisible();
        expect(screen.getByText('Add at least one task.')).toBeVisible();
        expect(getCreatedRoutines(server)).toEqual([]);
    });

    test('repeats an error that may be out of view in a toast', async () => {
        await renderEditor({ path: '/routine' });
        await typeInField('Name', 'Bedtime');

        await pressControl('Save');

        expect(screen.getAllByText('Add at least one task.')).toHaveLength(2);
    });

    test('"Take turns" creates a pair in opposite weeks', async () => {
        const server = await renderEditor({ path: '/routine?template=dinner-helper' });
        await pressControl(/Repeats/);
        await pressControl(/Take turns/, 'radio');

        fireEvent.press(screen.getAllByRole('radio', { name: 'Theo' }).at(-1));
        await pressControl('Save');

        expect(getCreatedRoutines(server)).toMatchObject([
            { member_id: mira.id, recurrence: 'biweekly', anchor_date: '2027-01-11' },
            { member_id: theo.id, recurrence: 'biweekly', anchor_date: '2027-01-18' },
        ]);
    });

    test('keeps its input and its id for a retry after a failure', async () => {
        const routes = { 'POST /routines/batch': createErrorReply(503, 'service_unavailable') };
        const server = await renderEditor({ path: '/routine?template=bedtime', routes });

        await pressControl('Save');
        await pressControl('Save');

        const [first, second] = getCreatedRoutines(server);
        expect(screen.getByText(/having a short break/)).toBeVisible();
        expect(second).toEqual(first);
    });
});

describe('a stored routine', () => {
    test('keeps its task ids when reordered', async () => {
        const server = await renderEditor();

        fireEvent(screen.getByLabelText('Reorder Make bed'), 'accessibilityAction', {
            nativeEvent: { actionName: 'moveDown' },
        });
        await pressControl('Save');

        expect(getLastReplacement(server).tasks.map(({ id }) => id)).toEqual([brushTeeth.id, makeBed.id]);
    });

    test('keeps the picture of a renamed task', async () => {
        const server = await renderEditor();
        await pressControl('Make bed, 2 stars');
        await typeInField('Task', 'Feed the dog');
        await pressControl('Done');

        await pressControl('Save');

        expect(getLastReplacement(server).tasks[0]).toMatchObject({ title: 'Feed the dog', icon: makeBed.icon });
    });

    test('that a link opened leads to Today after a save', async () => {
        await renderEditor();
        await typeInField('Name', 'Before school');

        await pressControl('Save');

        expect(screen).toHavePathname('/');
    });

    test('loses a removed task', async () => {
        const server = await renderEditor();
        await pressControl('Make bed, 2 stars');
        await pressControl('Remove task');

        await pressControl('Save');

        expect(getLastReplacement(server).tasks).toMatchObject([{ id: brushTeeth.id }]);
    });

    test('shows a server error on a task', async () => {
        const fields = { 'tasks.1.title': ['Remove the hidden characters.'] };
        await renderEditor({
            routes: { 'PUT /routines/{id}': createErrorReply(422, 'validation_failed', { fields }) },
        });

        await pressControl('Save');

        expect(screen.getByText('Task 2: Remove the hidden characters.')).toBeVisible();
    });

    test('is copied to a sibling', async () => {
        const server = await renderEditor();
        await pressControl('Copy to someone else');

        await pressControl('Copy');

        expect(getCreatedRoutines(server)).toMatchObject([{ member_id: theo.id, title: routine.title }]);
    });

    test('is deleted after a confirmation', async () => {
        const server = await renderEditor({ routes: { 'DELETE /routines/{id}': undefined } });
        await pressControl('Delete routine');

        await pressControl('Delete');

        expect(server.getRequests(`DELETE /routines/${routine.id}`)).toHaveLength(1);
    });
});

describe('a task added to an ended block', () => {
    test.each([
        ['From tomorrow', '2027-01-13'],
        ['Today too', null],
    ])('"%s" saves starts_on %s', async (answer, expectedStartDate) => {
        const server = await renderEditor({ now: EVENING });
        await addTask('Feed the cat');
        await pressControl('Save');

        await pressControl(answer);

        expect(getLastReplacement(server).tasks.map((task) => task.starts_on)).toEqual([null, null, expectedStartDate]);
    });

    test('is not saved if the question is closed', async () => {
        const server = await renderEditor({ now: EVENING });
        await addTask('Feed the cat');
        await pressControl('Save');

        fireEvent(screen.getByLabelText('When should this start?'), 'requestClose');
        await flushRequests();

        expect(getModalTitles()).toEqual([]);
        expect(getLastReplacement(server)).toBeUndefined();
    });
});

describe('a conflict with another parent', () => {
    const newerRoutine = { ...routine, title: 'Their title', updated_at: '2027-01-12T07:43:00.000Z' };

    async function saveOverChange(storedRoutines, errorReply) {
        const server = await renderEditor({ routes: { 'PUT /routines/{id}': errorReply } });
        await typeInField('Name', 'My title');
        server.updateSnapshot({ routines: storedRoutines });
        await flushRequests();
        await pressControl('Save');
        server.routes['PUT /routines/{id}'] = newerRoutine;
        return server;
    }

    test('"Save my version" sends the input over the newer version', async () => {
        const server = await saveOverChange([newerRoutine], createErrorReply(409, 'stale_edit'));
        expect(getLastReplacement(server).updated_at).toBe(routine.updated_at);

        await pressControl('Save my version');

        expect(getLastReplacement(server)).toMatchObject({ title: 'My title', updated_at: newerRoutine.updated_at });
    });

    test('"Save my version" asks for a start date in the same modal', async () => {
        const routes = { 'PUT /routines/{id}': createErrorReply(409, 'stale_edit') };
        await renderEditor({ now: EVENING, routes });
        await addTask('Feed the cat');
        await pressControl('Save');
        await pressControl('From tomorrow');

        await pressControl('Save my version');

        expect(screen.getByText('When should this start?')).toBeOnTheScreen();
        expect(getModalTitles()).toEqual(['This routine has changed']);
    });

    test('"Use their version" loads it into the form', async () => {
        await saveOverChange([newerRoutine], createErrorReply(409, 'stale_edit'));

        await pressControl('Use their version');

        expect(screen.getByDisplayValue('Their title')).toBeVisible();
    });

    test('a deleted routine can be saved as a new one', async () => {
        const server = await saveOverChange([], createErrorReply(404, 'not_found'));

        await pressControl('Save as a new routine');

        expect(getCreatedRoutines(server)).toMatchObject([{ title: 'My title' }]);
    });
});
