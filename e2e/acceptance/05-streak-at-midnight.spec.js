const { setServerClock } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const { completeTasksOnDates, getTvTask, pressOkOnTask } = require('../support/tv');

test.use({ now: '2027-01-09T07:00:00Z' });

test('a complete day takes a streak of 3 to 4, and a missed day resets it', async ({
    household,
    openPhone,
    openTv,
}) => {
    const member = await household.addMember();
    const { tasks } = await household.addRoutine(member);
    await completeTasksOnDates(household, { member, tasks, dates: ['2027-01-09', '2027-01-10', '2027-01-11'] });
    await setServerClock('2027-01-12T07:42:00Z');
    const [phone, tv] = await Promise.all([openPhone(household), openTv(household)]);
    await pressOkOnTask(tv, 'Brush teeth');
    await expect(phone.getByRole('button', { name: /^Mira, .*, 8 stars/ })).toBeVisible();
    await expect(tv.getByLabel('3-day streak')).toBeVisible();

    await setServerClock('2027-01-13T00:00:01Z');

    await expect(tv.getByLabel('4-day streak')).toBeVisible();
    await expect(tv.getByText('New best streak, Mira!')).toBeVisible();
    await expect(getTvTask(tv, 'Brush teeth')).not.toBeChecked();
    await expect(phone.getByRole('button', { name: /^Mira, .*, 4-day streak/ })).toBeVisible();

    await setServerClock('2027-01-14T00:00:01Z');

    await expect(tv.getByLabel('0-day streak')).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Mira, .*, 0-day streak/ })).toBeVisible();
});
