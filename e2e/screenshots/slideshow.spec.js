const { createHousehold } = require('../support/api');
const { test } = require('../support/fixtures');
const { addPhotos, getDemoFiles, renderImageFile, skipIdleTimeout, WITH_FAKE_TIMERS } = require('../support/photos');
const { captureTv } = require('../support/screenshots');

const AVATARS = ['🦊', '🐙', '🦄', '🐼', '🐸', '🦁', '🐧', '🐰'];
const MEMBER_COLORS = ['#FF8A65', '#44C8CA', '#C9A8F0', '#64B5F6'];
const TASK_ICONS = ['🎒', '🪥', '🥣', '👕'];
const LONG_TITLE = 'Родительское собрание и школьный концерт в большом актовом зале 学校の発表会';
const FADE_DURATION_MS = 2000;

async function createFamily({ childCount = 2, eventTitle = 'School run', ...settings } = {}) {
    const household = await createHousehold({ slide_seconds: 60, ...settings });
    for (const [index, avatar] of AVATARS.slice(0, childCount).entries()) {
        const color = MEMBER_COLORS[index % MEMBER_COLORS.length];
        const member = await household.addMember({ name: `Child ${index}`, avatar, color });
        const icons = ['🛏️', TASK_ICONS[index % TASK_ICONS.length]];
        const { tasks } = await household.addRoutine(member, {
            tasks: icons.map((icon) => ({ title: 'Task', icon, stars: 1 })),
        });
        await household.request('POST', '/completions', {
            task_id: tasks[0].id,
            member_id: member.id,
            local_date: '2027-01-12',
        });
    }
    await household.request('POST', '/events', {
        title: eventTitle,
        all_day: false,
        start: '2027-01-12T08:15',
        end: '2027-01-12T08:45',
    });
    return household;
}

async function captureIdleTv(openTv, household, name) {
    const tv = await openTv(household, WITH_FAKE_TIMERS);
    await skipIdleTimeout(tv);
    await tv.waitForTimeout(2 * FADE_DURATION_MS);
    await captureTv(tv, `slideshow-${name}`);
}

test('landscape', async ({ openTv }) => {
    const household = await createFamily();
    await addPhotos(household, [getDemoFiles()[0]]);
    await captureIdleTv(openTv, household, 'landscape');
});

test('portrait', async ({ openTv }) => {
    const household = await createFamily({ childCount: 4 });
    await addPhotos(household, [getDemoFiles()[3]]);
    await captureIdleTv(openTv, household, 'portrait');
});

test('pair of portraits', async ({ openTv }) => {
    const household = await createFamily({ childCount: 1 });
    await addPhotos(
        household,
        Array.from({ length: 10 }, (_, index) => getDemoFiles()[[3, 6, 8, 11][index % 4]]),
    );
    await captureIdleTv(openTv, household, 'pair');
});

test('white photo with eight children and the longest text', async ({ browser, openTv }) => {
    const household = await createFamily({ childCount: 8, eventTitle: LONG_TITLE, clock_format: 12 });
    await addPhotos(household, [await renderImageFile(browser, { width: 1920, height: 1080, background: 'white' })]);
    await captureIdleTv(openTv, household, 'white');
});

test('no photos', async ({ openTv }) => captureIdleTv(openTv, await createFamily(), 'no-photos'));

test('no photos with eight children', async ({ openTv }) =>
    captureIdleTv(
        openTv,
        await createFamily({ childCount: 8, eventTitle: LONG_TITLE, clock_format: 12 }),
        'no-photos-full',
    ));

test('night hours', async ({ openTv }) =>
    captureIdleTv(openTv, await createFamily({ night_hours_enabled: true, night_ends_at: '09:00' }), 'night'));
