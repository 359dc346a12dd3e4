import { MAX_SHEET_BYTES, SHEET_MIME_TYPES } from '@rekan/rules/spreadsheets';
import { getDevice } from './device.service';
import { requireFileSize, shareDownload, uploadFile } from './file.service';
import { defineQuery } from './http.service';

export const queryReport = (name, filters) => defineQuery(`/admin/reports/${name}`, filters);
export const queryImportTemplate = kind => defineQuery(`/admin/imports/${kind}/template`);
export const queryImportProgress = () => defineQuery('/admin/imports/progress');

/** Shares the query of a report or a template as a file in `format`. */
export const shareSheet = ({ path, params }, name, format) =>
    shareDownload({ path, params: { ...params, format }, name, mime: SHEET_MIME_TYPES[format] });

/** Returns null if the user cancels. */
export const pickSheetFile = async () => {
    const file = await getDevice().pickers.pickFile('spreadsheet');
    if (file) {
        requireFileSize(file, MAX_SHEET_BYTES);
    }
    return file;
};

export const sendImport = ({ kind, file, params, sheet, columns, confirmNegativeNet, commit }, onProgress) =>
    uploadFile(file, {
        path: `/admin/imports/${kind}`,
        params: { ...params, commit },
        fields: {
            columns: JSON.stringify(columns),
            ...(sheet && { sheet }),
            ...(confirmNegativeNet && { confirmNegativeNet: 'true' }),
        },
        onProgress,
    });
