import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { Agent } from 'node:http';
import { test } from 'node:test';
import { CLOSE_CODES } from '@rekan/rules/events';
import axios from 'axios';
import { range } from 'es-toolkit';
import { connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase, MIGRATION_DIRECTORY } from '../../src/database/migrate.js';
import { createOrg, NIGHT_WORKPLACE, openEventSocket } from '../setup.js';
import { startCluster } from './support/cluster.js';
import {
    holdLock,
    openScratchDatabase,
    PAUSE_COMMITS_SQL,
    SILENT_LOGGER,
    waitForBlockedSessions,
} from './support/database.js';

test('concurrent first starts apply each migration once', async context => {
    const { databaseUrl, db, drop } = await openScratchDatabase();
    context.after(drop);
    await Promise.all(
        range(3).map(() => migrateDatabase({ settings: { databaseUrl }, logger: SILENT_LOGGER })),
    );
    const expectedNames = (await readdir(MIGRATION_DIRECTORY)).sort();
    assert.deepEqual(await db('knexMigrations').orderBy('id').pluck('name'), expectedNames);
});

test("a connection's settings do not depend on the database's defaults", async context => {
    const { databaseUrl, db, drop } = await openScratchDatabase();
    const serverDb = connectDatabase({ databaseUrl });
    context.after(() => serverDb.destroy().then(drop));
    const [{ name }] = await db.raw('select current_database() as name');
    await db.raw(`alter database ?? set datestyle = 'German'`, [name]);
    await db.raw(`alter database ?? set default_transaction_isolation = 'repeatable read'`, [name]);

    const [settings] = await serverDb.raw(`
        select date '2027-01-11' as date, current_setting('transaction_isolation') as isolation,
            current_setting('idle_in_transaction_session_timeout') as idle_timeout`);
    assert.deepEqual(settings, { date: '2027-01-11', isolation: 'read committed', idleTimeout: '1min' });
});

test('on SIGTERM the server', async context => {
    const {
        db,
        servers: [server],
    } = await startCluster(context, 1);
    const hr = await createOrg(server);
    const stream = await openEventSocket(hr);
    // One socket, so that every request uses the connection that is busy when the signal arrives.
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    const client = axios.create({
        baseURL: server.url,
        httpAgent: agent,
        proxy: false,
        headers: { Authorization: `Bearer ${hr.token}` },
    });

    const releaseLock = await holdLock(db, PAUSE_COMMITS_SQL);
    const write = client.post('/admin/workplaces', NIGHT_WORKPLACE);
    await waitForBlockedSessions(db, 1);
    server.stop();
    const closeCode = await stream.closeCode;
    // npm forwards a signal that the process group has already received.
    server.stop();
    await releaseLock();

    await context.test('answers the write in progress', async () => {
        assert.equal((await write).status, 200);
    });
    await context.test('ends a keep-alive connection that stays busy', async () => {
        await assert.rejects(Promise.all([client.get('/health'), client.get('/health')]));
    });
    await context.test('tells sockets that it is going away', () => {
        assert.equal(closeCode, CLOSE_CODES.goingAway);
    });
    await context.test('exits with code 0', async () => {
        assert.equal(await server.exit, 0);
    });
});
