import { act, fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Dimensions, Platform } from 'react-native';

import { buildHousehold, buildSnapshot, NOW } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { buildPhotos } from '../../test/photoFactories';
import { renderPhone } from '../../test/renderPhone';
import { advanceTime, flushRequests } from '../../test/timers';
import { pressControl } from '../../test/userActions';

jest.mock('expo-image-picker', () => ({
    requestMediaLibraryPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const testOn = (platform) => (Platform.OS === platform ? test : test.skip);

/** Makes every asset decode to `size`. A saved copy's URI names the size that it was resized to and its format. */
function mockDecodedSize(size) {
    const createContext = (target) => ({
        resize: createContext,
        release() {},
        renderAsync: async () => ({
            ...size,
            release() {},
            saveAsync: async ({ format }) => ({ uri: `${target ? Object.entries(target) : 'unscaled'}.${format}` }),
        }),
    });
    ImageManipulator.manipulate.mockImplementation(() => createContext());
}

/** Renders the Photos tab. Each native upload stays open in `uploads` until the test settles it. */
async function renderPhotos({ photos = [], routes } = {}) {
    const uploads = [];
    const uploadFile = (options) =>
        new Promise((resolve, reject) => {
            async function respond(status, body) {
                resolve({ status, body: JSON.stringify(body), headers: { 'X-Server-Time': NOW } });
                await flushRequests();
            }
            async function disconnect() {
                reject(new Error('The connection was lost.'));
                await flushRequests();
            }
            const succeed = () => respond(201, buildPhotos(1, { id: options.fields.id })[0]);
            options.signal.addEventListener('abort', reject);
            uploads.push({ ...options, respond, succeed, disconnect });
        });
    const { server } = await renderPhone({
        path: '/photos',
        services: { uploadFile },
        routes: { 'GET /photos': photos, 'POST /photos/batch-delete': () => undefined, ...routes },
    });
    return { server, uploads };
}

async function choosePhotos(...assetOverrides) {
    const assets = assetOverrides.map((overrides, index) => ({
        uri: `file:///library/${index}`,
        fileName: `IMG_${index}.jpg`,
        fileSize: 2_000_000,
        mimeType: 'image/jpeg',
        ...overrides,
    }));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
    await pressControl('Add photos');
}

beforeEach(() => {
    ImagePicker.launchImageLibraryAsync.mockReset();
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'all' });
    mockDecodedSize({ width: 4032, height: 3024 });
});

describe('grid', () => {
    test('counts 500 photos and mounts only the first rows', async () => {
        await renderPhotos({ photos: buildPhotos(500) });

        expect(screen.getByText('500 of 500 photos')).toBeOnTheScreen();
        expect(screen.getAllByRole('button', { name: /^Photo \d/ }).length).toBeLessThan(60);
    });

    test('shows a failure and loads on the next try', async () => {
        const { server } = await renderPhotos({
            routes: { 'GET /photos': createErrorReply(503, 'service_unavailable') },
        });
        await advanceTime(5000);

        server.routes['GET /photos'] = [];
        await pressControl('Try again');

        expect(screen.getByText('Fill the TV with photos')).toBeOnTheScreen();
    });
});

describe('adding', () => {
    test.each([
        [{ width: 4032, height: 3024 }, 'image/heic', 'width,1920.jpeg'],
        [{ width: 3024, height: 4032 }, 'image/jpeg', 'height,1920.jpeg'],
        [{ width: 800, height: 600 }, 'image/png', 'unscaled.png'],
    ])('uploads %j of type %s as %s', async (size, mimeType, expectedUri) => {
        mockDecodedSize(size);
        const { uploads } = await renderPhotos();

        await choosePhotos({ mimeType });

        expect(uploads).toMatchObject([
            { url: 'http://localhost/photos', fileUri: expectedUri, headers: { Authorization: 'Bearer test-token' } },
        ]);
    });

    test('lets the server judge a file that the phone cannot decode', async () => {
        ImageManipulator.manipulate.mockImplementation(() => {
            throw new Error('Unsupported format.');
        });
        const { uploads } = await renderPhotos();

        await choosePhotos({});
        await uploads[0].respond(422, createErrorReply(422, 'damaged_image').body);

        expect(uploads[0].fileUri).toBe('file:///library/0');
        expect(screen.getByText('This photo is damaged and can’t be opened.')).toBeOnTheScreen();
    });

    test('uploads three at a time, each with its progress', async () => {
        const { uploads } = await renderPhotos();
        await choosePhotos({}, {}, {}, {}, {});

        act(() => uploads[1].onProgress(0.4));
        expect(screen.getByLabelText('Uploading IMG_1.jpg')).toHaveAccessibilityValue({ now: 40 });
        expect(uploads).toHaveLength(3);

        await uploads[0].succeed();
        expect(uploads).toHaveLength(4);
    });

    test('refuses a file over 15 MB by name and adds the others', async () => {
        const { uploads } = await renderPhotos();

        await choosePhotos({}, { fileName: 'panorama.jpg', fileSize: 16 * 2 ** 20 }, {});
        for (const upload of uploads) await upload.succeed();

        expect(screen.getByText('2 of 500 photos')).toBeOnTheScreen();
        expect(screen.getByText('panorama.jpg')).toBeOnTheScreen();
    });

    test('retries only the failed upload, with the same id', async () => {
        const { uploads } = await renderPhotos();
        await choosePhotos({}, {});
        await uploads[0].disconnect();
        await uploads[1].succeed();

        await pressControl('Retry');

        expect(uploads.slice(2)).toMatchObject([{ fields: uploads[0].fields }]);
    });

    test('continues on another tab and reports a failure there', async () => {
        const { uploads } = await renderPhotos();
        await choosePhotos({}, {}, {}, {});
        await pressControl('Settings', 'tab');

        for (const upload of uploads.slice()) await upload.succeed();
        await uploads[3].disconnect();
        await pressControl('View');

        expect(screen.getByText('3 of 500 photos')).toBeOnTheScreen();
    });

    test('stops the running and the waiting uploads', async () => {
        const { uploads } = await renderPhotos();
        await choosePhotos({}, {}, {}, {});

        await pressControl('Stop');

        expect(uploads.map((upload) => upload.signal.aborted)).toEqual([true, true, true]);
        expect(screen.getByText('Fill the TV with photos')).toBeOnTheScreen();
    });

    test('stops when the session ends', async () => {
        const { uploads } = await renderPhotos();
        await choosePhotos({}, {});

        await uploads[0].respond(401, createErrorReply(401, 'not_authenticated').body);

        expect(uploads[1].signal.aborted).toBe(true);
    });

    test('offers only the room that is left', async () => {
        await renderPhotos({ photos: buildPhotos(498) });

        await choosePhotos({}, {});
        await pressControl('Add photos');

        expect(ImagePicker.launchImageLibraryAsync.mock.calls).toMatchObject([[{ selectionLimit: 2 }]]);
        expect(screen.getByText(/You have 500 photos/)).toBeOnTheScreen();
    });

    testOn('android')('opens the system picker for up to 100 photos without a permission', async () => {
        ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
        await renderPhotos();

        await choosePhotos();

        expect(ImagePicker.launchImageLibraryAsync.mock.calls).toMatchObject([[{ selectionLimit: 100 }]]);
    });

    testOn('ios').each([
        [{ granted: false }, /can’t see your photos/, 0],
        [{ granted: true, accessPrivileges: 'limited' }, /only the photos you picked/, 1],
    ])('explains the library permission %j and links to the settings', async (permission, message, pickerCount) => {
        const openSettings = jest.spyOn(require('expo-linking'), 'openSettings').mockReset();
        ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission);
        await renderPhotos();

        await choosePhotos();
        await pressControl('Open settings');

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(openSettings).toHaveBeenCalledTimes(1);
        expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(pickerCount);
    });
});

