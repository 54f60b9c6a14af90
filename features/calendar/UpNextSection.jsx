import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/phone/Card';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import { SPACING } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatLiveTime, formatMemberNames, getUpcomingEntries, joinLabels } from '../../utils/agenda';
import { formatRelativeDate } from '../../utils/formatTime';
import EventRow from './EventRow';
import EventSheet from './events/EventSheet';

const EVENT_COUNT = 3;

function formatDetail(entry, today) {
    const dateLabel = entry.date !== today && formatRelativeDate(entry.date, today, 'EEE d MMM');
    return joinLabels(dateLabel, formatLiveTime(entry), formatMemberNames(entry));
}

export default function UpNextSection() {
    const snapshot = useSnapshot();
    const time = useHouseholdTime();
    const [openEntry, setOpenEntry] = useState(null);
    if (!snapshot) return null;

    const entries = getUpcomingEntries(snapshot, time, EVENT_COUNT);
    return (
        <>
            <SectionLabel title="Up next" actionLabel="Calendar" onAction={() => router.navigate('/calendar')} />
            {entries.length > 0 ? (
                <Card isPadded={false} style={styles.card}>
                    {entries.map((entry) => (
                        <EventRow
                            key={entry.key}
                            entry={entry}
                            detail={formatDetail(entry, time.date)}
                            onPress={setOpenEntry}
                        />
                    ))}
                </Card>
            ) : (
                <ListGroup>
                    <ListRow
                        icon="calendar"
                        title="Nothing planned"
                        subtitle="Add an event"
                        onPress={() => router.push('/event')}
                    />
                </ListGroup>
            )}
            {openEntry && <EventSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACING.sm },
});
