import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../../test/support/waitUntil.js';
import {
    deleteExhaustedJobs,
    JOB_LOCK_TIMEOUT_MS,
    unlockAbandonedJobs,
} from '../../src/jobs/queueMaintenance.js';
import { SCHEDULED_JOBS } from '../../src/jobs/registry.js';
import { holdLock, terminateBlockedSessions, waitForBlockedSessions } from './support/database.js';
import { createMailQueue, setUpDatabase } from './support/mailQueue.js';

const NEVER_DUE_CRON = '0 0 31 2 *';

const database = await setUpDatabase();
const { db } = database;

const waitForDelivery = (queue, address) =>
    waitUntil(() => queue.deliveries.find(({ to }) => to === address));

/** Leaves every job as a worker does that is killed while running it. */
const abandonJobs = lockedAt =>
    db('graphile_worker._private_jobs').update({ attempts: 1, lockedAt, lockedBy: 'pool-killed' });

const addScheduledJob = task =>
    db.raw('select from graphile_worker.add_job(:task, job_key => :task, max_attempts => 1)', { task });

const terminateNextBlockedQuery = async () => {
    await waitForBlockedSessions(db, 1);
    await terminateBlockedSessions(db);
};

test("jobs run after the connection is cut during the runner's first query", async context => {
    const queue = await createMailQueue(context, database);
    await queue.enqueueInvites('nina@example.com');
    const releaseLock = await holdLock(db, 'lock table graphile_worker._private_tasks');
    queue.startRunner();
    await terminateNextBlockedQuery();
    await releaseLock();
    assert.ok(await waitForDelivery(queue, 'nina@example.com'));
});

test("jobs run after the connection is cut while a job's result is stored", async context => {
    let acceptSender;
    const onMailFrom = context.mock.fn((_address, _session, callback) => callback());
    onMailFrom.mock.mockImplementationOnce((_address, _session, callback) => (acceptSender = callback));
    const queue = await createMailQueue(context, database, { onMailFrom });
    await queue.enqueueInvites('first@example.com');
    queue.startRunner();

    await waitUntil(() => acceptSender);
    const releaseLock = await holdLock(db, 'select from graphile_worker._private_jobs for update');
    acceptSender();
    await terminateNextBlockedQuery();
    await releaseLock();

    await queue.enqueueInvites('second@example.com');
    assert.ok(await waitForDelivery(queue, 'second@example.com'));
});

test("a killed worker's mail is sent after the lock timeout", async context => {
    const queue = await createMailQueue(context, database);
    await queue.enqueueInvites('nina@example.com');
    await abandonJobs(new Date(Date.now() - JOB_LOCK_TIMEOUT_MS - 1));
    queue.startRunner({ unlockAbandonedJobs: SCHEDULED_JOBS.unlockAbandonedJobs });
    assert.ok(await waitForDelivery(queue, 'nina@example.com'));
});

test('a job stays locked until the lock timeout', async context => {
    const queue = await createMailQueue(context, database);
    const lockedAt = new Date();
    await queue.enqueueInvites('nina@example.com');
    await abandonJobs(lockedAt);
    queue.services.clock.set(lockedAt.getTime() + JOB_LOCK_TIMEOUT_MS);
    await unlockAbandonedJobs(queue.services);
    assert.deepEqual(await queue.selectJobs().select('lockedAt'), [{ lockedAt }]);
});

test('a scheduled job runs while a killed worker holds its previous run', async context => {
    const queue = await createMailQueue(context, database);
    const run = context.mock.fn();
    await addScheduledJob('sweep');
    await abandonJobs(new Date());
    queue.startRunner({ sweep: { cron: NEVER_DUE_CRON, run } });
    assert.equal(await waitUntil(() => run.mock.callCount()), 1);
});

test('only jobs without attempts left are deleted', async context => {
    const queue = await createMailQueue(context, database);
    await queue.enqueueInvites('nina@example.com');
    await addScheduledJob('sweep');
    await db('graphile_worker._private_jobs').update({ attempts: 1 });
    await deleteExhaustedJobs(queue.services);
    assert.deepEqual(await queue.selectJobs().select('taskIdentifier'), [
        { taskIdentifier: 'sendInviteMail' },
    ]);
});
