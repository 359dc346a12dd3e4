import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { dropDatabase } from '../../../../dev/database.js';
import { createScratchDatabase } from '../../../../test/support/testServer.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { connectDatabase } from '../../../src/database/connection.js';
import { createLogger } from '../../../src/logger.js';

export const SILENT_LOGGER = createLogger({ level: 'silent' });

export const runProgram = promisify(execFile);

/** Creates an empty database, and returns {databaseUrl, db, drop}. */
export const openScratchDatabase = async () => {
    const databaseUrl = await createScratchDatabase();
    const db = connectDatabase({ databaseUrl }, SILENT_LOGGER);
    const drop = async () => {
        await db.destroy();
        await dropDatabase(databaseUrl);
    };
    return { databaseUrl, db, drop };
};

/** Backs `sourceUrl` up with pg_dump, and restores it into the empty database `targetUrl`. */
export const copyDatabase = async (sourceUrl, targetUrl) => {
    const directory = await mkdtemp(join(tmpdir(), 'rekan-backup-'));
    const dumpPath = join(directory, 'rekan.dump');
    await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, sourceUrl]);
    await runProgram('pg_restore', ['--no-owner', '--single-transaction', '--dbname', targetUrl, dumpPath]);
    await rm(directory, { recursive: true });
};

export const listTableNames = db =>
    db('pg_tables').where({ schemaname: 'public' }).whereNot('tablename', 'like', 'knex%').pluck('tablename');

const SELECT_TABLE = `
    select :name as name, coalesce(jsonb_agg(fields order by fields), '[]') as rows
    from :name: source, to_jsonb(source.*) as fields`;

/** Returns the rows of each of the application's tables, by table name and in a stable order. */
export const readTables = async db => {
    const tableNames = await listTableNames(db);
    const tables = await db.unionAll(tableNames.map(name => db.raw(SELECT_TABLE, { name })));
    return Object.fromEntries(tables.map(({ name, rows }) => [name, rows]));
};

const selectBlockedSessions = db =>
    db('pg_stat_activity').whereRaw('datname = current_database()').where({ waitEventType: 'Lock' });

export const waitForBlockedSessions = (db, sessionCount) =>
    waitUntil(async () => (await selectBlockedSessions(db).pluck('pid')).length >= sessionCount);

export const terminateBlockedSessions = db =>
    selectBlockedSessions(db).select(db.raw('pg_terminate_backend(pid)'));

/** Every write ends with its audit entry or attendance record, so this lock pauses it before its commit. */
export const PAUSE_COMMITS_SQL = 'lock table audit_log, attendance_records in share mode';

/** Runs `lockSql` in a transaction, and returns a function that releases its locks. */
export const holdLock = async (db, lockSql) => {
    const transaction = await db.transaction();
    await transaction.raw(lockSql);
    return () => transaction.commit();
};
