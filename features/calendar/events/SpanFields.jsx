import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import DateField from '../../../components/phone/DateField';
import Field from '../../../components/phone/Field';
import ListGroup from '../../../components/phone/ListGroup';
import TimeField from '../../../components/phone/TimeField';
import ToggleRow from '../../../components/phone/ToggleRow';
import { SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { moveStart } from './eventForm';

/** All day, the start and the end. */
export default function SpanFields({ form }) {
    const { control } = form;
    const values = useWatch({ control });
    const { errors } = useFormState({ control });
    const layout = useIsLargeText() ? stackedStyles : rowStyles;

    function setValues(changes) {
        Object.entries(changes).forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));
        form.trigger('end_date');
    }

    return (
        <>
            <ListGroup>
                <ToggleRow
                    icon="sun"
                    label="All day"
                    value={values.all_day}
                    onChange={(all_day) => setValues({ all_day })}
                />
            </ListGroup>
            <Field label="Starts">
                <View style={layout.pair}>
                    <DateField
                        label="Start date"
                        value={values.start_date}
                        onChange={(start_date) => setValues(moveStart(values, { start_date }))}
                        style={layout.date}
                    />
                    {!values.all_day && (
                        <TimeField
                            label="Start time"
                            value={values.start_minute}
                            onChange={(start_minute) => setValues(moveStart(values, { start_minute }))}
                            style={layout.time}
                        />
                    )}
                </View>
            </Field>
            <Field label="Ends" error={errors.end_date?.message}>
                <View style={layout.pair}>
                    <DateField
                        label="End date"
                        value={values.end_date}
                        minimumDate={values.start_date}
                        onChange={(end_date) => setValues({ end_date })}
                        style={layout.date}
                    />
                    {!values.all_day && (
                        <TimeField
                            label="End time"
                            value={values.end_minute}
                            onChange={(end_minute) => setValues({ end_minute })}
                            style={layout.time}
                        />
                    )}
                </View>
            </Field>
        </>
    );
}

const rowStyles = StyleSheet.create({
    pair: { flexDirection: 'row', gap: SPACING.sm },
    date: { flex: 3 },
    time: { flex: 2 },
});

const stackedStyles = StyleSheet.create({
    pair: { gap: SPACING.sm },
});
