import { screen } from '@testing-library/react-native';

import { buildHousehold, buildSnapshot } from '../../test/factories';
import { renderPhone } from '../../test/renderPhone';
import { pressControl } from '../../test/userActions';

async function renderSettings(settings) {
    const snapshot = buildSnapshot({ household: buildHousehold(settings) });
    const { server } = await renderPhone({ path: '/settings', snapshot });
    server.routes['PATCH /household'] = ({ body }) => {
        server.updateSnapshot({ household: { ...server.snapshot.household, ...body } });
        return server.snapshot.household;
    };
    return server;
}

test.each([
    ['Start photos after', '30 min', { idle_minutes: 29 }],
    ['Show each photo for', '60 s', { slide_seconds: 59 }],
])('"%s" goes up to %s in steps of one', async (title, maximum, expectedBody) => {
    const server = await renderSettings();
    await pressControl(new RegExp(title));

    await pressControl(maximum, 'radio');
    expect(screen.getByRole('button', { name: 'Increase time' })).toBeDisabled();
    await pressControl('Decrease time');
    await pressControl('Done');

    expect(server.getRequests('PATCH /household')).toMatchObject([{ body: expectedBody }]);
});

test('night hours cannot end when they start', async () => {
    const server = await renderSettings({ night_ends_at: '22:00:00' });
    await pressControl('Off');

    await pressControl('Dim the TV at night', 'switch');
    await pressControl('Save');

    expect(screen.getByText('Choose a different time from the start.')).toBeOnTheScreen();
    expect(server.getRequests('PATCH /household')).toEqual([]);
});

test('night hours are off until a parent turns them on', async () => {
    await renderSettings();
    await pressControl('Off');

    await pressControl('Dim the TV at night', 'switch');
    await pressControl('Save');

    expect(screen.getByText('22:00 – 6:00')).toBeOnTheScreen();
});