describe('deleting', () => {
    async function deleteFirstAndThirdPhoto() {
        fireEvent(screen.getByRole('button', { name: 'Photo 1' }), 'longPress');
        await pressControl('Photo 3', 'checkbox');
        await pressControl('Delete');
        await pressControl('Delete photos');
    }

    test('removes the selected photos after confirmation', async () => {
        const { server } = await renderPhotos({ photos: buildPhotos(3) });

        await deleteFirstAndThirdPhoto();

        expect(server.getRequests('POST /photos/batch-delete')).toMatchObject([
            { body: { photo_ids: ['photo-0', 'photo-2'] } },
        ]);
        expect(screen.getByText('1 of 500 photos')).toBeOnTheScreen();
        expect(screen.queryByText(/selected/)).toBeNull();
    });

    test('keeps the selection when the request fails', async () => {
        const routes = { 'POST /photos/batch-delete': createErrorReply(503, 'service_unavailable') };
        await renderPhotos({ photos: buildPhotos(3), routes });

        await deleteFirstAndThirdPhoto();

        expect(screen.getByText(/having a short break/)).toBeOnTheScreen();
        expect(screen.getByText('2 selected')).toBeOnTheScreen();
    });
});

describe('viewer', () => {
    test('deletes the photo that was swiped to, and then shows its neighbour', async () => {
        const { server } = await renderPhotos({ photos: buildPhotos(3) });
        await pressControl('Photo 2');
        expect(screen.getByText('2 of 3')).toBeOnTheScreen();

        const contentOffset = { x: 2 * Dimensions.get('window').width, y: 0 };
        const size = { width: 0, height: 0 };
        fireEvent.scroll(screen.getByTestId('photo-pager'), {
            nativeEvent: { contentOffset, contentSize: size, layoutMeasurement: size },
        });
        await pressControl('Delete');
        await pressControl('Delete photo');

        expect(server.getRequests('POST /photos/batch-delete')).toMatchObject([{ body: { photo_ids: ['photo-2'] } }]);
        expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    });
});

