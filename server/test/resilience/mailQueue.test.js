import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { runTransaction } from '../../src/database/transaction.js';
import { resumeDelayedMail } from '../../src/jobs/queueMaintenance.js';
import { createMailQueue, refuseOnce, setUpDatabase } from './support/mailQueue.js';

const ADDRESS = 'nina@example.com';

const database = await setUpDatabase();

/** Lets one mail fail as its tenth attempt, after which the back-off is 6 hours. */
const failTenthAttempt = async queue => {
    await queue.enqueueInvites(ADDRESS);
    const jobIds = await queue.selectJobs().pluck('id');
    await database.db.raw('select from graphile_worker.reschedule_jobs(?, attempts => 9)', [jobIds]);
    queue.startRunner();
    return waitUntil(() => queue.selectJobs().whereNotNull('lastError').first());
};

test('mail that a long outage delayed is sent once the mail server answers', async context => {
    const queue = await createMailQueue(context, database, { onConnect: refuseOnce(554) });
    await failTenthAttempt(queue);
    await resumeDelayedMail(queue.services);
    assert.equal((await waitUntil(() => queue.deliveries[0])).to, ADDRESS);
});

test('mail that a working server defers keeps its back-off', async context => {
    const queue = await createMailQueue(context, database, { onRcptTo: refuseOnce(452) });
    const { runAt } = await failTenthAttempt(queue);
    await resumeDelayedMail(queue.services);
    assert.deepEqual(await queue.selectJobs().select('runAt'), [{ runAt }]);
});

test('mail to a permanently refused recipient is not retried', async context => {
    const queue = await createMailQueue(context, database, { onRcptTo: refuseOnce(550) });
    await queue.enqueueInvites(ADDRESS);
    queue.startRunner();
    await waitUntil(async () => !(await queue.selectJobs().first()));
    assert.deepEqual(queue.deliveries, []);
});

test('mail whose sender is refused is retried', async context => {
    const queue = await createMailQueue(context, database, { onMailFrom: refuseOnce(550) });
    assert.match((await failTenthAttempt(queue)).lastError, /550 to MAIL FROM/);
});

test("a refusal is logged without the recipient's address", async context => {
    const queue = await createMailQueue(context, database, { onRcptTo: refuseOnce(452) });
    await failTenthAttempt(queue);
    assert.match(queue.logLines.join(), /452 to RCPT TO/);
    assert.doesNotMatch(queue.logLines.join(), /nina@/);
});

test('the SMTP password is not sent to a server without TLS', async context => {
    const onAuth = context.mock.fn((_auth, _session, callback) => callback(null, { user: 'rekan' }));
    const queue = await createMailQueue(context, database, { credentials: 'rekan:secret@', onAuth });
    await assert.rejects(queue.services.mailer.verify(), { code: 'ETLS' });
    assert.equal(onAuth.mock.callCount(), 0);
});

test('mails share connections', async context => {
    const queue = await createMailQueue(context, database);
    await queue.enqueueInvites(...range(20).map(index => `member${index}@example.com`));
    queue.startRunner();
    await waitUntil(() => queue.deliveries.length === 20);
    assert.ok(new Set(queue.deliveries.map(({ connectionId }) => connectionId)).size <= 5);
});

test('a reset code is queued ahead of earlier invites', async context => {
    const queue = await createMailQueue(context, database);
    await queue.enqueueInvites(ADDRESS);
    await runTransaction(queue.services, {}, ({ outbox }) =>
        outbox.enqueueMail('sendPasswordResetMail', { email: ADDRESS }),
    );
    const nextJob = await queue.selectJobs().orderBy(['priority', 'runAt']).first();
    assert.equal(nextJob.taskIdentifier, 'sendPasswordResetMail');
});

test('an invite that was revoked while it waited is not mailed', async t => {
    const queue = await createMailQueue(t, database);
    await queue.enqueueInvites(ADDRESS);
    await database.db('invites').delete();
    queue.startRunner();
    await waitUntil(async () => !(await queue.selectJobs().first()));
    assert.deepEqual(queue.deliveries, []);
});
