import { File, UploadType } from 'expo-file-system';

/**
 * Posts a JPEG file as the multipart part `file`. Unlike `fetch`, the native upload reports progress.
 * Resolves with `{ status, body, headers }` for every HTTP status and rejects on a network failure.
 */
export function uploadFile({ url, headers, fileUri, fields, onProgress, signal }) {
    return new File(fileUri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: fields,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
}
