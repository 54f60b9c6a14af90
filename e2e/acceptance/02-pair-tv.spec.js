const { expect, test } = require('../support/fixtures');
const { submitPairingCode } = require('../support/household');
const { getTvColumn } = require('../support/tv');

test('entering the TV’s code on the phone opens the Dashboard', async ({ household, openPhone, openTv }) => {
    await household.addMember({ name: 'Mira' });
    const [phone, tv] = await Promise.all([openPhone(household), openTv()]);
    const code = await tv.getByLabel(/^Pairing code/).textContent();

    await phone.getByRole('tab', { name: 'Settings' }).click();
    await phone.getByRole('button', { name: 'Pair a TV' }).click();
    await submitPairingCode(phone, code);

    await expect(phone.getByRole('heading', { name: 'TV paired' })).toBeVisible();
    await expect(getTvColumn(tv, 'Mira')).toBeVisible();
});
