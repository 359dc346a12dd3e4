import { documentDetailsSchema, documentQuery, documentSchema } from '@rekan/rules/schemas/documents';
import { idParams, nameField, pageQuery } from '@rekan/rules/schemas/fields';
import { pick } from 'es-toolkit';
import { diffFields } from '../audit/diff.js';
import { loadPage, orderBySeq } from '../database/pagination.js';
import { toContainsPattern } from '../database/sql.js';
import { deleteFileIfUnattached, lockOwnFiles } from '../files/fileStore.js';
import { defineRoute } from '../http/route.js';
import { broadcastNotification, recallNotifications } from '../notifications/broadcast.js';
import { findMember, requireMember } from '../people/members.js';
import { loadDocument, selectDocumentDetails, selectVisibleDocuments } from './documents.js';

const CATEGORY_ORDER = { direction: 'asc', keys: { 'documents.category': nameField } };

const getAuditedFields = document => pick(document, ['category', 'title', 'visibleToName']);

const toDocumentRow = async (context, { category, title, visibleTo }) => ({
    category,
    title,
    memberId:
        visibleTo === 'all' ? null : requireMember(await findMember(context, visibleTo), 'visibleTo').id,
});

const notifyAudience = (context, { id, title, visibleTo }) =>
    broadcastNotification(context, visibleTo === 'all' ? {} : { id: visibleTo }, {
        kind: 'document_shared',
        refId: id,
        params: { title },
    });

export const documentRoutes = [
    defineRoute('GET /documents', {
        summary: 'List the documents that the caller can see, newest first',
        access: 'member',
        input: { query: documentQuery },
        handle: context => {
            const { query } = context;
            const documents = selectDocumentDetails(context)
                .select('seq')
                .where(pick(query, ['category']));
            if (query.search) {
                documents.whereRaw(`title || ' ' || category ilike ?`, [toContainsPattern(query.search)]);
            }
            return loadPage(documents, query, orderBySeq('documents'));
        },
    }),

    defineRoute('GET /document-categories', {
        summary: 'List the categories of the documents that the caller can see',
        access: 'member',
        input: { query: pageQuery },
        handle: context => {
            const categories = selectVisibleDocuments(context)
                .groupBy('category')
                .select('category')
                .count({ documentCount: '*' });
            return loadPage(categories, context.query, CATEGORY_ORDER);
        },
    }),

    defineRoute('GET /documents/:id', {
        summary: 'Read a document; its bytes are at /files/{fileId}',
        access: 'member',
        input: { params: idParams },
        handle: context => loadDocument(context, context.params.id),
    }),

    defineRoute('POST /admin/documents', {
        summary: 'Publish an uploaded file as a document',
        access: 'hr_admin',
        input: { body: documentSchema },
        idempotent: true,
        handle: async context => {
            const { db, now, orgId, actorId, outbox, body } = context;
            const row = await toDocumentRow(context, body);
            await lockOwnFiles(context, [body.fileId], 'fileId');
            const [{ id }] = await db('documents').insert(
                { ...row, orgId, fileId: body.fileId, uploadedBy: actorId, uploadedAt: now },
                ['id'],
            );
            const document = await loadDocument(context, id);
            outbox.addAuditEntry('document.created', {
                refId: id,
                memberId: row.memberId,
                after: getAuditedFields(document),
            });
            await notifyAudience(context, document);
            return document;
        },
    }),

    defineRoute('PATCH /admin/documents/:id', {
        summary: "Change a document's title, category or visibility",
        access: 'hr_admin',
        input: { params: idParams, body: documentDetailsSchema.partial() },
        handle: async context => {
            const {
                db,
                orgId,
                outbox,
                params: { id },
                body,
            } = context;
            await db('documents').where({ orgId, id }).forUpdate().select('id');
            const previous = await loadDocument(context, id);
            const row = await toDocumentRow(context, { ...previous, ...body });
            await db('documents').where({ id }).update(row);

            const document = await loadDocument(context, id);
            const diff = diffFields(previous, getAuditedFields(document));
            outbox.addAuditEntry('document.updated', { refId: id, memberId: row.memberId, ...diff });
            if (document.visibleTo !== previous.visibleTo) {
                await recallNotifications(context, 'document', id);
                await notifyAudience(context, document);
            }
            return document;
        },
    }),

    defineRoute('DELETE /admin/documents/:id', {
        summary: 'Delete a document and its file',
        access: 'hr_admin',
        input: { params: idParams },
        handle: async context => {
            const {
                db,
                outbox,
                params: { id },
            } = context;
            const document = await loadDocument(context, id);
            await db('documents').where({ id }).delete();
            await deleteFileIfUnattached(context, document.fileId);
            await recallNotifications(context, 'document', id);
            outbox.addAuditEntry('document.deleted', { refId: id, before: getAuditedFields(document) });
        },
    }),
];
