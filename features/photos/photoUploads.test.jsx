import { act, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { NOW } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { buildPhotos } from '../../test/photoFactories';
import { renderPhone } from '../../test/renderPhone';
import { flushRequests } from '../../test/timers';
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
async function renderPhotos({ photos = [] } = {}) {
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
    await renderPhone({ path: '/photos', services: { uploadFile }, routes: { 'GET /photos': photos } });
    return { uploads };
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
    expect(screen.queryByText('Try again')).toBeNull();
});

test('retries only the failed upload, with the same id', async () => {
    const { uploads } = await renderPhotos();
    await choosePhotos({}, {});
    await uploads[0].disconnect();
    await uploads[1].succeed();

    await pressControl('Try again');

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
