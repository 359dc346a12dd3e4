const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
const MARKERS = { endOfImage: 0xd9, startOfScan: 0xda, app0: 0xe0, app1: 0xe1, app2: 0xe2, app14: 0xee };

// The application segments that say how to interpret colors, with the text that each starts with.
const COLOR_SEGMENT_IDENTIFIERS = {
    [MARKERS.app0]: 'JFIF\0',
    [MARKERS.app2]: 'ICC_PROFILE\0',
    [MARKERS.app14]: 'Adobe',
};

const isNeededForDisplay = segment => {
    const marker = segment[1];
    const identifier = COLOR_SEGMENT_IDENTIFIERS[marker];
    return identifier ? segment.toString('latin1', 4).startsWith(identifier) : marker < MARKERS.app0;
};

// Inside compressed data, the prefix is followed by a stuffed zero, a restart marker or a fill byte.
const continuesScan = byte => byte === 0 || (byte >= 0xd0 && byte <= 0xd7) || byte === MARKER_PREFIX;

/** Returns the offset of the first marker at or after `startOffset` that begins a segment. */
const findMarker = (bytes, startOffset) => {
    for (let offset = startOffset; offset < bytes.length - 1; offset += 1) {
        if (bytes[offset] === MARKER_PREFIX && !continuesScan(bytes[offset + 1])) {
            return offset;
        }
    }
    throw new RangeError('JPEG has no end-of-image marker');
};

const buildExifSegment = exif => {
    const segment = Buffer.from([MARKER_PREFIX, MARKERS.app1, 0, 0, ...Buffer.from('Exif\0\0'), ...exif]);
    segment.writeUInt16BE(segment.length - MARKER_BYTES, MARKER_BYTES);
    return segment;
};

/** Yields the parts of the JPEG `bytes` that are needed to display it, with the optional `exif` data. */
export function* iterateCleanJpegParts(bytes, exif) {
    yield bytes.subarray(0, MARKER_BYTES);
    if (exif) {
        yield buildExifSegment(exif);
    }
    let offset = findMarker(bytes, MARKER_BYTES);
    while (bytes[offset + 1] !== MARKERS.endOfImage) {
        const segmentEnd = offset + MARKER_BYTES + bytes.readUInt16BE(offset + MARKER_BYTES);
        const nextOffset = findMarker(bytes, segmentEnd);
        const hasScanData = bytes[offset + 1] === MARKERS.startOfScan;
        const segment = bytes.subarray(offset, hasScanData ? nextOffset : segmentEnd);
        if (isNeededForDisplay(segment)) {
            yield segment;
        }
        offset = nextOffset;
    }
    yield bytes.subarray(offset, offset + MARKER_BYTES);
}
