import { toSafeFileName } from '@rekan/rules/files';
import { MAX_FILE_BYTES } from '@rekan/rules/limits';
import { idParams } from '@rekan/rules/schemas/fields';
import { selectVisibleDocuments } from '../documents/documents.js';
import { FileReply } from '../http/fileReply.js';
import { defineRoute, requireFound } from '../http/route.js';
import { findRequest } from '../requests/requestStore.js';
import { canSeeRequest } from '../requests/visibility.js';
import { readFileChunks, storeFile } from './fileStore.js';
import { sanitizeUpload } from './inspection.js';

/** A file is visible with a document or request that holds it. Until it is attached, its uploader sees it. */
const canSeeFile = async (context, { id: fileId, uploaderId }) => {
    const { db, caller } = context;
    if (await selectVisibleDocuments(context).where({ fileId }).first('documents.id')) {
        return true;
    }
    for (const { requestId } of await db('requestAttachments').where({ fileId })) {
        if (canSeeRequest(caller, await findRequest(context, requestId))) {
            return true;
        }
    }
    return uploaderId === caller.member.id && !(await db('documents').where({ fileId }).first('id'));
};

export const fileRoutes = [
    defineRoute('POST /files', {
        summary: 'Upload a PDF, JPG or PNG file',
        access: 'member',
        input: {},
        upload: { maxBytes: MAX_FILE_BYTES },
        prepare: ({ upload }) => sanitizeUpload(upload.path),
        handle: context => {
            const { upload, prepared } = context;
            return storeFile(context, {
                ...prepared,
                path: upload.path,
                name: toSafeFileName(upload.name, prepared.mime),
            });
        },
    }),

    defineRoute('GET /files/:id', {
        summary: 'Download a file',
        access: 'member',
        input: { params: idParams },
        handle: async context => {
            const { db, orgId, params } = context;
            const file = await db('files').where({ orgId, id: params.id }).first();
            requireFound(file && (await canSeeFile(context, file)));
            return new FileReply({ ...file, content: readFileChunks(db, file) });
        },
    }),
];
