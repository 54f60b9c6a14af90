const { setServerClock } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { completeTasksOnDates, getTvTask, pressKeys, pressOkOnTask, waitUntilCached } = require('./support/tv');

const PUSH_TIMEOUT_MS = 5000;

const installClock = (page) => page.clock.install();
const buildTasks = (title) => [{ title, icon: '⭐', stars: 1 }];

test.describe('offline overnight', () => {
    test.use({ now: '2027-01-09T07:00:00Z' });

    test('a completion at 23:58 that is delivered at 07:00 extends the streak once', async ({ household, openTv }) => {
        const member = await household.addMember();
        const { tasks } = await household.addRoutine(member, { block: 'evening' });
        await completeTasksOnDates(household, { member, tasks, dates: ['2027-01-09', '2027-01-10', '2027-01-11'] });
        await setServerClock('2027-01-12T23:58:00Z');
        const tv = await openTv(household, { prepare: installClock });
        await waitUntilCached(tv, 'Brush teeth');
        await tv.network.disconnect();
        await pressOkOnTask(tv, 'Brush teeth');
        await expect(tv.getByText('1 tick waiting')).toBeVisible();

        await setServerClock('2027-01-13T07:00:00Z');
        await tv.clock.fastForward('07:02:00');
        await tv.reload();
        await expect(tv.getByLabel('7:00, Wednesday, 13 January')).toBeVisible();
        await expect(tv.getByText('1 tick waiting')).toBeVisible();
        await expect(tv.getByLabel('3-day streak')).toBeVisible();
        await tv.network.reconnect();

        await expect(tv.getByLabel('4-day streak')).toBeVisible();
        await expect(tv.getByLabel('8 stars saved')).toBeVisible();
        await pressKeys(tv, 'ArrowUp', 'Enter');
        await expect(getTvTask(tv, 'Brush teeth')).not.toBeChecked();
        expect(await household.request('GET', `/members/${member.id}/ledger`)).toHaveLength(4);
    });
});

test('the block and date roll over at 12:00, 17:00 and midnight with no new version', async ({ household, openTv }) => {
    const member = await household.addMember();
    for (const block of ['morning', 'afternoon', 'evening']) {
        await household.addRoutine(member, { block, tasks: buildTasks(`${block} task`) });
    }
    const tv = await openTv(household, { prepare: installClock });
    const rollovers = [
        { time: '11:59', before: 'morning task', after: 'afternoon task' },
        { time: '16:59', before: 'afternoon task', after: 'evening task' },
        { time: '23:59', before: 'evening task', after: 'morning task' },
    ];

    for (const { time, before, after } of rollovers) {
        await setServerClock(`2027-01-12T${time}:00Z`);
        await tv.network.reconnect();
        await tv.reload();
        await expect(tv.getByText(time, { exact: true })).toBeVisible();
        await expect(getTvTask(tv, before)).toBeFocused();
        await tv.network.disconnect();
        await tv.clock.fastForward('01:01');
        await expect(getTvTask(tv, after)).toBeFocused();
    }
    await expect(tv.getByLabel('0:00, Wednesday, 13 January')).toBeVisible();
});

test('pushes arrive again after an outage', async ({ household, openTv }) => {
    const member = await household.addMember();
    const tv = await openTv(household);
    await expect(tv.getByText('Mira')).toBeVisible();
    await tv.network.disconnect();
    await expect(tv.getByText('Offline')).toBeVisible();

    await household.addRoutine(member, { tasks: buildTasks('Added during the outage') });
    await tv.network.reconnect();
    await expect(getTvTask(tv, 'Added during the outage')).toBeVisible();

    await household.addRoutine(member, { tasks: buildTasks('Added afterwards') });
    await expect(getTvTask(tv, 'Added afterwards')).toBeVisible({ timeout: PUSH_TIMEOUT_MS });
});

test('a socket that silently drops traffic is replaced', async ({ household, openTv }) => {
    const member = await household.addMember();
    const connections = [];
    async function interceptSockets(page) {
        await installClock(page);
        await page.routeWebSocket(/\/ws$/, (socket) => {
            const connection = { isSilent: false, hasAnswered: false };
            connections.push(connection);
            socket.connectToServer().onMessage((message) => {
                connection.hasAnswered = true;
                if (!connection.isSilent) socket.send(message);
            });
        });
    }
    const tv = await openTv(household, { prepare: interceptSockets });
    await expect.poll(() => connections[0]?.hasAnswered).toBe(true);
    connections[0].isSilent = true;

    await household.addRoutine(member, { tasks: buildTasks('Added unheard') });
    await tv.clock.runFor('00:40');
    await expect(getTvTask(tv, 'Added unheard')).toBeVisible();

    await household.addRoutine(member, { tasks: buildTasks('Added afterwards') });
    await expect(getTvTask(tv, 'Added afterwards')).toBeVisible({ timeout: PUSH_TIMEOUT_MS });
});

test('a held OK counts as one press', async ({ household, openTv }) => {
    await household.addRoutine(await household.addMember());
    const tv = await openTv(household);
    await expect(getTvTask(tv, 'Brush teeth')).toBeFocused();

    for (let repeatCount = 0; repeatCount < 20; repeatCount += 1) await tv.keyboard.down('Enter');
    await tv.keyboard.up('Enter');

    await expect(getTvTask(tv, 'Brush teeth')).toBeChecked();
    await expect.poll(async () => (await household.getSnapshot()).completions).toMatchObject([{ undone: false }]);
});

test('stars fly to the counter on a completion, and back on an undo', async ({ household, openTv }) => {
    await household.addRoutine(await household.addMember());
    const tv = await openTv(household);
    const stars = tv.getByTestId('flying-star');

    await pressOkOnTask(tv, 'Brush teeth');
    await expect(stars).toHaveCount(2);
    await expect(stars.first()).toHaveCSS('animation-direction', 'normal');

    await pressOkOnTask(tv, 'Brush teeth');
    await expect(stars.first()).toHaveCSS('animation-direction', 'reverse');
});

test('Right moves the focus after every cold start', async ({ household, openTv }) => {
    await household.addRoutine(await household.addMember());
    await household.addRoutine(await household.addMember({ name: 'Theo' }), { tasks: buildTasks('Feed the dog') });
    const tv = await openTv(household);

    for (let startCount = 0; startCount < 20; startCount += 1) {
        await expect(getTvTask(tv, 'Brush teeth')).toBeFocused();
        await tv.keyboard.press('ArrowRight');
        await expect(getTvTask(tv, 'Feed the dog')).toBeFocused();
        await tv.reload();
    }
});
