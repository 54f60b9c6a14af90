import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

import { NOW } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { pressControl, typeInField } from '../../test/userActions';

jest.mock('expo-camera', () => ({ CameraView: require('react-native').View, useCameraPermissions: jest.fn() }));

const tv = { id: 'tv-1', name: 'Living room TV', status: 'paired', last_seen_at: NOW, is_online: true };

function renderPairing({ path = '/pair-tv', answer = tv } = {}) {
    return renderPhone({ path, routes: { 'POST /tv/pair': answer } });
}

async function openScanner(permission) {
    useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
    await renderPairing();
    await pressControl('Scan the code');
}

function renderTvList(initialDevice = tv) {
    let devices = [initialDevice];
    const routes = {
        'GET /tv/devices': () => devices,
        'PATCH /tv/devices/tv-1': ({ body }) => void (devices = [{ ...tv, ...body }]),
        'DELETE /tv/devices/tv-1': () => void (devices = []),
    };
    return renderPhone({ path: '/tvs', routes });
}

describe('pairing', () => {
    test('a code typed in lower case with separators pairs the TV', async () => {
        const { server } = await renderPairing();

        await typeInField('Code on the TV', 'k7m-4 qx');
        await pressControl('Pair TV');

        expect(server.getRequests('POST /tv/pair').map(({ body }) => body)).toEqual([
            { code: 'K7M4QX', name: 'Living room TV' },
        ]);
        expect(screen.getByText('TV paired')).toBeOnTheScreen();
    });

    test('an incomplete code uses no attempt', async () => {
        const { server } = await renderPairing();

        await typeInField('Code on the TV', 'K7M');
        await pressControl('Pair TV');

        expect(screen.getByText(/^Enter all 6 characters/)).toBeOnTheScreen();
        expect(server.getRequests('POST /tv/pair')).toEqual([]);
    });

    test.each([
        ['a wrong code', createErrorReply(422, 'invalid_pairing_code'), /doesn’t match a TV/],
        ['a lockout', createErrorReply(429, 'locked_out', { headers: { 'Retry-After': '600' } }), /in 10 minutes/],
    ])('%s is explained and the code is kept', async (_name, answer, expectedMessage) => {
        await renderPairing({ path: '/pair-tv?code=K7M4QX', answer });

        await pressControl('Pair TV');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(screen.getByLabelText('Code on the TV')).toHaveDisplayValue('K7M4QX');
    });

    test('a link alone does not pair', async () => {
        const { server } = await renderPairing({ path: '/pair-tv?code=K7M4QX' });

        expect(screen.getByText(/code on your own TV/)).toBeOnTheScreen();
        expect(server.getRequests('POST /tv/pair')).toEqual([]);
    });
});

describe('scanning', () => {
    test('the TV’s QR code fills the code field', async () => {
        await openScanner({ granted: true });

        fireEvent(screen.getByTestId('qr-camera'), 'barcodeScanned', { data: 'starnest://pair-tv?code=K7M4QX' });

        expect(await screen.findByLabelText('Code on the TV')).toHaveDisplayValue('K7M4QX');
    });

    test('another QR code is refused', async () => {
        await openScanner({ granted: true });

        fireEvent(screen.getByTestId('qr-camera'), 'barcodeScanned', { data: 'https://example.com/?code=K7M4QX' });

        expect(screen.getByText(/isn’t a Starnest code/)).toBeOnTheScreen();
    });

    test('a denied camera permission links to the system settings', async () => {
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
        await openScanner({ granted: false, canAskAgain: false });

        await pressControl('Open settings');

        expect(openSettings).toHaveBeenCalledTimes(1);
    });
});

describe('the list of TVs', () => {
    test('an offline TV shows when it was last seen', async () => {
        await renderTvList({ ...tv, is_online: false, last_seen_at: '2027-01-12T05:30:00Z' });

        expect(screen.getByText('Last seen 2 h ago')).toBeOnTheScreen();
    });

    test('a renamed TV shows its new name', async () => {
        await renderTvList();

        await pressControl(/^Living room TV/);
        await typeInField('Name', 'Den');
        await pressControl('Save');

        expect(screen.getByRole('button', { name: /^Den/ })).toBeOnTheScreen();
    });

    test('a confirmed removal empties the list', async () => {
        await renderTvList();

        await pressControl(/^Living room TV/);
        await pressControl('Remove TV');
        await pressControl('Remove');

        expect(screen.getByText('No TVs yet')).toBeOnTheScreen();
        expect(screen.getByText('Living room TV removed')).toBeOnTheScreen();
    });
});
