import { useState } from 'react';
import { Controller } from 'react-hook-form';

import Button from '../../../components/phone/Button';
import FormField from '../../../components/phone/FormField';
import FormScreen from '../../../components/phone/FormScreen';
import FormTextField from '../../../components/phone/FormTextField';
import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import MemberPicker from '../../../components/phone/MemberPicker';
import ToggleRow from '../../../components/phone/ToggleRow';
import { useHouseholdTime } from '../../../hooks/useHouseholdTime';
import { useConfirm } from '../../../hooks/useOverlay';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { useDeleteRoutine } from '../useRoutineMutations';
import ConflictSheet from './ConflictSheet';
import CopyRoutineSheet from './CopyRoutineSheet';
import ScheduleFields from './ScheduleFields';
import TaskListField from './TaskListField';
import { useRoutineEditor } from './useRoutineEditor';

export default function RoutineEditor({ initialRoutine }) {
    const { members } = useSnapshot();
    const today = useHouseholdTime((time) => time.date);
    const confirm = useConfirm();
    const deleteRoutine = useDeleteRoutine();
    const [isCopying, setIsCopying] = useState(false);
    const { form, storedRoutine, saveDraft, leaveScreen, conflict } = useRoutineEditor(initialRoutine, today);
    const { control } = form;
    const { isDirty } = form.formState;
    const isNew = !initialRoutine.updated_at;

    async function handleDelete() {
        const isConfirmed = await confirm({
            title: 'Delete this routine?',
            message: `“${initialRoutine.title}” leaves the TV. Stars already earned are kept.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) deleteRoutine.mutate(initialRoutine.id, { onSuccess: () => leaveScreen() });
    }

    return (
        <FormScreen title={isNew ? 'New routine' : 'Edit routine'} control={control} onSubmit={saveDraft}>
            <FormTextField
                control={control}
                name="title"
                label="Name"
                placeholder="School morning"
                returnKeyType="done"
            />
            <FormField as={MemberPicker} control={control} name="member_id" label="For" members={members} />
            <ScheduleFields control={control} members={members} today={today} />
            <TaskListField control={control} today={today} />
            <ListGroup>
                <Controller
                    control={control}
                    name="active"
                    render={({ field }) => <ToggleRow label="Active" value={field.value} onChange={field.onChange} />}
                />
                {!isNew && storedRoutine && members.length > 1 && (
                    <ListRow
                        icon="copy"
                        title="Copy to someone else"
                        subtitle={isDirty && 'Save your changes first'}
                        isDisabled={isDirty}
                        onPress={() => setIsCopying(true)}
                    />
                )}
            </ListGroup>
            {!isNew && (
                <Button
                    label="Delete routine"
                    variant="destructive"
                    icon="trash-2"
                    isLoading={deleteRoutine.isPending}
                    onPress={handleDelete}
                />
            )}
            {isCopying && storedRoutine && (
                <CopyRoutineSheet routine={storedRoutine} onClose={() => setIsCopying(false)} />
            )}
            {conflict && <ConflictSheet {...conflict} />}
        </FormScreen>
    );
}
