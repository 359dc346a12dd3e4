// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { AndroidDateTimePicker, IosDateTimePicker } from './DateTimePicker';
import { getDeviceName } from './deviceName';
import { pickFile } from './filePicker';
import { files } from './files';
import { readPosition } from './location';
import { createNotifications } from './notifications';
import { OfficeMap } from './OfficeMap';
import { PdfViewer } from './PdfViewer';
import { pickPhoto } from './photoPicker';
import { shareFile } from './share';

/**
 * Returns the device: everything that the app needs from native-only libraries. An entry point calls this once
 * and hands the result to createApp.
 *
 * A file is {uri, name, mime, sizeBytes}. A failure that the user can act on is a DeviceError.
 *
 * - name: the phone's name in the list of signed-in devices, in ASCII.
 * - defaultServerUrl, allowsHttp
 * - location.readPosition(): a fresh {latitude, longitude, accuracyM, mocked}.
 * - OfficeMap: a component that takes {latitude, longitude, radiusM}, or null in a build without a map.
 * - DateTimePicker: a component that is open while mounted, and takes {mode, title, value, onConfirm,
 *   onCancel}. `value` is "YYYY-MM-DD" in the mode "date" and "HH:mm" in the mode "time".
 * - pickers.pickFile("document" | "spreadsheet"), pickers.pickPhoto("camera" | "photos"): a file, or null if
 *   the user cancels.
 * - files.keep(file): a copy for files.upload that survives restarts, until files.discard(file).
 * - files.upload({url, headers, file, fields, onProgress}): {status, data}.
 * - files.download({url, headers, name}): {status, uri} or, for an error reply, {status, data}.
 * - files.clearDownloads()
 * - PdfViewer: a component that takes {uri, name, onError}.
 * - shareFile({uri, name, mime})
 * - notifications: requestPermission(), show({id, text, data}), replaceScheduled([{id, at, text, data}]),
 *   cancelAll(), and addPressListener(listener), which calls back with `data` and returns its remover.
 * - pushGateway: a PushGateway, or null.
 */
export const createPhoneDevice = () => ({
    name: getDeviceName(),
    defaultServerUrl: Config.SERVER_URL?.replace(/\/+$/, '') || null,
    allowsHttp: false,
    location: { readPosition },
    // Google Maps crashes without an API key. Apple Maps needs none.
    OfficeMap: Platform.OS === 'ios' || Config.GOOGLE_MAPS_API_KEY ? OfficeMap : null,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    pickers: { pickFile, pickPhoto },
    files,
    PdfViewer,
    shareFile,
    notifications: createNotifications(),
    pushGateway: null,
});
