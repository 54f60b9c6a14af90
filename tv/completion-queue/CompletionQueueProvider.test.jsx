import { screen } from '@testing-library/react-native';

import { NOW } from '../../test/factories';
import { createErrorReply, createReply } from '../../test/mockServer';
import { flushRequests } from '../../test/timers';
import {
    completeTasksOffline,
    getColumn,
    getTask,
    mira,
    pushSnapshot,
    renderCachedTv,
    renderFamilyTv,
    restartTv,
    serveCompletions,
    waitForRetry,
} from '../../test/tvHousehold';
import { pressKey } from '../../test/tvRemote';

const COMPLETION_ROUTE = 'POST /tv/completions';

test('offline completions and their badge survive a restart', async () => {
    const tv = await renderCachedTv();
    await completeTasksOffline(tv.server);
    await restartTv(tv);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('2 ticks waiting')).toBeOnTheScreen();
});

test('replays each entry once, in order, after reconnecting', async () => {
    const { server } = await renderFamilyTv();
    await completeTasksOffline(server);
    await pressKey('select');
    server.setReachable(true);
    await waitForRetry();
    const posts = server.requests.filter(({ method }) => method === 'POST');
    expect(posts.map(({ path }) => path)).toEqual([
        '/tv/completions',
        '/tv/completions',
        `/tv/completions/${posts[1].body.id}/undo`,
    ]);
    expect(getColumn('Mira').getByLabelText('12 stars saved')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('reads format version 1', async () => {
    const tv = await renderCachedTv();
    const completion = {
        id: 'stored-completion',
        task_id: tv.server.snapshot.routines[0].tasks[0].id,
        member_id: mira.id,
        local_date: '2027-01-12',
        completed_at: NOW,
    };
    const stored = { version: 1, state: { entries: [{ type: 'complete', completion }] } };
    await tv.services.queueStorage.setItem('starnest.completionQueue', JSON.stringify(stored));
    await restartTv(tv);
    expect(tv.server.getRequests(COMPLETION_ROUTE).map(({ body }) => body)).toEqual([completion]);
});

test('an unreadable stored queue does not stop the dashboard', async () => {
    const tv = await renderCachedTv();
    await tv.services.queueStorage.setItem('starnest.completionQueue', '{"version":');
    await restartTv(tv);
    await pressKey('select');
    expect(getTask('Brush teeth')).toBeChecked();
});

test('an accepted entry stays on screen until the snapshot has its version', async () => {
    const { server } = await renderFamilyTv();
    server.routes[COMPLETION_ROUTE] = createReply(201, { version: 3 });
    await pressKey('select');
    await pushSnapshot(server, {});
    expect(getTask('Brush teeth')).toBeChecked();
    await pushSnapshot(server, {});
    expect(getTask('Brush teeth')).not.toBeChecked();
});

test('a retry after a lost answer is dropped as a duplicate and counts once', async () => {
    const { server, services } = await renderFamilyTv();
    const storeCompletion = server.routes[COMPLETION_ROUTE];
    server.routes[COMPLETION_ROUTE] = (request) => {
        storeCompletion(request);
        serveCompletions(server);
        throw new TypeError('Network request failed.');
    };
    await pressKey('select');
    await waitForRetry();
    await waitForRetry();
    expect(getColumn('Mira').getByLabelText('12 stars saved')).toBeOnTheScreen();
    expect(JSON.parse(services.queueStorage.items.get('starnest.completionQueue')).state.entries).toEqual([]);
});

test.each([
    [404, 'not_found'],
    [422, 'completion_out_of_range'],
])('a %i drops the entry and reopens the task', async (status, code) => {
    const { server } = await renderFamilyTv();
    server.routes[COMPLETION_ROUTE] = createErrorReply(status, code);
    await pressKey('select');
    await flushRequests();
    expect(getTask('Brush teeth')).not.toBeChecked();
});

test.each([
    [403, 'subscription_inactive'],
    [429, 'rate_limited'],
    [503, 'service_unavailable'],
])('a %i keeps the entry for a retry', async (status, code) => {
    const { server } = await renderFamilyTv();
    server.routes[COMPLETION_ROUTE] = createErrorReply(status, code);
    await pressKey('select');
    await flushRequests();
    expect(screen.getByText('1 tick waiting')).toBeOnTheScreen();
    serveCompletions(server);
    await waitForRetry();
    expect(server.snapshot.completions).toHaveLength(1);
});
