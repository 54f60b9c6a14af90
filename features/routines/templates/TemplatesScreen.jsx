import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import Button from '../../../components/phone/Button';
import Field from '../../../components/phone/Field';
import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import MemberPicker from '../../../components/phone/MemberPicker';
import SnapshotBoundary from '../../../components/phone/SnapshotBoundary';
import StackScreen from '../../../components/phone/StackScreen';
import { useToast } from '../../../hooks/useOverlay';
import { navigateBack } from '../../../services/navigation';
import { filterMembersById, getDefaultMemberIds, getRoutineLimitMessage } from '../memberSelection';
import NoMembersState from '../NoMembersState';
import { useCopyRoutine } from '../useCopyRoutine';
import { ROUTINE_TEMPLATES } from './routineTemplates';
import TemplateCard from './TemplateCard';

const NO_MEMBER_MESSAGE = 'Choose who the routine is for.';

function TemplateItem({ template, snapshot, members, onCustomize }) {
    const { showToast, showErrorToast } = useToast();
    const { copyToMembers, isCopying } = useCopyRoutine(template);
    const recipients = members.filter(
        (member) =>
            !snapshot.routines.some(({ member_id, title }) => member_id === member.id && title === template.title),
    );

    function handleAdd() {
        const memberIds = recipients.map((member) => member.id);
        const errorMessage = memberIds.length === 0 ? NO_MEMBER_MESSAGE : getRoutineLimitMessage(snapshot, memberIds);
        if (errorMessage) showToast(errorMessage, { tone: 'error' });
        else copyToMembers(recipients).catch(showErrorToast);
    }

    return (
        <TemplateCard
            template={template}
            isAdded={members.length > 0 && recipients.length === 0}
            isAdding={isCopying}
            onAdd={handleAdd}
            onCustomize={onCustomize}
        />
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
            navigation="none"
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
