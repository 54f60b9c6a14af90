import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useToast } from '../../hooks/useOverlay';

const NEW_MEMBER_PROGRESS = {
    star_balance: 0,
    current_streak: 0,
    best_streak: 0,
    recent_days: [],
    broken_streak: null,
};

export function useSaveMember() {
    const api = useApi();
    return useHouseholdMutation({
        mutationFn: ({ id, isNew, values }) =>
            isNew
                ? api.POST('/members', { body: { id, ...values } })
                : api.PATCH('/members/{id}', { params: { path: { id } }, body: values }),
        // The screen under the editor shows a new member before the editor closes.
        updateSnapshot(snapshot, { id, isNew, values }) {
            if (!isNew || snapshot.members.some((member) => member.id === id)) return snapshot;
            return { ...snapshot, members: [...snapshot.members, { id, ...NEW_MEMBER_PROGRESS, ...values }] };
        },
    });
}

export function useDeleteMember() {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        mutationFn: (id) => api.DELETE('/members/{id}', { params: { path: { id } } }),
        onError: showErrorToast,
    });
}

export function useReorderMembers() {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        mutationFn: (memberIds) => api.PUT('/members/order', { body: { member_ids: memberIds } }),
        updateSnapshot: (snapshot, memberIds) => ({
            ...snapshot,
            members: [...snapshot.members].sort(
                (left, right) => memberIds.indexOf(left.id) - memberIds.indexOf(right.id),
            ),
        }),
        onError: showErrorToast,
    });
}
