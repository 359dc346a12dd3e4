import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestServer } from '../../../test/support/testServer.js';
import { ADVANCE, PDF_BYTES } from '../setup.js';
import { connectClient } from './support/cluster.js';
import { copyDatabase, openScratchDatabase, readTables } from './support/database.js';
import { fillDatabase } from './support/sampleCompany.js';

// Spans three chunks.
const LARGE_FILE_BYTES = Buffer.concat([PDF_BYTES, randomBytes(1_100_000)]);

/** Fills a database, copies it to `targetUrl`, and drops it. */
const restoreFilledDatabase = async targetUrl => {
    const source = await startTestServer();
    try {
        const { employee } = await fillDatabase(source);
        const largeFile = await employee.uploadFile(LARGE_FILE_BYTES, 'Scan.pdf');
        const [queuedJob] = await source.db.raw(
            `select id from graphile_worker.add_job('sendPasswordResetMail', ?, run_at => 'infinity')`,
            [{ email: employee.member.email }],
        );
        await copyDatabase(source.databaseUrl, targetUrl);
        return { employee, largeFile, queuedJob, tables: await readTables(source.db) };
    } finally {
        await source.stop();
    }
};

const { databaseUrl, db, drop } = await openScratchDatabase();
const original = await restoreFilledDatabase(databaseUrl);
const server = await startTestServer({ environment: { DATABASE_URL: databaseUrl } });
const restoredTables = await readTables(db);
const employee = connectClient(server, original.employee);

after(async () => {
    await server.stop();
    await drop();
});

test('a restored database has every row', () => {
    assert.deepEqual(restoredTables, original.tables);
});

test('a restored file downloads byte for byte', async () => {
    assert.ok(LARGE_FILE_BYTES.equals(await employee.get(`/files/${original.largeFile.id}`)));
});

test('a record created after the restore is listed before the restored ones', async () => {
    const { id } = await employee.submitRequest('advance', ADVANCE);
    assert.equal((await employee.listItems('/requests'))[0].id, id);
});

test('mail that was queued at the backup is sent after the restore', async () => {
    await db.raw('select from graphile_worker.reschedule_jobs(?, run_at => now())', [
        [original.queuedJob.id],
    ]);
    assert.ok(await server.waitForMail(employee.member.email, /Reset/));
});

test('the restored audit log is still append-only', async () => {
    await assert.rejects(db('auditLog').delete(), /append-only/);
});
