import { MINUTE_MS } from '../../constants/time';
import { resizePhoto } from './resizePhoto';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Resizes and posts `upload`, and returns the stored photo. The API client sends the request through `uploadFile`. */
export async function uploadPhoto({ api, uploadFile, upload, onProgress, signal }) {
    const fileUri = await resizePhoto(upload);
    if (signal.aborted) throw new Error(`Upload ${upload.id} was cancelled.`);

    async function fetchWithProgress(request) {
        const { status, headers, body } = await uploadFile({
            url: request.url,
            headers: { Authorization: request.headers.get('Authorization') },
            fileUri,
            fields: { id: upload.id },
            onProgress,
            signal: request.signal,
        });
        return new Response(body, { status, headers });
    }

    const { data } = await api.POST('/photos', { fetch: fetchWithProgress, timeoutMs: UPLOAD_TIMEOUT_MS, signal });
    return data;
}
