import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import Button from '../../../components/phone/Button';
import Field from '../../../components/phone/Field';
import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import MemberPicker from '../../../components/phone/MemberPicker';
import SectionLabel from '../../../components/phone/SectionLabel';
import SnapshotBoundary from '../../../components/phone/SnapshotBoundary';
import StackScreen from '../../../components/phone/StackScreen';
import { useToast } from '../../../hooks/useOverlay';
import { playSuccessHaptic } from '../../../services/haptics';
import { navigateBack } from '../../../services/navigation';
import { filterMembersById, getDefaultMemberIds, getRoutineLimitMessage } from '../memberSelection';
import NoMembersState from '../NoMembersState';
import { copyRoutine } from '../routineBodies';
import { formatMemberNames } from '../routineLabels';
import StartDateSheet from '../StartDateSheet';
import { useCreateRoutines } from '../useRoutineMutations';
import { useStartDatePrompt } from '../useStartDatePrompt';
import { ROUTINE_TEMPLATES } from './routineTemplates';
import TemplateCard from './TemplateCard';

const NO_MEMBER_MESSAGE = 'Choose who the routine is for.';

function TemplateItem({ template, snapshot, members, onCustomize }) {
    const { showToast, showErrorToast } = useToast();
    const { applyStartDates, prompt } = useStartDatePrompt();
    const createRoutines = useCreateRoutines();
    const recipients = members.filter(
        (member) =>
            !snapshot.routines.some(({ member_id, title }) => member_id === member.id && title === template.title),
    );

    async function handleAdd() {
        const memberIds = recipients.map((member) => member.id);
        const errorMessage = memberIds.length === 0 ? NO_MEMBER_MESSAGE : getRoutineLimitMessage(snapshot, memberIds);
        if (errorMessage) {
            showToast(errorMessage, { tone: 'error' });
            return;
        }
        const routines = await applyStartDates(memberIds.map((memberId) => copyRoutine(template, memberId)));
        if (!routines) return;
        createRoutines.mutate(routines, {
            onSuccess() {
                playSuccessHaptic();
                showToast(`${template.title} added for ${formatMemberNames(recipients)}.`);
            },
            onError: (error) => showErrorToast(error),
        });
    }

    return (
        <>
            <TemplateCard
                template={template}
                isAdded={members.length > 0 && recipients.length === 0}
                isAdding={createRoutines.isPending}
                onAdd={handleAdd}
                onCustomize={onCustomize}
            />
            {prompt && <StartDateSheet {...prompt} />}
        </>
    );
}

function TemplateList({ snapshot, initialMemberId }) {
    const [memberIds, setMemberIds] = useState(() =>
        initialMemberId ? [initialMemberId] : getDefaultMemberIds(snapshot.members),
    );
    const members = filterMembersById(snapshot.members, memberIds);

    function openEditor(params) {
        router.replace({ pathname: '/routine', params: { ...params, ...(members[0] && { memberId: members[0].id }) } });
    }

    return (
        <>
            <ListGroup>
                <ListRow icon="edit-2" title="Start from scratch" onPress={() => openEditor()} />
            </ListGroup>
            <Field label="Or add a ready-made one for" error={members.length === 0 && NO_MEMBER_MESSAGE}>
                <MemberPicker
                    label="Add for"
                    isMultiple
                    members={snapshot.members}
                    value={memberIds}
                    onChange={setMemberIds}
                />
            </Field>
            <SectionLabel title="Templates" />
            {ROUTINE_TEMPLATES.map((template) => (
                <TemplateItem
                    key={template.key}
                    {...{ template, snapshot, members }}
                    onCustomize={() => openEditor({ template: template.key })}
                />
            ))}
        </>
    );
}

export default function TemplatesScreen() {
    const { memberId } = useLocalSearchParams();
    return (
        <StackScreen
            title="Add routines"
            action={<Button label="Done" variant="secondary" isCompact onPress={navigateBack} />}
        >
            <SnapshotBoundary>
                {(snapshot) =>
                    snapshot.members.length === 0 ? (
                        <NoMembersState />
                    ) : (
                        <TemplateList snapshot={snapshot} initialMemberId={memberId} />
                    )
                }
            </SnapshotBoundary>
        </StackScreen>
    );
}
