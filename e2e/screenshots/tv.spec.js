const { API_URL } = require('../support/addresses');
const { runJobs, setServerClock } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const { captureTv } = require('../support/screenshots');
const { completeTasks, completeTasksOnDates, pressKeys, waitUntilCached } = require('../support/tv');

const NOW = '2027-01-12T07:42:00Z';
const MEMBERS = [
    { name: 'Mira', color: '#FF8A65', avatar: '🦊' },
    { name: 'Theo', color: '#44C8CA', avatar: '🐙' },
    { name: 'Juno', color: '#C9A8F0', avatar: '🦄' },
    { name: 'Maximiliana Wolfeschlegelstein', color: '#101060', avatar: '🐼' },
    { name: 'さくら', color: '#F48FB1', avatar: '🐰' },
    { name: 'ليلى', color: '#81C784', avatar: '🦉' },
    { name: 'Александра', color: '#FFD54F', avatar: '🐝' },
    { name: 'Benjamin', color: '#64B5F6', avatar: '🦖' },
];
const TASKS = [
    { title: 'Make bed', icon: '🛏️', stars: 1 },
    { title: 'Eat breakfast', icon: '🥣', stars: 2 },
    { title: 'Brush teeth', icon: '🪥', stars: 2 },
    { title: 'Pack school bag', icon: '🎒', stars: 3 },
    { title: 'Feed the dog', icon: '🐶', stars: 5 },
    { title: 'Put the library books and the swimming kit by the front door before leaving', icon: '📚', stars: 0 },
];
const EVENING_TASKS = [
    { title: 'Bath', icon: '🛁', stars: 1 },
    { title: 'Read a book', icon: '📖', stars: 2 },
];
const GOALS = [
    { title: 'Movie night', icon: '🎬', cost: 30 },
    { title: 'Ice cream', icon: '🍦', cost: 20 },
    { title: 'Trip to the zoo', icon: '🦒', cost: 60 },
];
const EVENTS = [
    { title: 'Library books due', all_day: true, start_date: '2027-01-12', end_date: '2027-01-13' },
    { title: 'School run', all_day: false, start: '2027-01-12T08:15', end: '2027-01-12T08:45' },
    { title: 'Swimming lesson', all_day: false, start: '2027-01-12T16:30', end: '2027-01-12T17:15' },
    { title: 'Dentist', all_day: false, start: '2027-01-13T09:30', end: '2027-01-13T10:00' },
    { title: 'Parents’ evening', all_day: false, start: '2027-01-14T18:00', end: '2027-01-14T19:00' },
];

test.use({ now: '2027-01-06T07:00:00Z' });

/** Adds one child for each `[taskCount, doneCount]` of `mornings`, then moves the clock to NOW. */
async function addChildren(household, mornings) {
    const children = [];
    for (const [index, [taskCount, doneCount]] of mornings.entries()) {
        const member = await household.addMember(MEMBERS[index]);
        const taskFields = Array.from({ length: taskCount }, (_, taskIndex) => TASKS[taskIndex % TASKS.length]);
        const morning = taskCount > 0 ? await household.addRoutine(member, { tasks: taskFields }) : { tasks: [] };
        const evening = await household.addRoutine(member, { block: 'evening', tasks: EVENING_TASKS });
        children.push({ member, tasks: [...morning.tasks, ...evening.tasks], doneCount });
        if (GOALS[index]) {
            const reward = await household.request('POST', '/rewards', GOALS[index]);
            await household.request('PUT', `/members/${member.id}/goal`, { reward_id: reward.id });
        }
    }
    const [first] = children;
    await completeTasksOnDates(household, { ...first, tasks: first.tasks.slice(0, 2), dates: ['2027-01-07'] });
    await completeTasksOnDates(household, { ...first, dates: ['2027-01-10', '2027-01-11'] });
    await setServerClock(NOW);
    for (const { member, tasks, doneCount } of children.filter((child) => child.doneCount > 0)) {
        await completeTasks(household, {
            member,
            tasks: tasks.slice(0, doneCount),
            completedAt: '2027-01-12T07:20:00Z',
        });
    }
    for (const event of EVENTS) await household.request('POST', '/events', { member_id: null, ...event });
    await runJobs();
    return children;
}

