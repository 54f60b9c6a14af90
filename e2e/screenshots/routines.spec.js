const { API_URL } = require('../support/addresses');
const { createHousehold, setServerClock } = require('../support/api');
const { getButton } = require('../support/auth');
const { expect, test } = require('../support/fixtures');
const { addTask, chooseRecurrence, getMemberCard, giveStars } = require('../support/routines');
const { capturePhone } = require('../support/screenshots');
const { completeTasks, completeTasksOnDates } = require('../support/tv');

const NOW = '2027-01-12T07:42:00Z';
const LONG_TITLE = 'Put every single one of the building bricks back into the big blue box upstairs';
const MEMBERS = [
    ['Mira', '🦊', '#FF8A65'],
    ['Theo', '🐙', '#44C8CA'],
    ['Juno', '🦄', '#C9A8F0'],
    ['Sam', '🐻', '#64B5F6', 'parent'],
    ['Maximiliana Wolfeschlegelstein', '🐼', '#1A1A40'],
    ['さくら', '🐰', '#F48FB1'],
    ['ليلى', '🐱', '#FFD54F'],
    ['Александра', '🐸', '#81C784'],
].map(([name, avatar, color, role = 'child']) => ({ name, avatar, color, role }));

const createTasks = (...rows) => rows.map(([icon, title, stars]) => ({ icon, title, stars }));
const MORNING_TASKS = createTasks(
    ['🛏️', 'Make bed', 1],
    ['🥣', 'Eat breakfast', 2],
    ['🪥', 'Brush teeth', 2],
    ['🎒', 'Pack school bag', 3],
);
const BEDTIME = { title: 'Bedtime', block: 'evening', tasks: createTasks(['🛁', 'Bath', 1], ['📖', 'Story', 2]) };

async function addMembers(household, members) {
    const storedMembers = [];
    for (const member of members) storedMembers.push(await household.addMember(member));
    return storedMembers;
}

/** Four members and three weeks of history, in which Theo's streak ended yesterday. */
async function createFamily() {
    await setServerClock('2026-12-22T07:00:00Z');
    const household = await createHousehold({ setup_checklist_dismissed: true });
    const [mira, theo, juno] = await addMembers(household, MEMBERS.slice(0, 4));
    const routine = await household.addRoutine(mira, { days: 31, tasks: MORNING_TASKS });
    const theoRoutine = await household.addRoutine(theo, BEDTIME);
    const dates = ['2026-12-22', '2026-12-23', '2026-12-29', '2026-12-30', '2027-01-05', '2027-01-06', '2027-01-07'];
    await completeTasksOnDates(household, { member: mira, tasks: routine.tasks, dates: [...dates, '2027-01-08'] });
    await completeTasksOnDates(household, {
        member: theo,
        tasks: theoRoutine.tasks,
        dates: ['2027-01-09', '2027-01-10'],
    });
    await completeTasksOnDates(household, { member: mira, tasks: routine.tasks, dates: ['2027-01-11'] });
    await setServerClock(NOW);
    await household.request('POST', '/dev/subscription', { state: 'active' });
    await household.addRoutine(mira, BEDTIME);
    await household.addRoutine(theo, { title: 'Weekend jobs', days: 96, active: false });
    await household.addRoutine(juno, { title: 'Feed the cat', recurrence: 'biweekly', anchor_date: '2027-01-11' });
    await completeTasks(household, { member: mira, tasks: routine.tasks.slice(0, 2), completedAt: NOW });
    for (const period of [
        { first_date: '2026-12-24', last_date: '2026-12-28', note: 'Christmas' },
        { first_date: '2027-01-15', last_date: '2027-01-17', repeats_biweekly: true, note: 'At Dad’s' },
    ]) {
        await household.request('POST', '/excused-periods', { member_ids: [mira.id, juno.id], ...period });
    }
    await household.request('POST', '/rewards', { title: 'Ice cream', icon: '🍦', cost: 20 });
    const goal = await household.request('POST', '/rewards', { title: 'A sleepover', icon: '⛺', cost: 100 });
    await household.request('PUT', `/members/${mira.id}/goal`, { reward_id: goal.id });
    await household.request('POST', '/redeem', { member_id: mira.id, amount: 20, note: 'Ice cream' });
    await household.pairTv();
    return { household, mira, routine };
}

async function captureWithText(phone, text, name) {
    const element = phone.getByText(text).filter({ visible: true }).last();
    await expect(element).toBeVisible();
    await element.scrollIntoViewIfNeeded();
    await capturePhone(phone, name);
}

