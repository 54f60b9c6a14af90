import { useSnapshot } from '../../hooks/useSnapshot';
import { formatClockTime } from '../../utils/formatTime';
import DateTimeField from './DateTimeField';

// A fixed date without a daylight saving transition, so that every wall-clock time exists in the device's zone.
const toPickerDate = (minuteOfDay) => new Date(2025, 0, 15, 0, minuteOfDay);

/** `value` is a minute of the day, shown in the household's clock format. */
export default function TimeField({ value, onChange, ...fieldProps }) {
    const clockFormat = useSnapshot()?.household.clock_format;
    return (
        <DateTimeField
            mode="time"
            icon="clock"
            text={formatClockTime(value, clockFormat)}
            value={toPickerDate(value)}
            is24Hour={clockFormat === 24}
            onChange={(date) => onChange(date.getHours() * 60 + date.getMinutes())}
            {...fieldProps}
        />
    );
}
