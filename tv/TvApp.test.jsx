import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { HOUR_MS, MINUTE_MS } from '../constants/time';
import { buildHousehold, buildRoutine, buildTask, NOW } from '../test/factories';
import { createErrorReply, createReply } from '../test/mockServer';
import { renderTv } from '../test/renderTv';
import { advanceTime, flushRequests } from '../test/timers';
import {
    buildFamilySnapshot,
    completeTasksOffline,
    getFocusedLabel,
    getTask,
    mira,
    pushSnapshot,
    renderCachedTv,
    renderFamilyTv,
    restartTv,
    theo,
    waitForRetry,
} from '../test/tvHousehold';
import { pressKey } from '../test/tvRemote';

jest.mock('expo-keep-awake');

const answerNever = () => new Promise(() => {});

describe('pairing', () => {
    const createCode = (pairing_code, minutes) => ({
        pairing_code,
        code_expires_at: new Date(Date.parse(NOW) + minutes * MINUTE_MS).toISOString(),
    });
    const routes = {
        'POST /tv/devices': { device_token: 'device-token', ...createCode('K7M4QX', 0.5) },
        'GET /tv/device': { status: 'unpaired' },
        'POST /tv/device/code': createCode('R2D9WH', 10),
    };
    const renderUnpairedTv = (overrides) =>
        renderTv({ token: null, snapshot: buildFamilySnapshot(), routes: { ...routes, ...overrides } });

    test('a claimed code leads to the dashboard, with the device’s token', async () => {
        const { server } = await renderUnpairedTv();
        expect(screen.getByLabelText('Pairing code K 7 M 4 Q X')).toBeOnTheScreen();
        server.routes['GET /tv/device'] = { status: 'paired' };
        await advanceTime(2000);
        await flushRequests();
        expect(getTask('Brush teeth')).toBeOnTheScreen();
        expect(server.getRequests('GET /sync')[0].headers.get('Authorization')).toBe('Bearer device-token');
    });

    test('the code is renewed before it expires', async () => {
        await renderUnpairedTv();
        await advanceTime(20_000);
        expect(screen.getByLabelText('Pairing code R 2 D 9 W H')).toBeOnTheScreen();
    });

    test('a restart keeps the registration and shows a new code', async () => {
        const { server } = await restartTv(await renderUnpairedTv());
        expect(screen.getByLabelText('Pairing code R 2 D 9 W H')).toBeOnTheScreen();
        expect(server.getRequests('POST /tv/devices')).toHaveLength(1);
    });

    test('a purged device registers again', async () => {
        const { server } = await renderUnpairedTv({ 'GET /tv/device': createErrorReply(401, 'not_authenticated') });
        await advanceTime(2100);
        expect(server.getRequests('POST /tv/devices')).toHaveLength(2);
    });

    test('an unreachable server is explained, and a code appears when it returns', async () => {
        const { server } = await renderUnpairedTv({ 'POST /tv/devices': createReply(502) });
        expect(screen.getByText(/Can’t reach Starnest/)).toBeOnTheScreen();
        Object.assign(server.routes, routes);
        await advanceTime(2100);
        expect(screen.getByLabelText('Pairing code K 7 M 4 Q X')).toBeOnTheScreen();
    });

    test('a revoked TV erases its snapshot and queue and returns to pairing', async () => {
        const { server, services } = await renderCachedTv();
        await completeTasksOffline(server);
        Object.assign(server.routes, routes, { 'GET /sync': createErrorReply(401, 'not_authenticated') });
        server.setReachable(true);
        await waitForRetry();
        expect(screen.getByLabelText(/^Pairing code/)).toBeOnTheScreen();
        const storedValues = [...services.cacheStorage.items.values(), ...services.queueStorage.items.values()];
        expect(storedValues.join()).not.toContain(mira.id);
    });
});

