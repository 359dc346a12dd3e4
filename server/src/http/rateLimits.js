import { hash } from 'node:crypto';
import { Refusal } from '@rekan/rules/refusal';
import { mapValues } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

const QUARTER_HOUR_S = 15 * 60;
const HOUR_S = 60 * 60;

// Limits per address are high because a whole office shares one.
const LIMITS = {
    passwordFailuresPerAccount: { points: 10, duration: QUARTER_HOUR_S },
    passwordFailuresPerAddress: { points: 1000, duration: QUARTER_HOUR_S },
    codeFailuresPerAccount: { points: 10, duration: QUARTER_HOUR_S },
    codeFailuresPerAddress: { points: 200, duration: QUARTER_HOUR_S },
    resetMailsPerAccount: { points: 5, duration: QUARTER_HOUR_S },
    resetMailsPerAddress: { points: 200, duration: QUARTER_HOUR_S },
    newOrgsPerAddress: { points: 100, duration: HOUR_S, refusalCode: 'too_many_new_orgs' },
    uploadedKilobytes: { points: 1024 * 1024, duration: QUARTER_HOUR_S },
};

/** Returns what the per-address limits count. One IPv6 subscriber holds a whole /64 network. */
export const toNetworkAddress = ip => {
    if (!ipaddr.isValid(ip ?? '')) {
        return ip;
    }
    const address = ipaddr.process(ip);
    return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
};

const createRateLimit = (db, name, { points, duration, refusalCode = 'too_many_attempts' }) => {
    const limiter = new RateLimiterPostgres({
        storeClient: db,
        storeType: 'knex',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration,
    });
    // Subjects are e-mail and network addresses, which the table has no need to hold.
    const toKey = subject => hash('sha256', String(subject));

    return {
        /** Throws if `subject` has used up the limit. */
        async check(subject) {
            const state = await limiter.get(toKey(subject));
            if (state?.consumedPoints >= points) {
                throw new Refusal(refusalCode);
            }
        },
        /** Counts `amount` against `subject`, and throws if that passes the limit. */
        async consume(subject, amount = 1) {
            const state = await limiter.penalty(toKey(subject), amount);
            if (state.consumedPoints > points) {
                throw new Refusal(refusalCode);
            }
        },
        refund: (subject, amount) => limiter.reward(toKey(subject), amount),
        reset: subject => limiter.delete(toKey(subject)),
    };
};

/** The limits use their own connection from the pool, so they are never called inside a transaction. */
export const createRateLimits = db => mapValues(LIMITS, (limit, name) => createRateLimit(db, name, limit));

// The limiter sets `expire` from the system clock.
export const deleteExpiredRateLimits = ({ db }) => db('rateLimits').where('expire', '<', Date.now()).delete();
