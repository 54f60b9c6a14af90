import { useState } from 'react';

import EmptyState from '../../../components/phone/EmptyState';
import IconButton from '../../../components/phone/IconButton';
import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import SectionLabel from '../../../components/phone/SectionLabel';
import SnapshotBoundary from '../../../components/phone/SnapshotBoundary';
import StackScreen from '../../../components/phone/StackScreen';
import { COLORS } from '../../../constants/theme';
import { useHouseholdTime } from '../../../hooks/useHouseholdTime';
import { useConfirm } from '../../../hooks/useOverlay';
import { useSnapshot, useSnapshotStatus } from '../../../hooks/useSnapshot';
import { formatDate } from '../../../utils/formatTime';
import { filterMembersById } from '../memberSelection';
import NoMembersState from '../NoMembersState';
import { formatNameList } from '../routineLabels';
import { hasPeriodEnded } from './excusedPeriodForm';
import ExcusedPeriodSheet from './ExcusedPeriodSheet';
import { useDeleteExcusedPeriod } from './useExcusedPeriodMutations';

const ENDED_PERIOD_WARNING = 'tasks that weren’t ticked then will count as missed, which can end a streak.';
const PLANNED_PERIOD_WARNING = 'routines will be due as usual from today on.';
const DATE_PATTERN = 'EEE d MMM';

function formatDateRange({ first_date, last_date }) {
    const firstLabel = formatDate(first_date, DATE_PATTERN);
    return first_date === last_date ? firstLabel : `${firstLabel} – ${formatDate(last_date, DATE_PATTERN)}`;
}

function PeriodGroup({ title, periods, members, today }) {
    const confirm = useConfirm();
    const deletePeriod = useDeleteExcusedPeriod();
    if (periods.length === 0) return null;

    async function handleDelete(period) {
        const isConfirmed = await confirm({
            title: 'Remove these days off?',
            message: `${formatDateRange(period)}: ${hasPeriodEnded(period, today) ? ENDED_PERIOD_WARNING : PLANNED_PERIOD_WARNING}`,
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) deletePeriod.mutate(period.id);
    }

    function renderPeriod(period) {
        const memberNames = formatNameList(filterMembersById(members, period.member_ids));
        const details = [memberNames, period.repeats_biweekly && 'Every other week', period.note];
        const rangeLabel = formatDateRange(period);
        return (
            <ListRow
                key={period.id}
                icon={period.repeats_biweekly ? 'repeat' : 'umbrella'}
                title={rangeLabel}
                subtitle={details.filter(Boolean).join(' · ')}
                accessory={
                    <IconButton
                        icon="trash-2"
                        variant="plain"
                        color={COLORS.textSecondary}
                        label={`Remove ${rangeLabel} for ${memberNames}`}
                        onPress={() => handleDelete(period)}
                    />
                }
            />
        );
    }

    return (
        <>
            <SectionLabel title={title} />
            <ListGroup>{periods.map(renderPeriod)}</ListGroup>
        </>
    );
}

export default function ExcusedPeriodsScreen() {
    const hasMembers = useSnapshot()?.members.length > 0;
    const { requestSync } = useSnapshotStatus();
    const today = useHouseholdTime((time) => time.date);
    const [isAdding, setIsAdding] = useState(false);
    const openSheet = () => setIsAdding(true);

    function renderPeriods({ members, excused_periods }) {
        if (!hasMembers) return <NoMembersState />;
        if (excused_periods.length === 0) {
            return (
                <EmptyState
                    emoji="🏖️"
                    title="No days off planned"
                    message="Holidays, sick days and weeks at another home never have to cost a streak."
                    actionLabel="Plan days off"
                    onAction={openSheet}
                />
            );
        }
        const periods = [...excused_periods].sort((first, second) => first.first_date.localeCompare(second.first_date));
        const hasEnded = (period) => hasPeriodEnded(period, today);
        return (
            <>
                <PeriodGroup
                    title="Planned"
                    periods={periods.filter((period) => !hasEnded(period))}
                    members={members}
                    today={today}
                />
                <PeriodGroup
                    title="Earlier"
                    periods={periods.filter(hasEnded).reverse()}
                    members={members}
                    today={today}
                />
            </>
        );
    }

    return (
        <StackScreen
            title="Days off"
            onRefresh={requestSync}
            action={hasMembers && <IconButton icon="plus" label="Add days off" variant="primary" onPress={openSheet} />}
        >
            <SnapshotBoundary>{renderPeriods}</SnapshotBoundary>
            {isAdding && <ExcusedPeriodSheet onClose={() => setIsAdding(false)} />}
        </StackScreen>
    );
}
