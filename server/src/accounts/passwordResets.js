import { MINUTE_MS } from '@rekan/rules/timeZones';
import { sendMail } from '../mail/sendMail.js';
import { findAccount } from './accounts.js';
import { generateCode, hashSecret } from './secrets.js';

const RESET_CODE_LIFETIME_MS = 15 * MINUTE_MS;

/** Returns a new reset code for `userId`, which replaces any earlier one. */
export const issueResetCode = async ({ db, now }, userId) => {
    const code = generateCode();
    const expiresAt = new Date(now.getTime() + RESET_CODE_LIFETIME_MS);
    await db('passwordResets')
        .insert({ userId, codeHash: hashSecret(code), expiresAt })
        .onConflict('userId')
        .merge();
    return code;
};

export const isResetCodeValid = async ({ db, now }, email, code) => {
    const reset = await db('passwordResets')
        .join('users', 'users.id', 'passwordResets.userId')
        .where({ email, codeHash: hashSecret(code) })
        .where('expiresAt', '>', now)
        .first('userId');
    return Boolean(reset);
};

/** The job looks the account up, so the route's reply and timing are the same for any address. */
export const sendPasswordResetMail = async (services, { email }) => {
    const { db, clock } = services;
    const account = await findAccount(db, email);
    if (account?.active) {
        const code = await issueResetCode({ db, now: clock.now() }, account.userId);
        await sendMail(services, { recipient: account, template: 'passwordReset', params: { code } });
    }
};
