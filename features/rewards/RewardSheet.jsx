import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import Button from '../../components/phone/Button';
import FormSheet from '../../components/phone/FormSheet';
import FormTextField from '../../components/phone/FormTextField';
import PictureTitleFields from '../../components/phone/PictureTitleFields';
import { DEFAULT_REWARD_EMOJI } from '../../constants/emoji';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useConfirm } from '../../hooks/useOverlay';
import { createTitleSchema, starAmountSchema } from '../../utils/fieldSchemas';
import { generateId } from '../../utils/generateId';
import { useCreateReward, useDeleteReward, useUpdateReward } from './useRewardMutations';

const rewardSchema = object({ title: createTitleSchema('Give the reward a name.'), cost: starAmountSchema });

/** Edits `reward`, or a new reward if it is undefined. */
export default function RewardSheet({ reward, onClose }) {
    const confirm = useConfirm();
    const createReward = useCreateReward();
    const updateReward = useUpdateReward();
    const deleteReward = useDeleteReward();
    const [id] = useState(() => reward?.id ?? generateId());
    const form = useForm({
        resolver: yupResolver(rewardSchema),
        defaultValues: {
            icon: reward?.icon ?? DEFAULT_REWARD_EMOJI,
            title: reward?.title ?? '',
            cost: `${reward?.cost ?? ''}`,
        },
    });
    const { control } = form;

    const handleSubmit = useFormSubmit(form, async (values, changedValues) => {
        if (reward) await updateReward.mutateAsync({ id, ...changedValues });
        else await createReward.mutateAsync({ id, ...values });
        onClose();
    });

    async function handleDelete() {
        const isConfirmed = await confirm({
            title: 'Delete this reward?',
            message: `Anyone saving for “${reward.title}” keeps their stars and can choose another goal.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) deleteReward.mutate(id, { onSuccess: onClose });
    }

    return (
        <FormSheet
            title={reward ? 'Edit reward' : 'New reward'}
            control={control}
            onSubmit={handleSubmit}
            onClose={onClose}
        >
            <PictureTitleFields
                control={control}
                defaultIcon={DEFAULT_REWARD_EMOJI}
                firstCategory="treats"
                label="Reward"
                placeholder="Movie night"
                autoFocus={!reward}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('cost')}
            />
            <FormTextField
                control={control}
                name="cost"
                label="Cost in stars"
                icon="star"
                inputMode="numeric"
                returnKeyType="done"
                onSubmitEditing={handleSubmit}
            />
            {reward && (
                <Button
                    label="Delete reward"
                    variant="destructive"
                    icon="trash-2"
                    isCompact
                    isLoading={deleteReward.isPending}
                    onPress={handleDelete}
                />
            )}
        </FormSheet>
    );
}
