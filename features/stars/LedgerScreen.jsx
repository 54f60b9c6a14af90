import { FlatList } from 'react-native';

import Banner from '../../components/phone/Banner';
import EmptyState from '../../components/phone/EmptyState';
import ListRow from '../../components/phone/ListRow';
import QueryBoundary from '../../components/phone/QueryBoundary';
import ScreenTitle from '../../components/phone/ScreenTitle';
import Skeleton from '../../components/phone/Skeleton';
import StackScreen from '../../components/phone/StackScreen';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/formatCount';
import { formatClockTime, formatRelativeDate } from '../../utils/formatTime';
import { toLocalTime } from '../../utils/localTime';
import MemberBoundary from './MemberBoundary';
import TitledGroup from './TitledGroup';
import { useLedger } from './useLedger';

const DISPLAY_BY_REASON = {
    task: { icon: 'check', label: 'Task ticked' },
    undo: { icon: 'rotate-ccw', label: 'Task unticked' },
    redeem: { icon: 'gift', label: 'Redeemed' },
    adjust: { icon: 'star', label: 'From a parent' },
};

function groupEntriesByDate(entries, utcOffsets) {
    const localEntries = entries.map((entry) => ({ ...entry, ...toLocalTime(entry.created_at, utcOffsets) }));
    const dates = [...new Set(localEntries.map((entry) => entry.date))];
    return dates.map((date) => ({ key: date, entries: localEntries.filter((entry) => entry.date === date) }));
}

function LedgerRow({ entry, clockFormat }) {
    const { icon, label } = DISPLAY_BY_REASON[entry.reason];
    const time = formatClockTime(entry.minuteOfDay, clockFormat);
    return (
        <ListRow
            icon={icon}
            title={entry.note || label}
            subtitle={entry.note ? `${time} · ${label}` : time}
            trailing={
                <ThemedText variant="bodyStrong" color={entry.delta > 0 ? COLORS.star : COLORS.textSecondary}>
                    {entry.delta < 0 ? `−${-entry.delta}` : `+${entry.delta}`}
                </ThemedText>
            }
        />
    );
}

function Ledger({ member, snapshot }) {
    const today = useHouseholdTime((time) => time.date);
    const ledger = useLedger(member.id);
    const groups = groupEntriesByDate(ledger.data ?? [], snapshot.utc_offsets);

    function handleEndReached() {
        if (ledger.hasNextPage && !ledger.isFetching && !ledger.isFetchNextPageError) ledger.fetchNextPage();
    }

    const renderGroup = ({ item }) => (
        <TitledGroup title={formatRelativeDate(item.key, today)}>
            {item.entries.map((entry) => (
                <LedgerRow key={entry.id} entry={entry} clockFormat={snapshot.household.clock_format} />
            ))}
        </TitledGroup>
    );

    const footer = ledger.isFetchNextPageError ? (
        <Banner
            tone="error"
            message={getErrorMessage(ledger.error)}
            actionLabel="Try again"
            onAction={ledger.fetchNextPage}
        />
    ) : (
        ledger.hasNextPage && <Skeleton count={1} height={56} />
    );

    const renderList = (listProps) => (
        <FlatList
            {...listProps}
            testID="ledger"
            data={groups}
            renderItem={renderGroup}
            onEndReached={handleEndReached}
            ListFooterComponent={footer || null}
        />
    );

    const emptyState = (
        <EmptyState emoji="⭐" title="No stars yet" message="Every star that’s earned, given or spent shows up here." />
    );
    return (
        <StackScreen onRefresh={ledger.refetch} renderList={groups.length > 0 ? renderList : undefined}>
            <ScreenTitle
                title="Star history"
                eyebrow={`${member.name} has ${formatCount(member.star_balance, 'star')}`}
            />
            <QueryBoundary query={ledger}>{(entries) => entries.length === 0 && emptyState}</QueryBoundary>
        </StackScreen>
    );
}

export default function LedgerScreen() {
    return <MemberBoundary as={Ledger} />;
}
