import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

const logger = createLogger();

try {
    const settings = readSettings(process.env);
    logger.level = settings.logLevel;
    const server = await startServer({ settings, logger });
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, server.stop);
    }
} catch (error) {
    logger.fatal({ err: error }, 'Server failed to start');
    process.exit(1);
}
