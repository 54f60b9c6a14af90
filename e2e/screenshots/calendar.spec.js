const { API_URL } = require('../support/addresses');
const { createHousehold, setServerClock } = require('../support/api');
const { getButton } = require('../support/auth');
const { connectGoogle, SCHOOL_FEED_URL, syncWithGoogleFailure } = require('../support/calendar');
const { expect, test } = require('../support/fixtures');
const { capturePhone, captureTv } = require('../support/screenshots');

const LONG_TITLES = [
    'Year 4 and Year 5 joint rehearsal for the spring concert in the main school hall',
    'ピアノの発表会のリハーサル',
    'موعد طبيب الأسنان',
    'Родительское собрание',
    'Swimming',
];

async function captureWhenVisible(page, text, name) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await capturePhone(page, name);
}

/** Scrolls in the smaller viewport, which is captured first. */
async function scrollToEnd(page) {
    await page.setViewportSize({ width: 360, height: 740 });
    await page.mouse.move(180, 370);
    await page.mouse.wheel(0, 3000);
}

async function addFamilyEvents(household) {
    const mira = await household.addMember();
    const theo = await household.addMember({ name: 'Theo', color: '#44C8CA', avatar: '🐙' });
    const juno = await household.addMember({ name: 'Juno', color: '#C9A8F0', avatar: '🦄' });
    for (const member of [mira, theo, juno]) await household.addRoutine(member);
    const events = [
        ['School run', mira, '12T08:15', '12T08:45', { repeat: 'weekly', repeat_days: 2 }],
        ['Swimming lesson', theo, '12T16:30', '12T17:15'],
        ['Dentist', juno, '13T09:30', '13T10:00'],
        ['Piano', mira, '13T17:00', '13T17:45'],
        ['Camping trip', null, '22T12:00', '25T08:00'],
        ['Grandma visits', null, '30T12:00', '30T18:00'],
    ];
    for (const [title, member, start, end, rule] of events) {
        const times = { start: `2027-01-${start}`, end: `2027-01-${end}` };
        await household.request('POST', '/events', { title, member_id: member?.id, ...times, ...rule });
    }
    await household.request('POST', '/calendars/feeds', { url: SCHOOL_FEED_URL, name: 'School', color: '#FFD54F' });
}

/** 30 events on four days, in a 12-hour household of `memberCount` members. */
async function createBusyHousehold(memberCount) {
    const household = await createHousehold({ clock_format: 12 });
    const members = [];
    for (let index = 0; index < memberCount; index += 1) {
        members.push(
            await household.addMember({ name: index === 0 ? 'Maximiliana Wolfeschlegelstein' : `Kid ${index}` }),
        );
        await household.addRoutine(members[index]);
    }
    for (let index = 0; index < 30; index += 1) {
        const hour = `2027-01-${12 + (index % 4)}T${10 + Math.floor(index / 4)}`;
        const fields = { title: LONG_TITLES[index % LONG_TITLES.length], member_id: members[index % memberCount].id };
        await household.request('POST', '/events', { ...fields, start: `${hour}:00`, end: `${hour}:45` });
    }
    return household;
}

test('agenda and editor', async ({ household, openPhone }) => {
    await addFamilyEvents(household);
    const page = await openPhone(household, { path: '/calendar' });
    await captureWhenVisible(page, 'All day · School', 'calendar');
    await page.getByRole('radio', { name: 'Sunday, 24 January' }).click();
    await captureWhenVisible(page, 'Grandma visits', 'calendar-later');
    await page.getByRole('button', { name: /^School run/ }).click();
    await captureWhenVisible(page, 'Edit only this one', 'event-details');
    await getButton(page, 'Edit all repeats').click();
    await captureWhenVisible(page, 'apply to every repeat', 'event-editor');
    await page.getByRole('switch', { name: 'Stop on a date' }).click();
    await scrollToEnd(page);
    await captureWhenVisible(page, 'Last date', 'event-editor-repeat');

    await page.goto('/');
    await page.getByText('Swimming lesson').waitFor();
    await scrollToEnd(page);
    await captureWhenVisible(page, 'Up next', 'today-up-next');
    await page.goto('/calendar');
    await page
        .getByRole('button', { name: /^Library books due/ })
        .first()
        .click();
    await captureWhenVisible(page, 'To change this event', 'event-details-imported');
    await getButton(page, 'Close').click();
    await page.network.disconnect();
    await page.getByRole('button', { name: /^Dentist/ }).click();
    await getButton(page, 'Delete event').click();
    await getButton(page, 'Delete').click();
    await captureWhenVisible(page, 'Can’t reach Starnest', 'calendar-offline');
});

