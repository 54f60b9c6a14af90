import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '../../../components/phone/Banner';
import EmptyState from '../../../components/phone/EmptyState';
import ListGroup from '../../../components/phone/ListGroup';
import QueryBoundary from '../../../components/phone/QueryBoundary';
import SectionLabel from '../../../components/phone/SectionLabel';
import StackScreen from '../../../components/phone/StackScreen';
import { MAX_CALENDARS } from '../../../constants/limits';
import { getErrorMessage } from '../../../utils/errorMessages';
import { useCalendars, useGoogleStatus } from '../useCalendars';
import { useSyncCalendars } from '../useSyncCalendars';
import AddCalendarGroup from './AddCalendarGroup';
import AddFeedSheet from './AddFeedSheet';
import CalendarLinkRow from './CalendarLinkRow';
import EditCalendarSheet from './EditCalendarSheet';
import GoogleAccountSection from './GoogleAccountSection';
import { useGoogleCompletion } from './useGoogleConnection';

function isLastOfAccount(link, links) {
    const isEnabledSibling = (other) =>
        other.id !== link.id && other.enabled && other.google_account_id === link.google_account_id;
    return link.source === 'google' && !links.some(isEnabledSibling);
}

function CalendarSections({ links, googleAccounts }) {
    const [editedLink, setEditedLink] = useState(null);
    const [isAddingFeed, setIsAddingFeed] = useState(false);
    const feeds = links.filter(({ source }) => source === 'feed');
    const isFull = links.filter((link) => link.enabled || link.source === 'feed').length >= MAX_CALENDARS;

    return (
        <>
            {links.length === 0 && (
                <EmptyState
                    emoji="🔗"
                    title="Bring your calendars"
                    message="Their events appear here and on the TV, and stay up to date by themselves."
                    style={styles.emptyState}
                />
            )}
            {googleAccounts.map((account) => (
                <GoogleAccountSection
                    key={account.id}
                    account={account}
                    links={links.filter((link) => link.google_account_id === account.id)}
                    onEdit={setEditedLink}
                />
            ))}
            {feeds.length > 0 && (
                <>
                    <SectionLabel title="Calendar links" />
                    <ListGroup>
                        {feeds.map((link) => (
                            <CalendarLinkRow key={link.id} link={link} onEdit={setEditedLink} />
                        ))}
                    </ListGroup>
                </>
            )}
            {links.length > 0 && <SectionLabel title="Add more" />}
            {isFull ? (
                <Banner message={`A household has room for ${MAX_CALENDARS} calendars. Remove one first.`} />
            ) : (
                <AddCalendarGroup onAddFeed={() => setIsAddingFeed(true)} />
            )}
            {isAddingFeed && <AddFeedSheet onClose={() => setIsAddingFeed(false)} />}
            {editedLink && (
                <EditCalendarSheet
                    link={editedLink}
                    isLastOfAccount={isLastOfAccount(editedLink, links)}
                    onClose={() => setEditedLink(null)}
                />
            )}
        </>
    );
}

/** Joins both queries into one, in the shape that QueryBoundary takes. */
function useLinksWithAccounts() {
    const { data: links, error: linksError, refetch: refetchLinks } = useCalendars();
    const { data: google, error: googleError, refetch: refetchGoogle } = useGoogleStatus();
    return {
        data: links && google && { links, googleAccounts: google.accounts },
        error: linksError ?? googleError,
        refetch: () => Promise.all([refetchLinks(), refetchGoogle()]),
    };
}

export default function CalendarLinksScreen() {
    const query = useLinksWithAccounts();
    const completion = useGoogleCompletion();
    const syncCalendars = useSyncCalendars();

    return (
        <StackScreen title="Calendars" onRefresh={syncCalendars}>
            {completion.isPending && <Banner icon="refresh-cw" message="Getting your Google calendars…" />}
            {completion.isSuccess && <Banner tone="success" message="Google Calendar is connected" />}
            {completion.isError && <Banner tone="error" message={getErrorMessage(completion.error)} />}
            <QueryBoundary query={query}>{(data) => <CalendarSections {...data} />}</QueryBoundary>
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    emptyState: { flexGrow: 0 },
});
