import { selectMemberName } from '../database/sql.js';
import { requireFound } from '../http/route.js';

export const selectVisibleDocuments = ({ db, orgId, caller }) => {
    const documents = db('documents').where('documents.orgId', orgId);
    return caller.isHrAdmin
        ? documents
        : documents.whereRaw('(member_id is null or member_id = ?)', [caller.member.id]);
};

export const selectDocumentDetails = context =>
    selectVisibleDocuments(context)
        .join('files', 'files.id', 'documents.fileId')
        .select('documents.id', 'documents.orgId', 'category', 'title', 'fileId', 'mime', 'sizeBytes')
        .select('uploadedBy', 'uploadedAt')
        .select(context.db.raw(`coalesce(cast(member_id as text), 'all') as visible_to`))
        .select(context.db.raw(`${selectMemberName('documents.member_id')} as visible_to_name`));

export const loadDocument = async (context, id) =>
    requireFound(await selectDocumentDetails(context).where('documents.id', id).first());
