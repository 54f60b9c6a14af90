import { Image } from 'expo-image';

/** Erases the downloaded photos, so that a device that lost access to a household retains none of them. */
export async function clearPhotoCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
