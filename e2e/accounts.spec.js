const { generateEmail, PASSWORD } = require('./support/api');
const { getButton, getLastEmail, openEmailedLink, requestEmail, signIn, signUp } = require('./support/auth');
const { expect, test } = require('./support/fixtures');

const PUSH_TIMEOUT_MS = 5000;

test('an emailed link creates the account through the landing page', async ({ openPhone }) => {
    const email = generateEmail();
    const phone = await openPhone();

    await requestEmail(phone, email, 'Email me a sign-in link');
    await openEmailedLink(phone, email);

    await expect(phone).toHaveURL(/create-household/);
});

test('a forgotten password is replaced with the typed code', async ({ household, openPhone }) => {
    const credentials = { email: household.email, password: `new ${PASSWORD}` };
    const phone = await openPhone();

    await requestEmail(phone, household.email, 'Forgot?');
    await phone.getByRole('textbox', { name: 'Code' }).fill((await getLastEmail(household.email)).code);
    await getButton(phone, 'Continue').click();
    await phone.getByRole('textbox', { name: 'New password' }).fill(credentials.password);
    await getButton(phone, 'Save password').click();
    await getButton(phone, 'These are all ours').click();
    await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();

    const otherPhone = await openPhone();
    await signIn(otherPhone, credentials);
    await expect(otherPhone.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a co-parent joins by email and sees a change live', async ({ household, openPhone }) => {
    const email = generateEmail();
    const ownerPhone = await openPhone(household, { path: '/parents' });
    await getButton(ownerPhone, 'Invite by email').click();
    await ownerPhone.getByRole('textbox', { name: 'Their email' }).fill(email);
    await getButton(ownerPhone, 'Send invitation').click();
    await expect(ownerPhone.getByText('Invitation sent')).toBeVisible();

    const coParentPhone = await openPhone();
    await openEmailedLink(coParentPhone, email);
    await signUp(coParentPhone, { email, password: PASSWORD });
    await getButton(coParentPhone, 'Join household').click();
    await expect(coParentPhone.getByRole('heading', { name: 'Today' })).toBeVisible();
    await household.addMember({ name: 'Mira' });

    await expect(coParentPhone.getByText('Mira', { exact: true })).toBeVisible({ timeout: PUSH_TIMEOUT_MS });
    await expect(ownerPhone.getByText('Co-parent', { exact: true })).toBeVisible();
});

test('Download my data saves an archive', async ({ household, openPhone }) => {
    const phone = await openPhone(household, { path: '/settings' });

    const [download] = await Promise.all([
        phone.waitForEvent('download'),
        getButton(phone, 'Download my data').click(),
    ]);

    const archive = Buffer.concat(await (await download.createReadStream()).toArray());
    expect(download.suggestedFilename()).toBe('starnest-data.zip');
    expect(archive.includes('data.json')).toBe(true);
});

test('deleting the account returns a paired TV to Pairing and erases its cache', async ({
    household,
    openPhone,
    openTv,
}) => {
    await household.addMember({ name: 'Mira' });
    const tv = await openTv(household);
    const readTvStorage = () => tv.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(readTvStorage).toContain('Mira');
    const phone = await openPhone(household, { path: '/settings' });

    await getButton(phone, 'Delete account').click();
    await getButton(phone, 'Delete account and household').click();
    await getButton(phone, 'Delete for good').click();

    await expect(tv.getByText('Open Starnest on your phone')).toBeVisible({ timeout: PUSH_TIMEOUT_MS });
    await expect.poll(readTvStorage).not.toContain('Mira');
    await expect(phone).toHaveURL(/sign-in/);
});
