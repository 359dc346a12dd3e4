import { test } from 'node:test';
import { JOB_LOCK_TIMEOUT_MS, unlockAbandonedJobs } from '../../src/jobs/queueMaintenance.js';
import { assertRecoveryFromFaults } from './support/faultRun.js';
import { cutDatabaseConnections, killServer, stopMailServer } from './support/faults.js';

// The soak test waits for the servers to do this themselves.
const skipJobLockTimeout = ({ db }) =>
    unlockAbandonedJobs({ db, clock: { now: () => new Date(Date.now() + JOB_LOCK_TIMEOUT_MS) } });

test('writes, mail and sockets survive a killed server, cut connections and a mail outage', async context => {
    await assertRecoveryFromFaults(context, {
        seed: 1,
        faults: [stopMailServer, killServer, cutDatabaseConnections, cutDatabaseConnections],
        afterFaults: skipJobLockTimeout,
    });
});
