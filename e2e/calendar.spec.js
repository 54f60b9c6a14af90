const { getButton } = require('./support/auth');
const { allowGoogleAccess, connectGoogle, SCHOOL_FEED_URL, syncWithGoogleFailure } = require('./support/calendar');
const { expect, test } = require('./support/fixtures');

test('one repeat of a new series is changed and another deleted', async ({ household, openPhone }) => {
    const page = await openPhone(household, { path: '/calendar' });
    const repeats = page.getByRole('button', { name: /^Piano ·/ });
    await getButton(page, 'New event').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Piano');
    await page.getByRole('button', { name: /^Repeat/ }).click();
    await page.getByRole('radio', { name: 'Weekly' }).click();
    await getButton(page, 'Save').click();
    await expect(repeats).toHaveCount(3);

    await repeats.nth(1).click();
    await getButton(page, 'Edit only this one').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Recital');
    await getButton(page, 'Save').click();
    await repeats.first().click();
    await getButton(page, 'Delete only this one').click();
    await getButton(page, 'Delete').click();

    await expect(repeats).toHaveCount(1);
    await expect(page.getByRole('button', { name: 'Recital · 8:00 – 9:00' })).toBeVisible();
});

test('a calendar link adds its events to the agenda', async ({ household, openPhone }) => {
    const page = await openPhone(household, { path: '/calendar' });

    await page.getByRole('button', { name: 'Add a calendar link' }).click();
    await page.getByRole('textbox', { name: 'Link' }).fill(SCHOOL_FEED_URL);
    await page.getByRole('textbox', { name: 'Name' }).fill('School');
    await getButton(page, 'Add calendar').click();

    await expect(page.getByRole('button', { name: 'Library books due · All day · School' }).first()).toBeVisible();
});

test('Reconnect restores a refused Google grant', async ({ household, openPhone }) => {
    const page = await openPhone(household, { path: '/calendars' });
    const familyCalendar = page.getByRole('checkbox', { name: /^Family/ });
    await connectGoogle(page);
    await familyCalendar.click();
    await expect(familyCalendar).toContainText('Synced');
    await syncWithGoogleFailure(household, 'invalid_grant');

    await getButton(page, 'Reconnect').click();
    await allowGoogleAccess(page);

    await expect(page.getByText('Google Calendar is connected')).toBeVisible();
    await expect(familyCalendar).toContainText('Synced');
});
