import { fireEvent, render, screen } from '@testing-library/react-native';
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
    return function MockSystemPicker(pickerProps) {
        return <View testID="system-picker" {...pickerProps} />;
    };
});

async function openPicker(Field, value) {
    const onChange = jest.fn();
    render(
        <ServicesContext value={{ DatePicker: NativeDatePicker }}>
            <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
                <OverlayProvider>
                    <Field label="Starts" value={value} onChange={onChange} />
                </OverlayProvider>
            </SafeAreaInsetsContext>
        </ServicesContext>,
    );
    await pressControl(/^Starts/);
    return onChange;
}

async function confirmPicker(date) {
    fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, date);
    if (Platform.OS === 'ios') await pressControl('Done');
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

    if (Platform.OS === 'ios') await pressControl('Close');
    else fireEvent(screen.getByTestId('system-picker'), 'dismiss');

    expect(screen.queryByTestId('system-picker')).toBeNull();
    expect(onChange).not.toHaveBeenCalled();
});
