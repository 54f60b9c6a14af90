import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { array, object } from 'yup';

import FormField from '../../../components/phone/FormField';
import FormSheet from '../../../components/phone/FormSheet';
import MemberPicker from '../../../components/phone/MemberPicker';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useToast } from '../../../hooks/useOverlay';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { filterMembersById, getRoutineLimitMessage } from '../memberSelection';
import { copyRoutine } from '../routineBodies';
import { formatMemberNames } from '../routineLabels';
import StartDateSheet from '../StartDateSheet';
import { useCreateRoutines } from '../useRoutineMutations';
import { useStartDatePrompt } from '../useStartDatePrompt';

const copySchema = object({ member_ids: array().min(1, 'Choose who gets a copy.') });

export default function CopyRoutineSheet({ routine, onClose }) {
    const snapshot = useSnapshot();
    const { showToast } = useToast();
    const { applyStartDates, prompt } = useStartDatePrompt();
    const createRoutines = useCreateRoutines();
    const otherMembers = snapshot.members.filter((member) => member.id !== routine.member_id);
    // The copies keep their ids across attempts, so a retry after a lost answer creates nothing twice.
    const [copies] = useState(() => otherMembers.map((member) => copyRoutine(routine, member.id)));
    const members = filterMembersById(
        otherMembers,
        copies.map((copy) => copy.member_id),
    );
    const form = useForm({
        resolver: yupResolver(copySchema),
        defaultValues: { member_ids: members.length === 1 ? [members[0].id] : [] },
    });

    const handleSubmit = useFormSubmit(form, async ({ member_ids }) => {
        const message = getRoutineLimitMessage(snapshot, member_ids);
        if (message) {
            form.setError('member_ids', { message });
            return;
        }
        const routines = await applyStartDates(copies.filter((copy) => member_ids.includes(copy.member_id)));
        if (!routines) return;
        await createRoutines.mutateAsync(routines);
        showToast(`Copied to ${formatMemberNames(filterMembersById(members, member_ids))}.`);
        onClose();
    });

    return (
        <FormSheet
            title="Copy routine"
            submitLabel="Copy"
            control={form.control}
            onSubmit={handleSubmit}
            onClose={onClose}
        >
            <FormField
                as={MemberPicker}
                control={form.control}
                name="member_ids"
                label="Copy to"
                hint={`Each gets their own “${routine.title}” to change as they like.`}
                isMultiple
                members={members}
            />
            {prompt && <StartDateSheet {...prompt} />}
        </FormSheet>
    );
}
