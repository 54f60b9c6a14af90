import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const UploadQueueContext = createContext(null);

export function useUploadQueue() {
    return useContext(UploadQueueContext);
}

/** Returns `select(uploads)`. Progress changes `uploads` many times a second, so a screen selects a primitive. */
export function useUploads(select = (uploads) => uploads) {
    return useStore(useUploadQueue().store, (state) => select(state.uploads));
}

export function isFailedUpload(upload) {
    return upload.status === 'failed';
}

export function countPendingUploads(uploads) {
    return uploads.filter((upload) => !isFailedUpload(upload)).length;
}
