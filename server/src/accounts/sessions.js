import { prepareQuery } from '../database/sql.js';
import { runTransaction } from '../database/transaction.js';
import { findCaller, getSessionCutoffs } from './caller.js';
import { generateToken, hashSecret } from './secrets.js';

const selectRevokedSessionIds = prepareQuery(`
    select id from unnest(cast(:sessionIds as uuid[])) as candidate (id)
    where not exists (select from sessions where sessions.id = candidate.id)`);

/** Returns the reply of every route that signs a member in: {token, member, org}. */
export const startSession = async ({ db, now }, memberId, deviceName) => {
    const token = generateToken();
    const tokenHash = hashSecret(token);
    await db('sessions').insert({ tokenHash, memberId, deviceName, createdAt: now, lastUsedAt: now });
    const { member, org } = await findCaller(db, token, now);
    return { token, member, org };
};

/** Ends the sessions that match the Knex `condition`, closes their sockets, and returns their count. */
export const endSessions = async ({ db, outbox }, condition) => {
    const sessions = await db('sessions').where(condition).delete(['id', 'memberId']);
    outbox.closeSockets(sessions);
    return sessions.length;
};

export const findRevokedSessionIds = async (db, sessionIds) =>
    new Set((await selectRevokedSessionIds(db, { sessionIds })).map(({ id }) => id));

export const deleteExpiredSessions = services =>
    runTransaction(services, {}, context => {
        const { usedAfter, createdAfter } = getSessionCutoffs(context.now);
        return endSessions(context, sessions =>
            sessions.where('lastUsedAt', '<=', usedAfter).orWhere('createdAt', '<=', createdAfter),
        );
    });
