import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { FILE_MIME_TYPES } from '@rekan/rules/limits';
import { Platform } from 'react-native';
import { DeviceError } from '../utils/errors';
import { readFileSize } from './files';

const DEFAULT_FILE_NAME = 'file';

// iOS filters by uniform type identifier, and Android by MIME type.
const ACCEPTED_TYPES = {
    document: Platform.select({ ios: [types.pdf, 'public.jpeg', 'public.png'], android: FILE_MIME_TYPES }),
    spreadsheet: [types.csv, types.plainText, types.xlsx].flat(),
};

const normalizeMimeType = type => {
    if (!type || type === 'application/octet-stream') {
        return null;
    }
    return type === 'image/jpg' ? 'image/jpeg' : type;
};

const ignoreCancellation = error => {
    if (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS) {
        return [];
    }
    throw error;
};

export const pickFile = async kind => {
    const [pickedFile] = await pick({ type: ACCEPTED_TYPES[kind] }).catch(ignoreCancellation);
    if (!pickedFile) {
        return null;
    }
    // Access to the picked URI is temporary, and a cloud provider may not report the size.
    const [copy] = await keepLocalCopy({
        files: [{ uri: pickedFile.uri, fileName: DEFAULT_FILE_NAME }],
        destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
        throw new DeviceError('file_unreadable');
    }
    return {
        uri: copy.localUri,
        name: pickedFile.name ?? DEFAULT_FILE_NAME,
        mime: normalizeMimeType(pickedFile.type),
        sizeBytes: await readFileSize(copy.localUri),
    };
};
