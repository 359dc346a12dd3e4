import { readFile, stat, writeFile } from 'node:fs/promises';
import { PDF_MIME } from '@rekan/rules/files';
import { FILE_MIME_TYPES } from '@rekan/rules/limits';
import { Refusal } from '@rekan/rules/refusal';
import { Mutex, once } from 'es-toolkit';
import { iterateCleanJpegParts } from './jpegMetadata.js';
import { iterateCleanPngParts } from './pngMetadata.js';

const MAX_MEGAPIXELS = 120;
const CLEAN_PART_ITERATORS = { 'image/jpeg': iterateCleanJpegParts, 'image/png': iterateCleanPngParts };
// An upper bound for the segment or chunk that holds the orientation.
const MAX_ADDED_BYTES = 64;

// Loaded on first use, because they add to the start-up time and memory of every process.
const loadFileType = once(() => import('file-type'));
const loadSharp = once(async () => {
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    return sharp;
});

// One picture is read at a time, which bounds memory however many uploads arrive together.
const rewritingMutex = new Mutex();

/** Returns EXIF data that holds nothing but `orientation`. */
const buildOrientationExif = orientation => {
    const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
    const entryCount = [0, 1];
    const orientationEntry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    const nextDirectoryOffset = [0, 0, 0, 0];
    return Buffer.from([...tiffHeader, ...entryCount, ...orientationEntry, ...nextDirectoryOffset]);
};

// Phones also put positions in vendor segments and trailers, so only the parts known to be needed are kept.
// They are copied, because re-encoding loses quality and takes up to 6 bytes of memory for each pixel.
const rewriteWithoutMetadata = async (path, mime) => {
    const sharp = await loadSharp();
    const image = sharp(path, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error' });
    const { orientation } = await image.metadata();
    const exif = orientation > 1 ? buildOrientationExif(orientation) : null;

    const bytes = await readFile(path);
    const output = Buffer.alloc(bytes.length + MAX_ADDED_BYTES);
    let outputLength = 0;
    for (const part of CLEAN_PART_ITERATORS[mime](bytes, exif)) {
        outputLength += part.copy(output, outputLength);
    }
    await writeFile(path, output.subarray(0, outputLength));
};

const removePhotoMetadata = async (path, mime) => {
    await rewritingMutex.acquire();
    try {
        await rewriteWithoutMetadata(path, mime);
    } catch {
        throw new Refusal('image_unreadable', { field: 'file', params: { megapixels: MAX_MEGAPIXELS } });
    } finally {
        rewritingMutex.release();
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
    return { mime, sizeBytes };
};
