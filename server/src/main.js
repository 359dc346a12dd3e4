import { once } from 'es-toolkit';
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

const logger = createLogger();

try {
    const settings = readSettings(process.env);
    logger.level = settings.logLevel;
    const server = await startServer({ settings, logger });
    // Under npm a signal to the process group arrives twice, and the second must not end the shutdown.
    const stopOnce = once(server.stop);
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, stopOnce);
    }
} catch (error) {
    logger.fatal({ err: error }, 'Server failed to start');
    process.exit(1);
}
