import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createErrorReply } from '../../test/mockServer';
import { buildPhotos } from '../../test/photoFactories';
import { renderPhone } from '../../test/renderPhone';
import { advanceTime } from '../../test/timers';
import { pressControl } from '../../test/userActions';

function renderPhotos({ photos = [], routes } = {}) {
    return renderPhone({
        path: '/photos',
        routes: { 'GET /photos': photos, 'POST /photos/batch-delete': () => undefined, ...routes },
    });
}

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
