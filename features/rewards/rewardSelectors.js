export function sortRewardsByCost(rewards) {
    return [...rewards].sort((first, second) => first.cost - second.cost);
}

export function findGoal(rewards, memberId) {
    return rewards.find((reward) => reward.goal_member_ids.includes(memberId));
}
