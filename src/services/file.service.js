import { toSafeFileName } from '@rekan/rules/files';
import { FILE_MIME_TYPES, MAX_FILE_BYTES } from '@rekan/rules/limits';
import { getSession } from '../store/sessionStore';
import { DeviceError, ServerError } from '../utils/errors';
import { getDevice } from './device.service';
import { buildRequest, requireSuccess } from './http.service';

const rethrowAsServerError = error => {
    throw error instanceof DeviceError ? error : new ServerError();
};

export const requireFileSize = (file, maxBytes) => {
    if (file.sizeBytes > maxBytes) {
        throw new DeviceError('file_too_large', { megabytes: maxBytes / 2 ** 20 });
    }
};

/** Lets the user pick a PDF or a picture from `source`: "camera", "photos" or "files". Null if they cancel. */
export const pickDocumentFile = async source => {
    const { pickers } = getDevice();
    const file = await (source === 'files' ? pickers.pickFile('document') : pickers.pickPhoto(source));
    if (!file) {
        return null;
    }
    // A picker that does not know the type leaves the decision to the server, which reads the content.
    if (file.mime && !FILE_MIME_TYPES.includes(file.mime)) {
        throw new DeviceError('file_type_unsupported');
    }
    requireFileSize(file, MAX_FILE_BYTES);
    return file;
};

/** Sends `file` and the text `fields` as a multipart form. `onProgress` gets a fraction from 0 to 1. */
export const uploadFile = async (
    file,
    { path = '/files', params, fields = {}, onProgress, session = getSession() } = {},
) => {
    const request = buildRequest({ path, params, session });
    const response = await getDevice()
        .files.upload({ ...request, file, fields, onProgress })
        .catch(rethrowAsServerError);
    return requireSuccess(response, session).data;
};

/** Downloads to the phone's cache, and returns {uri, name, mime}. */
export const downloadFile = async ({ path, params, name, mime }) => {
    const session = getSession();
    const safeName = toSafeFileName(name, mime);
    const request = buildRequest({ path, params, session });
    const response = await getDevice()
        .files.download({ ...request, name: safeName })
        .catch(rethrowAsServerError);
    return { uri: requireSuccess(response, session).uri, name: safeName, mime };
};

export const shareDownload = async download => getDevice().shareFile(await downloadFile(download));
