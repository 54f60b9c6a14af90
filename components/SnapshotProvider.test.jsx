import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';

import { useApi } from '../hooks/useApi';
import { useHouseholdMutation } from '../hooks/useHouseholdMutation';
import { useHouseholdTime } from '../hooks/useHouseholdTime';
import { useIsOffline } from '../hooks/useIsOffline';
import { useSession } from '../hooks/useSession';
import { useSnapshot, useSnapshotStatus } from '../hooks/useSnapshot';
import { buildMember, buildSnapshot } from '../test/factories';
import { createErrorReply, createReply, startMockServer } from '../test/mockServer';
import { createTestServices } from '../test/services';
import { advanceTime, flushRequests } from '../test/timers';
import DataProvider from './DataProvider';
import SnapshotProvider from './SnapshotProvider';

const mira = buildMember({ name: 'Mira' });
const theo = buildMember({ name: 'Theo' });

function useClientState() {
    const api = useApi();
    const snapshot = useSnapshot();
    return {
        snapshot,
        memberNames: snapshot?.members.map((member) => member.name),
        status: useSnapshotStatus(),
        time: useHouseholdTime(),
        isOffline: useIsOffline(),
        token: useSession().token,
        replaceMembers: useHouseholdMutation({
            mutationFn: (members) => api.PUT('/members/order', { body: members }),
            updateSnapshot: (current, members) => ({ ...current, members }),
        }).mutate,
    };
}

async function startClient(services = createTestServices()) {
    const wrapper = ({ children }) => (
        <DataProvider services={services}>
            <SnapshotProvider>{children}</SnapshotProvider>
        </DataProvider>
    );
    const { result, unmount } = renderHook(useClientState, { wrapper });
    await flushRequests();

    async function restartClient() {
        await advanceTime(1000);
        unmount();
        return startClient(services);
    }
    return { result, services, restartClient };
}

function silenceSockets() {
    server.sockets.forEach((socket) => Object.assign(socket, { isSilent: true }));
}

function getCacheText(services) {
    return [...services.cacheStorage.items.values()].join();
}

let server;

beforeEach(() => {
    server = startMockServer({ snapshot: buildSnapshot({ version: 5, members: [mira] }) });
});

describe('sync', () => {
    test('a push delivers the change', async () => {
        const { result } = await startClient();
        act(() => void server.updateSnapshot({ members: [mira, theo] }));
        await flushRequests();
        expect(result.current.memberNames).toEqual(['Mira', 'Theo']);
    });

    test('a partial answer keeps the rest of the snapshot', async () => {
        const { result } = await startClient();
        server.routes['GET /sync'] = { partial: true, version: 6, members: [theo], completions: [] };
        await advanceTime(60_000);
        expect(result.current.snapshot).toMatchObject({
            version: 6,
            members: [theo],
            household: { name: 'Our family' },
        });
    });

    test('a poll that changes nothing does not rewrite the cache', async () => {
        const { services } = await startClient();
        await advanceTime(1000);
        const setItem = jest.spyOn(services.cacheStorage, 'setItem');
        await advanceTime(61_000);
        expect(setItem).not.toHaveBeenCalledWith('starnest.queryCache', expect.anything());
    });

    test('a lower version is accepted after a database restore', async () => {
        const { result } = await startClient();
        server.snapshot = buildSnapshot({ version: 2, members: [theo] });
        await advanceTime(60_000);
        expect(result.current.memberNames).toEqual(['Theo']);
    });

    test('a late answer does not replace a newer one', async () => {
        const { result } = await startClient();
        const defaultRoute = server.routes['GET /sync'];
        const lateAnswer = buildSnapshot({ version: 6, members: [] });
        server.routes['GET /sync'] = () => new Promise((resolve) => setTimeout(resolve, 3000, lateAnswer));
        act(() => void server.updateSnapshot({ members: [] }));
        await flushRequests();
        server.routes['GET /sync'] = defaultRoute;
        act(() => void server.updateSnapshot({ members: [theo] }));
        await advanceTime(4000);
        expect(result.current.memberNames).toEqual(['Theo']);
    });

    test('a return to the foreground syncs', async () => {
        const { result } = await startClient();
        act(() => focusManager.setFocused(false));
        server.updateSnapshot({ members: [theo] });
        act(() => focusManager.setFocused(true));
        await flushRequests();
        expect(result.current.memberNames).toEqual(['Theo']);
    });

    test('a network that comes back syncs at once', async () => {
        const { result } = await startClient();
        const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
        server.isReachable = false;
        silenceSockets();
        act(() => emitNetworkState({ isConnected: false }));
        await flushRequests();
        server.updateSnapshot({ members: [theo] });
        server.isReachable = true;
        act(() => emitNetworkState({ isConnected: true }));
        await flushRequests();
        expect(result.current.memberNames).toEqual(['Theo']);
    });
});

