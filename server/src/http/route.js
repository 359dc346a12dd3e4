import { Refusal } from '@rekan/rules/refusal';

const ACCESS_RULES = ['public', 'member', 'hr_admin'];

/**
 * Declares a route. `signature` is "METHOD /path", and `declaration` has:
 *
 * - summary: one line for the OpenAPI document.
 * - access: one of ACCESS_RULES. Access to a single record is checked by the handler.
 * - input: zod schemas as {params, query, headers, body}; {} for a route without input.
 * - upload: {maxBytes}, for a route that takes the multipart field "file".
 * - prepare(context): slow work before the transaction; its result is `context.prepared`.
 * - orgLock: "exclusive" where the default, "shared", is not enough; see lockOrg.
 * - idempotent: true to replay the first reply to a repeated Idempotency-Key.
 * - transaction: false for a write that calls `context.runTransaction` itself. Every other signed-in
 *   write runs in one transaction.
 * - handle(context): resolves to the JSON reply, a FileReply, or undefined for 204.
 */
export const defineRoute = (signature, declaration) => {
    const { summary, access, input, handle } = declaration;
    if (!summary || !input || !handle || !ACCESS_RULES.includes(access)) {
        throw new TypeError(`Route "${signature}" must declare summary, access, input and handle`);
    }
    const [method, path] = signature.split(' ');
    return { signature, method, path, transaction: method !== 'GET' && access !== 'public', ...declaration };
};

export const requireFound = record => {
    if (!record) {
        throw new Refusal('not_found');
    }
    return record;
};
