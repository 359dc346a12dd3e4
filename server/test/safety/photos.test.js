import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { createOrg, setUpServer } from '../setup.js';
import { RUNS_PER_EXAMPLE, SEED } from './support/generatedInput.js';

const POSITION = '-6.175392+106.827153';
const PNG_HEADER_END = 33;
const PNG_END_CHUNK_START = -12;

const server = await setUpServer();
const hr = await createOrg(server);

const pixels = Buffer.from(Array.from({ length: 64 * 32 * 3 }, (_, index) => index ** 2 % 251));
const createImage = () => sharp(pixels, { raw: { width: 64, height: 32, channels: 3 } });
const createImageWithGps = () => createImage().withExifMerge({ IFD3: { GPSMapDatum: POSITION } });
const createImageWithXmp = () =>
    createImage().withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${POSITION}</x:xmpmeta>`);

const toUint32Bytes = value => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
const insertBytes = (bytes, offset, inserted) =>
    Buffer.concat([bytes.subarray(0, offset), inserted, bytes.subarray(offset)]);
const buildJpegSegment = (marker, text) =>
    Buffer.from([0xff, marker, 0, text.length + 2, ...Buffer.from(text)]);

const buildPngChunk = (type, data) => {
    const content = Buffer.concat([Buffer.from(type), Buffer.from(data)]);
    return Buffer.concat([toUint32Bytes(data.length), content, toUint32Bytes(crc32(content))]);
};

const uploadAndDownload = async bytes => hr.get(`/files/${(await hr.uploadFile(bytes, 'photo')).id}`);
const decodePixels = bytes => sharp(bytes).raw().toBuffer();

const jpeg = await createImage().jpeg().toBuffer();
const png = await createImage().png().toBuffer();
const jpegWithGps = await createImageWithGps().jpeg().toBuffer();

for (const [description, photo] of Object.entries({
    "a JPEG's EXIF": jpegWithGps,
    "a progressive JPEG's EXIF": await createImageWithGps().jpeg({ progressive: true }).toBuffer(),
    "a JPEG's XMP": await createImageWithXmp().jpeg().toBuffer(),
    "a JPEG's comment": insertBytes(jpeg, 2, buildJpegSegment(0xfe, POSITION)),
    "a JPEG's vendor segment": insertBytes(jpeg, 2, buildJpegSegment(0xe2, POSITION)),
    "a segment after a JPEG's pixels": insertBytes(jpeg, -2, buildJpegSegment(0xe1, POSITION)),
    "a JPEG's trailer": Buffer.concat([jpeg, Buffer.from(POSITION)]),
    "a JPEG's appended second picture": Buffer.concat([jpeg, jpegWithGps]),
    "a PNG's EXIF": await createImageWithGps().png().toBuffer(),
    "a PNG's XMP": insertBytes(
        png,
        PNG_HEADER_END,
        buildPngChunk('iTXt', `XML:com.adobe.xmp\0\0\0\0\0${POSITION}`),
    ),
    "a PNG's private chunk": insertBytes(png, PNG_HEADER_END, buildPngChunk('gpSx', POSITION)),
    "a text chunk after a PNG's pixels": insertBytes(
        png,
        PNG_END_CHUNK_START,
        buildPngChunk('tEXt', `Location\0${POSITION}`),
    ),
    "a PNG's trailer": Buffer.concat([png, Buffer.from(POSITION)]),
})) {
    test(`a position in ${description} is removed`, async () => {
        assert.ok(photo.includes(POSITION));
        assert.ok(!(await uploadAndDownload(photo)).includes(POSITION));
    });

    test(`removing ${description} changes no pixel`, async () => {
        assert.ok((await decodePixels(await uploadAndDownload(photo))).equals(await decodePixels(photo)));
    });
}

for (const [description, image] of Object.entries({
    'JPEG with a color profile': createImage().withIccProfile('p3').jpeg(),
    'CMYK JPEG': createImage().toColorspace('cmyk').jpeg(),
    'PNG with a color profile': createImage().withIccProfile('p3').png(),
    'PNG with a transparent palette': createImage().ensureAlpha(0.5).png({ palette: true }),
})) {
    test(`a ${description} and no metadata is stored unchanged`, async () => {
        const photo = await image.toBuffer();
        assert.ok(photo.equals(await uploadAndDownload(photo)));
    });
}

for (const [format, photo] of Object.entries({ JPEG: jpeg, PNG: png })) {
    test(`a truncated ${format} is refused`, async () => {
        await assert.rejects(hr.uploadFile(photo.subarray(0, -20), 'photo'), { code: 'image_unreadable' });
    });

    test(`a corrupted ${format} is stored or refused with 422`, async () => {
        const property = fc.asyncProperty(fc.nat(photo.length), fc.uint8Array(), async (offset, bytes) => {
            await hr
                .uploadFile(insertBytes(photo, offset, bytes), 'photo')
                .catch(error => assert.equal(error.status, 422));
        });
        await fc.assert(property, { seed: SEED, numRuns: RUNS_PER_EXAMPLE });
    });
}

test('the limit of a picture is 120 megapixels', async () => {
    const uploadWithHeight = height => {
        const header = Buffer.concat([toUint32Bytes(12_000), toUint32Bytes(height), png.subarray(24, 29)]);
        return hr.uploadFile(
            Buffer.concat([png.subarray(0, 8), buildPngChunk('IHDR', header), png.subarray(PNG_HEADER_END)]),
            'photo',
        );
    };
    await assert.doesNotReject(uploadWithHeight(10_000));
    await assert.rejects(uploadWithHeight(10_001), { code: 'image_unreadable' });
});
