import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import DateField from '../../../components/phone/DateField';
import Field from '../../../components/phone/Field';
import ListGroup from '../../../components/phone/ListGroup';
import TimeField from '../../../components/phone/TimeField';
import ToggleRow from '../../../components/phone/ToggleRow';
import { SPACING } from '../../../constants/theme';
import { moveStart } from './eventForm';

/** All day, the start and the end. */
export default function SpanFields({ form }) {
    const { control } = form;
    const values = useWatch({ control });
    const { errors } = useFormState({ control });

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
                <View style={styles.row}>
                    <DateField
                        label="Start date"
                        value={values.start_date}
                        onChange={(start_date) => setValues(moveStart(values, { start_date }))}
                        style={styles.date}
                    />
                    {!values.all_day && (
                        <TimeField
                            label="Start time"
                            value={values.start_minute}
                            onChange={(start_minute) => setValues(moveStart(values, { start_minute }))}
                            style={styles.time}
                        />
                    )}
                </View>
            </Field>
            <Field label="Ends" error={errors.end_date?.message}>
                <View style={styles.row}>
                    <DateField
                        label="End date"
                        value={values.end_date}
                        minimumDate={values.start_date}
                        onChange={(end_date) => setValues({ end_date })}
                        style={styles.date}
                    />
                    {!values.all_day && (
                        <TimeField
                            label="End time"
                            value={values.end_minute}
                            onChange={(end_minute) => setValues({ end_minute })}
                            style={styles.time}
                        />
                    )}
                </View>
            </Field>
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    date: { flex: 3 },
    time: { flex: 2 },
});
