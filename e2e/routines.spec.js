const { setServerClock } = require('./support/api');
const { getButton } = require('./support/auth');
const { expect, test } = require('./support/fixtures');
const { addTask, chooseDate, chooseRecurrence, getMemberCard, giveStars } = require('./support/routines');
const { completeTasksOnDates, getTvColumn, getTvTask } = require('./support/tv');

const THEO = { name: 'Theo', avatar: '🐙', color: '#44C8CA' };

test('"Take turns" moves a routine between two columns each week', async ({ household, openPhone, openTv }) => {
    const routine = await household.addRoutine(await household.addMember());
    await household.addMember(THEO);
    const [phone, tv] = await Promise.all([
        openPhone(household, { path: `/routine?id=${routine.id}` }),
        openTv(household),
    ]);

    await chooseRecurrence(phone, 'Take turns');
    await phone.getByRole('radiogroup', { name: 'Takes turns with' }).getByRole('radio', { name: 'Theo' }).click();
    await getButton(phone, 'Save').click();

    await expect(getMemberCard(phone, 'Theo')).toContainText('Nothing due today');
    await expect(getMemberCard(phone, 'Mira')).toContainText('0 of 1 done today');

    await setServerClock('2027-01-18T07:42:00Z');

    await expect(getTvTask(getTvColumn(tv, 'Theo'), 'Brush teeth')).toBeVisible();
    await expect(getTvTask(getTvColumn(tv, 'Mira'), 'Brush teeth')).toHaveCount(0);
});

test('a one-time routine is due on its date only', async ({ household, openPhone }) => {
    await household.addMember();
    const phone = await openPhone(household, { path: '/routine' });
    await phone.getByRole('textbox', { name: 'Name' }).fill('Trip');
    await addTask(phone, { title: 'Pack a bag' });

    await chooseRecurrence(phone, 'Just once');
    await chooseDate(phone, 'Date', '2027-01-13');
    await getButton(phone, 'Save').click();

    await expect(getMemberCard(phone, 'Mira')).toContainText('Nothing due today');
    await setServerClock('2027-01-13T07:42:00Z');
    await expect(getMemberCard(phone, 'Mira')).toContainText('0 of 1 done today');
    await setServerClock('2027-01-20T07:42:00Z');
    await expect(getMemberCard(phone, 'Mira')).toContainText('Nothing due today');
});

test('days off that repeat return after two weeks', async ({ household, openPhone }) => {
    await household.addRoutine(await household.addMember());
    const phone = await openPhone(household);

    await getButton(phone, 'Add days off').click();
    await chooseDate(phone, 'Last day', '2027-01-14');
    await phone.getByRole('switch', { name: 'Repeat every other week' }).click();
    await getButton(phone, 'Save').click();

    await expect(getMemberCard(phone, 'Mira')).toContainText('Rest day');
    await setServerClock('2027-01-19T07:42:00Z');
    await expect(getMemberCard(phone, 'Mira')).toContainText('0 of 1 done today');
    await setServerClock('2027-01-28T07:42:00Z');
    await expect(getMemberCard(phone, 'Mira')).toContainText('Rest day');
});

test('a dragged task is saved in its new position over another parent’s edit', async ({ household, openPhone }) => {
    const tasks = ['Make bed', 'Brush teeth'].map((title) => ({ title, icon: '⭐', stars: 1 }));
    const routine = await household.addRoutine(await household.addMember(), { tasks });
    const phone = await openPhone(household, { path: `/routine?id=${routine.id}` });
    const getHandle = (title) => phone.getByLabel(`Reorder ${title}`);
    await getHandle('Brush teeth').scrollIntoViewIfNeeded();
    await household.request('PUT', `/routines/${routine.id}`, { ...routine, title: 'Their title' });

    const target = await getHandle('Brush teeth').boundingBox();
    await getHandle('Make bed').hover();
    await phone.mouse.down();
    await expect(async () => {
        await phone.mouse.move(target.x + target.width / 2, target.y, { steps: 5 });
        await phone.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 5 });
        expect((await getHandle('Brush teeth').boundingBox()).y).toBeLessThan(target.y - target.height / 2);
    }).toPass({ timeout: 10_000 });
    await phone.mouse.up();
    await getButton(phone, 'Save').click();
    await expect(phone.getByText('Their title')).toBeVisible();
    await getButton(phone, 'Save my version').click();

    await expect(getMemberCard(phone, 'Mira')).toBeVisible();
    expect((await household.getSnapshot()).routines).toMatchObject([
        { title: 'School morning', tasks: [{ id: routine.tasks[1].id }, { id: routine.tasks[0].id }] },
    ]);
});

test('a reward becomes a goal on the TV and is redeemed', async ({ household, openPhone, openTv }) => {
    const mira = await household.addMember();
    await household.addRoutine(mira);
    await giveStars(household, mira, 24);
    const [phone, tv] = await Promise.all([openPhone(household, { path: `/member/${mira.id}` }), openTv(household)]);

    await phone.getByRole('button', { name: 'Choose a goal' }).click();
    await getButton(phone, 'Add Ice cream').click();
    await expect(getButton(phone, 'Add Ice cream')).toHaveCount(0);
    await getButton(phone, 'Back').click();
    await phone.getByRole('button', { name: 'Choose a goal' }).click();
    await phone.getByRole('radio', { name: 'Ice cream' }).click();

    await expect(getTvColumn(tv, 'Mira').getByText('Ice cream').first()).toBeVisible();

    await getButton(phone, 'Redeem stars').click();
    await getButton(phone, 'Redeem').click();

    await expect(phone.getByLabel('Stars: 4')).toBeVisible();
    await getButton(phone, 'Star history').click();
    await expect(phone.getByText('−20')).toBeVisible();
});

test('each day of the history is a full touch target on the narrowest phone', async ({ household, openPhone }) => {
    const member = await household.addMember();
    await setServerClock('2027-01-13T07:42:00Z');
    const phone = await openPhone(household, { path: `/member/${member.id}`, viewport: { width: 360, height: 740 } });

    const { width, height } = await phone.getByRole('button', { name: 'Tuesday, 12 January' }).boundingBox();

    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('"Did them" restores the streak that yesterday ended', async ({ household, openPhone }) => {
    const member = await household.addMember();
    const { tasks } = await household.addRoutine(member);
    await completeTasksOnDates(household, { member, tasks, dates: ['2027-01-12', '2027-01-13'] });
    await setServerClock('2027-01-15T07:42:00Z');
    const phone = await openPhone(household);
    await expect(phone.getByText('Mira’s 2-day streak ended')).toBeVisible();

    await getButton(phone, 'Did them').click();

    await expect(getMemberCard(phone, 'Mira')).toHaveAccessibleName(/6 stars, 3-day streak/);
    await expect(phone.getByText('streak ended')).toHaveCount(0);
});
