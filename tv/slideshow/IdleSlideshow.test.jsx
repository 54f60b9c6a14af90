import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import {
    buildCompletion,
    buildHousehold,
    buildMember,
    buildRoutine,
    buildSnapshot,
    buildTask,
} from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { buildPhotos } from '../../test/photoFactories';
import { renderTv } from '../../test/renderTv';
import { advanceTime, flushRequests } from '../../test/timers';
import { pressKey } from '../../test/tvRemote';
import { buildWeather } from '../../test/weatherFactories';
import { CROSSFADE_MS } from './slideshowPlayer';

const mira = buildMember();
const [makeBed, packBag] = [buildTask({ title: 'Make bed' }), buildTask({ title: 'Pack bag' })];
const routine = buildRoutine(mira, { tasks: [makeBed, packBag] });

function renderDashboard({ photos = [], settings, now, ...snapshotFields } = {}) {
    const household = buildHousehold({ idle_minutes: 1, ...settings });
    const snapshot = buildSnapshot({ household, members: [mira], routines: [routine], ...snapshotFields });
    return renderTv({ snapshot, now, routes: { 'GET /photos': photos } });
}

async function renderIdleTv(options) {
    const result = await renderDashboard(options);
    await advanceTime(MINUTE_MS);
    return result;
}

function getPhotoImages(container = screen.root) {
    return container.findAllByType(Image).filter((image) => image.props.source.uri?.includes('/photos/'));
}

/** Ends the requests of the preloading slide's images with the callback `eventName`. */
async function settlePreload(eventName = 'onLoad') {
    const images = getPhotoImages(screen.getByTestId('preloading-slide'));
    await act(async () => images.forEach((image) => image.props[eventName]()));
}

const getIdleScreen = () => within(screen.getByTestId('idle-screen'));

describe('idle timeout', () => {
    test('starts the idle screen once the remote has been unused that long', async () => {
        await renderDashboard();
        await advanceTime(50_000);
        await pressKey('down');

        await advanceTime(MINUTE_MS - 1);
        expect(screen.queryByTestId('idle-screen')).toBeNull();
        await advanceTime(1);
        expect(screen.getByTestId('idle-screen')).toBeOnTheScreen();
    });

    test('is not restarted by an update', async () => {
        const { server } = await renderDashboard();
        await advanceTime(50_000);

        server.updateSnapshot({ members: [{ ...mira, star_balance: 3 }] });
        await flushRequests();
        await advanceTime(10_000);

        expect(screen.getByTestId('idle-screen')).toBeOnTheScreen();
    });

    test('OK returns to the dashboard without completing a task', async () => {
        const { server } = await renderIdleTv();

        await pressKey('select', 'select');
        await flushRequests();

        expect(screen.queryByTestId('idle-screen')).toBeNull();
        expect(server.getRequests('POST /tv/completions')).toEqual([]);
    });
});

describe('idle screen', () => {
    test('shows the clock, date and weather when there are no photos', async () => {
        await renderIdleTv({ weather: buildWeather() });

        expect(screen.getByTestId('clock-screen')).toHaveTextContent(/7:43.*Tuesday, 12 January.*19°Cloudy/);
    });

    test('shows the next open task of each child over a photo', async () => {
        await renderIdleTv({ photos: buildPhotos(1), completions: [buildCompletion(mira, makeBed)] });
        await settlePreload();

        expect(screen.queryByTestId('clock-screen')).toBeNull();
        expect(getIdleScreen().getByLabelText('Next for Mira: Pack bag')).toBeOnTheScreen();
    });

    test('shows no task of an earlier block', async () => {
        await renderIdleTv({ now: '2027-01-12T12:00:00Z' });

        expect(screen.queryByLabelText(/^Next for/)).toBeNull();
    });

    test.each([
        ['21:58', '22:00:00', '06:00:00', false],
        ['21:59', '22:00:00', '06:00:00', true],
        ['05:58', '22:00:00', '06:00:00', true],
        ['05:59', '22:00:00', '06:00:00', false],
        ['02:00', '01:00:00', '05:00:00', true],
        ['23:00', '01:00:00', '05:00:00', false],
    ])('a minute after %s, with night hours %s to %s, is a dim clock: %s', async (time, start, end, isNight) => {
        const settings = { night_hours_enabled: true, night_starts_at: start, night_ends_at: end };
        await renderIdleTv({ now: `2027-01-12T${time}:10Z`, settings, photos: buildPhotos(2) });

        expect(screen.queryAllByTestId('night-clock')).toHaveLength(isNight ? 1 : 0);
        expect(getPhotoImages()).toHaveLength(isNight ? 0 : 1);
    });

    test('the dashboard drifts by a few pixels over time', async () => {
        await renderDashboard({ settings: { idle_minutes: 30 } });
        const { style } = screen.getByTestId('dashboard-drift').props;

        await advanceTime(15 * MINUTE_MS);

        expect(screen.getByTestId('dashboard-drift').props.style).not.toEqual(style);
    });
});

