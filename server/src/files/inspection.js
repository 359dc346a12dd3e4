import { stat, writeFile } from 'node:fs/promises';
import { PDF_MIME } from '@rekan/rules/files';
import { FILE_MIME_TYPES, MAX_FILE_BYTES } from '@rekan/rules/limits';
import { Refusal } from '@rekan/rules/refusal';
import { Mutex, once } from 'es-toolkit';

const MAX_MEGAPIXELS = 120;
const JPEG_QUALITY = 85;

// Loaded on first use, because they add to the start-up time and memory of every process.
const loadFileType = once(() => import('file-type'));
const loadSharp = once(async () => {
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    return sharp;
});

// One picture is decoded at a time, which bounds memory however many uploads arrive together.
const decodingMutex = new Mutex();

const rewriteWithoutMetadata = async (path, mime) => {
    const sharp = await loadSharp();
    const image = sharp(path, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error' });
    const { exif, xmp, iptc, comments, orientation } = await image.metadata();
    if (!exif && !xmp && !iptc && !comments) {
        return;
    }
    // withExif replaces all EXIF data, and the encoder adds the orientation to it.
    const cleanImage = orientation > 1 ? image.withExif({}) : image;
    const encoder =
        mime === 'image/png'
            ? cleanImage.png()
            : cleanImage.jpeg({ quality: JPEG_QUALITY, optimiseCoding: false });
    await writeFile(path, await encoder.toBuffer());
};

const removePhotoMetadata = async (path, mime) => {
    await decodingMutex.acquire();
    try {
        await rewriteWithoutMetadata(path, mime);
    } catch {
        throw new Refusal('image_unreadable', { field: 'file', params: { megapixels: MAX_MEGAPIXELS } });
    } finally {
        decodingMutex.release();
    }
};

/** Identifies the upload at `path` by its content and strips a photo's metadata. Returns {mime, sizeBytes}. */
export const sanitizeUpload = async path => {
    const { fileTypeFromFile } = await loadFileType();
    const mime = (await fileTypeFromFile(path))?.mime;
    if (!FILE_MIME_TYPES.includes(mime)) {
        throw new Refusal('file_type_unsupported', { field: 'file' });
    }
    if (mime !== PDF_MIME) {
        await removePhotoMetadata(path, mime);
    }
    const { size: sizeBytes } = await stat(path);
    if (sizeBytes > MAX_FILE_BYTES) {
        throw new Refusal('file_too_large', {
            field: 'file',
            params: { megabytes: MAX_FILE_BYTES / 2 ** 20 },
        });
    }
    return { mime, sizeBytes };
};
