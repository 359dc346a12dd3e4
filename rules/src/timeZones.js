// These conversions use Intl directly: date-fns-tz converts through the host's time zone and is an
// hour off when the wall time falls in the host's daylight-saving gap.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const INDONESIAN_TIME_ZONES = ['Asia/Jakarta', 'Asia/Pontianak', 'Asia/Makassar', 'Asia/Jayapura'];

const formatterCache = new Map();

const getFormatter = timeZone => {
    if (!formatterCache.has(timeZone)) {
        const formatter = new Intl.DateTimeFormat('en-US', {
            timeZone,
            hourCycle: 'h23',
            year: 'numeric',
            month: '2-digit',
            day: '2-digit',
            hour: '2-digit',
            minute: '2-digit',
            second: '2-digit',
        });
        formatterCache.set(timeZone, formatter);
    }
    return formatterCache.get(timeZone);
};

export const isTimeZone = name => {
    try {
        return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
    } catch {
        return false;
    }
};

/** Returns the wall clock in `timeZone` at `instant` as {date: "YYYY-MM-DD", time: "HH:mm", seconds: "ss"}. */
export const toWallClock = (instant, timeZone) => {
    const [month, day, year, hours, minutes, seconds] = getFormatter(timeZone)
        .format(new Date(instant))
        .match(/\d+/g);
    // Hermes on Android prints the hour after midnight as 24, despite hourCycle "h23".
    return { date: `${year}-${month}-${day}`, time: `${hours === '24' ? '00' : hours}:${minutes}`, seconds };
};

export const getDateInZone = (instant, timeZone) => toWallClock(instant, timeZone).date;

const getOffsetMs = (timestamp, timeZone) => {
    const { date, time, seconds } = toWallClock(timestamp, timeZone);
    return Date.parse(`${date}T${time}:${seconds}Z`) - timestamp;
};

const computeTimestamp = (date, time, timeZone) => {
    const wallTimestamp = Date.parse(`${date}T${time}:00Z`);
    const isValidOffset = offsetMs => getOffsetMs(wallTimestamp - offsetMs, timeZone) === offsetMs;
    const offsetBefore = getOffsetMs(wallTimestamp - DAY_MS, timeZone);
    if (isValidOffset(offsetBefore)) {
        return wallTimestamp - offsetBefore;
    }
    const offsetAfter = getOffsetMs(wallTimestamp + DAY_MS, timeZone);
    return wallTimestamp - (isValidOffset(offsetAfter) ? offsetAfter : offsetBefore);
};

// A whole company asks for the same few shift boundaries, and Intl is slow.
const timestampCache = new Map();
const MAX_CACHED_TIMESTAMPS = 1000;

/**
 * Returns the instant at which `timeZone` shows `date` and `time`. A time inside a daylight-saving
 * gap moves forward by the gap, and a repeated time resolves to its first occurrence.
 */
export const toInstant = (date, time, timeZone) => {
    const key = `${date} ${time} ${timeZone}`;
    if (timestampCache.size > MAX_CACHED_TIMESTAMPS) {
        timestampCache.clear();
    }
    if (!timestampCache.has(key)) {
        timestampCache.set(key, computeTimestamp(date, time, timeZone));
    }
    return new Date(timestampCache.get(key));
};
