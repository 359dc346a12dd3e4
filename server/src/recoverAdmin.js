// The operator's command for an HR admin who is locked out and cannot receive mail.
import { findAccount } from './accounts/accounts.js';
import { issueResetCode } from './accounts/passwordResets.js';
import { connectDatabase } from './database/connection.js';
import { runTransaction } from './database/transaction.js';
import { createRateLimits } from './http/rateLimits.js';
import { readSettings } from './settings.js';

const recoverAdmin = async (db, email) => {
    const account = await findAccount(db, email);
    if (account?.role !== 'hr_admin' || !account.active) {
        throw new Error(`No active HR admin has the address "${email}". Usage: recover-admin <email>`);
    }
    await createRateLimits(db).codeFailuresPerAccount.reset(email);
    const services = { db, clock: { now: () => new Date() } };
    return runTransaction(services, { orgId: account.orgId }, context => {
        const { memberId, userId } = account;
        context.outbox.addAuditEntry('member.recovery_code_issued', { refId: memberId, memberId });
        return issueResetCode(context, userId);
    });
};

const db = connectDatabase(readSettings(process.env));
try {
    const code = await recoverAdmin(db, (process.argv[2] ?? '').trim().toLowerCase());
    console.log(`Reset code: ${code}`);
    console.log(
        'Enter it within 15 minutes in the app, under "Forgot password?" and "I already have a code".',
    );
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
} finally {
    await db.destroy();
}
