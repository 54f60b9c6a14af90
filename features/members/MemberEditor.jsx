import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import MemberAvatar from '../../components/MemberAvatar';
import Button from '../../components/phone/Button';
import ColorPicker from '../../components/phone/ColorPicker';
import FormField from '../../components/phone/FormField';
import FormScreen from '../../components/phone/FormScreen';
import FormTextField from '../../components/phone/FormTextField';
import SegmentedControl from '../../components/phone/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useConfirm } from '../../hooks/useOverlay';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { playSuccessHaptic } from '../../services/haptics';
import { generateId } from '../../utils/generateId';
import AvatarPicker from './AvatarPicker';
import { memberSchema, ROLE_OPTIONS } from './memberForm';
import { useDeleteMember, useSaveMember } from './useMemberMutations';

/** Edits `member`, which is new if it has no `id`. `onDeleted` navigates away after a deletion. */
export default function MemberEditor({ member, onDeleted }) {
    const { id: existingId, name, color, avatar, role } = member;
    const isNew = existingId === undefined;
    // A retry sends the same id, so a request whose answer was lost creates no second member.
    const [id] = useState(existingId ?? generateId);
    const form = useForm({ resolver: yupResolver(memberSchema), defaultValues: { name, color, avatar, role } });
    const { control } = form;
    const preview = useWatch({ control });
    const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
    const confirm = useConfirm();
    const saveMember = useSaveMember();
    const deleteMember = useDeleteMember();

    const handleSubmit = useFormSubmit(form, async (values, changedValues) => {
        await saveMember.mutateAsync({ id, isNew, values: isNew ? values : changedValues });
        playSuccessHaptic();
        leaveScreen();
    });

    async function handleDelete() {
        const isConfirmed = await confirm({
            title: `Delete ${name}?`,
            message: 'Their routines, stars, streak and history are deleted too. This can’t be undone.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) deleteMember.mutate(id, { onSuccess: () => leaveScreen(onDeleted) });
    }

    return (
        <FormScreen title={isNew ? 'New member' : 'Edit member'} control={control} onSubmit={handleSubmit}>
            <View style={styles.preview}>
                <MemberAvatar member={preview} size={96} />
            </View>
            <FormTextField
                control={control}
                name="name"
                label="Name"
                placeholder="First name or nickname"
                autoFocus={isNew}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
            />
            <FormField
                as={SegmentedControl}
                control={control}
                name="role"
                label="Role"
                isLabelHidden
                options={ROLE_OPTIONS}
            />
            <FormField as={ColorPicker} control={control} name="color" label="Colour" />
            <AvatarPicker control={control} color={preview.color} />
            {!isNew && (
                <Button
                    label="Delete member"
                    variant="destructive"
                    icon="trash-2"
                    isLoading={deleteMember.isPending}
                    onPress={handleDelete}
                    style={styles.deleteButton}
                />
            )}
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    preview: { alignItems: 'center' },
    deleteButton: { marginTop: SPACING.md },
});
