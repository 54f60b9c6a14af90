import { router } from 'expo-router';
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import EmptyState from '../../components/phone/EmptyState';
import IconButton from '../../components/phone/IconButton';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import Skeleton from '../../components/phone/Skeleton';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import TabScreen from '../../components/phone/TabScreen';
import { SPACING } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatCount } from '../../utils/formatCount';
import { BLOCKS } from '../../utils/schedule';
import NoMembersState from './NoMembersState';
import RoutineCard from './RoutineCard';
import { useSetRoutineActive } from './useRoutineMutations';

/** Returns a section for each child, and for each parent who has routines. */
function groupRoutinesByMember({ members, routines }) {
    if (routines.length === 0) return [];
    const sortedRoutines = BLOCKS.flatMap((block) => routines.filter((routine) => routine.block === block));
    return members
        .map((member) => ({
            key: member.id,
            member,
            data: sortedRoutines.filter((routine) => routine.member_id === member.id),
        }))
        .filter(({ member, data }) => member.role === 'child' || data.length > 0);
}

function openTemplates(params) {
    router.push({ pathname: '/new-routine', params });
}

function renderMemberLabel({ section: { member, data } }) {
    return (
        <View style={styles.sectionHeader}>
            <SectionLabel title={member.name} leading={<EmojiImage emoji={member.avatar} size={24} />} />
            {data.length === 0 && (
                <ListGroup>
                    <ListRow
                        icon="plus"
                        title={`Add a routine for ${member.name}`}
                        onPress={() => openTemplates({ memberId: member.id })}
                    />
                </ListGroup>
            )}
        </View>
    );
}

function renderEmptyState({ members, routines }) {
    if (members.length === 0) return <NoMembersState />;
    if (routines.length > 0) return null;
    return (
        <EmptyState
            emoji="🪥"
            title="No routines yet"
            message="Pick a ready-made morning or bedtime and it’s on the TV in seconds."
            actionLabel="Add a routine"
            onAction={() => openTemplates()}
        />
    );
}

export default function RoutinesScreen() {
    const snapshot = useSnapshot();
    const today = useHouseholdTime((time) => time.date);
    const { mutate: setRoutineActive } = useSetRoutineActive();
    const sections = useMemo(() => (snapshot ? groupRoutinesByMember(snapshot) : []), [snapshot]);

    const renderRoutine = ({ item, section: { member } }) => (
        <View style={styles.item}>
            <RoutineCard
                routine={item}
                memberName={member.name}
                memberColor={member.color}
                today={today}
                onSetActive={setRoutineActive}
            />
        </View>
    );

    const renderList = (listProps) => (
        <SectionList
            {...listProps}
            sections={sections}
            renderItem={renderRoutine}
            renderSectionHeader={renderMemberLabel}
            stickySectionHeadersEnabled={false}
            windowSize={7}
        />
    );

    return (
        <TabScreen
            title="Routines"
            eyebrow={snapshot ? formatCount(snapshot.routines.length, 'routine') : ''}
            action={<IconButton icon="plus" label="New routine" variant="primary" onPress={() => openTemplates()} />}
            renderList={sections.length > 0 ? renderList : undefined}
        >
            <SnapshotBoundary skeleton={<Skeleton count={4} height={104} />}>{renderEmptyState}</SnapshotBoundary>
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    sectionHeader: { gap: 10, marginBottom: 10 },
    item: { marginBottom: SPACING.md },
});
