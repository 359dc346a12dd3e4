import { readFile } from 'node:fs/promises';

export { buildWorkbook, uploadSheet } from '../../server/test/imports/sheets.js';

/** Returns a file for Phone.chooseFile. `content` is bytes, or the lines of a CSV file. */
export const createSheetFile = (name, content) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(Array.isArray(content) ? content.join('\r\n') : content),
});

export const readDownload = async download => readFile(await download.path());

export const readDownloadLines = async download =>
    (await readDownload(download)).toString().trim().split('\r\n');
