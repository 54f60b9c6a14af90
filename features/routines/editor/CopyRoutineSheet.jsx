import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { array, object } from 'yup';

import FormField from '../../../components/phone/FormField';
import FormSheet from '../../../components/phone/FormSheet';
import MemberPicker from '../../../components/phone/MemberPicker';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { filterMembersById, getRoutineLimitMessage } from '../memberSelection';
import { useCopyRoutine } from '../useCopyRoutine';

const copySchema = object({ member_ids: array().min(1, 'Choose who gets a copy.') });

export default function CopyRoutineSheet({ routine, onClose }) {
    const snapshot = useSnapshot();
    const { copyToMembers } = useCopyRoutine(routine);
    const members = snapshot.members.filter((member) => member.id !== routine.member_id);
    const form = useForm({
        resolver: yupResolver(copySchema),
        defaultValues: { member_ids: members.length === 1 ? [members[0].id] : [] },
    });

    const handleSubmit = useFormSubmit(form, async ({ member_ids }) => {
        const message = getRoutineLimitMessage(snapshot, member_ids);
        if (message) form.setError('member_ids', { message });
        else if (await copyToMembers(filterMembersById(members, member_ids))) onClose();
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
                hint={`Each gets their own “${routine.title}”, which you can edit separately.`}
                isMultiple
                members={members}
            />
        </FormSheet>
    );
}
