import { read as readXlsx } from '@e965/xlsx';
import { Refusal } from '@rekan/rules/refusal';
import { MAX_UNPACKED_BYTES } from '@rekan/rules/spreadsheets';
import { unzipSync, zipSync } from 'fflate';

const READ_OPTIONS = {
    dense: true,
    cellDates: true,
    UTC: true,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
};
const ZERO_PADDED_FORMAT_PATTERN = /^00+$/;

/** Returns the archive uncompressed. fflate keeps to each entry's declared size, so those sizes bound memory. */
const unpackWithinLimit = bytes => {
    let totalBytes = 0;
    const countEntry = ({ originalSize }) => {
        totalBytes += originalSize;
        if (totalBytes > MAX_UNPACKED_BYTES) {
            throw new Refusal('sheet_too_large');
        }
        return originalSize > 0;
    };
    return zipSync(unzipSync(bytes, { filter: countEntry }), { level: 0 });
};

// An error (#N/A) and a zero-padded number (00123) are read as Excel displays them.
const getCellValue = cell => {
    const { t: type, v: value = null, w: displayText, z: format } = cell ?? {};
    return type === 'e' || ZERO_PADDED_FORMAT_PATTERN.test(format) ? (displayText ?? value) : value;
};

export const readWorkbook = bytes => {
    const workbook = readXlsx(unpackWithinLimit(bytes), READ_OPTIONS);
    return workbook.SheetNames.map(name => ({
        name,
        rows: Array.from(workbook.Sheets[name]['!data'] ?? [], (cells = []) =>
            Array.from(cells, getCellValue),
        ),
    }));
};
