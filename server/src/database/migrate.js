import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../jobs/workerLogger.js';
import { connectDatabase } from './connection.js';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export const migrateDatabase = async ({ settings, logger }) => {
    const db = connectDatabase(settings, logger);
    try {
        await db.transaction(async transaction => {
            // Knex creates its own lock table unguarded, so two first starts would race on it.
            await transaction.raw(`select pg_advisory_xact_lock(hashtext('rekan_migrations'))`);
            await runMigrations({
                connectionString: settings.databaseUrl,
                logger: createWorkerLogger(logger),
            });
            await transaction.migrate.latest({ directory: MIGRATION_DIRECTORY });
        });
    } finally {
        await db.destroy();
    }
};
