import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import DraftSheet from '../components/phone/DraftSheet';
import { COLORS } from '../constants/theme';

/** The system's date or time picker: a dialog on Android, and an inline control in a sheet on iOS. */
export default function NativeDatePicker({ title, mode, value, is24Hour, onConfirm, onCancel, ...dateRange }) {
    if (Platform.OS === 'android') {
        return (
            <DateTimePicker
                {...{ mode, value, is24Hour, ...dateRange }}
                onValueChange={(_event, date) => onConfirm(date)}
                onDismiss={onCancel}
            />
        );
    }

    // iOS takes the clock format from the locale.
    const timeLocale = is24Hour ? 'en-GB' : 'en-US';
    return (
        <DraftSheet title={title} value={value} onConfirm={onConfirm} onCancel={onCancel}>
            {(draft, setDraft) => (
                <DateTimePicker
                    {...dateRange}
                    {...(mode === 'date' ? { display: 'inline' } : { display: 'spinner', locale: timeLocale })}
                    mode={mode}
                    value={draft}
                    themeVariant="dark"
                    accentColor={COLORS.accentText}
                    onValueChange={(_event, date) => setDraft(date)}
                    style={styles.picker}
                />
            )}
        </DraftSheet>
    );
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