async function captureSheet(phone, opener, name) {
    await opener.click();
    await capturePhone(phone, name);
    await phone.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

test('Today and Member Detail with history', async ({ openPhone }) => {
    const phone = await openPhone((await createFamily()).household);
    await captureWithText(phone, 'streak ended', 'today-broken-streak');
    await getButton(phone, 'Missed').click();
    await expect(phone.getByText('streak ended')).toHaveCount(0);
    await capturePhone(phone, 'today');
    await captureSheet(phone, getButton(phone, 'Add days off'), 'days-off-sheet');

    await getMemberCard(phone, 'Mira').click();
    await captureWithText(phone, 'Last 30 days', 'member');
    await captureSheet(phone, getButton(phone, 'Redeem stars'), 'member-redeem');
    await captureSheet(phone, phone.getByRole('button', { name: 'A sleepover' }), 'member-goal');
    await captureSheet(phone, phone.getByRole('button', { name: 'Monday, 4 January' }), 'member-missed-day');
    await captureSheet(phone, getButton(phone, 'Give or take stars'), 'member-adjust');
    await captureWithText(phone, 'Story', 'member-tasks');
    await getButton(phone, 'Star history').click();
    await captureWithText(phone, '−20', 'ledger');

    await phone.goto('/days-off');
    await captureWithText(phone, 'Christmas', 'days-off');
    await phone.goto('/rewards');
    await captureWithText(phone, 'Goal for Mira', 'rewards');
    await captureSheet(phone, phone.getByRole('button', { name: 'A sleepover' }), 'reward-sheet');
    await phone.goto('/');
    await expect(getMemberCard(phone, 'Mira')).toBeVisible();
    await phone.network.disconnect();
    await getButton(phone, 'Mark morning done for Mira').click();
    await captureWithText(phone, 'Can’t reach Starnest', 'today-offline');
});

test('Routines and the editor', async ({ openPhone }) => {
    const { household, routine } = await createFamily();
    const phone = await openPhone(household, { path: '/routines' });
    await captureWithText(phone, '5 routines', 'routines');
    await phone.getByRole('button', { name: 'School morning for Mira' }).click();
    await captureWithText(phone, 'Edit routine', 'routine-editor');
    await captureSheet(phone, getButton(phone, 'Make bed, 1 star'), 'routine-task');
    await captureSheet(phone, getButton(phone, 'Copy to someone else'), 'routine-copy');

    await household.request('PUT', `/routines/${routine.id}`, { ...routine, title: 'Before school' });
    await captureSheet(phone, getButton(phone, 'Save'), 'routine-conflict');
    await setServerClock('2027-01-12T19:00:00Z');
    await addTask(phone, { title: LONG_TITLE });
    await captureWithText(phone, 'Delete routine', 'routine-editor-tasks');
    await captureSheet(phone, getButton(phone, 'Save'), 'routine-start-date');
    await chooseRecurrence(phone, 'Take turns');
    await captureWithText(phone, 'Next week', 'routine-take-turns');

    const blankEditor = await openPhone(household, { path: '/routine' });
    await getButton(blankEditor, 'Save').click();
    await captureWithText(blankEditor, 'Give the routine a name.', 'routine-editor-errors');
});

test('empty states', async ({ household, openPhone }) => {
    const phone = await openPhone(household);
    await captureWithText(phone, 'Who’s in your family?', 'today-no-members');
    const mira = await household.addMember();
    await captureWithText(phone, 'Nothing due today', 'today-checklist');
    for (const [path, text, name] of [
        ['/routines', 'No routines yet', 'routines-empty'],
        ['/new-routine', 'Start from scratch', 'templates'],
        [`/member/${mira.id}`, 'first day', 'member-new'],
        [`/star-history?id=${mira.id}`, 'No stars yet', 'ledger-empty'],
        ['/rewards', 'What are stars worth?', 'rewards-empty'],
        ['/days-off', 'No days off planned', 'days-off-empty'],
        ['/routine?id=deleted', 'That routine is gone', 'routine-missing'],
    ]) {
        await phone.goto(path);
        await captureWithText(phone, text, name);
    }
});

test('eight members with the longest names', async ({ household, openPhone }) => {
    const members = await addMembers(household, [...MEMBERS].reverse());
    const tasks = Array.from({ length: 30 }, () => ({ title: LONG_TITLE, icon: '🧱', stars: 5 }));
    for (const member of members) await household.addRoutine(member, { title: LONG_TITLE, tasks });
    await giveStars(household, members[3], 10_000);
    const phone = await openPhone(household);
    await captureWithText(phone, members[3].name, 'today-eight-members');
    await phone.goto('/routines');
    await captureWithText(phone, members[3].name, 'routines-long-names');
    await phone.goto(`/member/${members[3].id}`);
    await captureWithText(phone, members[3].name, 'member-long-name');
});

test('loading and error states', async ({ household, openPhone }) => {
    const mira = await household.addMember();
    const failRequest = (route) => route.abort();
    const holdRequest = () => undefined;
    for (const [path, requestPath, name] of [
        ['/', '/sync*', 'today'],
        ['/routines', '/sync*', 'routines'],
        [`/member/${mira.id}`, '/members/*/history', 'member'],
        [`/star-history?id=${mira.id}`, '/members/*/ledger*', 'ledger'],
    ]) {
        const openWithRoute = (handler) =>
            openPhone(household, { path, prepare: (page) => page.route(API_URL + requestPath, handler) });
        const [loadingPhone, failingPhone] = await Promise.all([
            openWithRoute(holdRequest),
            openWithRoute(failRequest),
        ]);
        await expect(loadingPhone.getByLabel('Loading').first()).toBeVisible();
        await capturePhone(loadingPhone, `${name}-loading`);
        await captureWithText(failingPhone, 'Try again', `${name}-error`);
        await Promise.all([loadingPhone.close(), failingPhone.close()]);
    }
});
