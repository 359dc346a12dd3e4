import assert from 'node:assert/strict';
import { groupBy } from 'es-toolkit';
import { createCompany } from '../../../../test/support/company.js';
import { ADVANCE } from '../../../../test/support/payloads.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { startAppStream } from './appStream.js';
import { connectClient, EVERY_DAY_SCHEDULE, startCluster } from './cluster.js';
import { assertInvariants } from './invariants.js';
import { createRandom } from './random.js';
import { assertAppliedOnce, RECOVERY_TIMEOUT_MS, startWriteLoad } from './writeLoad.js';

/** Returns the number of mails that carry each acknowledged invite's code. */
const countInviteMails = (mails, batches) => {
    const mailsByAddress = groupBy(mails, ({ to }) => to);
    return batches.map(
        ({ invite }) =>
            mailsByAddress[invite.member.email]?.filter(({ text }) => text.includes(invite.code)).length ?? 0,
    );
};

/** Submits requests until every stream has received the event of one. A stream that is down misses some. */
const waitForStreams = (streams, employee) => {
    const requestIds = new Set();
    return waitUntil(async () => {
        requestIds.add((await employee.submitRequest('advance', ADVANCE)).id);
        return streams.every(({ events }) => events.some(({ refId }) => requestIds.has(refId)));
    }, RECOVERY_TIMEOUT_MS);
};

/**
 * Applies `faults` in turn to two server processes under write load, and asserts that writes, mail, sockets
 * and the processes recover. `afterFaults(cluster)` runs before the wait for mail. Resolves to the run's counts.
 */
export const assertRecoveryFromFaults = async (testContext, { seed, faults, afterFaults }) => {
    const cluster = await startCluster(testContext);
    const { db, mails, servers } = cluster;
    const company = await createCompany(servers[0], EVERY_DAY_SCHEDULE);
    const { token } = company.employee;
    const streams = servers.map((_, index) =>
        startAppStream(testContext, { token, getServerUrl: () => servers[index].url }),
    );
    await waitUntil(() => streams.every(({ catchUpCount }) => catchUpCount > 0));

    const random = createRandom(`${seed}/faults`);
    const load = startWriteLoad(cluster, company, createRandom(`${seed}/load`));
    try {
        for (const applyFault of faults) {
            await load.waitForWrites(random.drawInteger(10, 30));
            await applyFault({ cluster, load, random });
        }
    } finally {
        await load.stop();
    }
    await assertAppliedOnce(db, load.batches);
    await assertInvariants(db);

    await afterFaults?.(cluster);
    await waitUntil(() => !countInviteMails(mails, load.batches).includes(0), RECOVERY_TIMEOUT_MS);

    await waitForStreams(streams, connectClient(servers[0], company.employee));
    assert.deepEqual(
        streams.map(stream => stream.unauthenticatedCount),
        [0, 0],
    );
    assert.deepEqual(await Promise.all(servers.map(server => server.stop())), [0, 0]);

    return {
        acknowledgedCount: load.acknowledgedCount,
        retryCount: load.retryCount,
        inviteCount: load.batches.length,
        repeatedInviteMailCount: countInviteMails(mails, load.batches).filter(count => count > 1).length,
    };
};
