import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../jobs/workerLogger.js';
import { connectDatabase } from './connection.js';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export const migrateDatabase = async ({ settings, logger }) => {
    // One connection holds the lock that keeps two starting processes apart; the other migrates.
    const db = connectDatabase({ ...settings, databasePoolSize: 2 }, logger);
    try {
        await db.transaction(async lockTransaction => {
            await lockTransaction.raw(`select pg_advisory_xact_lock(hashtext('rekan_migrations'))`);
            await db.migrate.latest({ directory: MIGRATION_DIRECTORY });
            await runMigrations({
                connectionString: settings.databaseUrl,
                logger: createWorkerLogger(logger),
            });
        });
    } finally {
        await db.destroy();
    }
};
