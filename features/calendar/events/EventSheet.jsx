import { router } from 'expo-router';

import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import Sheet from '../../../components/phone/Sheet';
import { useConfirm } from '../../../hooks/useOverlay';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { formatMemberNames, getEventSpan } from '../../../utils/agenda';
import { formatClockTime, formatDate } from '../../../utils/formatTime';
import { formatCalendarNames } from '../agendaItems';
import { useCalendars } from '../useCalendars';
import { useDeleteEvent } from './useEvents';

function getSpanLabels(entry, snapshot) {
    const { firstDate, lastDate, startMinute, endMinute } = getEventSpan(entry.event);
    if (firstDate === lastDate) return { title: formatDate(firstDate), subtitle: entry.timeLabel };

    const formatMinute = (minute) => formatClockTime(minute, snapshot.household.clock_format);
    return {
        title: `${formatDate(firstDate, 'EEE d MMM')} – ${formatDate(lastDate, 'EEE d MMM')}`,
        subtitle: entry.event.all_day
            ? 'All day'
            : `From ${formatMinute(startMinute)} until ${formatMinute(endMinute)}`,
    };
}

function LocalEventActions({ event, onClose }) {
    const confirm = useConfirm();
    const deleteEvent = useDeleteEvent();
    const { id, title, occurrence_date } = event;

    function openEditor(params) {
        onClose();
        router.push({ pathname: '/event', params });
    }

    async function handleDelete(path, message) {
        if (await confirm({ title: `Delete “${title}”?`, message, confirmLabel: 'Delete', isDestructive: true })) {
            deleteEvent.mutate(path);
            onClose();
        }
    }

    const deleteRowProps = { icon: 'trash-2', trailing: null, isDestructive: true };
    if (!occurrence_date) {
        return (
            <ListGroup>
                <ListRow icon="edit-2" title="Edit event" onPress={() => openEditor({ id })} />
                <ListRow
                    {...deleteRowProps}
                    title="Delete event"
                    onPress={() => handleDelete({ id }, 'It leaves the TV too.')}
                />
            </ListGroup>
        );
    }
    return (
        <ListGroup>
            <ListRow icon="edit-2" title="Edit only this one" onPress={() => openEditor({ id, occurrence_date })} />
            <ListRow icon="repeat" title="Edit all repeats" onPress={() => openEditor({ id })} />
            <ListRow
                {...deleteRowProps}
                title="Delete only this one"
                onPress={() => handleDelete({ id, occurrence_date }, 'Its other repeats stay.')}
            />
            <ListRow
                {...deleteRowProps}
                title="Delete all repeats"
                onPress={() => handleDelete({ id }, 'Every repeat is deleted, also those that you changed.')}
            />
        </ListGroup>
    );
}

/** The details of an agenda entry and, for a local event, its actions. */
export default function EventSheet({ entry, onClose }) {
    const snapshot = useSnapshot();
    const links = useCalendars().data ?? [];
    if (!snapshot) return null;

    const { event } = entry;
    const isLocal = event.source === 'local';
    return (
        <Sheet title={event.title} onClose={onClose}>
            <ListGroup>
                <ListRow icon="clock" {...getSpanLabels(entry, snapshot)} />
                <ListRow icon="users" title={formatMemberNames(entry) || 'Everyone'} />
                {!isLocal && (
                    <ListRow
                        icon="calendar"
                        title={formatCalendarNames(event, links) || 'Linked calendar'}
                        subtitle="To change this event, edit it in that calendar."
                    />
                )}
            </ListGroup>
            {isLocal && <LocalEventActions event={event} onClose={onClose} />}
        </Sheet>
    );
}
