const { getButton } = require('../support/auth');
const { expect, test } = require('../support/fixtures');
const { getMemberCard, giveStars } = require('../support/routines');

test('redeeming 8 of 5 stars shows an error and keeps the balance', async ({ household, openPhone }) => {
    await giveStars(household, await household.addMember(), 5);
    const phone = await openPhone(household);
    await getMemberCard(phone, 'Mira').click();

    await getButton(phone, 'Redeem stars').click();
    await phone.getByRole('textbox', { name: 'Stars' }).fill('8');
    await getButton(phone, 'Redeem').click();

    await expect(phone.getByRole('alert')).toContainText('Not enough stars. Mira has 5 stars.');
    await expect(phone.getByLabel('Stars: 5')).toBeVisible();
    expect((await household.getSnapshot()).members[0].star_balance).toBe(5);
});
