import { Logger } from 'graphile-worker';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

// The metadata argument is dropped because it holds the job's payload, which can be an invite code.
export const createWorkerLogger = logger =>
    new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message));
