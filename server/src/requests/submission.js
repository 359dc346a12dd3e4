import { randomUUID } from 'node:crypto';
import { Refusal } from '@rekan/rules/refusal';
import { draftPayloadSchema } from '@rekan/rules/schemas/requests';
import { parseInput } from '@rekan/rules/validation';
import { compact, isEqual, uniq } from 'es-toolkit';
import { advanceRequest } from '../approvals/progress.js';
import { buildSteps } from '../approvals/routing.js';
import { lockOwnFiles } from '../files/fileStore.js';
import { lockCaller } from '../people/members.js';
import { findRequest, saveRequest } from './requestStore.js';
import { REQUEST_TYPE_MODULES } from './types/index.js';

const requireFileable = ({ member, org }, type) => {
    if (REQUEST_TYPE_MODULES[type].filerRoles?.includes(member.role) === false) {
        throw new Refusal('forbidden');
    }
    if (org.disabledRequestTypes.includes(type)) {
        throw new Refusal('request_type_disabled', { field: 'type' });
    }
};

const validatePayload = async (context, request, requester) => {
    try {
        return await REQUEST_TYPE_MODULES[request.type].validate(context, request, requester);
    } catch (error) {
        if (error instanceof Refusal && error.field) {
            error.field = `payload.${error.field}`;
        }
        throw error;
    }
};

const storeRequest = async (context, request, previousDraft) => {
    const { db, orgId } = context;
    const { getDateRange, listFileIds } = REQUEST_TYPE_MODULES[request.type];
    const dateRange = request.status === 'draft' ? null : getDateRange?.(request.payload);
    if (!(await saveRequest(context, request, dateRange))) {
        throw new Refusal('request_id_in_use');
    }
    if (previousDraft) {
        await db('requestAttachments').where({ requestId: request.id }).delete();
    }
    const fileIds = uniq(compact(listFileIds?.(request.payload) ?? []));
    if (fileIds.length > 0) {
        await lockOwnFiles(context, fileIds, 'payload.attachmentId');
        await db('requestAttachments').insert(
            fileIds.map(fileId => ({ orgId, requestId: request.id, fileId })),
        );
    }
};

const requireSameSubmission = ({ actorId }, submitted, { type, payload }) => {
    if (submitted.memberId === actorId && submitted.submittedAt === null) {
        throw new Refusal('request_withdrawn');
    }
    const parsedPayload = REQUEST_TYPE_MODULES[type].payloadSchema.safeParse(payload).data;
    if (
        submitted.memberId !== actorId ||
        submitted.type !== type ||
        !isEqual(submitted.payload, parsedPayload)
    ) {
        throw new Refusal('request_id_in_use');
    }
};

/** Saves the caller's draft or submits the request, and returns its id. Repeating a submission changes nothing. */
export const fileRequest = async (context, input) => {
    const { caller, actorId: memberId, language, outbox } = context;
    const { id = randomUUID(), type, draft } = input;
    const requester = await lockCaller(context);
    const existingRequest = input.id && (await findRequest(context, id));
    if (existingRequest && existingRequest.status !== 'draft') {
        requireSameSubmission(context, existingRequest, input);
        return id;
    }

    requireFileable(caller, type);
    const typeModule = REQUEST_TYPE_MODULES[type];
    const payload = parseInput(
        draft ? draftPayloadSchema : typeModule.payloadSchema,
        input.payload,
        language,
        ['payload'],
    );
    const request = { id, memberId, type, payload, details: {}, status: draft ? 'draft' : 'pending' };
    if (draft) {
        await storeRequest(context, request, existingRequest);
        return id;
    }

    request.details = await validatePayload(context, request, requester);
    await storeRequest(context, request, existingRequest);
    const [steps] = await Promise.all([
        buildSteps(context, request, requester),
        typeModule.reserve?.(context, request, requester),
    ]);
    outbox.addAuditEntry('request.submitted', { refId: id, memberId, after: { type } });
    await advanceRequest(context, request, requester, steps);
    return id;
};
