import { File, UploadType } from 'expo-file-system';

/**
 * Posts an image file as the multipart part `file`. Unlike `fetch`, the native upload reports progress.
 * Resolves with `{ status, body, headers }` for every HTTP status and rejects on a network failure.
 */
export function uploadFile({ url, headers, fileUri, fields, onProgress, signal }) {
    return new File(fileUri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'application/octet-stream', // The server detects the format from the content.
        parameters: fields,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
}