async function captureWhenVisible(tv, text, name) {
    await expect(tv.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await captureTv(tv, name);
}

test('pairing', async ({ openTv }) => {
    const tv = await openTv();
    await captureWhenVisible(tv, 'New code in', 'pairing');
    await tv.network.disconnect();
    await captureWhenVisible(tv, 'Can’t reach', 'pairing-offline');
    await tv.route(`${API_URL}/**`, () => {});
    await tv.reload();
    await captureWhenVisible(tv, 'Getting a code', 'pairing-loading');
});

test('three children', async ({ household, openTv }) => {
    const [mira] = await addChildren(household, [
        [4, 2],
        [5, 1],
        [3, 3],
    ]);
    const tv = await openTv(household, { prepare: (page) => page.clock.install() });
    const captureToast = async (text, name) => {
        await expect(tv.getByText(text)).toBeVisible();
        await tv.clock.pauseAt(await tv.evaluate(() => Date.now() + 500));
        await captureTv(tv, name);
        await tv.clock.resume();
        await expect(tv.getByText(text)).toBeHidden();
    };

    await captureWhenVisible(tv, 'Mira', 'dashboard-3-members');
    await pressKeys(tv, 'ArrowUp', 'Enter');
    await captureToast('Ask a grown-up to undo this', 'dashboard-undo-refused');
    await pressKeys(tv, 'ArrowUp', 'ArrowUp', 'Enter', 'ArrowDown');
    await captureWhenVisible(tv, 'Last 7 days', 'member-week');
    await pressKeys(tv, 'Escape', 'ArrowUp', 'Enter');
    await captureTv(tv, 'dashboard-show-all');
    await tv.network.disconnect();
    await pressKeys(tv, 'Enter', 'ArrowDown', 'Enter', 'ArrowDown', 'Enter');
    await captureToast('Morning routine finished', 'dashboard-block-celebration');
    await captureToast('Goal reached', 'dashboard-goal-celebration');
    await captureWhenVisible(tv, '2 ticks waiting', 'dashboard-offline');
    await tv.network.reconnect();
    await expect(tv.getByText('Offline')).toBeHidden();
    await completeTasks(household, { ...mira, tasks: mira.tasks.slice(4), completedAt: NOW });
    await setServerClock('2027-01-13T07:00:00Z');
    await captureToast('New best streak', 'dashboard-streak-celebration');
});

test('one child with 15 tasks', async ({ household, openTv }) => {
    await addChildren(household, [[15, 3]]);
    await household.request('PATCH', '/household', { clock_format: 12 });
    await captureWhenVisible(await openTv(household), 'Mira', 'dashboard-1-member');
});

test('two children and a parent, with view-only later blocks', async ({ household, openTv }) => {
    await addChildren(household, [
        [2, 1],
        [0, 0],
    ]);
    await household.addMember({ name: 'Grandma Jo', role: 'parent', avatar: '👵', color: '#81C784' });
    await household.request('PATCH', '/household', { later_blocks_view_only: true });
    const tv = await openTv(household);
    await captureWhenVisible(tv, 'Mira', 'dashboard-with-parent');
    await pressKeys(tv, 'ArrowUp', 'ArrowUp', 'ArrowUp', 'Enter', 'ArrowDown', 'ArrowRight', 'ArrowRight');
    await captureTv(tv, 'dashboard-view-only');
    await pressKeys(tv, 'Enter');
    await captureWhenVisible(tv, 'Last 7 days', 'member-week-empty');
});

test('four children, one on a rest day', async ({ household, openTv }) => {
    const [, , juno] = await addChildren(household, [
        [4, 2],
        [15, 1],
        [3, 0],
        [6, 4],
    ]);
    await household.request('POST', '/excused-periods', {
        member_ids: [juno.member.id],
        first_date: '2027-01-12',
        last_date: '2027-01-13',
    });
    const tv = await openTv(household);
    await captureWhenVisible(tv, 'Rest day', 'dashboard-4-members');
    await pressKeys(tv, 'ArrowRight', 'ArrowRight', 'ArrowRight', ...Array(5).fill('ArrowUp'), 'Enter');
    await captureWhenVisible(tv, 'Last 7 days', 'member-week-long-name');
});

test('eight children', async ({ household, openTv }) => {
    await addChildren(household, [
        [4, 2],
        [5, 1],
        [3, 3],
        [6, 0],
        [1, 0],
        [2, 2],
        [0, 0],
        [4, 1],
    ]);
    const tv = await openTv(household);
    await captureWhenVisible(tv, 'Mira', 'dashboard-8-members');
    await pressKeys(tv, ...Array(6).fill('ArrowRight'));
    await captureTv(tv, 'dashboard-8-members-scrolled');
});

test('states without a dashboard', async ({ household, openTv }) => {
    const tv = await openTv(household);
    await captureWhenVisible(tv, 'Who lives here?', 'dashboard-0-members');
    await waitUntilCached(tv, 'Our family');

    await tv.network.disconnect();
    await tv.clock.setSystemTime('2029-01-01');
    await tv.reload();
    await captureWhenVisible(tv, 'Time to reconnect', 'offline-too-long');

    await household.request('POST', '/dev/subscription', { state: 'expired' });
    await tv.network.reconnect();
    await captureWhenVisible(tv, 'Your stars are safe', 'subscription-expired');

    const newTv = await openTv(household, { prepare: (page) => page.network.disconnect() });
    await captureWhenVisible(newTv, 'Can’t reach Starnest', 'unreachable');
    await newTv.route(`${API_URL}/**`, () => {});
    await newTv.reload();
    await captureWhenVisible(newTv, 'Getting today ready', 'loading');
});

test('crash recovery', async ({ household, openTv }) => {
    async function breakSnapshot(page) {
        // React reports the caught error on the console, which would fail the test.
        await page.addInitScript(() => (console.error = () => {}));
        await page.route(`${API_URL}/sync*`, async (route) => {
            const response = await route.fetch({ url: `${API_URL}/sync` });
            await route.fulfill({ response, json: { ...(await response.json()), routines: null } });
        });
    }
    await captureWhenVisible(await openTv(household, { prepare: breakSnapshot }), 'Back in a moment', 'crash');
});
