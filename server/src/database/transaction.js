import { Outbox } from './outbox.js';
import { prepareQuery } from './sql.js';

const ORG_LOCK_QUERIES = {
    shared: prepareQuery('select pg_advisory_xact_lock_shared(hashtextextended(:orgId, 0))'),
    exclusive: prepareQuery('select pg_advisory_xact_lock(hashtextextended(:orgId, 0))'),
};

/**
 * Writes that change who may decide what, or what a leave day costs (people, quotas, holidays), take the
 * organization's lock in "exclusive" `mode`. Every other write takes it in "shared" mode, since even its
 * foreign keys lock members' rows. It is always taken before any row lock.
 */
export const lockOrg = (db, orgId, mode) => ORG_LOCK_QUERIES[mode](db, { orgId });

/** Serializes the writes to one `resource` of the organization that run under its shared lock. */
export const lockOrgResource = ({ db, orgId }, resource) =>
    db.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`${orgId}/${resource}`]);

/**
 * Runs `work({db, now, orgId, actorId, outbox})` in one transaction, together with the audit entries,
 * notifications, jobs and events that it adds to the outbox.
 */
export const runTransaction = (services, { orgId, actorId = null, orgLock = 'shared' }, work) =>
    services.db.transaction(async db => {
        if (orgId) {
            await lockOrg(db, orgId, orgLock);
        }
        const now = services.clock.now();
        const outbox = new Outbox({ db, now, orgId, actorId, mailEnabled: Boolean(services.mailer) });
        const result = await work({ db, now, orgId, actorId, outbox });
        await outbox.flush();
        return result;
    });
