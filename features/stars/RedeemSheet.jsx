import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { object } from 'yup';

import Chip from '../../components/phone/Chip';
import Field from '../../components/phone/Field';
import FormSheet from '../../components/phone/FormSheet';
import { SPACING } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useOverlay';
import { playSuccessHaptic } from '../../services/haptics';
import { noteSchema, starAmountSchema } from '../../utils/fieldSchemas';
import { formatCount } from '../../utils/formatCount';
import { generateId } from '../../utils/generateId';
import { sortRewardsByCost } from '../rewards/rewardSelectors';
import StarEntryFields from './StarEntryFields';
import { useRedeemStars } from './useLedger';

function createRedeemSchema({ name, star_balance }) {
    const formatMessage = () => `Not enough stars. ${name} has ${formatCount(star_balance, 'star')}.`;
    return object({ amount: starAmountSchema.lessThan(star_balance + 1, formatMessage), note: noteSchema });
}

function toRedeemValues(reward) {
    return reward ? { amount: String(reward.cost), note: reward.title } : { amount: '', note: '' };
}

export default function RedeemSheet({ member, rewards, initialReward, onClose }) {
    const { showToast } = useToast();
    const redeemStars = useRedeemStars();
    const [entryId] = useState(generateId);
    const form = useForm({
        resolver: yupResolver(createRedeemSchema(member)),
        defaultValues: toRedeemValues(initialReward),
    });
    const [amount, note] = useWatch({ control: form.control, name: ['amount', 'note'] });

    function handleSelectReward(reward) {
        form.reset(toRedeemValues(reward));
        form.trigger('amount');
    }

    const handleSubmit = useFormSubmit(form, async (values) => {
        const entry = await redeemStars.mutateAsync({ id: entryId, member_id: member.id, ...values });
        playSuccessHaptic();
        showToast(`${member.name} redeemed ${formatCount(-entry.delta, 'star')}`);
        onClose();
    });

    return (
        <FormSheet
            title="Redeem stars"
            submitLabel="Redeem"
            control={form.control}
            onSubmit={handleSubmit}
            onClose={onClose}
        >
            {rewards.length > 0 && (
                <Field label="Rewards">
                    <ScrollView
                        horizontal
                        role="radiogroup"
                        aria-label="Rewards"
                        keyboardShouldPersistTaps="handled"
                        showsHorizontalScrollIndicator={false}
                        style={styles.rewards}
                        contentContainerStyle={styles.rewardsContent}
                    >
                        {sortRewardsByCost(rewards).map((reward) => (
                            <Chip
                                key={reward.id}
                                emoji={reward.icon}
                                label={`${reward.title} · ${reward.cost}`}
                                aria-label={`${reward.title}, ${formatCount(reward.cost, 'star')}`}
                                isSelected={note === reward.title && amount === String(reward.cost)}
                                onPress={() => handleSelectReward(reward)}
                            />
                        ))}
                    </ScrollView>
                </Field>
            )}
            <StarEntryFields
                form={form}
                amountHint={`${member.name} has ${formatCount(member.star_balance, 'star')} to spend.`}
                notePlaceholder="What they’re spent on"
                onSubmit={handleSubmit}
            />
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    rewards: { marginHorizontal: -SPACING.screen },
    rewardsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
