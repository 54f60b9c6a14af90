import { fireEvent, screen } from '@testing-library/react-native';

import { buildCompletion, buildMember, buildRoutine, buildSnapshot, buildTask, NOW, TODAY } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { flushRequests } from '../../test/timers';
import { pressControl, typeInField } from '../../test/userActions';

const YESTERDAY = '2027-01-11';
const mira = buildMember({ star_balance: 5 });
const task = buildTask();
const iceCream = { id: 'ice-cream', title: 'Ice cream', icon: '🍦', cost: 4, goal_member_ids: [] };

async function renderMember({ path = `/member/${mira.id}`, snapshot, routes } = {}) {
    const { server } = await renderPhone({
        path,
        snapshot: buildSnapshot({ members: [mira], routines: [buildRoutine(mira, { tasks: [task] })], ...snapshot }),
        routes: { 'GET /members/{id}/history': [], ...routes },
    });
    return server;
}

describe('today’s tasks', () => {
    test('say when and where one was completed, in the household’s time zone', async () => {
        const utc_offsets = [{ starts_at: '2026-10-25T01:00:00Z', offset_minutes: 60 }];
        await renderMember({ snapshot: { utc_offsets, completions: [buildCompletion(mira, task)] } });

        expect(screen.getByText('Ticked at 8:42 on the TV')).toBeVisible();
    });

    test('say when and where one was last undone', async () => {
        const completions = [
            buildCompletion(mira, task, { undone: true, undone_at: `${TODAY}T07:30:00Z`, undone_source: 'phone' }),
            buildCompletion(mira, task, { undone: true, undone_at: `${TODAY}T07:10:00Z`, undone_source: 'tv' }),
        ];
        await renderMember({ snapshot: { completions } });

        expect(screen.getByText('Unticked at 7:30 on a phone')).toBeVisible();
    });

    test('send an undo only after its completion is stored', async () => {
        let answerCompletion;
        const routes = {
            'POST /completions/batch': () => new Promise((resolve) => (answerCompletion = resolve)),
            'POST /completions/{id}/undo': {},
        };
        const server = await renderMember({ routes });
        await pressControl(/Brush teeth/, 'checkbox');
        await pressControl(/Brush teeth/, 'checkbox');
        expect(server.getRequests('POST /completions/{id}/undo')).toHaveLength(0);

        answerCompletion({});
        await flushRequests();

        expect(server.getRequests('POST /completions/{id}/undo')).toHaveLength(1);
    });

    test('stay done when the stars are already spent', async () => {
        await renderMember({
            snapshot: { completions: [buildCompletion(mira, task)] },
            routes: { 'POST /completions/{id}/undo': createErrorReply(422, 'stars_already_spent') },
        });

        await pressControl(/Brush teeth/, 'checkbox');

        expect(screen.getByText(/already spent/)).toBeOnTheScreen();
        expect(screen.getByRole('checkbox', { name: /Brush teeth/ })).toBeChecked();
    });
});

describe('redeeming', () => {
    test.each([
        ['6', 'Not enough stars. Mira has 5 stars.'],
        ['1.5', 'Enter a whole number from 1 to 10000.'],
        ['', 'Enter a whole number from 1 to 10000.'],
    ])('refuses the amount "%s"', async (amount, expectedMessage) => {
        const server = await renderMember();
        await pressControl('Redeem stars');
        await typeInField('Stars', amount);

        await pressControl('Redeem');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(server.getRequests('POST /redeem')).toEqual([]);
    });

    test('a reward sends its cost and title, with the same id on a retry', async () => {
        const routes = { 'POST /redeem': createErrorReply(503, 'service_unavailable') };
        const server = await renderMember({ snapshot: { rewards: [iceCream] }, routes });
        await pressControl('Redeem stars');
        await pressControl('Ice cream, 4 stars', 'radio');

        await pressControl('Redeem');
        await pressControl('Redeem');

        const [first, second] = server.getRequests('POST /redeem').map(({ body }) => body);
        expect(first).toMatchObject({ member_id: mira.id, amount: 4, note: 'Ice cream' });
        expect(second).toEqual(first);
    });
});

