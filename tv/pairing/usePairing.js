import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

const QUERY_KEY = ['pairing'];
// The token becomes the session's token only after pairing, so a stored session token means that the TV is paired.
const TOKEN_STORAGE_KEY = 'starnest.unpairedToken';
const POLL_INTERVAL_SECONDS = 2;
const RENEWAL_MARGIN_MS = 15 * SECOND_MS;

function readCode({ pairing_code, code_expires_at }) {
    return { code: pairing_code, renewsAtMs: Date.parse(code_expires_at) - RENEWAL_MARGIN_MS };
}

async function registerDevice({ api, secureStorage }) {
    const { data } = await api.POST('/tv/devices');
    await secureStorage.setItem(TOKEN_STORAGE_KEY, data.device_token);
    return { token: data.device_token, ...readCode(data) };
}

async function pollDevice({ api, serverClock }, pairing) {
    const headers = { Authorization: `Bearer ${pairing.token}` };
    const { data: device } = await api.GET('/tv/device', { headers });
    if (device.status === 'paired') return { ...pairing, isPaired: true };
    if (pairing.code && serverClock.getNowMs() < pairing.renewsAtMs) return pairing;
    const { data } = await api.POST('/tv/device/code', { headers });
    return { ...pairing, ...readCode(data) };
}

async function refreshPairing(services, previousPairing) {
    const pairing = previousPairing ?? { token: await services.secureStorage.getItem(TOKEN_STORAGE_KEY) };
    if (!pairing.token) return registerDevice(services);
    try {
        return await pollDevice(services, pairing);
    } catch (error) {
        // The server purges a device that stays unpaired for a day.
        if (error.code === 'not_authenticated') return registerDevice(services);
        throw error;
    }
}

/**
 * Registers this TV, keeps its pairing code valid, and starts the session once a parent has claimed the code.
 * Returns `{ code, renewsAtMs }` when there is a code to show, and `hasFailed` while the API cannot supply one.
 */
export function usePairing() {
    const services = useServices();
    const queryClient = useQueryClient();
    const { startSession } = useSession();
    const { data, dataUpdatedAt, errorUpdatedAt } = useQuery({
        queryKey: QUERY_KEY,
        queryFn: () => refreshPairing(services, queryClient.getQueryData(QUERY_KEY)),
        refetchInterval: ({ state }) => (state.error?.retryAfterSeconds ?? POLL_INTERVAL_SECONDS) * SECOND_MS,
        retry: false,
        gcTime: 0,
        meta: { isPersisted: false },
    });

    const pairedToken = data?.isPaired && data.token;
    useEffect(() => {
        if (!pairedToken) return;
        startSession(pairedToken)
            .then(() => services.secureStorage.removeItem(TOKEN_STORAGE_KEY))
            .catch(console.error);
    }, [pairedToken, startSession, services]);

    // `error` is cleared at the start of each poll while there is no data, so the timestamps decide.
    const hasFailed = errorUpdatedAt > dataUpdatedAt;
    return hasFailed ? { hasFailed } : { code: data?.code, renewsAtMs: data?.renewsAtMs };
}
