import { lockOrg, retryAfterLockTimeout } from './orgLock.js';
import { Outbox } from './outbox.js';

/**
 * Runs `work({db, now, orgId, orgVersion, actorId, outbox})` in one transaction, together with the audit
 * entries, notifications, jobs and events that it adds to the outbox.
 */
export const runTransaction = (services, { orgId, actorId = null, orgLock = 'shared' }, work) =>
    retryAfterLockTimeout(services.db, orgId, () =>
        services.db.transaction(async db => {
            const orgVersion = orgId && (await lockOrg(db, orgId, orgLock));
            const now = services.clock.now();
            const outbox = new Outbox({ db, now, orgId, actorId, mailEnabled: Boolean(services.mailer) });
            const result = await work({ db, now, orgId, orgVersion, actorId, outbox });
            await outbox.flush();
            return result;
        }),
    );
