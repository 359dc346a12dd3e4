import { Refusal } from '@rekan/rules/refusal';
import { deviceHeadersSchema, signInSchema } from '@rekan/rules/schemas/accounts';
import { idParams, pageQuery } from '@rekan/rules/schemas/fields';
import { loadPage, orderBySeq } from '../database/pagination.js';
import { runTransaction } from '../database/transaction.js';
import { defineRoute, requireFound } from '../http/route.js';
import { findMember } from '../people/members.js';
import { findAccount, lockUnchangedAccount } from './accounts.js';
import { runLimitedAttempt } from './attempts.js';
import { verifyPassword } from './passwords.js';
import { endSessions, startSession } from './sessions.js';

const verifyCredentials = async ({ db, services, address, body }) => {
    const { passwordFailuresPerAccount, passwordFailuresPerAddress } = services.rateLimits;
    const limits = [
        [passwordFailuresPerAccount, body.email],
        [passwordFailuresPerAddress, address],
    ];
    const account = await findAccount(db, body.email);
    if (!(await runLimitedAttempt(limits, () => verifyPassword(account?.passwordHash, body.password)))) {
        throw new Refusal('wrong_credentials');
    }
    return { account };
};

export const sessionRoutes = [
    defineRoute('POST /auth/login', {
        summary: 'Sign in with an e-mail address and a password',
        access: 'public',
        input: { body: signInSchema, headers: deviceHeadersSchema },
        prepare: verifyCredentials,
        handle: ({ services, headers, prepared: { account } }) =>
            runTransaction(services, { orgId: account.orgId }, async context => {
                await lockUnchangedAccount(context, account);
                return startSession(context, account.memberId, headers['x-device-name']);
            }),
    }),

    defineRoute('POST /auth/logout', {
        summary: 'Sign out',
        access: 'member',
        input: {},
        handle: async context => {
            await endSessions(context, { id: context.caller.sessionId });
        },
    }),

    defineRoute('GET /me/sessions', {
        summary: "List the caller's signed-in devices",
        access: 'member',
        input: { query: pageQuery },
        handle: ({ db, caller, query }) => {
            const sessions = db('sessions')
                .where({ memberId: caller.member.id })
                .select('id', 'seq', 'deviceName', 'createdAt', 'lastUsedAt');
            return loadPage(sessions, query, orderBySeq('sessions'), session => ({
                ...session,
                current: session.id === caller.sessionId,
            }));
        },
    }),

    defineRoute('DELETE /me/sessions/:id', {
        summary: "Sign one of the caller's devices out",
        access: 'member',
        input: { params: idParams },
        handle: async context => {
            requireFound(await endSessions(context, { id: context.params.id, memberId: context.actorId }));
        },
    }),

    defineRoute('POST /admin/members/:id/sign-out', {
        summary: 'Sign a member out on every device',
        access: 'hr_admin',
        input: { params: idParams },
        handle: async context => {
            const { id } = requireFound(await findMember(context, context.params.id));
            await endSessions(context, { memberId: id });
            context.outbox.addAuditEntry('member.signed_out', { refId: id, memberId: id });
        },
    }),
];
