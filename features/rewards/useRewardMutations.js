import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useToast } from '../../hooks/useOverlay';

export function useCreateReward(mutationOptions) {
    const api = useApi();
    return useHouseholdMutation({ mutationFn: (body) => api.POST('/rewards', { body }), ...mutationOptions });
}

export function useUpdateReward() {
    const api = useApi();
    return useHouseholdMutation({
        mutationFn: ({ id, ...body }) => api.PATCH('/rewards/{id}', { params: { path: { id } }, body }),
    });
}

export function useDeleteReward() {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        mutationFn: (id) => api.DELETE('/rewards/{id}', { params: { path: { id } } }),
        onError: showErrorToast,
    });
}

/** Sets the member's goal to a reward's id, or clears it with null. */
export function useSetGoal(memberId) {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        scope: { id: 'goals' },
        mutationFn: (rewardId) =>
            api.PUT('/members/{id}/goal', { params: { path: { id: memberId } }, body: { reward_id: rewardId } }),
        updateSnapshot: (snapshot, rewardId) => ({
            ...snapshot,
            rewards: snapshot.rewards.map((reward) => {
                const otherIds = reward.goal_member_ids.filter((id) => id !== memberId);
                return { ...reward, goal_member_ids: reward.id === rewardId ? [...otherIds, memberId] : otherIds };
            }),
        }),
        onError: showErrorToast,
    });
}
