const { expect, test } = require('../support/fixtures');
const { getTvTask, pressOkOnTask } = require('../support/tv');

test('a task completed offline reaches the phone exactly once', async ({ household, openPhone, openTv }) => {
    const member = await household.addMember();
    await household.addRoutine(member);
    const [phone, tv] = await Promise.all([openPhone(household), openTv(household)]);
    await expect(getTvTask(tv, 'Brush teeth')).toBeVisible();

    await tv.network.disconnect();
    await pressOkOnTask(tv, 'Brush teeth');

    await expect(getTvTask(tv, 'Brush teeth')).toBeChecked();
    await expect(tv.getByRole('status')).toContainText('Offline');
    await expect(tv.getByRole('status')).toContainText('1 tick waiting');
    await expect(phone.getByRole('button', { name: /^Mira, .*, 0 stars/ })).toBeVisible();

    await tv.network.reconnect();

    await expect(tv.getByText('Offline')).toBeHidden();
    await expect(phone.getByRole('button', { name: /^Mira, .*, 2 stars/ })).toBeVisible();
    expect(await household.request('GET', `/members/${member.id}/ledger`)).toMatchObject([{ delta: 2 }]);
});
