import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import ListRow from '../../components/phone/ListRow';
import OptionSheet from '../../components/phone/OptionSheet';
import ProgressBar from '../../components/phone/ProgressBar';
import { COLORS, SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import { findGoal, sortRewardsByCost } from './rewardSelectors';
import { useSetGoal } from './useRewardMutations';

const MANAGE_REWARDS_OPTION = {
    value: 'manage',
    label: 'Add or edit rewards',
    icon: 'gift',
    role: 'button',
    'aria-checked': undefined,
    trailing: undefined,
};

function getGoalOptions(rewards) {
    const rewardOptions = sortRewardsByCost(rewards).map((reward) => ({
        value: reward.id,
        label: reward.title,
        subtitle: formatCount(reward.cost, 'star'),
        leading: <EmojiImage emoji={reward.icon} size={32} />,
    }));
    return [...rewardOptions, { value: null, label: 'No goal', icon: 'slash' }, MANAGE_REWARDS_OPTION];
}

function formatGoalProgress(goal, balance) {
    if (balance >= goal.cost) return 'Goal reached. Time to redeem!';
    return `${balance} of ${goal.cost} · ${formatCount(goal.cost - balance, 'star')} to go`;
}

export default function GoalRow({ member, rewards }) {
    const setGoal = useSetGoal(member.id);
    const [isChoosing, setIsChoosing] = useState(false);
    const goal = findGoal(rewards, member.id);
    const openRewards = () => router.push('/rewards');

    function handleSelect(value) {
        if (value === MANAGE_REWARDS_OPTION.value) openRewards();
        else setGoal.mutate(value);
    }

    return (
        <View>
            <ListRow
                leading={<EmojiImage emoji={goal?.icon ?? '🎯'} size={32} />}
                title={goal?.title ?? 'Choose a goal'}
                subtitle={goal ? formatGoalProgress(goal, member.star_balance) : 'A reward to save up for'}
                onPress={rewards.length > 0 ? () => setIsChoosing(true) : openRewards}
            />
            {goal && (
                <ProgressBar
                    label={`Progress to ${goal.title}`}
                    progress={member.star_balance / goal.cost}
                    color={COLORS.star}
                    style={styles.progress}
                />
            )}
            {isChoosing && (
                <OptionSheet
                    title={`${member.name}’s goal`}
                    options={getGoalOptions(rewards)}
                    value={goal?.id ?? null}
                    onSelect={handleSelect}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { marginHorizontal: 14, marginBottom: SPACING.md },
});
