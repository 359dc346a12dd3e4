import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { MAX_FILE_BYTES } from '@rekan/rules/limits';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { createOrg, PDF_BYTES, setUpServer } from '../setup.js';
import { encodeUpload, startPartialRequest } from './support/partialRequest.js';

const QUOTA_BYTES = 1024 ** 3;
const FULL_SIZE_UPLOADS_PER_QUOTA = Math.floor(QUOTA_BYTES / MAX_FILE_BYTES);

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'rekan-test-'));
process.env.TMPDIR = temporaryDirectory;
after(() => rm(temporaryDirectory, { recursive: true }));

const server = await setUpServer();
const upload = await encodeUpload(PDF_BYTES);

let hr;

beforeEach(async () => {
    hr = await createOrg(server);
});

// Node sends a body without Content-Length in chunks, so its size is unknown until it ends.
const startChunkedUpload = () => startPartialRequest(hr, '/files', upload);
const waitForTemporaryEntry = () => waitUntil(async () => (await readdir(temporaryDirectory))[0]);

test("an upload in progress is closed to the machine's other users", async t => {
    t.after((await startChunkedUpload()).abort);
    const { mode } = await stat(join(temporaryDirectory, await waitForTemporaryEntry()));
    assert.match(mode.toString(8), /00$/);
});

test('accepted, refused and aborted uploads leave no temporary file', async () => {
    await hr.uploadFile(PDF_BYTES, 'note.pdf');
    await assert.rejects(hr.uploadFile(Buffer.from('text'), 'note.pdf'), { status: 422 });
    const request = await startChunkedUpload();
    await waitForTemporaryEntry();
    request.abort();
    await assert.doesNotReject(waitUntil(async () => (await readdir(temporaryDirectory)).length === 0));
});

test('an upload that declares an excessive length is refused before its body arrives', async t => {
    const headers = { ...upload.headers, 'Content-Length': 5 * MAX_FILE_BYTES };
    const request = await startPartialRequest(hr, '/files', { ...upload, headers });
    t.after(request.abort);
    assert.equal(await request.status, 413);
});

test("uploads in progress count against the member's quota", async t => {
    const requests = await Promise.all(
        Array.from({ length: FULL_SIZE_UPLOADS_PER_QUOTA + 1 }, startChunkedUpload),
    );
    t.after(() => requests.forEach(request => request.abort()));
    assert.equal(await Promise.race(requests.map(request => request.status)), 429);
});

test('a finished upload counts with its real size', async () => {
    for (let index = 0; index <= FULL_SIZE_UPLOADS_PER_QUOTA; index += 1) {
        const request = await startChunkedUpload();
        request.finish();
        assert.equal(await request.status, 200);
    }
});

for (const [description, extraParts] of Object.entries({
    'a second file': [['file', new Blob([PDF_BYTES])]],
    'eleven fields': Array(11).fill(['note', 'text']),
    'a field that indexes an array': [['notes[999999999]', 'text']],
    'a field name of 101 characters': [['n'.repeat(101), 'text']],
})) {
    test(`an upload with ${description} is refused with 400`, async () => {
        const form = new FormData();
        [['file', new Blob([PDF_BYTES])], ...extraParts].forEach(part => form.append(...part));
        await assert.rejects(hr.post('/files', form), { status: 400 });
    });
}
