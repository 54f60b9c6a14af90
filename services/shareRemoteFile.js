import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Streams `url` to the cache directory and opens the system share sheet for the file.
 * The file stays in the cache, because on Android the receiving app reads it after the sheet closes.
 */
export async function shareRemoteFile({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
}
