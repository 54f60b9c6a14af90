const { createHousehold, createParent, runJobs, setServerClock } = require('../support/api');
const { getButton } = require('../support/auth');
const { expect, test } = require('../support/fixtures');
const { enableLargeText } = require('../support/largeText');
const { giveStars } = require('../support/routines');
const { capturePhone } = require('../support/screenshots');

// Sheets are judged on the smallest phone. Screens also get a tall viewport, which shows what would scroll.
const SMALL_VIEWPORT = { width: 360, height: 740 };
const TALL_VIEWPORT = { width: 360, height: 1800 };

async function createFamily(now) {
    await setServerClock('2027-01-09T07:00:00Z');
    const household = await createHousehold({ name: 'The Parkers', clock_format: 12 });
    const member = await household.addMember({ name: 'Alexandra' });
    await household.addMember({ name: 'Theo', avatar: '🐙', color: '#44C8CA' });
    const routine = await household.addRoutine(member);
    await setServerClock(now);
    await giveStars(household, member, 124);
    await household.request('POST', '/rewards', { title: 'Ice cream', icon: '🍦', cost: 20 });
    await household.request('POST', '/events', {
        title: 'Swimming lesson',
        all_day: false,
        start: '2027-01-12T16:00:00',
        end: '2027-01-12T17:00:00',
    });
    await household.pairTv();
    await runJobs();
    return { household, member, routine };
}

async function captureScreen(phone, path, name) {
    await phone.goto(path);
    await expect(phone.getByRole('heading').first()).toBeVisible();
    await expect(phone.getByLabel('Loading')).toHaveCount(0);
    await capturePhone(phone, `large-text/${name}`, [TALL_VIEWPORT]);
}

async function captureSheet(phone, openerName, name) {
    await phone.getByRole('button', { name: openerName }).first().click();
    await capturePhone(phone, `large-text/${name}`, [SMALL_VIEWPORT]);
    await getButton(phone, 'Close').last().click();
}

test('first-run screens at 200% text', async ({ openPhone }) => {
    const options = { prepare: enableLargeText };
    await captureScreen(await openPhone(undefined, options), '/', 'sign-in');
    await captureScreen(await openPhone(await createParent(), options), '/', 'create-household');
    const phone = await openPhone(await createHousehold({ subscription: 'none' }), options);
    await captureScreen(phone, '/', 'add-members');
    await captureScreen(phone, '/paywall', 'paywall');
});

test('household screens and sheets at 200% text', async ({ now, openPhone }) => {
    const { household, member, routine } = await createFamily(now);
    await household.request('POST', '/dev/subscription', { state: 'grace' });
    const phone = await openPhone(household, { prepare: enableLargeText });
    const screens = [
        ['/', 'today', { forecast: 'Weather', 'days-off': 'Add days off' }],
        ['/routines', 'routines'],
        ['/calendar', 'calendar', { event: 'Swimming lesson' }],
        ['/photos', 'photos'],
        ['/settings', 'settings', { duration: 'Start photos after', 'sign-out': 'Sign out' }],
        [`/member/${member.id}`, 'member', { redeem: 'Redeem stars', day: 'Monday, 11 January' }],
        [`/routine?id=${routine.id}`, 'routine-editor', { task: 'Brush teeth, 2 stars' }],
        [`/members/edit?id=${member.id}`, 'member-editor'],
        ['/new-routine', 'templates'],
        ['/event', 'event-editor'],
        ['/rewards', 'rewards'],
        ['/pair-tv', 'pair-tv'],
        ['/parents', 'parents'],
        ['/subscription', 'subscription'],
    ];
    for (const [path, name, openerBySheet = {}] of screens) {
        await captureScreen(phone, path, name);
        for (const [sheetName, openerName] of Object.entries(openerBySheet)) {
            await captureSheet(phone, openerName, `${sheetName}-sheet`);
        }
    }
});
