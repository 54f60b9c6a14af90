// Captures one family on the TV and the phone, for the two halves of docs/overview.jpg.

const { runJobs, setServerClock } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const { capturePhone, captureTv } = require('../support/screenshots');
const { completeTasks, completeTasksOnDates, getTvTask } = require('../support/tv');

const NOW = '2027-01-12T07:42:00Z';
const PAST_DATES = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];
const MAKE_BED = { title: 'Make bed', icon: '🛏️', stars: 1 };
const GET_DRESSED = { title: 'Get dressed', icon: '👕', stars: 1 };
const EAT_BREAKFAST = { title: 'Eat breakfast', icon: '🥣', stars: 1 };
const BRUSH_TEETH = { title: 'Brush teeth', icon: '🪥', stars: 2 };
const CHILDREN = [
    {
        fields: { name: 'Mira', color: '#FF8A65', avatar: '🦊' },
        tasks: [MAKE_BED, EAT_BREAKFAST, BRUSH_TEETH, { title: 'Pack bag', icon: '🎒', stars: 3 }],
        doneCount: 2,
        streak: 6,
        goal: { title: 'Movie night', icon: '🎬', cost: 60 },
    },
    {
        fields: { name: 'Theo', color: '#44C8CA', avatar: '🐙' },
        tasks: [GET_DRESSED, EAT_BREAKFAST, BRUSH_TEETH, { title: 'Feed the dog', icon: '🐶', stars: 3 }],
        doneCount: 1,
        streak: 2,
        goal: { title: 'Ice cream', icon: '🍦', cost: 25 },
    },
    {
        fields: { name: 'Juno', color: '#C9A8F0', avatar: '🦄' },
        tasks: [GET_DRESSED, BRUSH_TEETH, { title: 'Shoes on', icon: '👟', stars: 1 }],
        doneCount: 3,
        streak: 5,
        goal: { title: 'Trip to the zoo', icon: '🦒', cost: 60 },
    },
];
const EVENTS = [
    { childIndex: 0, title: 'School run', start: '2027-01-12T08:15', end: '2027-01-12T08:45' },
    { childIndex: 2, title: 'Dentist', start: '2027-01-12T09:30', end: '2027-01-12T10:00' },
    { childIndex: 1, title: 'Swimming lesson', start: '2027-01-12T16:30', end: '2027-01-12T17:15' },
    { childIndex: 0, title: 'Piano', start: '2027-01-13T17:00', end: '2027-01-13T17:45' },
    { childIndex: 1, title: 'Football', start: '2027-01-14T15:30', end: '2027-01-14T16:30' },
    { childIndex: 0, title: 'Parents’ evening', start: '2027-01-14T18:00', end: '2027-01-14T19:00' },
    { childIndex: 2, title: 'Birthday party', start: '2027-01-15T16:00', end: '2027-01-15T18:00' },
];

test.use({ now: `${PAST_DATES[0]}T07:00:00Z` });

async function addChild(household, child) {
    const member = await household.addMember(child.fields);
    const { tasks } = await household.addRoutine(member, { tasks: child.tasks });
    const reward = await household.request('POST', '/rewards', child.goal);
    await household.request('PUT', `/members/${member.id}/goal`, { reward_id: reward.id });
    return { ...child, member, tasks };
}

test('a school morning', async ({ household, openPhone, openTv }) => {
    const children = [];
    for (const child of CHILDREN) children.push(await addChild(household, child));
    for (const date of PAST_DATES) {
        for (const child of children.filter(({ streak }) => PAST_DATES.slice(-streak).includes(date))) {
            await completeTasksOnDates(household, { ...child, dates: [date] });
        }
    }
    await setServerClock(NOW);
    for (const { member, tasks, doneCount } of children) {
        await completeTasks(household, { member, tasks: tasks.slice(0, doneCount), completedAt: NOW });
    }
    for (const { childIndex, ...event } of EVENTS) {
        await household.request('POST', '/events', {
            ...event,
            all_day: false,
            member_id: children[childIndex].member.id,
        });
    }
    await household.request('PATCH', '/household', { setup_checklist_dismissed: true });
    await runJobs();

    const tv = await openTv(household);
    await expect(getTvTask(tv, 'Brush teeth').first()).toBeFocused();
    await captureTv(tv, 'overview');

    const phone = await openPhone(household);
    await expect(phone.getByText('Swimming lesson')).toBeVisible();
    await capturePhone(phone, 'overview');
});
