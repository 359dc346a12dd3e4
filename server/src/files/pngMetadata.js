import { crc32 } from 'node:zlib';

const SIGNATURE_BYTES = 8;
// A chunk's length, type and checksum take 4 bytes each.
const CHUNK_OVERHEAD_BYTES = 12;

const IMAGE_CHUNK_TYPES = ['IHDR', 'PLTE', 'IDAT', 'IEND'];
const RENDERING_CHUNK_TYPES = ['tRNS', 'cHRM', 'gAMA', 'iCCP', 'sBIT', 'sRGB', 'cICP', 'bKGD', 'pHYs'];
const KEPT_CHUNK_TYPES = new Set([...IMAGE_CHUNK_TYPES, ...RENDERING_CHUNK_TYPES]);

const buildExifChunk = exif => {
    const chunk = Buffer.alloc(exif.length + CHUNK_OVERHEAD_BYTES);
    chunk.writeUInt32BE(exif.length);
    chunk.write('eXIf', 4);
    exif.copy(chunk, 8);
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
    return chunk;
};

/** Yields the parts of the PNG `bytes` that are needed to display it, with the optional `exif` data. */
export function* iterateCleanPngParts(bytes, exif) {
    yield bytes.subarray(0, SIGNATURE_BYTES);
    let offset = SIGNATURE_BYTES;
    let type;
    while (type !== 'IEND') {
        // readUInt32BE throws a RangeError if the file is truncated.
        const nextOffset = offset + bytes.readUInt32BE(offset) + CHUNK_OVERHEAD_BYTES;
        type = bytes.toString('latin1', offset + 4, offset + 8);
        if (KEPT_CHUNK_TYPES.has(type)) {
            yield bytes.subarray(offset, nextOffset);
        }
        if (exif && type === 'IHDR') {
            yield buildExifChunk(exif);
        }
        offset = nextOffset;
    }
}
