import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { Refusal } from '@rekan/rules/refusal';
import multer from 'multer';

const MEGABYTE = 1024 * 1024;
// Each upload counts as at least this much, which also bounds the number of small files.
const MIN_COUNTED_KILOBYTES = 100;

const storage = multer.diskStorage({});

/** Streams the multipart field "file" to a temporary file, and returns its {path, name, sizeBytes}. */
export const receiveUpload = async ({ services, caller }, { maxBytes }, request, response) => {
    const { uploadedKilobytes } = services.rateLimits;
    await uploadedKilobytes.check(caller.member.id);

    const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 64 * 1024 };
    const parseMultipart = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));
    try {
        await parseMultipart(request, response);
    } catch (error) {
        if (error.code === 'LIMIT_FILE_SIZE') {
            throw new Refusal('file_too_large', {
                field: 'file',
                params: { megabytes: maxBytes / MEGABYTE },
            });
        }
        const isDiskFailure = error.syscall === 'open' || error.syscall === 'write';
        throw isDiskFailure ? error : new Refusal('unreadable_body');
    }
    if (!request.file) {
        throw new Refusal('file_missing', { field: 'file' });
    }

    const { path, originalname: name, size: sizeBytes } = request.file;
    const kilobytes = Math.max(MIN_COUNTED_KILOBYTES, Math.ceil(sizeBytes / 1024));
    await uploadedKilobytes.consume(caller.member.id, kilobytes);
    return { path, name, sizeBytes };
};

export const removeUpload = request => request.file && rm(request.file.path, { force: true });