describe('photos', () => {
    test('are requested with the token and cached on disk', async () => {
        await renderIdleTv({ photos: buildPhotos(1) });

        expect(getPhotoImages()[0].props).toMatchObject({
            cachePolicy: 'disk',
            source: { uri: 'http://localhost/photos/photo-0/file', headers: { Authorization: 'Bearer test-token' } },
        });
    });

    test('mount at most three images, with portraits, pairs and failures', async () => {
        const portraits = buildPhotos(8, { prefix: 'portrait', width: 1080, height: 1920 });
        await renderIdleTv({ photos: [...buildPhotos(6), ...portraits] });

        const imageCounts = [];
        for (let index = 0; index < 30; index += 1) {
            if (index % 5 === 0) await settlePreload('onError');
            await settlePreload();
            imageCounts.push(getPhotoImages().length);
            await advanceTime(CROSSFADE_MS);
            imageCounts.push(getPhotoImages().length);
            await advanceTime(10_000 - CROSSFADE_MS);
        }

        expect(Math.max(...imageCounts)).toBe(3);
    });

    test('keep showing after an offline restart', async () => {
        const { server, services, view } = await renderIdleTv({ photos: buildPhotos(1) });
        view.unmount();
        server.setReachable(false);

        await renderTv({ server, services });
        await advanceTime(MINUTE_MS);
        await settlePreload();

        expect(within(screen.getByTestId('visible-slide')).getByTestId('slide-photo-photo-0')).toBeOnTheScreen();
    });

    test('give way to the clock screen when none loads', async () => {
        await renderIdleTv({ photos: buildPhotos(1) });

        await settlePreload('onError');

        expect(screen.getByTestId('clock-screen')).toBeOnTheScreen();
    });

    test('are listed again only when photos_version changes', async () => {
        const { server } = await renderDashboard();

        server.updateSnapshot({ members: [] });
        await flushRequests();
        expect(server.getRequests('GET /photos')).toHaveLength(1);

        server.updateSnapshot({ photos_version: 1 });
        await flushRequests();
        expect(server.getRequests('GET /photos')).toHaveLength(2);
    });

    test.each([
        [401, 'not_authenticated'],
        [403, 'subscription_inactive'],
    ])('are erased when the server answers %i %s', async (status, code) => {
        const { server, services } = await renderIdleTv({ photos: buildPhotos(2) });
        const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

        server.routes['GET /sync'] = server.routes['GET /photos'] = createErrorReply(status, code);
        server.updateSnapshot({});
        await flushRequests();
        await advanceTime(1000);

        expect(clearDiskCache).toHaveBeenCalled();
        expect(getPhotoImages()).toEqual([]);
        expect([...services.cacheStorage.items.values()].join()).not.toContain('photo-0');
    });
});

describe('weather on the dashboard', () => {
    test('shows the report in the household’s units, with its age and credit', async () => {
        const weather = buildWeather({
            fetched_at: '2027-01-12T07:30:00Z',
            credit: { text: 'Example Weather', url: null },
        });
        await renderDashboard({ weather, settings: { units: 'imperial' } });

        expect(screen.getByTestId('current-weather')).toHaveTextContent(
            '65°CloudyHigh 70° · Low 52°Updated 12 min agoExample Weather',
        );
    });

    test('shows the new day’s high after midnight, with no update', async () => {
        const now = '2027-01-12T23:59:00Z';
        await renderDashboard({ now, weather: buildWeather({ fetched_at: now }), settings: { idle_minutes: 30 } });
        expect(screen.getByText('High 21° · Low 11°')).toBeOnTheScreen();

        await advanceTime(11 * MINUTE_MS);

        expect(screen.getByText('High 9° · Low 4°')).toBeOnTheScreen();
        expect(screen.queryByText(/21°/)).toBeNull();
    });

    test('shows no high for a date that the forecast lacks', async () => {
        const now = '2027-01-14T00:10:00Z';
        await renderDashboard({ now, weather: buildWeather({ fetched_at: now }) });

        expect(screen.getByTestId('current-weather')).toHaveTextContent('19°CloudyUpdated just now');
    });

    test('hides a report when it turns 6 hours old', async () => {
        const fetchedAt = new Date(Date.parse('2027-01-12T07:43:00Z') - 6 * HOUR_MS).toISOString();
        await renderDashboard({ weather: buildWeather({ fetched_at: fetchedAt }), settings: { idle_minutes: 30 } });
        expect(screen.getByText('Updated 5 h ago')).toBeOnTheScreen();

        await advanceTime(MINUTE_MS);

        expect(screen.queryByTestId('current-weather')).toBeNull();
    });
});
