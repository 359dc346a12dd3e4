import { format } from 'date-fns/format';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { DeviceError } from '../utils/errors';

// Enough to read a photographed A4 page.
const MAX_EDGE_PX = 2560;

// A `quality` below 1 makes both platforms re-encode HEIC and WebP as JPEG.
const PICKER_OPTIONS = {
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    quality: 0.8,
    maxWidth: MAX_EDGE_PX,
    maxHeight: MAX_EDGE_PX,
};

// The picker reports that JPEG as "image/jpg" on iOS, and under the original type on Android.
const getMimeType = ({ type }) => (type === 'image/png' || type === 'image/gif' ? type : 'image/jpeg');

const getErrorCode = (source, pickerErrorCode) => {
    if (source !== 'camera') {
        return 'file_unreadable';
    }
    return pickerErrorCode === 'permission' ? 'camera_denied' : 'camera_unavailable';
};

// The picker's own file name is a UUID, which the approver would see.
const createPhotoName = mime =>
    `IMG_${format(new Date(), 'yyyyMMdd_HHmmss')}.${mime === 'image/png' ? 'png' : 'jpg'}`;

export const pickPhoto = async source => {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
        return null;
    }
    const photo = assets?.[0];
    if (!photo?.uri) {
        throw new DeviceError(getErrorCode(source, errorCode));
    }
    const mime = getMimeType(photo);
    return { uri: photo.uri, name: createPhotoName(mime), mime, sizeBytes: photo.fileSize };
};
