import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '../../utils/formatTime';
import DateTimeField from './DateTimeField';

/** `value`, `minimumDate` and `maximumDate` are 'YYYY-MM-DD' strings. */
export default function DateField({ value, onChange, minimumDate, maximumDate, ...fieldProps }) {
    return (
        <DateTimeField
            mode="date"
            icon="calendar"
            text={formatDate(value, 'EEE d MMM yyyy')}
            value={parseISO(value)}
            minimumDate={minimumDate && parseISO(minimumDate)}
            maximumDate={maximumDate && parseISO(maximumDate)}
            onChange={(date) => onChange(format(date, 'yyyy-MM-dd'))}
            {...fieldProps}
        />
    );
}
