import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import DateField from '../../../components/phone/DateField';
import Field from '../../../components/phone/Field';
import FormField from '../../../components/phone/FormField';
import ListGroup from '../../../components/phone/ListGroup';
import OptionRow from '../../../components/phone/OptionRow';
import ToggleRow from '../../../components/phone/ToggleRow';
import WeekdayPicker from '../../../components/phone/WeekdayPicker';
import { SPACING } from '../../../constants/theme';
import { formatDate } from '../../../utils/formatTime';
import { addDaysToDate } from '../../../utils/localTime';

const REPEAT_OPTIONS = [
    { value: 'never', label: 'Never' },
    { value: 'daily', label: 'Daily' },
    { value: 'weekly', label: 'Weekly' },
    { value: 'monthly', label: 'Monthly' },
    { value: 'yearly', label: 'Yearly' },
];
const SHORTEST_MONTH_DAY_COUNT = 28;
const DEFAULT_SERIES_DAY_COUNT = 84;

function getRepeatHint(repeat, startDate) {
    if (repeat === 'yearly') return `Every ${formatDate(startDate, 'd MMMM')}`;
    if (repeat !== 'monthly') return undefined;
    const isAfterShortestMonth = Number(formatDate(startDate, 'd')) > SHORTEST_MONTH_DAY_COUNT;
    return `On the ${formatDate(startDate, 'do')}${isAfterShortestMonth ? ', or the last day of a shorter month' : ''}`;
}

export default function RepeatFields({ form }) {
    const { control } = form;
    const [repeat, repeatUntil, startDate] = useWatch({ control, name: ['repeat', 'repeat_until', 'start_date'] });
    const { errors } = useFormState({ control });
    const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

    function handleToggleEnd(hasEnd) {
        setValue('repeat_until', hasEnd ? addDaysToDate(startDate, DEFAULT_SERIES_DAY_COUNT) : null);
    }

    return (
        <>
            <Field error={errors.repeat?.message} style={styles.group}>
                <ListGroup>
                    <OptionRow
                        icon="repeat"
                        label="Repeats"
                        subtitle={getRepeatHint(repeat, startDate)}
                        options={REPEAT_OPTIONS}
                        value={repeat}
                        onChange={(value) => setValue('repeat', value)}
                    />
                    {repeat !== 'never' && (
                        <ToggleRow
                            icon="flag"
                            label="Stop on a date"
                            value={repeatUntil !== null}
                            onChange={handleToggleEnd}
                        />
                    )}
                </ListGroup>
            </Field>
            {repeat === 'weekly' && <FormField as={WeekdayPicker} control={control} name="repeat_days" label="On" />}
            {repeat !== 'never' && repeatUntil !== null && (
                <FormField
                    as={DateField}
                    control={control}
                    name="repeat_until"
                    label="Last date"
                    minimumDate={startDate}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    group: { marginTop: SPACING.sm },
});