describe('socket', () => {
    test('reconnects within 5 s after a 10-minute outage', async () => {
        await startClient();
        act(() => server.setReachable(false));
        await advanceTime(600_000);
        server.setReachable(true);
        await advanceTime(5000);
        expect(server.sockets.size).toBe(1);
    });

    test('is replaced when it silently drops traffic', async () => {
        const { result } = await startClient();
        silenceSockets();
        await advanceTime(40_000);
        act(() => void server.updateSnapshot({ members: [theo] }));
        await flushRequests();
        expect(result.current.memberNames).toEqual(['Theo']);
    });
});

describe('failures', () => {
    test('the cache survives an outage and a restart', async () => {
        const client = await startClient();
        act(() => server.setReachable(false));
        await advanceTime(20_000);
        const { result } = await client.restartClient();
        expect(result.current).toMatchObject({ memberNames: ['Mira'], isOffline: true });
    });

    test.each([
        ['a captive portal page', createReply(200, '<html>', { 'X-Server-Time': '' })],
        ['a proxy 401', createReply(401, '<html>')],
        ['a 503', createErrorReply(503, 'service_unavailable')],
    ])('%s means offline and erases nothing', async (description, reply) => {
        const { result } = await startClient();
        server.routes['GET /sync'] = reply;
        await advanceTime(61_000);
        expect(result.current).toMatchObject({ memberNames: ['Mira'], isOffline: true, token: 'test-token' });
    });

    test('a request that hangs means offline', async () => {
        server.routes['GET /sync'] = () => new Promise(() => {});
        const { result } = await startClient();
        await advanceTime(10_000);
        expect(result.current.isOffline).toBe(true);
    });

    test('a 401 ends the session and erases the cache', async () => {
        const { result, services } = await startClient();
        server.routes['GET /sync'] = createErrorReply(401, 'not_authenticated');
        await advanceTime(61_000);
        expect(result.current).toMatchObject({ token: null, snapshot: undefined });
        expect(getCacheText(services)).not.toContain('Mira');
    });

    test('an inactive subscription leaves no data, also after an offline restart', async () => {
        const client = await startClient();
        server.routes['GET /sync'] = createErrorReply(403, 'subscription_inactive');
        await advanceTime(61_000);
        act(() => server.setReachable(false));
        const { result, services } = await client.restartClient();
        expect(result.current.status.error.code).toBe('subscription_inactive');
        expect(getCacheText(services)).not.toContain('Mira');
    });
});

describe('optimistic updates', () => {
    test('show while the request is in flight', async () => {
        server.routes['PUT /members/order'] = () => new Promise(() => {});
        const { result } = await startClient();
        act(() => result.current.replaceMembers([theo]));
        await flushRequests();
        expect(result.current.memberNames).toEqual(['Theo']);
    });

    test('end when the request fails', async () => {
        server.routes['PUT /members/order'] = createErrorReply(422, 'validation_failed');
        const { result } = await startClient();
        act(() => result.current.replaceMembers([theo]));
        await flushRequests();
        expect(result.current.memberNames).toEqual(['Mira']);
    });
});

describe('household time', () => {
    test('follows the server clock and the household offset, not the device', async () => {
        server.snapshot.utc_offsets = [{ starts_at: '2026-11-01T09:00:00Z', offset_minutes: -480 }];
        server.setTime('2027-01-11T03:00:00Z');
        const { result } = await startClient();
        expect(result.current.time).toMatchObject({ date: '2027-01-10', minuteOfDay: 19 * 60 });
    });

    test('crosses midnight offline', async () => {
        server.setTime('2027-01-12T23:59:30Z');
        const { result } = await startClient();
        act(() => server.setReachable(false));
        await advanceTime(31_000);
        expect(result.current.time).toMatchObject({ date: '2027-01-13', minuteOfDay: 0 });
    });

    test('resumes from the last server time when the device clock restarts in the past', async () => {
        const client = await startClient();
        act(() => server.setReachable(false));
        jest.setSystemTime(0);
        const { result } = await client.restartClient();
        expect(result.current.time).toMatchObject({ date: '2027-01-12', minuteOfDay: 7 * 60 + 42 });
    });
});
