import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE_PX } from '../../constants/limits';

const JPEG_QUALITY = 0.9;

// A decoded 48 MP photo takes about 200 MB, so photos are resized one at a time.
let lastResize = Promise.resolve();

async function renderImage(source, size) {
    const context = ImageManipulator.manipulate(source);
    try {
        return await (size ? context.resize(size) : context).renderAsync();
    } finally {
        context.release();
    }
}

/** Returns the image upright and within the size limit. The picker's own dimensions can ignore EXIF rotation. */
async function renderWithinLimit(uri) {
    const original = await renderImage(uri);
    if (Math.max(original.width, original.height) <= MAX_PHOTO_EDGE_PX) return original;
    try {
        const longEdge = original.width >= original.height ? 'width' : 'height';
        return await renderImage(original, { [longEdge]: MAX_PHOTO_EDGE_PX });
    } finally {
        original.release();
    }
}

async function saveResizedCopy({ uri, mimeType }) {
    const image = await renderWithinLimit(uri);
    try {
        // A PNG stays a PNG: saving it as a JPEG would turn transparent areas black.
        const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
        return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
    } finally {
        image.release();
    }
}

/**
 * Returns the URI of the file to upload for `asset`. A file that the phone cannot decode, such as HEIC on an older
 * Android, is uploaded unchanged: the server converts it or says what is wrong with it.
 */
export function resizePhoto(asset) {
    lastResize = lastResize.then(() => saveResizedCopy(asset)).catch(() => asset.uri);
    return lastResize;
}