describe('slideshow settings', () => {
    async function renderSettings(settings) {
        const snapshot = buildSnapshot({ household: buildHousehold(settings) });
        const { server } = await renderPhone({ path: '/settings', snapshot });
        server.routes['PATCH /household'] = ({ body }) => {
            server.updateSnapshot({ household: { ...server.snapshot.household, ...body } });
            return server.snapshot.household;
        };
        return server;
    }

    test.each([
        ['Start photos after', '30 min', { idle_minutes: 29 }],
        ['Show each photo for', '60 s', { slide_seconds: 59 }],
    ])('"%s" goes up to %s in steps of one', async (title, maximum, expectedBody) => {
        const server = await renderSettings();
        await pressControl(new RegExp(title));

        await pressControl(maximum, 'radio');
        expect(screen.getByRole('button', { name: 'Increase time' })).toBeDisabled();
        await pressControl('Decrease time');
        await pressControl('Done');

        expect(server.getRequests('PATCH /household')).toMatchObject([{ body: expectedBody }]);
    });

    test('night hours cannot end when they start', async () => {
        const server = await renderSettings({ night_ends_at: '22:00:00' });
        await pressControl('Off');

        await pressControl('Dim the TV at night', 'switch');
        await pressControl('Save');

        expect(screen.getByText('Choose a different time from the start.')).toBeOnTheScreen();
        expect(server.getRequests('PATCH /household')).toEqual([]);
    });

    test('night hours are off until a parent turns them on', async () => {
        await renderSettings();
        await pressControl('Off');

        await pressControl('Dim the TV at night', 'switch');
        await pressControl('Save');

        expect(screen.getByText('22:00 – 6:00')).toBeOnTheScreen();
    });
});
