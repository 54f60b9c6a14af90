const { expect, test } = require('../support/fixtures');
const { getTvTask, pressOkOnTask } = require('../support/tv');

test('OK completes a task for 2 stars, and OK again undoes it', async ({ household, openPhone, openTv }) => {
    await household.addRoutine(await household.addMember());
    const [phone, tv] = await Promise.all([openPhone(household), openTv(household)]);

    await pressOkOnTask(tv, 'Brush teeth');

    await expect(getTvTask(tv, 'Brush teeth')).toBeChecked();
    await expect(tv.getByLabel('2 stars today')).toBeVisible();
    await expect(tv.getByLabel('2 stars saved')).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Mira, .*, 2 stars/ })).toBeVisible();

    await pressOkOnTask(tv, 'Brush teeth');

    await expect(getTvTask(tv, 'Brush teeth')).not.toBeChecked();
    await expect(tv.getByLabel('0 stars today')).toBeVisible();
    await expect(tv.getByLabel('0 stars saved')).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Mira, .*, 0 stars/ })).toBeVisible();
});
