import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import DraftSheet from '../components/phone/DraftSheet';
import { COLORS } from '../constants/theme';

/** Opens the dialog once. The library's component reopens it on each render, which discards the user's selection. */
function AndroidDialog({ mode, value, is24Hour, minimumDate, maximumDate, onConfirm, onCancel }) {
    const handleConfirm = useEffectEvent((_event, date) => onConfirm(date));
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            ...{ mode, value, is24Hour, minimumDate, maximumDate },
            onValueChange: handleConfirm,
            onDismiss: onCancel,
        }),
    );

    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);

    return null;
}

function IosSheet({ title, mode, value, is24Hour, onConfirm, onCancel, ...dateRange }) {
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

/** The system's date or time picker: a dialog on Android, and an inline control in a sheet on iOS. */
export default function NativeDatePicker(pickerProps) {
    return Platform.OS === 'android' ? <AndroidDialog {...pickerProps} /> : <IosSheet {...pickerProps} />;
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
