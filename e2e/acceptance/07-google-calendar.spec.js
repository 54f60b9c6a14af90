const { callApi, generateEmail } = require('../support/api');
const { getButton } = require('../support/auth');
const { connectGoogle } = require('../support/calendar');
const { expect, test } = require('../support/fixtures');

test('an event of a picked Google calendar shows on phone and TV', async ({ household, openPhone, openTv }) => {
    const email = generateEmail();
    const event = {
        id: 'play',
        summary: 'School play',
        start: { dateTime: '2027-01-12T17:00:00Z' },
        end: { dateTime: '2027-01-12T18:00:00Z' },
    };
    const calendars = [{ id: email, summary: 'Family', primary: true, events: [event] }];
    await callApi('POST', '/dev/google/accounts', { body: { email, calendars } });
    await household.addMember();
    const [phone, tv] = await Promise.all([openPhone(household, { path: '/calendar' }), openTv(household)]);

    await connectGoogle(phone, email);
    await phone.getByRole('checkbox', { name: 'Family' }).click();

    await expect(tv.getByTestId('agenda-panel').getByLabel('School play · 17:00')).toBeVisible();
    await getButton(phone, 'Back').click();
    await phone.getByRole('tab', { name: 'Calendar' }).click();
    await expect(phone.getByRole('button', { name: /^School play · 17:00.*Family/ })).toBeVisible();
});
