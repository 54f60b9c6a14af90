import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import DeletedItemState from '../../../components/phone/DeletedItemState';
import SnapshotBoundary from '../../../components/phone/SnapshotBoundary';
import StackScreen from '../../../components/phone/StackScreen';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { getDefaultMemberIds } from '../memberSelection';
import NoMembersState from '../NoMembersState';
import { copyRoutine } from '../routineBodies';
import { ROUTINE_TEMPLATES } from '../templates/routineTemplates';
import { EVERY_DAY_MASK } from '../weekdays';
import RoutineEditor from './RoutineEditor';

const BLANK_TEMPLATE = { title: '', days: EVERY_DAY_MASK, block: 'morning', tasks: [] };

function getInitialRoutine(snapshot, { id, memberId, template }) {
    if (id) return snapshot.routines.find((routine) => routine.id === id);
    if (snapshot.members.length === 0) return undefined;
    const source = ROUTINE_TEMPLATES.find(({ key }) => key === template) ?? BLANK_TEMPLATE;
    return copyRoutine(source, memberId ?? getDefaultMemberIds(snapshot.members)[0]);
}

export default function RoutineEditorScreen() {
    const params = useLocalSearchParams();
    const snapshot = useSnapshot();
    // Read once: a later snapshot must not replace or unmount the draft.
    const [initialRoutine, setInitialRoutine] = useState();
    if (!initialRoutine && snapshot) {
        const routine = getInitialRoutine(snapshot, params);
        if (routine) setInitialRoutine(routine);
    }

    if (initialRoutine && snapshot) return <RoutineEditor initialRoutine={initialRoutine} />;

    return (
        <StackScreen navigation="close">
            <SnapshotBoundary>
                {() => (params.id ? <DeletedItemState noun="routine" /> : <NoMembersState />)}
            </SnapshotBoundary>
        </StackScreen>
    );
}
