import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import DateField from '../components/phone/DateField';
import OverlayProvider from '../components/phone/OverlayProvider';
import TimeField from '../components/phone/TimeField';
import { ServicesContext } from '../hooks/useServices';
import { pressControl } from '../test/userActions';
import NativeDatePicker from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
    const { View } = require('react-native');
    return {
        __esModule: true,
        default: (pickerProps) => <View testID="system-picker" {...pickerProps} />,
        DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
    };
});

const isAndroid = Platform.OS === 'android';

function TestProviders({ children }) {
    return (
        <ServicesContext value={{ DatePicker: NativeDatePicker }}>
            <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
                <OverlayProvider>{children}</OverlayProvider>
            </SafeAreaInsetsContext>
        </ServicesContext>
    );
}

async function openPicker(Field, value) {
    const onChange = jest.fn();
    DateTimePickerAndroid.open.mockClear();
    render(<Field label="Starts" value={value} onChange={onChange} />, { wrapper: TestProviders });
    await pressControl(/^Starts/);
    return onChange;
}

function getPickerProps() {
    return isAndroid ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getByTestId('system-picker').props;
}

async function confirmPicker(date) {
    act(() => getPickerProps().onValueChange({}, date));
    if (!isAndroid) await pressControl('Done');
}

test('a date field reports the picked calendar date', async () => {
    const onChange = await openPicker(DateField, '2027-01-12');

    await confirmPicker(new Date(2027, 2, 14, 23, 30));

    expect(onChange.mock.calls).toEqual([['2027-03-14']]);
});

test('a time field reports the picked minute of the day', async () => {
    const onChange = await openPicker(TimeField, 0);

    await confirmPicker(new Date(2027, 0, 12, 17, 5));

    expect(onChange.mock.calls).toEqual([[17 * 60 + 5]]);
});

test('a dismissed picker closes without a change', async () => {
    const onChange = await openPicker(DateField, '2027-01-12');

    if (isAndroid) act(() => getPickerProps().onDismiss());
    else await pressControl('Close');

    expect(screen.queryByTestId('system-picker')).toBeNull();
    expect(onChange).not.toHaveBeenCalled();
});

test('a render of the form does not reopen the Android dialog', async () => {
    const onChange = await openPicker(DateField, '2027-01-12');

    screen.rerender(<DateField label="Starts" value="2027-01-12" onChange={onChange} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
