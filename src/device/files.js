import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as generateId } from 'uuid';
import { DeviceError } from '../utils/errors';

const FILE_SCHEME = 'file://';
// iOS moves the app's container on each update, so a kept file's URI holds an id instead of a path.
const KEPT_SCHEME = 'kept:';

const { fs } = BlobUtil;

const getKeptDirectory = () => `${fs.dirs.DocumentDir}/kept`;
// On Android the share sheet can read only from the cache directory.
const getDownloadDirectory = () => `${fs.dirs.CacheDir}/downloads`;

const resolvePath = uri =>
    uri.startsWith(KEPT_SCHEME)
        ? `${getKeptDirectory()}/${uri.slice(KEPT_SCHEME.length)}`
        : decodeURIComponent(uri.replace(FILE_SCHEME, ''));

const removeIfPresent = async path => {
    if (await fs.exists(path)) {
        await fs.unlink(path);
    }
};

// A proxy's error page is not JSON.
const readJsonBody = async response => {
    try {
        return await response.json();
    } catch {
        return undefined;
    }
};

export const readFileSize = async uri => (await fs.stat(resolvePath(uri))).size;

const keepFile = async file => {
    const uri = `${KEPT_SCHEME}${generateId()}`;
    if (!(await fs.exists(getKeptDirectory()))) {
        await fs.mkdir(getKeptDirectory());
    }
    await fs.cp(resolvePath(file.uri), resolvePath(uri)).catch(() => {
        throw new DeviceError('file_unreadable');
    });
    if (Platform.OS === 'ios') {
        await BlobUtil.ios.excludeFromBackupKey(resolvePath(uri));
    }
    return { ...file, uri };
};

const uploadFile = async ({ url, headers, file, fields, onProgress }) => {
    const path = resolvePath(file.uri);
    // Android would send a missing file as an empty part.
    if (!(await fs.exists(path))) {
        throw new DeviceError('file_unreadable');
    }
    const textParts = Object.entries(fields).map(([name, value]) => ({ name, data: String(value) }));
    const filePart = {
        name: 'file',
        // The library writes `filename` into the part's header without escaping it.
        filename: file.name.replace(/["\\\r\n]/g, '_'),
        type: file.mime ?? 'application/octet-stream',
        data: BlobUtil.wrap(path),
    };
    const formHeaders = { ...headers, 'Content-Type': 'multipart/form-data' };
    const response = await BlobUtil.fetch('POST', url, formHeaders, [...textParts, filePart]).uploadProgress(
        (sentBytes, totalBytes) => onProgress?.(sentBytes / totalBytes),
    );
    return { status: response.info().status, data: await readJsonBody(response) };
};

const downloadFile = async ({ url, headers, name }) => {
    // One directory per download keeps two files with the same `name` apart.
    const directory = `${getDownloadDirectory()}/${generateId()}`;
    const path = `${directory}/${name}`;
    const response = await BlobUtil.config({ path }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status === 200) {
        return { status, uri: `${FILE_SCHEME}${encodeURI(path)}` };
    }
    const data = await readJsonBody(response);
    await removeIfPresent(directory);
    return { status, data };
};

export const files = {
    keep: keepFile,
    discard: file => removeIfPresent(resolvePath(file.uri)),
    upload: uploadFile,
    download: downloadFile,
    clearDownloads: () => removeIfPresent(getDownloadDirectory()),
};
