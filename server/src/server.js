import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { startEventServer } from './events/eventServer.js';
import { createApp } from './http/app.js';
import { createRateLimits } from './http/rateLimits.js';
import { SCHEDULED_JOBS } from './jobs/registry.js';
import { startJobRunner } from './jobs/runner.js';
import { createMailer } from './mail/mailer.js';
import { ROUTES } from './routes.js';

const SYSTEM_CLOCK = { now: () => new Date() };
const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than a reverse proxy's usual 60 s, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export const startServer = async ({
    settings,
    logger,
    clock = SYSTEM_CLOCK,
    scheduledJobs = SCHEDULED_JOBS,
}) => {
    await migrateDatabase({ settings, logger });

    const db = connectDatabase(settings, logger);
    const mailer = createMailer(settings, logger);
    const services = { settings, logger, clock, db, mailer, rateLimits: createRateLimits(db) };

    const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(services, ROUTES));
    const eventServer = await startEventServer(services, httpServer);
    const jobRunner = await startJobRunner(services, scheduledJobs);

    await once(httpServer.listen(settings.port, settings.host), 'listening');
    const { port } = httpServer.address();
    logger.info({ host: settings.host, port }, 'Server is listening');

    const stop = async () => {
        const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
        await Promise.all([
            promisify(httpServer.close).call(httpServer),
            eventServer.stop(),
            jobRunner.stop(),
        ]);
        clearTimeout(shutdownTimer);
        mailer?.close();
        await db.destroy();
        logger.info('Server has stopped');
    };

    return { port, services, stop };
};
