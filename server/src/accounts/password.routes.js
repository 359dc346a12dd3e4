import { Refusal } from '@rekan/rules/refusal';
import {
    changePasswordSchema,
    deviceHeadersSchema,
    forgotPasswordSchema,
    resetPasswordSchema,
} from '@rekan/rules/schemas/accounts';
import { runTransaction } from '../database/transaction.js';
import { defineRoute } from '../http/route.js';
import { findAccount, lockUnchangedAccount } from './accounts.js';
import { runLimitedAttempt } from './attempts.js';
import { isResetCodeValid } from './passwordResets.js';
import { hashNewPassword, verifyPassword } from './passwords.js';
import { endSessions, startSession } from './sessions.js';

/** Sets the password, and ends every session of the account except `keptSessionId`. */
const replacePassword = async (context, { account, passwordHash }, keptSessionId = null) => {
    const { db, outbox } = context;
    const { userId, memberId } = account;
    await lockUnchangedAccount(context, account);
    await db('users').where({ id: userId }).update({ passwordHash });
    await db('passwordResets').where({ userId }).delete();
    await endSessions(context, sessions => sessions.where({ memberId }).whereNot({ id: keptSessionId }));
    outbox.addAuditEntry('member.password_changed', { refId: memberId, memberId });
};

const verifyResetCode = async context => {
    const { db, services, address, body } = context;
    const limits = [
        [services.rateLimits.codeFailuresPerAccount, body.email],
        [services.rateLimits.codeFailuresPerAddress, address],
    ];
    // Read before the code is checked, so that a concurrent use of the same code shows as a changed password.
    const account = await findAccount(db, body.email);
    if (!(await runLimitedAttempt(limits, () => isResetCodeValid(context, body.email, body.code)))) {
        throw new Refusal('reset_code_invalid', { field: 'code' });
    }
    return { account, passwordHash: await hashNewPassword(body.password) };
};

const verifyCurrentPassword = async ({ db, services, caller, body }) => {
    const account = await findAccount(db, caller.member.email);
    const limits = [[services.rateLimits.passwordFailuresPerAccount, account.email]];
    if (
        !(await runLimitedAttempt(limits, () => verifyPassword(account.passwordHash, body.currentPassword)))
    ) {
        throw new Refusal('wrong_password', { field: 'currentPassword' });
    }
    return { account, passwordHash: await hashNewPassword(body.password) };
};

export const passwordRoutes = [
    defineRoute('POST /auth/forgot-password', {
        summary: 'Mail a reset code, if the address has an account',
        access: 'public',
        input: { body: forgotPasswordSchema },
        prepare: async ({ services: { rateLimits }, address, body }) => {
            await rateLimits.resetMailsPerAddress.consume(address);
            await rateLimits.resetMailsPerAccount.consume(body.email);
        },
        handle: ({ services, body }) =>
            runTransaction(services, {}, ({ outbox }) => outbox.enqueueMail('sendPasswordResetMail', body)),
    }),

    defineRoute('POST /auth/reset-password', {
        summary: 'Set a new password with a reset code, and sign in',
        access: 'public',
        input: { body: resetPasswordSchema, headers: deviceHeadersSchema },
        prepare: verifyResetCode,
        handle: async ({ services, headers, prepared }) => {
            const { orgId, memberId, email } = prepared.account;
            await services.rateLimits.passwordFailuresPerAccount.reset(email);
            return runTransaction(services, { orgId, actorId: memberId }, async context => {
                await replacePassword(context, prepared);
                return startSession(context, memberId, headers['x-device-name']);
            });
        },
    }),

    defineRoute('POST /me/password', {
        summary: "Change the caller's password and sign their other devices out",
        access: 'member',
        input: { body: changePasswordSchema },
        prepare: verifyCurrentPassword,
        handle: context => replacePassword(context, context.prepared, context.caller.sessionId),
    }),
];
