import { useWatch } from 'react-hook-form';

import ChipGroup from '../../../components/phone/ChipGroup';
import DateField from '../../../components/phone/DateField';
import FormField from '../../../components/phone/FormField';
import ListGroup from '../../../components/phone/ListGroup';
import ToggleRow from '../../../components/phone/ToggleRow';
import WeekdayPicker from '../../../components/phone/WeekdayPicker';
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

    function handleToggleEnd(hasEnd) {
        const until = hasEnd ? addDaysToDate(startDate, DEFAULT_SERIES_DAY_COUNT) : null;
        form.setValue('repeat_until', until, { shouldDirty: true });
    }

    return (
        <>
            <FormField
                as={ChipGroup}
                control={control}
                name="repeat"
                label="Repeat"
                options={REPEAT_OPTIONS}
                hint={getRepeatHint(repeat, startDate)}
            />
            {repeat === 'weekly' && <FormField as={WeekdayPicker} control={control} name="repeat_days" label="On" />}
            {repeat !== 'never' && (
                <ListGroup>
                    <ToggleRow
                        icon="flag"
                        label="Stop on a date"
                        value={repeatUntil !== null}
                        onChange={handleToggleEnd}
                    />
                </ListGroup>
            )}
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