test('empty, loading and failed', async ({ household, openPhone }) => {
    const page = await openPhone(household, { path: '/calendar' });
    await captureWhenVisible(page, 'Connect Google Calendar', 'calendar-empty');
    await getButton(page, 'Calendars').click();
    await captureWhenVisible(page, 'Bring your calendars', 'calendars-empty');
    await page.getByRole('button', { name: 'Add a calendar link' }).click();
    await page.getByRole('textbox', { name: 'Link' }).fill(`${API_URL}/health`);
    await page.getByRole('textbox', { name: 'Name' }).fill('School');
    await getButton(page, 'Add calendar').click();
    await captureWhenVisible(page, 'opens a web page', 'calendar-link-refused');

    const stallRequests = (preview) => preview.route(`${API_URL}/calendars`, () => undefined);
    const loadingPage = await openPhone(household, { path: '/calendars', prepare: stallRequests });
    await captureWhenVisible(loadingPage, 'Calendars', 'calendars-loading');
    const failRequests = (preview) => preview.route(`${API_URL}/calendars`, (route) => route.abort());
    const failedPage = await openPhone(household, { path: '/calendars', prepare: failRequests });
    await captureWhenVisible(failedPage, 'Try again', 'calendars-error');
});

test('Google', async ({ household, openPhone }) => {
    await addFamilyEvents(household);
    const page = await openPhone(household, { path: '/calendars' });
    await connectGoogle(page);
    await page.getByRole('checkbox', { name: /^Work/ }).click();
    await expect(page.getByRole('checkbox', { name: /^Work/ })).toContainText('Synced');
    await capturePhone(page, 'calendars');
    await getButton(page, 'Edit Work').click();
    await captureWhenVisible(page, 'Edit calendar', 'calendar-edit');

    await syncWithGoogleFailure(household, 'invalid_grant');
    await page.goto('/calendars');
    await captureWhenVisible(page, 'Reconnect', 'calendars-reconnect');
    await page.goto('/calendar');
    await captureWhenVisible(page, 'Reconnect', 'calendar-reconnect');
});

test('long and non-Latin titles', async ({ openPhone }) => {
    const page = await openPhone(await createBusyHousehold(8), { path: '/calendar' });
    await captureWhenVisible(page, 'Swimming', 'calendar-long-titles');
    await getButton(page, 'New event').click();
    await getButton(page, 'Save').click();
    await captureWhenVisible(page, 'Give the event a title.', 'event-editor-invalid');
});

test('TV panel', async ({ household, openTv }) => {
    await addFamilyEvents(household);
    const tv = await openTv(household);
    await expect(tv.getByText('Swimming lesson')).toBeVisible();
    await captureTv(tv, 'agenda');

    const emptyHousehold = await createHousehold();
    await emptyHousehold.addRoutine(await emptyHousehold.addMember());
    const emptyTv = await openTv(emptyHousehold);
    await expect(emptyTv.getByText('Nothing planned today')).toBeVisible();
    await captureTv(emptyTv, 'agenda-empty');

    await setServerClock('2027-01-12T15:10:00Z');
    const busyTv = await openTv(await createBusyHousehold(4));
    await expect(busyTv.getByText('4 earlier')).toBeVisible();
    await captureTv(busyTv, 'agenda-30-events');
});
