import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { callbackify, promisify } from 'node:util';
import { Refusal } from '@rekan/rules/refusal';
import multer from 'multer';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
// Each upload counts as at least this much, which also bounds the number of small files.
const MIN_COUNTED_KILOBYTES = 100;

// multer leaves all of these but fieldSize unbounded by default.
const FORM_LIMITS = {
    files: 1,
    fields: 10,
    parts: 11,
    fieldSize: 64 * KILOBYTE,
    fieldNameSize: 100,
    fieldNestingDepth: 0,
};
// multer reads a body to its end before it reports a limit, since some clients miss an earlier reply.
// A body that declares a greater excess than this is refused at once.
const MAX_DRAINED_BYTES = 40 * MEGABYTE;

const directoryPromisesByRequest = new WeakMap();

// multer creates files that every user of the machine can read; mkdtemp's directory is the owner's alone.
const createPrivateDirectory = request => {
    directoryPromisesByRequest.set(request, mkdtemp(join(tmpdir(), 'rekan-upload-')));
    return directoryPromisesByRequest.get(request);
};

const storage = multer.diskStorage({ destination: callbackify(createPrivateDirectory) });

const toCountedKilobytes = sizeBytes => Math.max(MIN_COUNTED_KILOBYTES, Math.ceil(sizeBytes / KILOBYTE));

const createSizeRefusal = maxBytes =>
    new Refusal('file_too_large', { field: 'file', params: { megabytes: maxBytes / MEGABYTE } });

const readFormFile = async (maxBytes, request, response) => {
    const limits = { ...FORM_LIMITS, fileSize: maxBytes };
    const parseMultipart = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));
    try {
        await parseMultipart(request, response);
    } catch (error) {
        if (error.code === 'LIMIT_FILE_SIZE') {
            throw createSizeRefusal(maxBytes);
        }
        const isDiskFailure = ['mkdtemp', 'open', 'write'].includes(error.syscall);
        throw isDiskFailure ? error : new Refusal('unreadable_body');
    }
    if (!request.file) {
        throw new Refusal('file_missing', { field: 'file' });
    }
    const { path, originalname: name, size: sizeBytes } = request.file;
    return { path, name, sizeBytes };
};

/** Streams the multipart field "file" to a temporary file, and returns its {path, name, sizeBytes}. */
export const receiveUpload = async ({ services, caller }, { maxBytes }, request, response) => {
    // A chunked body declares no length.
    const expectedBytes = Number(request.headers['content-length'] ?? maxBytes);
    if (expectedBytes > maxBytes + MAX_DRAINED_BYTES) {
        throw createSizeRefusal(maxBytes);
    }

    // Counted in advance, so that parallel and failed uploads are within the limit too.
    const { uploadedKilobytes } = services.rateLimits;
    const reservedKilobytes = toCountedKilobytes(expectedBytes);
    await uploadedKilobytes.consume(caller.member.id, reservedKilobytes);
    const upload = await readFormFile(maxBytes, request, response);
    await uploadedKilobytes.refund(
        caller.member.id,
        reservedKilobytes - toCountedKilobytes(upload.sizeBytes),
    );
    return upload;
};

export const removeUpload = async request => {
    if (directoryPromisesByRequest.has(request)) {
        await rm(await directoryPromisesByRequest.get(request), { recursive: true, force: true });
    }
};