describe('a cold start', () => {
    test('shows the cache after 2 s without an answer', async () => {
        const tv = await renderCachedTv();
        tv.server.routes['GET /sync'] = answerNever;
        await restartTv(tv);
        expect(screen.queryByText('Mira')).not.toBeOnTheScreen();
        await advanceTime(2000);
        expect(screen.getByText('Mira')).toBeOnTheScreen();
    });

    test('keeps waiting for the answer when the cached subscription has expired', async () => {
        const tv = await renderCachedTv({ subscription: { state: 'active', expires_at: '2027-01-12T07:00:00Z' } });
        tv.server.routes['GET /sync'] = answerNever;
        await restartTv(tv);
        await advanceTime(3000);
        expect(screen.getByText('Getting today ready…')).toBeOnTheScreen();
    });

    test.each([
        ['2027-01-09T08:00:00Z', 'Mira'],
        ['2027-01-09T07:00:00Z', 'Time to reconnect'],
    ])('offline, with a subscription that expired at %s, shows "%s"', async (expires_at, text) => {
        const tv = await renderCachedTv({ subscription: { state: 'active', expires_at } });
        tv.server.setReachable(false);
        await restartTv(tv);
        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    test('without a cache explains the outage, and recovers by itself', async () => {
        const { server } = await renderTv({ routes: { 'GET /sync': createReply(502) } });
        await waitForRetry();
        expect(screen.getByText('Can’t reach Starnest')).toBeOnTheScreen();
        server.routes['GET /sync'] = buildFamilySnapshot();
        await waitForRetry();
        expect(screen.getByText('Mira')).toBeOnTheScreen();
    });

    test('celebrates once a best streak that rose while the TV was off', async () => {
        const firstRun = await renderCachedTv();
        firstRun.view.unmount();
        firstRun.server.updateSnapshot({ members: [{ ...mira, best_streak: 6 }, theo] });
        const secondRun = await renderTv(firstRun);
        expect(screen.getByText('New best streak, Mira!')).toBeOnTheScreen();
        await waitForRetry();
        await restartTv({ ...firstRun, view: secondRun.view });
        expect(screen.queryByText('New best streak, Mira!')).not.toBeOnTheScreen();
    });
});

describe('an inactive subscription', () => {
    const inactiveReply = createErrorReply(403, 'subscription_inactive');

    test('shows no cached data from a cold start', async () => {
        const tv = await renderCachedTv();
        tv.server.routes['GET /sync'] = inactiveReply;
        await restartTv(tv);
        expect(screen.getByText('Your stars are safe')).toBeOnTheScreen();
        expect(screen.queryByText('Mira')).not.toBeOnTheScreen();
    });

    test('keeps the queue, which is delivered after renewal', async () => {
        const { server } = await renderFamilyTv();
        const syncRoute = server.routes['GET /sync'];
        await completeTasksOffline(server);
        server.routes['GET /sync'] = inactiveReply;
        server.setReachable(true);
        await waitForRetry();
        expect(screen.getByText('Your stars are safe')).toBeOnTheScreen();
        server.routes['GET /sync'] = syncRoute;
        await pushSnapshot(server, {});
        await flushRequests();
        expect(server.snapshot.completions).toHaveLength(2);
    });
});

describe('an always-on display', () => {
    async function renderIdleTv() {
        await renderFamilyTv({ household: buildHousehold({ idle_minutes: 1 }) });
        await pressKey('down');
        await advanceTime(MINUTE_MS + 1000);
    }

    test('keeps the screen awake from the pairing screen on', async () => {
        useKeepAwake.mockClear();
        await renderTv({ token: null });
        expect(useKeepAwake).toHaveBeenCalled();
    });

    test('after a night in standby, the date and a new task appear with no key press', async () => {
        const { server } = await renderFamilyTv({}, { now: '2027-01-11T21:00:00Z' });
        act(() => focusManager.setFocused(false));
        jest.setSystemTime(Date.now() + 10 * HOUR_MS);
        server.updateSnapshot({ routines: [buildRoutine(mira, { tasks: [buildTask({ title: 'Water plants' })] })] });
        act(() => focusManager.setFocused(true));
        expect(screen.getByLabelText('7:00, Tuesday, 12 January')).toBeOnTheScreen();
        await flushRequests();
        expect(getTask('Water plants')).toBeOnTheScreen();
    });

    test('the arrow key that ends the slideshow does not move the focus', async () => {
        await renderIdleTv();
        await pressKey('right');
        expect(getFocusedLabel()).toBe('Make bed');
    });

    test('OK does nothing on the slideshow and for one second after it', async () => {
        await renderIdleTv();
        await pressKey('select');
        expect(getTask('Make bed')).not.toBeChecked();
        await advanceTime(900);
        await pressKey('select');
        expect(getTask('Make bed')).not.toBeChecked();
        await advanceTime(200);
        await pressKey('select');
        expect(getTask('Make bed')).toBeChecked();
    });

    describe('after a crash', () => {
        beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
        afterEach(() => console.error.mockRestore());

        test('a render error shows the recovery screen, and the app restarts by itself', async () => {
            const { server } = await renderFamilyTv();
            await pushSnapshot(server, { rewards: null });
            expect(screen.getByText('Back in a moment')).toBeOnTheScreen();
            server.updateSnapshot({ rewards: [] });
            await waitForRetry();
            expect(getTask('Brush teeth')).toBeOnTheScreen();
        });

        test('an uncaught fatal error restarts the app instead of ending it', async () => {
            let globalHandler = jest.fn();
            const errorUtils = {
                getGlobalHandler: () => globalHandler,
                setGlobalHandler: (handler) => (globalHandler = handler),
            };
            const replacement = jest.replaceProperty(globalThis, 'ErrorUtils', {
                ...globalThis.ErrorUtils,
                ...errorUtils,
            });
            const { view } = await renderFamilyTv();
            act(() => globalHandler(new Error('Timer callback failed.'), true));
            expect(screen.getByText('Back in a moment')).toBeOnTheScreen();
            await waitForRetry();
            expect(getTask('Brush teeth')).toBeOnTheScreen();
            view.unmount();
            replacement.restore();
        });
    });
});
