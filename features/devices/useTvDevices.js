import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { useApi } from '../../hooks/useApi';

const TV_DEVICES_QUERY_KEY = ['tvDevices'];

export function useTvDevices() {
    const api = useApi();
    return useQuery({
        queryKey: TV_DEVICES_QUERY_KEY,
        queryFn: async ({ signal }) => (await api.GET('/tv/devices', { signal })).data,
        // A change of `last_seen_at` does not bump the household's version.
        refetchInterval: MINUTE_MS,
    });
}

function useTvMutation(sendRequest) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: async (variables) => (await sendRequest(api, variables)).data,
        onSuccess: () => queryClient.invalidateQueries({ queryKey: TV_DEVICES_QUERY_KEY }),
    });
}

export function usePairTv() {
    return useTvMutation((api, body) => api.POST('/tv/pair', { body }));
}

export function useRenameTv() {
    return useTvMutation((api, { id, name }) =>
        api.PATCH('/tv/devices/{id}', { params: { path: { id } }, body: { name } }),
    );
}

export function useRemoveTv() {
    return useTvMutation((api, id) => api.DELETE('/tv/devices/{id}', { params: { path: { id } } }));
}