test('taking stars reports the amount that the server deducted', async () => {
    const server = await renderMember({ routes: { 'POST /star-adjustments': { delta: -5 } } });
    await pressControl('Give or take stars');
    await pressControl('Take', 'radio');
    await typeInField('Stars', '9');

    await pressControl('Take stars');

    expect(server.getRequests('POST /star-adjustments')[0].body).toMatchObject({ delta: -9 });
    expect(screen.getByText('Took 5 stars from Mira')).toBeOnTheScreen();
});

describe('a missed day in the history', () => {
    const day = { local_date: YESTERDAY, tasks_due: 1, tasks_done: 0, tasks: [{ ...task, completion: null }] };

    async function openMissedDay(changedDay) {
        const server = await renderMember({ routes: { 'GET /members/{id}/history': [day] } });
        const changeDay = () => void (server.routes['GET /members/{id}/history'] = [{ ...day, ...changedDay }]);
        Object.assign(server.routes, { 'POST /completions/batch': changeDay, 'POST /excused-periods': changeDay });
        await pressControl('Monday, 11 January: 0 of 1 done');
        return server;
    }

    test('lets a forgotten task be marked done', async () => {
        const completion = buildCompletion(mira, task, { local_date: YESTERDAY, source: 'phone' });
        const server = await openMissedDay({ complete: true, tasks: [{ ...task, completion }] });

        await pressControl('Mark Brush teeth done');

        expect(server.getRequests('POST /completions/batch')[0].body.completions).toMatchObject([
            { task_id: task.id, local_date: YESTERDAY },
        ]);
        expect(screen.getByText('Ticked 12 Jan at 7:42 on a phone')).toBeOnTheScreen();
    });

    test('can be excused', async () => {
        await openMissedDay({ excused: true });

        await pressControl('Excuse this day');

        expect(screen.getByText('Rest day')).toBeOnTheScreen();
    });
});

test('the ledger loads older entries at its end', async () => {
    const buildEntry = (id, note) => ({ id, note, delta: 2, reason: 'task', created_at: NOW });
    const firstPage = Array.from({ length: 50 }, (_, index) => buildEntry(`entry-${index}`, 'Make bed'));
    const getPage = ({ query }) => (query.before === 'entry-49' ? [buildEntry('oldest', 'Feed the cat')] : firstPage);
    await renderMember({ path: `/star-history?id=${mira.id}`, routes: { 'GET /members/{id}/ledger': getPage } });

    fireEvent(screen.getByTestId('ledger'), 'endReached');
    await flushRequests();

    expect(screen.getByText('Feed the cat')).toBeVisible();
});

describe('rewards', () => {
    test('a chosen goal shows its progress', async () => {
        const routes = { 'PUT /members/{id}/goal': () => new Promise(() => {}) };
        const server = await renderMember({ snapshot: { rewards: [{ ...iceCream, cost: 20 }] }, routes });
        await pressControl(/Choose a goal/);

        await pressControl(/Ice cream/, 'radio');

        expect(server.getRequests(`PUT /members/${mira.id}/goal`)[0].body).toEqual({ reward_id: iceCream.id });
        expect(screen.getByText('5 of 20 · 15 stars to go')).toBeVisible();
    });

    test('a new reward gets a suggested picture', async () => {
        const server = await renderMember({ path: '/rewards', routes: { 'POST /rewards': {} } });
        await pressControl('New reward');
        await typeInField('Reward', 'Bowling with Dad');
        await typeInField('Cost in stars', '60');

        await pressControl('Save');

        expect(server.getRequests('POST /rewards')[0].body).toMatchObject({
            title: 'Bowling with Dad',
            icon: '🎳',
            cost: 60,
        });
    });

    test('a reward is deleted after a confirmation', async () => {
        const routes = { 'DELETE /rewards/{id}': undefined };
        const server = await renderMember({ path: '/rewards', snapshot: { rewards: [iceCream] }, routes });
        await pressControl(/Ice cream/);
        await pressControl('Delete reward');

        await pressControl('Delete');

        expect(server.getRequests('DELETE /rewards/ice-cream')).toHaveLength(1);
    });
});

test('a removed member’s page leads back to Today', async () => {
    await renderMember({ path: '/member/removed' });

    await pressControl('Go back');

    expect(screen).toHavePathname('/');
});
