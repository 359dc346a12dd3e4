// A draft is {id, type, values, files, updatedAt, saved, synced, refused, discarded}.
//
// `values` has the shape of the type's payload. An attachmentId in it is a key of `files`, whose entry is
// {name, mime, sizeBytes, uri?, serverId?}: `uri` is the copy on this phone, `serverId` the uploaded one.
// `saved` means that the user chose "Save draft", after which the draft is also kept on the server.
// `synced` means that the server has these values, and `refused` that it has refused them.
// A `discarded` draft is hidden, and stays only until the server's copy has been withdrawn.
import { omit, pick } from 'es-toolkit';
import { createMemberStorage } from '../store/memberStorage';
import { ServerError } from '../utils/errors';
import { createTaskQueue } from '../utils/taskQueue';
import { getDevice } from './device.service';
import { uploadFile } from './file.service';
import { callServer } from './http.service';
import { refreshServerData } from './queryClient';

export const draftStorage = createMemberStorage('drafts', {});

// A background sync must not overtake the submission or the deletion of the same draft.
const enqueueTransfer = createTaskQueue();

const findDraft = async (session, id) => (await draftStorage.read(session))[id];

const patchDraft = (session, id, getChanges) =>
    draftStorage.update(session, drafts =>
        drafts[id] ? { ...drafts, [id]: { ...drafts[id], ...getChanges(drafts[id]) } } : drafts,
    );

const mapAttachmentIds = (values, mapId) =>
    JSON.parse(JSON.stringify(values), (key, value) =>
        key === 'attachmentId' && value ? mapId(value) : value,
    );

const listAttachmentIds = values => {
    const ids = [];
    mapAttachmentIds(values, id => ids.push(id));
    return ids;
};

/** Returns a new draft with the content of the server's `request`. */
export const copyToDraft = ({ type, payload, attachments }) => ({
    type,
    values: payload,
    files: Object.fromEntries(attachments.map(({ id, ...file }) => [id, { ...file, serverId: id }])),
});

export const storeDraft = (session, draft) =>
    draftStorage.update(session, drafts => {
        const stored = drafts[draft.id];
        const files = { ...draft.files, ...stored?.files };
        return {
            ...drafts,
            [draft.id]: { ...stored, ...draft, files, updatedAt: Date.now(), synced: false, refused: false },
        };
    });

export const removeLocalDraft = async (session, id) => {
    const draft = await findDraft(session, id);
    await draftStorage.update(session, drafts => omit(drafts, [id]));
    const localFiles = Object.values(draft?.files ?? {}).filter(file => file.uri);
    await Promise.allSettled(localFiles.map(file => getDevice().files.discard(file)));
};

const uploadAttachments = async (session, { id, values, files }) => {
    const serverIds = {};
    for (const [fileId, file] of Object.entries(pick(files, listAttachmentIds(values)))) {
        const serverId = file.serverId ?? (await uploadFile(file, { session })).id;
        await patchDraft(session, id, draft => ({
            files: { ...draft.files, [fileId]: { ...file, serverId } },
        }));
        serverIds[fileId] = serverId;
    }
    return mapAttachmentIds(values, fileId => serverIds[fileId] ?? fileId);
};

const postDraft = async (session, draftId, isDraft) => {
    const draft = await findDraft(session, draftId);
    const body = {
        id: draftId,
        type: draft.type,
        payload: await uploadAttachments(session, draft),
        draft: isDraft,
    };
    return { sentValues: draft.values, request: await callServer('POST', '/requests', { session, body }) };
};

const forgetUploads = ({ files }) => ({
    files: Object.fromEntries(
        Object.entries(files).map(([id, file]) => [id, file.uri ? omit(file, ['serverId']) : file]),
    ),
});

const sendDraft = async (session, id, isDraft) => {
    const { sentValues, request } = await postDraft(session, id, isDraft).catch(async error => {
        // The server deletes an upload that has not been attached within a day.
        if (error.body?.code !== 'unknown_file') {
            throw error;
        }
        await patchDraft(session, id, forgetUploads);
        return postDraft(session, id, isDraft);
    });
    if (request.status === 'draft') {
        await patchDraft(session, id, draft => ({ synced: draft.values === sentValues }));
    } else {
        await removeLocalDraft(session, id);
    }
    return request;
};

export const submitDraft = async (session, draft) => {
    await storeDraft(session, draft);
    return enqueueTransfer(() => sendDraft(session, draft.id, false));
};

/** Resolves to the server's copy, or to null if the draft is only on this phone for now. */
export const saveDraft = async (session, draft) => {
    await storeDraft(session, { ...draft, saved: true });
    try {
        return await enqueueTransfer(() => sendDraft(session, draft.id, true));
    } catch (error) {
        if (error.isRefusal) {
            throw error;
        }
        return null;
    }
};

const withdrawServerCopy = async (session, id) => {
    // Another phone, or a call whose reply was lost, may have submitted the draft.
    const request = await callServer('GET', `/requests/${id}`, { session });
    if (request.status === 'draft') {
        await callServer('POST', `/requests/${id}/withdraw`, { session });
    }
    await removeLocalDraft(session, id);
};

/** Resolves to false if the server gave no verdict. */
const syncDraft = async (session, { id, discarded }) => {
    try {
        await (discarded ? withdrawServerCopy(session, id) : sendDraft(session, id, true));
    } catch (error) {
        if (error instanceof ServerError && !error.isRefusal) {
            return false;
        }
        // A refused draft is not sent again until it is edited; the user sees the reason on submit.
        await (discarded
            ? removeLocalDraft(session, id)
            : patchDraft(session, id, () => ({ refused: true })));
    }
    return true;
};

/** Stops at the first draft that gets no verdict, so that a submission does not wait behind a timeout for each. */
export const syncSavedDrafts = session =>
    enqueueTransfer(async () => {
        const drafts = Object.values(await draftStorage.read(session));
        for (const draft of drafts.filter(({ saved, synced, refused }) => saved && !synced && !refused)) {
            if (!(await syncDraft(session, draft))) {
                return;
            }
            refreshServerData();
        }
    });

/** Works offline: syncSavedDrafts withdraws the server's copy of a saved draft. */
export const discardDraft = async (session, draft) => {
    if (draft.saved || (await findDraft(session, draft.id))?.saved) {
        await storeDraft(session, { ...draft, discarded: true });
    } else {
        await enqueueTransfer(() => removeLocalDraft(session, draft.id));
    }
};
