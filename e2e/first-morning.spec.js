const { generateEmail, PASSWORD } = require('./support/api');
const { getButton } = require('./support/auth');
const { expect, test } = require('./support/fixtures');
const { getTvColumn, getTvTask } = require('./support/tv');

const MAX_TAP_COUNT = 25;

// Before noon in the browser's time zone and in the chosen city.
test.use({ now: '2027-01-12T09:00:00Z' });

/** Types as a user does: a field that lacks the focus costs a tap. */
async function typeInField(phone, name, text) {
    const field = phone.getByRole('textbox', { name, exact: true });
    if (!(await field.evaluate((element) => element === document.activeElement))) await field.click();
    await field.fill(text);
}

test('sign-up to template routines for two children on a paired TV takes at most 25 taps', async ({
    openPhone,
    openTv,
}) => {
    let tapCount = 0;
    async function countTaps(page) {
        await page.exposeFunction('recordTap', () => (tapCount += 1));
        await page.addInitScript(() => document.addEventListener('pointerdown', () => window.recordTap(), true));
    }
    const [phone, tv] = await Promise.all([openPhone(undefined, { prepare: countTaps }), openTv()]);

    await phone.getByRole('radio', { name: 'Create account' }).click();
    await typeInField(phone, 'Email', generateEmail());
    await typeInField(phone, 'Password', PASSWORD);
    await getButton(phone, 'Create account').click();

    await typeInField(phone, 'Household name', 'The Parkers');
    await phone.getByRole('button', { name: 'Town or city' }).click();
    await typeInField(phone, 'Search for a town or city', 'Leeds');
    await phone.getByRole('dialog').getByRole('button', { name: 'Leeds' }).first().click();
    await getButton(phone, 'Create household').click();

    for (const name of ['Mira', 'Theo']) {
        await getButton(phone, 'Add a child').click();
        await typeInField(phone, 'Name', name);
        await getButton(phone, 'Save').click();
        await expect(phone.getByRole('button', { name }).first()).toBeVisible();
    }
    await getButton(phone, 'Continue').click();
    await getButton(phone, 'Start trial').click();

    await getButton(phone, 'Add routines').click();
    await getButton(phone, 'Add School morning').click();
    await expect(getButton(phone, 'School morning added')).toBeVisible();
    await getButton(phone, 'Done').click();

    await getButton(phone, 'Pair the TV').click();
    await typeInField(phone, 'Code on the TV', await tv.getByTestId('pairing-code').textContent());
    await getButton(phone, 'Pair TV').click();

    await expect(getTvTask(getTvColumn(tv, 'Mira'), 'Make bed')).toBeVisible();
    await expect(getTvTask(getTvColumn(tv, 'Theo'), 'Make bed')).toBeVisible();
    test.info().annotations.push({ type: 'tap count', description: String(tapCount) });
    expect(tapCount).toBeGreaterThan(0);
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
