import { useController, useWatch } from 'react-hook-form';

import DateField from '../../../components/phone/DateField';
import FormField from '../../../components/phone/FormField';
import ListGroup from '../../../components/phone/ListGroup';
import MemberPicker from '../../../components/phone/MemberPicker';
import OptionRow from '../../../components/phone/OptionRow';
import SegmentedControl from '../../../components/phone/SegmentedControl';
import WeekdayPicker from '../../../components/phone/WeekdayPicker';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { addDaysToDate } from '../../../utils/localTime';
import { BLOCKS } from '../../../utils/schedule';
import { getWeekStart } from '../../../utils/weekdays';
import { LABEL_BY_BLOCK } from '../routineLabels';

const ICON_BY_BLOCK = { morning: 'sunrise', afternoon: 'sun', evening: 'moon' };
const BLOCK_OPTIONS = BLOCKS.map((block) => ({
    value: block,
    label: LABEL_BY_BLOCK[block],
    icon: ICON_BY_BLOCK[block],
}));

const RECURRENCE_OPTIONS = [
    { value: 'weekly', label: 'Every week' },
    { value: 'biweekly', label: 'Every other week', subtitle: 'One week on, one week off' },
    { value: 'alternating', label: 'Take turns', subtitle: 'Two people swap it each week' },
    { value: 'once', label: 'Just once', subtitle: 'On a date that you choose' },
];

function getWeekOptions(today) {
    const weekStart = getWeekStart(today);
    return [
        { value: weekStart, label: 'This week' },
        { value: addDaysToDate(weekStart, DAYS_PER_WEEK), label: 'Next week' },
    ];
}

export default function ScheduleFields({ control, members, today }) {
    const { field: recurrenceField } = useController({ control, name: 'recurrence' });
    const recurrence = recurrenceField.value;
    const memberId = useWatch({ control, name: 'member_id' });
    const member = members.find(({ id }) => id === memberId);
    const partners = members.filter(({ id }) => id !== memberId);
    const isAlternating = recurrence === 'alternating';
    const recurrenceOptions = RECURRENCE_OPTIONS.filter(({ value }) => value !== 'alternating' || partners.length > 0);

    return (
        <>
            {recurrence === 'once' ? (
                <FormField key="date" as={DateField} control={control} name="date" label="Date" minimumDate={today} />
            ) : (
                <FormField
                    key="days"
                    as={WeekdayPicker}
                    control={control}
                    name="days"
                    label="When"
                    color={member?.color}
                />
            )}
            <FormField
                as={SegmentedControl}
                control={control}
                name="block"
                label="Time of day"
                isLabelHidden
                options={BLOCK_OPTIONS}
            />
            <ListGroup>
                <OptionRow
                    icon="repeat"
                    label="Repeats"
                    options={recurrenceOptions}
                    value={recurrence}
                    onChange={recurrenceField.onChange}
                />
            </ListGroup>
            {isAlternating && (
                <FormField
                    as={MemberPicker}
                    control={control}
                    name="partner_id"
                    label="Takes turns with"
                    hint="They swap every Monday. Each gets their own copy of the routine."
                    members={partners}
                />
            )}
            {(isAlternating || recurrence === 'biweekly') && (
                <FormField
                    as={SegmentedControl}
                    control={control}
                    name="week_start"
                    label={isAlternating && member ? `${member.name}’s turn is` : 'Next due'}
                    options={getWeekOptions(today)}
                />
            )}
        </>
    );
}
