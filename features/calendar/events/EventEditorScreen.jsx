import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';

import QueryBoundary from '../../../components/phone/QueryBoundary';
import SnapshotBoundary from '../../../components/phone/SnapshotBoundary';
import StackScreen from '../../../components/phone/StackScreen';
import { useHouseholdTime } from '../../../hooks/useHouseholdTime';
import { useSnapshot } from '../../../hooks/useSnapshot';
import EventEditor from './EventEditor';
import { getNewEventValues, getStoredEventValues } from './eventForm';
import { useEventToEdit } from './useEvents';

/** A deep link can hold any text. */
function parseDateParam(text = '') {
    return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text)) ? text : undefined;
}

/** Route parameters: `date` for a new event, or `id` and optionally `occurrence_date`. */
export default function EventEditorScreen() {
    const params = useLocalSearchParams();
    const { id } = params;
    const occurrenceDate = parseDateParam(params.occurrence_date);
    const snapshot = useSnapshot();
    const time = useHouseholdTime();
    const { data: event, error, refetch } = useEventToEdit(id);

    if (!snapshot || (id && !event)) {
        return (
            <StackScreen title={id ? 'Edit event' : 'New event'} navigation="close">
                <SnapshotBoundary>{() => <QueryBoundary query={{ error, refetch }} />}</SnapshotBoundary>
            </StackScreen>
        );
    }

    const initialValues = id
        ? getStoredEventValues(event, occurrenceDate)
        : getNewEventValues(parseDateParam(params.date) ?? time.date, time);
    return (
        <EventEditor id={id} occurrenceDate={occurrenceDate} initialValues={initialValues} members={snapshot.members} />
    );
}
