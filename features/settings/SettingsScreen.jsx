import Constants from 'expo-constants';
import { router } from 'expo-router';

import IconButton from '../../components/phone/IconButton';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import TabScreen from '../../components/phone/TabScreen';
import ThemedText from '../../components/phone/ThemedText';
import { useAccessState } from '../../hooks/useAccessState';
import { useSnapshot } from '../../hooks/useSnapshot';
import AccountSection from '../account/AccountSection';
import CoParentRows from '../account/CoParentRows';
import CalendarSettingsRow from '../calendar/CalendarSettingsRow';
import TvSettingsRows from '../devices/TvSettingsRows';
import SlideshowRows from '../photos/SlideshowRows';
import RoutineSettingsRows from '../routines/RoutineSettingsRows';
import SubscriptionCard from '../subscription/SubscriptionCard';
import HouseholdRows from './HouseholdRows';

function Section({ title, children }) {
    return (
        <>
            <SectionLabel title={title} />
            <ListGroup>{children}</ListGroup>
        </>
    );
}

export default function SettingsScreen() {
    const householdName = useSnapshot()?.household.name;
    const isSubscribed = useAccessState() === 'subscribed';
    // Without a subscription there is no tab bar to leave by.
    const closeButton = !isSubscribed && (
        <IconButton icon="x" label="Close settings" onPress={() => router.dismissTo('/paywall')} />
    );

    return (
        <TabScreen title="Settings" eyebrow={householdName} action={closeButton}>
            <SnapshotBoundary>
                {({ household, members }) => (
                    <>
                        <SubscriptionCard />
                        <Section title="Family">
                            <ListRow
                                icon="users"
                                title="Members"
                                value={members.length}
                                onPress={() => router.push('/members')}
                            />
                            <CoParentRows />
                        </Section>
                        <Section title="TV">
                            <TvSettingsRows />
                            <SlideshowRows />
                        </Section>
                        {isSubscribed && (
                            <Section title="Routines and calendar">
                                <RoutineSettingsRows />
                                <CalendarSettingsRow />
                            </Section>
                        )}
                        <Section title="Household">
                            <HouseholdRows household={household} />
                        </Section>
                    </>
                )}
            </SnapshotBoundary>
            <AccountSection />
            <ThemedText variant="caption" align="center">
                Starnest {Constants.expoConfig?.version}
            </ThemedText>
        </TabScreen>
    );
}
