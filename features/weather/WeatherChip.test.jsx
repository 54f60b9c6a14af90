import { screen } from '@testing-library/react-native';

import { buildSnapshot } from '../../test/factories';
import { renderPhone } from '../../test/renderPhone';
import { pressControl } from '../../test/userActions';
import { buildWeather } from '../../test/weatherFactories';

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

    await pressControl(/^Weather/);

    expect(screen.getByLabelText('High 9°, low 4°')).toBeOnTheScreen();
});

test('the credit links to the provider', async () => {
    const openURL = jest.spyOn(require('expo-linking'), 'openURL').mockResolvedValue(true);
    await renderToday({ credit: { text: 'Example Weather', url: 'https://weather.example/' } });

    await pressControl(/^Weather/);
    await pressControl('Example Weather', 'link');

    expect(openURL).toHaveBeenCalledWith('https://weather.example/');
});
