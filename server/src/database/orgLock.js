import { prepareQuery } from './sql.js';

const LOCK_TIMEOUT_CODE = '55P03';

const LOCK_QUERIES = {
    shared: prepareQuery('select lock_org_shared(:orgId) as version'),
    exclusive: prepareQuery('select lock_org_exclusive(:orgId) as version'),
};

// For each organization whose lock is being held for long, a promise that resolves on its release.
const pendingReleases = new Map();

/**
 * Writes that change who may decide what, or what a leave day costs (people, quotas, holidays), take the
 * organization's lock in "exclusive" `mode`. Every other write takes it in "shared" mode, since even its
 * foreign keys lock members' rows. It is always taken before any row lock.
 *
 * Returns the organization's version, which every exclusive holder changes.
 */
export const lockOrg = async (db, orgId, mode) => (await LOCK_QUERIES[mode](db, { orgId }))[0].version;

/** Serializes the writes to one `resource` of the organization that run under its shared lock. */
export const lockOrgResource = ({ db, orgId }, resource) =>
    db.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`${orgId}/${resource}`]);

const waitForRelease = async (db, orgId) => {
    try {
        await db.raw('select pg_advisory_xact_lock_shared(hashtextextended(?, 0))', [orgId]);
    } finally {
        pendingReleases.delete(orgId);
    }
};

/**
 * Repeats `runAttempt` after its shared lock has timed out, as it does during an import. The writes that are
 * waiting share one connection, which leaves the pool to reads and to other organizations.
 */
export const retryAfterLockTimeout = async (db, orgId, runAttempt) => {
    await pendingReleases.get(orgId);
    try {
        return await runAttempt();
    } catch (error) {
        if (error.code !== LOCK_TIMEOUT_CODE) {
            throw error;
        }
        if (!pendingReleases.has(orgId)) {
            pendingReleases.set(orgId, waitForRelease(db, orgId));
        }
        return retryAfterLockTimeout(db, orgId, runAttempt);
    }
};
