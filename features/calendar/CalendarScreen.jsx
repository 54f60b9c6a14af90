import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import Banner from '../../components/phone/Banner';
import EmptyState from '../../components/phone/EmptyState';
import IconButton from '../../components/phone/IconButton';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import TabScreen from '../../components/phone/TabScreen';
import { SPACING } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { getAgendaDays } from '../../utils/agenda';
import AgendaItem from './AgendaItem';
import { buildDayItems, buildLaterItems } from './agendaItems';
import DayStrip from './DayStrip';
import EventSheet from './events/EventSheet';
import { useLaterEvents } from './events/useEvents';
import AddCalendarGroup from './links/AddCalendarGroup';
import AddFeedSheet from './links/AddFeedSheet';
import ReconnectBanner from './links/ReconnectBanner';
import { formatLastSync, formatLinksSubject } from './linkStatus';
import { useCalendars } from './useCalendars';
import { useSyncCalendars } from './useSyncCalendars';

const openCalendars = () => router.push('/calendars');

function SyncErrorBanner({ links }) {
    const failedLinks = links.filter(({ status }) => status === 'error');
    if (failedLinks.length === 0) return null;
    const message = `${formatLinksSubject(failedLinks)} trouble syncing`;
    return <Banner tone="warning" message={message} actionLabel="Details" onAction={openCalendars} />;
}

export default function CalendarScreen() {
    const snapshot = useSnapshot();
    const time = useHouseholdTime();
    const links = useCalendars().data ?? [];
    const laterEvents = useLaterEvents().data;
    const syncCalendars = useSyncCalendars();
    const [pickedDate, setPickedDate] = useState(null);
    const [openEntry, setOpenEntry] = useState(null);
    const [isAddingFeed, setIsAddingFeed] = useState(false);

    const days = useMemo(() => (snapshot ? getAgendaDays(snapshot, time) : []), [snapshot, time]);
    const laterItems = useMemo(
        () => (snapshot && laterEvents ? buildLaterItems(laterEvents, snapshot, time) : []),
        [laterEvents, snapshot, time],
    );
    // A picked date passes while the app stays open.
    const selectedDate = days.some(({ date }) => date === pickedDate) ? pickedDate : time.date;
    const shownDays = days.filter(({ date }) => date >= selectedDate);
    const hasEvents = laterItems.length > 0 || days.some(({ entries }) => entries.length > 0);
    const items = hasEvents ? [...buildDayItems(shownDays, time.date, links), ...laterItems] : [];

    const addEvent = () => router.push({ pathname: '/event', params: { date: selectedDate } });

    function renderList(listProps) {
        return (
            <FlatList
                {...listProps}
                data={items}
                initialNumToRender={16}
                renderItem={({ item }) => <AgendaItem item={item} onOpenEntry={setOpenEntry} onAddEvent={addEvent} />}
                ListFooterComponent={
                    snapshot?.calendars.length === 0 && <AddCalendarGroup onAddFeed={() => setIsAddingFeed(true)} />
                }
            />
        );
    }

    return (
        <>
            <TabScreen
                title="Calendar"
                eyebrow={formatLastSync(links, time.nowMs) ?? 'The next two weeks'}
                action={
                    <View style={styles.actions}>
                        <IconButton icon="layers" label="Calendars" onPress={openCalendars} />
                        <IconButton icon="plus" label="New event" variant="primary" onPress={addEvent} />
                    </View>
                }
                onRefresh={syncCalendars}
                renderList={renderList}
            >
                <SnapshotBoundary>
                    {() => (
                        <>
                            <DayStrip days={days} selectedDate={selectedDate} onSelect={setPickedDate} />
                            <ReconnectBanner links={links} />
                            <SyncErrorBanner links={links} />
                            {!hasEvents && (
                                <EmptyState
                                    emoji="📅"
                                    title="Nothing planned yet"
                                    message="Events show here and on the TV."
                                    actionLabel="Add an event"
                                    onAction={addEvent}
                                    style={styles.emptyState}
                                />
                            )}
                        </>
                    )}
                </SnapshotBoundary>
            </TabScreen>
            {openEntry && <EventSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
            {isAddingFeed && <AddFeedSheet onClose={() => setIsAddingFeed(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: SPACING.sm },
    emptyState: { paddingVertical: SPACING.sm },
});
