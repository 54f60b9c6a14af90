import { useState } from 'react';

import EmojiImage from '../../components/EmojiImage';
import Banner from '../../components/phone/Banner';
import Button from '../../components/phone/Button';
import IconButton from '../../components/phone/IconButton';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import StackScreen from '../../components/phone/StackScreen';
import { MAX_REWARDS } from '../../constants/limits';
import { useToast } from '../../hooks/useOverlay';
import { useSnapshot, useSnapshotStatus } from '../../hooks/useSnapshot';
import { formatCount } from '../../utils/formatCount';
import { generateId } from '../../utils/generateId';
import { filterMembersById } from '../routines/memberSelection';
import { formatNameList } from '../routines/routineLabels';
import StarPill from '../stars/StarPill';
import { sortRewardsByCost } from './rewardSelectors';
import RewardSheet from './RewardSheet';
import { REWARD_SUGGESTIONS } from './rewardSuggestions';
import { useCreateReward } from './useRewardMutations';

function SuggestionRow({ suggestion }) {
    const { showErrorToast } = useToast();
    const createReward = useCreateReward({ onError: showErrorToast });
    const [id] = useState(generateId);
    return (
        <ListRow
            leading={<EmojiImage emoji={suggestion.icon} size={32} />}
            title={suggestion.title}
            subtitle={formatCount(suggestion.cost, 'star')}
            accessory={
                <Button
                    label="Add"
                    aria-label={`Add ${suggestion.title}`}
                    variant="text"
                    isCompact
                    isLoading={createReward.isPending}
                    onPress={() => createReward.mutate({ id, ...suggestion })}
                />
            }
        />
    );
}

function Suggestions({ rewards }) {
    const suggestions = REWARD_SUGGESTIONS.filter(({ title }) => !rewards.some((reward) => reward.title === title));
    if (suggestions.length === 0) return null;
    return (
        <>
            <SectionLabel title="Ideas" />
            <ListGroup>
                {suggestions.map((suggestion) => (
                    <SuggestionRow key={suggestion.title} suggestion={suggestion} />
                ))}
            </ListGroup>
        </>
    );
}

function RewardRow({ reward, members, onPress }) {
    const goalMembers = filterMembersById(members, reward.goal_member_ids);
    return (
        <ListRow
            leading={<EmojiImage emoji={reward.icon} size={32} />}
            title={reward.title}
            subtitle={goalMembers.length > 0 && `Goal for ${formatNameList(goalMembers)}`}
            trailing={<StarPill starCount={reward.cost} />}
            onPress={onPress}
        />
    );
}

export default function RewardsScreen() {
    const canAddReward = useSnapshot()?.rewards.length < MAX_REWARDS;
    const { requestSync } = useSnapshotStatus();
    const [sheet, setSheet] = useState(null);

    const renderRewards = ({ rewards, members }) => (
        <>
            <ListGroup>
                {sortRewardsByCost(rewards).map((reward) => (
                    <RewardRow key={reward.id} reward={reward} members={members} onPress={() => setSheet({ reward })} />
                ))}
                {rewards.length === 0 && (
                    <ListRow
                        leading={<EmojiImage emoji="🎁" size={44} />}
                        title="What are stars worth?"
                        subtitle="Write your own reward, or add an idea from below. Then set a goal on your child’s page."
                        onPress={() => setSheet({})}
                    />
                )}
            </ListGroup>
            {canAddReward ? (
                <Suggestions rewards={rewards} />
            ) : (
                <Banner message={`A household has room for ${MAX_REWARDS} rewards. Delete one first.`} />
            )}
        </>
    );

    return (
        <StackScreen
            title="Rewards"
            onRefresh={requestSync}
            action={
                canAddReward && (
                    <IconButton icon="plus" label="New reward" variant="primary" onPress={() => setSheet({})} />
                )
            }
        >
            <SnapshotBoundary>{renderRewards}</SnapshotBoundary>
            {sheet && <RewardSheet reward={sheet.reward} onClose={() => setSheet(null)} />}
        </StackScreen>
    );
}
