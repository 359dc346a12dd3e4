export const PDF_MIME = 'application/pdf';
export const CSV_MIME = 'text/csv';
export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const EXTENSIONS = {
    [PDF_MIME]: 'pdf',
    'image/jpeg': 'jpg',
    'image/png': 'png',
    [CSV_MIME]: 'csv',
    [XLSX_MIME]: 'xlsx',
};

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

export const removeExtension = name => name.replace(/\.(pdf|jpe?g|png|csv|xlsx)$/i, '');

/** Returns `name` as a file name that is safe in a header and on any file system, with `mime`'s extension. */
export const toSafeFileName = (name, mime) => {
    const safeCharacters = [...removeExtension(name).replace(/[^\p{L}\p{N}()_-]+/gu, ' ')];
    const baseName = safeCharacters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
    return `${baseName || 'file'}.${EXTENSIONS[mime]}`;
};
