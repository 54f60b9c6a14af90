const { getButton, signUp } = require('../support/auth');
const { expect, test } = require('../support/fixtures');
const { addChild, fillHouseholdForm } = require('../support/household');

test('after sign-up, a new child appears on Today with 0 stars and a streak of 0', async ({ openPhone }) => {
    const phone = await openPhone();

    await signUp(phone);
    await fillHouseholdForm(phone);
    await getButton(phone, 'Create household').click();
    await addChild(phone, 'Mira');
    await getButton(phone, 'Continue').click();
    await getButton(phone, 'Start trial').click();

    await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Mira, .*, 0 stars, 0-day streak/ })).toBeVisible();
});
