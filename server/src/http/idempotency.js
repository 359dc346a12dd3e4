import { hash } from 'node:crypto';
import { Refusal } from '@rekan/rules/refusal';
import { idField } from '@rekan/rules/schemas/fields';
import { DAY_MS } from '@rekan/rules/timeZones';
import { parseInput } from '@rekan/rules/validation';

const KEY_LIFETIME_MS = 7 * DAY_MS;

/**
 * Runs the route's handler once for each Idempotency-Key and replays its reply to a retry. The key is
 * stored in the handler's transaction, so a concurrent retry waits for it and a refusal releases it.
 */
export const handleOnce = async (context, route, keyHeader) => {
    const { db, now, caller, language, params, body } = context;
    const identity = {
        memberId: caller.member.id,
        key: parseInput(idField, keyHeader, language, ['Idempotency-Key']),
    };
    const inputHash = hash('sha256', JSON.stringify([route.signature, params, body]));
    const insertedKeys = await db('idempotencyKeys')
        .insert({ ...identity, inputHash, createdAt: now }, ['key'])
        .onConflict()
        .ignore();

    if (insertedKeys.length === 0) {
        const firstCall = await db('idempotencyKeys').where(identity).first();
        if (firstCall.inputHash !== inputHash) {
            throw new Refusal('idempotency_key_reused');
        }
        return firstCall.reply;
    }
    const reply = await route.handle(context);
    await db('idempotencyKeys')
        .where(identity)
        .update({ reply: JSON.stringify(reply) });
    return reply;
};

export const deleteExpiredIdempotencyKeys = ({ db, clock }) =>
    db('idempotencyKeys')
        .where('createdAt', '<', new Date(clock.now() - KEY_LIFETIME_MS))
        .delete();
