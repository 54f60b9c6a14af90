import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import TabScreen from '../../components/phone/TabScreen';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatDate } from '../../utils/formatTime';
import { addDaysToDate } from '../../utils/localTime';
import { getBlockAt } from '../../utils/schedule';
import UpNextSection from '../calendar/UpNextSection';
import TvStatusRow from '../devices/TvStatusRow';
import NoMembersState from '../routines/NoMembersState';
import SubscriptionBanner from '../subscription/SubscriptionBanner';
import WeatherChip from '../weather/WeatherChip';
import BrokenStreakCard from './BrokenStreakCard';
import DaysOffRow from './DaysOffRow';
import MemberCard from './MemberCard';
import SetupChecklist from './SetupChecklist';

function TodayContent({ snapshot, today }) {
    const block = useHouseholdTime((time) => getBlockAt(time.minuteOfDay));
    const { household, members, routines, excused_periods } = snapshot;
    const yesterday = addDaysToDate(today, -1);
    return (
        <>
            <SubscriptionBanner />
            {members
                .filter((member) => member.broken_streak?.local_date === yesterday)
                .map((member) => (
                    <BrokenStreakCard key={member.id} member={member} />
                ))}
            {members.length === 0 && <NoMembersState />}
            {members.map((member) => (
                <MemberCard key={member.id} {...{ member, snapshot, today, block }} />
            ))}
            {!household.setup_checklist_dismissed && <SetupChecklist snapshot={snapshot} />}
            <UpNextSection />
            {routines.length > 0 && <DaysOffRow periods={excused_periods} today={today} />}
            <TvStatusRow />
        </>
    );
}

export default function TodayScreen() {
    const hasSnapshot = Boolean(useSnapshot());
    const today = useHouseholdTime((time) => time.date);
    // The household's time zone, and with it the date, is unknown before the first snapshot.
    return (
        <TabScreen title="Today" eyebrow={hasSnapshot ? formatDate(today) : ''} action={hasSnapshot && <WeatherChip />}>
            <SnapshotBoundary>{(snapshot) => <TodayContent snapshot={snapshot} today={today} />}</SnapshotBoundary>
        </TabScreen>
    );
}
