import { createStore } from 'zustand/vanilla';

import { MAX_PHOTO_BYTES } from '../../constants/limits';
import { ApiError } from '../../services/api/ApiError';
import { generateId } from '../../utils/generateId';

const MAX_CONCURRENT_UPLOADS = 3;

const QUEUED_STATE = { status: 'queued', progress: 0, error: null };

/**
 * Uploads picked assets a few at a time. `store.uploads` holds those that are 'queued', 'uploading' or 'failed'.
 * An upload keeps its `id` across retries, so the server stores it once even if a response was lost.
 *
 * @param {(upload: object, options: { onProgress: Function, signal: AbortSignal }) => Promise<void>} sendPhoto
 */
export function createUploadQueue(sendPhoto) {
    const store = createStore(() => ({ uploads: [] }));
    const controllersById = new Map();

    function updateUploads(predicate, changes) {
        const uploads = store.getState().uploads.map((item) => (predicate(item) ? { ...item, ...changes } : item));
        store.setState({ uploads });
    }

    function removeUploads(predicate) {
        const { uploads } = store.getState();
        store.setState({ uploads: uploads.filter((upload) => !predicate(upload)) });
        uploads.filter(predicate).forEach((upload) => controllersById.get(upload.id)?.abort());
    }

    async function runUpload(upload) {
        const isThisUpload = ({ id }) => id === upload.id;
        const controller = new AbortController();
        controllersById.set(upload.id, controller);
        updateUploads(isThisUpload, { status: 'uploading' });
        try {
            if (upload.fileSize > MAX_PHOTO_BYTES) throw new ApiError({ code: 'payload_too_large' });
            const onProgress = (progress) => updateUploads(isThisUpload, { progress });
            await sendPhoto(upload, { onProgress, signal: controller.signal });
            controllersById.delete(upload.id);
            removeUploads(isThisUpload);
        } catch (error) {
            controllersById.delete(upload.id);
            updateUploads(isThisUpload, { status: 'failed', error });
        }
        startQueuedUploads();
    }

    function startQueuedUploads() {
        while (controllersById.size < MAX_CONCURRENT_UPLOADS) {
            const upload = store.getState().uploads.find(({ status }) => status === 'queued');
            if (!upload) return;
            runUpload(upload);
        }
    }

    return {
        store,

        addAssets(assets) {
            const added = assets.map(({ uri, fileName, fileSize, mimeType }, index) => ({
                id: generateId(),
                name: fileName ?? `Photo ${index + 1}`,
                uri,
                fileSize,
                mimeType,
                ...QUEUED_STATE,
            }));
            store.setState(({ uploads }) => ({ uploads: [...uploads, ...added] }));
            startQueuedUploads();
        },

        retryFailed() {
            updateUploads(({ status }) => status === 'failed', QUEUED_STATE);
            startQueuedUploads();
        },

        dismissFailed: () => removeUploads(({ status }) => status === 'failed'),
        cancelPending: () => removeUploads(({ status }) => status !== 'failed'),
        clear: () => removeUploads(() => true),
    };
}
