import { createReadStream } from 'node:fs';
import { Refusal } from '@rekan/rules/refusal';
import { idField } from '@rekan/rules/schemas/fields';
import { DAY_MS } from '@rekan/rules/timeZones';
import { prepareQuery } from '../database/sql.js';

// pg cannot stream a single value, so a file is stored in rows of this size.
const CHUNK_BYTES = 512 * 1024;
const UNATTACHED_LIFETIME_MS = DAY_MS;

const IS_DOCUMENT = 'exists (select from documents where file_id = files.id)';
const IS_UNATTACHED = `
    not exists (select from request_attachments where file_id = files.id) and not ${IS_DOCUMENT}`;

const insertChunk = prepareQuery(
    'insert into file_chunks (file_id, index, bytes) values (:fileId, :index, :bytes)',
);
const selectChunk = prepareQuery('select bytes from file_chunks where file_id = :fileId and index = :index');

export const storeFile = async ({ db, orgId, actorId, now }, { path, ...fields }) => {
    const [file] = await db('files').insert({ ...fields, orgId, uploaderId: actorId, createdAt: now }, [
        'id',
        'name',
        'mime',
        'sizeBytes',
    ]);
    let index = 0;
    for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
        await insertChunk(db, { fileId: file.id, index, bytes });
        index += 1;
    }
    return file;
};

/** Yields the file's bytes. It holds a database connection only while it reads a chunk. */
export async function* readFileChunks(db, { id: fileId, sizeBytes }) {
    for (let index = 0, offset = 0; offset < sizeBytes; index += 1) {
        const [chunk] = await selectChunk(db, { fileId, index });
        if (!chunk) {
            throw new Refusal('not_found');
        }
        offset += chunk.bytes.length;
        yield chunk.bytes;
    }
}

/** Refuses the input `field` unless the actor uploaded all of `fileIds`, and keeps the sweep off them. */
export const lockOwnFiles = async ({ db, actorId, caller }, fileIds, field) => {
    const wellFormedIds = fileIds.filter(id => idField.safeParse(id).success);
    const files = await db('files')
        .where({ uploaderId: actorId })
        .whereIn('id', wellFormedIds)
        // Attaching a document's file would show it to an uploader who is no longer an HR admin.
        .whereRaw(`(? or not ${IS_DOCUMENT})`, [caller.isHrAdmin])
        .forKeyShare()
        .select('id');
    if (files.length < fileIds.length) {
        throw new Refusal('unknown_file', { field });
    }
};

export const deleteFileIfUnattached = async ({ db }, id) => {
    // The lock waits for a transaction that is attaching the file, so that the delete sees its rows.
    await db('files').where({ id }).forUpdate().select('id');
    await db('files').where({ id }).whereRaw(IS_UNATTACHED).delete();
};

export const deleteUnattachedFiles = async ({ db, clock }) => {
    const expiredIds = await db('files')
        .where('createdAt', '<', new Date(clock.now() - UNATTACHED_LIFETIME_MS))
        .whereRaw(IS_UNATTACHED)
        .pluck('id');
    for (const id of expiredIds) {
        await db.transaction(transaction => deleteFileIfUnattached({ db: transaction }, id));
    }
};
