const { getButton } = require('../support/auth');
const { expect, test } = require('../support/fixtures');
const { addTask } = require('../support/routines');
const { getTvColumn, getTvTask } = require('../support/tv');

test('a morning routine added on the phone appears on the TV within 5 s', async ({ household, openPhone, openTv }) => {
    await household.addMember();
    const [phone, tv] = await Promise.all([openPhone(household, { path: '/routines' }), openTv(household)]);
    await expect(getTvColumn(tv, 'Mira')).toBeVisible();

    await getButton(phone, 'New routine').click();
    await getButton(phone, 'Start from scratch').click();
    await phone.getByRole('textbox', { name: 'Name' }).fill('Morning');
    await addTask(phone, { title: 'Brush teeth', stars: 2 });
    await getButton(phone, 'Save').click();

    await expect(getTvTask(tv, 'Brush teeth')).toBeVisible({ timeout: 5000 });
    await expect(getButton(phone, 'Morning for Mira, Morning · 1 task · 2 stars, Every day')).toBeVisible();
});
