import { Refusal } from '@rekan/rules/refusal';
import { findCaller } from '../accounts/caller.js';
import { runTransaction } from '../database/transaction.js';
import { FileReply } from './fileReply.js';
import { handleOnce } from './idempotency.js';
import { getLanguage, parseRouteInput, readJsonBody } from './input.js';
import { toNetworkAddress } from './rateLimits.js';
import { receiveUpload, removeUpload } from './upload.js';

const authorize = async ({ db, now }, route, request) => {
    const [, token] = request.headers.authorization?.match(/^Bearer (\S+)$/i) ?? [];
    const caller = token && (await findCaller(db, token, now));
    if (!caller) {
        throw new Refusal('unauthenticated');
    }
    if (route.access === 'hr_admin' && !caller.isHrAdmin) {
        throw new Refusal('forbidden');
    }
    return caller;
};

const runCallerTransaction = (context, route, request, work) => {
    const { services, orgId, caller } = context;
    const options = { orgId, actorId: caller.member.id, orgLock: route.orgLock };
    return runTransaction(services, options, async transaction => {
        // The caller may have been deactivated or demoted while this request waited for the lock.
        const hasOrgChanged = transaction.orgVersion !== caller.orgVersion;
        const currentCaller = hasOrgChanged ? await authorize(transaction, route, request) : caller;
        return work({ ...context, ...transaction, caller: currentCaller });
    });
};

/** Waits for the whole body. Resolves to {upload} for an upload route, else to {bodyRefusal}. */
const receiveBody = async (services, route, request, response) => {
    if (route.upload) {
        const caller = await authorize({ db: services.db, now: services.clock.now() }, route, request);
        return { upload: await receiveUpload({ services, caller }, route.upload, request, response) };
    }
    return { bodyRefusal: route.method === 'GET' ? null : await readJsonBody(request, response) };
};

const runRoute = async (services, route, request, response) => {
    // A client can delay its body for minutes, so the caller's rights are those at the body's end.
    const { upload, bodyRefusal } = await receiveBody(services, route, request, response);
    const context = {
        services,
        db: services.db,
        now: services.clock.now(),
        language: getLanguage(request),
        upload,
    };
    if (route.access === 'public') {
        context.address = toNetworkAddress(request.ip);
    } else {
        context.caller = await authorize(context, route, request);
        context.orgId = context.caller.org.id;
        context.runTransaction = work => runCallerTransaction(context, route, request, work);
    }
    if (bodyRefusal) {
        throw bodyRefusal;
    }
    Object.assign(context, parseRouteInput(route.input, request, context.language));
    context.prepared = await route.prepare?.(context);
    if (!route.transaction) {
        return route.handle(context);
    }
    const idempotencyKey = route.idempotent && request.headers['idempotency-key'];
    return context.runTransaction(transactionContext =>
        idempotencyKey
            ? handleOnce(transactionContext, route, idempotencyKey)
            : route.handle(transactionContext),
    );
};

export const createRouteHandler = (services, route) => async (request, response) => {
    const reply = await runRoute(services, route, request, response).finally(() => removeUpload(request));
    if (reply instanceof FileReply) {
        await reply.send(response);
    } else if (reply === undefined) {
        response.status(204).end();
    } else {
        response.json(reply);
    }
};
