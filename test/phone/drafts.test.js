/**
 * Node's export conditions give axios an HTTP adapter, since Jest has no XMLHttpRequest.
 * @jest-environment node
 */
import { installDevice } from '../../src/services/device.service';
import {
    discardDraft,
    draftStorage,
    saveDraft,
    storeDraft,
    submitDraft,
    syncSavedDrafts,
} from '../../src/services/draft.service';
import { startFakeServer } from './fakeServer';

const NOTE = { uri: 'file:///kept/note.pdf', name: 'note.pdf' };
const DRAFT = {
    id: 'draft-1',
    type: 'leave',
    values: { attachmentId: 'local-1' },
    files: { 'local-1': NOTE },
};
const SUBMITTED = { status: 200, body: { status: 'pending' } };

let server, session, files;

beforeEach(async () => {
    server = await startFakeServer();
    ({ session } = server);
    files = {
        upload: jest.fn(async () => ({
            status: 200,
            data: { id: `upload-${files.upload.mock.calls.length}` },
        })),
        discard: jest.fn(),
    };
    installDevice({ files });
});
afterEach(() => server.stop());

test('submitting again after a lost reply repeats the same call', async () => {
    await expect(submitDraft(session, DRAFT)).rejects.toThrow('did not reply');
    server.replies.push(SUBMITTED);
    await submitDraft(session, DRAFT);
    expect(server.calls[1].body).toEqual(server.calls[0].body);
});

test('an upload that the server has swept is uploaded again', async () => {
    server.replies.push({ status: 422, body: { code: 'unknown_file' } }, SUBMITTED);
    await submitDraft(session, DRAFT);
    expect(server.calls.map(({ body }) => body.payload.attachmentId)).toEqual(['upload-1', 'upload-2']);
});

test('a submitted draft and its file are removed from the phone', async () => {
    server.replies.push(SUBMITTED);
    await submitDraft(session, DRAFT);
    expect(await draftStorage.read(session)).toEqual({});
    expect(files.discard).toHaveBeenCalledWith(expect.objectContaining(NOTE));
});

test('a failed submission is never repeated without the user', async () => {
    await submitDraft(session, DRAFT).catch(() => {});
    await syncSavedDrafts(session);
    expect(server.calls).toHaveLength(1);
});

test('a saved draft is synced as a draft until the server has it', async () => {
    expect(await saveDraft(session, DRAFT)).toBeNull();
    server.replies.push({ status: 200, body: { status: 'draft' } });
    await syncSavedDrafts(session);
    await syncSavedDrafts(session);
    expect(server.calls.map(({ body }) => body.draft)).toEqual([true, true]);
});

test('a form that was only typed in stays on the phone', async () => {
    await storeDraft(session, DRAFT);
    await syncSavedDrafts(session);
    expect(server.calls).toEqual([]);
});

test('an edit that the server refuses stays unsynced, and is sent once', async () => {
    await storeDraft(session, { ...DRAFT, saved: true });
    server.replies.push({ status: 422, body: { code: 'request_type_disabled' } });
    await syncSavedDrafts(session);
    await syncSavedDrafts(session);
    expect((await draftStorage.read(session))[DRAFT.id].synced).toBe(false);
    expect(server.calls).toHaveLength(1);
});

test('a sync stops at the first draft that gets no reply', async () => {
    await storeDraft(session, { ...DRAFT, saved: true });
    await storeDraft(session, { ...DRAFT, id: 'draft-2', saved: true });
    await syncSavedDrafts(session);
    expect(server.calls).toHaveLength(1);
});

test.each([
    ['was submitted meanwhile', SUBMITTED],
    ['never reached the server', { status: 404, body: { code: 'not_found' } }],
])('a discarded draft that %s is removed without a withdrawal', async (_description, reply) => {
    await discardDraft(session, { ...DRAFT, saved: true });
    server.replies.push(reply);
    await syncSavedDrafts(session);
    expect(server.calls.map(({ path }) => path)).toEqual(['/requests/draft-1']);
    expect(await draftStorage.read(session)).toEqual({});
});
