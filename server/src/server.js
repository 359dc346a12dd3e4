import { once } from 'node:events';
import { createServer } from 'node:http';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { startEventServer } from './events/eventServer.js';
import { createApp } from './http/app.js';
import { createRateLimits } from './http/rateLimits.js';
import { SCHEDULED_JOBS } from './jobs/registry.js';
import { startJobRunner } from './jobs/runner.js';
import { createMailer } from './mail/mailer.js';
import { API_ROUTES } from './routes.js';

const SYSTEM_CLOCK = { now: () => new Date() };
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Longer than a reverse proxy's usual 60 s, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Answers the requests in progress. close() alone would keep their keep-alive connections in service. */
const drainHttpServer = async httpServer => {
    httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
};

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

    const httpServer = createServer(
        { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
        createApp(services, API_ROUTES),
    );
    const eventServer = await startEventServer(services, httpServer);

    await once(httpServer.listen(settings.port, settings.host), 'listening');
    // Started last, so that a process whose port is taken exits without having locked a job.
    const jobRunner = startJobRunner(services, scheduledJobs);
    const { port } = httpServer.address();
    logger.info({ host: settings.host, port }, 'Server is listening');

    const stop = async () => {
        await Promise.all([drainHttpServer(httpServer), eventServer.stop(), jobRunner.stop()]);
        mailer?.close();
        await db.destroy();
        logger.info('Server has stopped');
    };

    return { port, services, stop };
};
