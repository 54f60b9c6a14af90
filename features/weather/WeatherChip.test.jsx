import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildSnapshot } from '../../test/factories';
import { renderPhone } from '../../test/renderPhone';
import { buildWeather } from '../../test/weatherFactories';

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

function renderToday(weatherOverrides) {
    return renderPhone({ snapshot: buildSnapshot({ weather: buildWeather(weatherOverrides) }) });
}

test.each([
    ['a fresh report', {}, '19°'],
    ['a stale report with its age', { fetched_at: '2027-01-12T05:30:00Z' }, '19°2 h ago'],
    ['a temperature just under zero without a sign', { current_temp: -0.4 }, '0°'],
])('Today shows %s', async (_, overrides, expectedText) => {
    await renderToday(overrides);

    expect(screen.getByRole('button', { name: /^Weather/ })).toHaveTextContent(expectedText);
});

test('the chip opens the forecast', async () => {
    await renderToday();

    await user.press(screen.getByRole('button', { name: /^Weather/ }));

    expect(screen.getByLabelText('High 9°, low 4°')).toBeOnTheScreen();
});

test('the credit links to the provider', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderToday({ credit: { text: 'Example Weather', url: 'https://weather.example/' } });

    await user.press(screen.getByRole('button', { name: /^Weather/ }));
    await user.press(screen.getByRole('link', { name: 'Example Weather' }));

    expect(openURL).toHaveBeenCalledWith('https://weather.example/');
});
