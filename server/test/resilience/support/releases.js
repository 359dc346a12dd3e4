// A release's snapshot is the data of the sample company, headed by the name of the release's last migration.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MIGRATION_DIRECTORY } from '../../../src/database/migrate.js';
import { runProgram } from './database.js';

const SNAPSHOT_DIRECTORY = fileURLToPath(new URL('../releases', import.meta.url));
const HEADER_PREFIX = '-- Last migration: ';
// The rest of a dump is comments, and settings that differ between versions of PostgreSQL.
const DATA_STATEMENT_PATTERN = /^(INSERT INTO|SELECT pg_catalog\.setval).*?;$/gms;

export const MIGRATION_OPTIONS = { directory: MIGRATION_DIRECTORY };

const getSnapshotPath = version => join(SNAPSHOT_DIRECTORY, `${version}.sql`);

export const listReleaseVersions = async () =>
    (await readdir(SNAPSHOT_DIRECTORY))
        .filter(name => name.endsWith('.sql'))
        .map(name => basename(name, '.sql'));

export const writeSnapshot = async ({ databaseUrl, db }, version) => {
    const lastMigration = await db('knexMigrations').orderBy('id', 'desc').first('name');
    // One statement for each table lets a row refer to a later row of the same table.
    const options = [
        '--data-only',
        '--column-inserts',
        '--rows-per-insert=10000',
        '--schema=public',
        '--exclude-table=knex_*',
    ];
    const { stdout } = await runProgram('pg_dump', [...options, databaseUrl]);
    const lines = [HEADER_PREFIX + lastMigration.name, ...stdout.match(DATA_STATEMENT_PATTERN)];
    await writeFile(getSnapshotPath(version), `${lines.join('\n')}\n`);
};

/** Gives an empty database the schema and the snapshot's data of the release `version`. */
export const loadSnapshot = async ({ databaseUrl, db }, version) => {
    const path = getSnapshotPath(version);
    const [header] = (await readFile(path, 'utf8')).split('\n');
    const lastMigrationName = header.slice(HEADER_PREFIX.length);
    const migrationNames = (await readdir(MIGRATION_DIRECTORY)).filter(name => name <= lastMigrationName);
    for (const name of migrationNames.sort()) {
        await db.migrate.up({ ...MIGRATION_OPTIONS, name });
    }
    await runProgram('psql', [
        '--no-psqlrc',
        '--set=ON_ERROR_STOP=1',
        '--single-transaction',
        '--file',
        path,
        databaseUrl,
    ]);
};
