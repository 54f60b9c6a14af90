const { callApi, createHousehold } = require('./support/api');
const { getButton, signIn } = require('./support/auth');
const { expect, test } = require('./support/fixtures');

const DRAG_STEP_COUNT = 12;
const DRAG_TIMEOUT_MS = 3000;

async function getMemberFields(household, fieldName) {
    return (await household.getSnapshot()).members.map((member) => member[fieldName]);
}

test('dragging a member’s handle stores the new order', async ({ household, openPhone }) => {
    for (const name of ['Mira', 'Theo', 'Juno']) await household.addMember({ name });
    const phone = await openPhone(household, { path: '/members' });
    const getLastHandleBox = () => phone.getByLabel('Reorder Juno').boundingBox();
    const target = await getLastHandleBox();

    // The list ignores a drag until it has measured its rows.
    await expect(async () => {
        await phone.getByLabel('Reorder Mira').hover();
        await phone.mouse.down();
        await phone.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: DRAG_STEP_COUNT });
        await expect
            .poll(async () => (await getLastHandleBox()).y, { timeout: DRAG_TIMEOUT_MS })
            .toBeLessThan(target.y)
            .finally(() => phone.mouse.up());
    }).toPass();

    await expect.poll(() => getMemberFields(household, 'name')).toEqual(['Theo', 'Juno', 'Mira']);
});

test('a color from the wheel is stored', async ({ household, openPhone }) => {
    const mira = await household.addMember();
    const phone = await openPhone(household, { path: `/members/edit?id=${mira.id}` });

    await phone.getByRole('radio', { name: 'Another colour' }).click();
    // The wheel's hue is cyan to the left of its center.
    await phone.getByTestId('color-wheel').click({ position: { x: 80, y: 140 } });
    await getButton(phone, 'Done').click();
    await getButton(phone, 'Save').click();

    await expect.poll(() => getMemberFields(household, 'color')).toEqual([expect.stringMatching(/^#..F.F.$/i)]);
});

test('a pairing link opened while signed out pairs the TV after sign-in', async ({ household, openPhone }) => {
    const device = await callApi('POST', '/tv/devices');
    const phone = await openPhone(undefined, { path: `/pair-tv?code=${device.pairing_code}` });

    await signIn(phone, household);
    await getButton(phone, 'Pair TV').click();
    await getButton(phone, 'Done').click();

    await expect(phone.getByRole('button', { name: /Living room TV.*Online/ })).toBeVisible();
});

test('without a subscription, Settings and Members open from the Paywall and lead back to it', async ({
    openPhone,
}) => {
    const phone = await openPhone(await createHousehold({ subscription: 'expired' }));

    await getButton(phone, 'Settings').click();
    await phone.getByRole('button', { name: /^Members/ }).click();
    await getButton(phone, 'Back').click();
    await getButton(phone, 'Close settings').click();

    await expect(getButton(phone, 'Restore purchase')).toBeVisible();
});
