import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit';
import Papa from 'papaparse';

const HOLIDAY_FILE = new URL('../../data/holidays-id.csv', import.meta.url);

/** Returns Indonesia's national holidays and collective leave as {date, kind, name, indonesianName}. */
export const listBundledHolidays = once(() => {
    const { data: rows } = Papa.parse(readFileSync(HOLIDAY_FILE, 'utf8'), {
        header: true,
        skipEmptyLines: true,
    });
    return rows.map(row => ({
        date: row.date,
        kind: row.kind,
        name: row.name_en,
        indonesianName: row.name_id,
    }));
});
