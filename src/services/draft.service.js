// A draft is {id, type, values, files, updatedAt, saved, synced}.
//
// `values` has the shape of the type's payload. An attachmentId in it is a key of `files`, whose entry is
// {name, mime, sizeBytes, uri?, serverId?}: `uri` is the copy on this phone, `serverId` the uploaded one.
// `saved` means that the user chose "Save draft", after which the draft is also kept on the server.
import { omit, pick } from 'es-toolkit';
import { createMemberStorage } from '../store/memberStorage';
import { createTaskQueue } from '../utils/taskQueue';
import { getDevice } from './device.service';
import { uploadFile } from './file.service';
import { callServer } from './http.service';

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
            [draft.id]: { ...stored, ...draft, files, updatedAt: Date.now(), synced: false },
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

const syncDraft = (session, id) =>
    sendDraft(session, id, true).catch(async error => {
        // A refused draft is not sent again until it is edited; the user sees the reason on submit.
        if (error.isRefusal) {
            await patchDraft(session, id, () => ({ synced: true }));
        }
    });

export const syncSavedDrafts = session =>
    enqueueTransfer(async () => {
        for (const { id, saved, synced } of Object.values(await draftStorage.read(session))) {
            if (saved && !synced) {
                await syncDraft(session, id);
            }
        }
    });

export const discardDraft = (session, { id, saved }) =>
    enqueueTransfer(async () => {
        if (saved || (await findDraft(session, id))?.saved) {
            await callServer('POST', `/requests/${id}/withdraw`, { session }).catch(error => {
                if (!error.isRefusal) {
                    throw error;
                }
            });
        }
        await removeLocalDraft(session, id);
    });
