import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { mapValues, noop } from 'es-toolkit';
import { parseCronItems, run } from 'graphile-worker';
import pg from 'pg';
import { buildConnectionOptions } from '../database/connection.js';
import { QUEUED_JOBS } from './registry.js';
import { createWorkerLogger } from './workerLogger.js';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

// A runner stops when it cannot store a job's result, and repeats a failure of its first query forever.
const FAILURE_EVENTS = ['pool:fatalError', 'worker:getJob:error'];

// Without batching, a failure to store a job's result is an unhandled rejection, which ends the process.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Runs jobs until the runner fails or the promise `stopRequest` resolves. */
const runJobs = async (services, { pgPool, scheduledJobs, stopRequest }) => {
    const jobFunctions = { ...QUEUED_JOBS, ...mapValues(scheduledJobs, job => job.run) };
    // A scheduled job catches up on whatever is due, so its next run replaces a retry.
    const cronItems = Object.entries(scheduledJobs).map(([task, { cron }]) => ({
        task,
        match: cron,
        options: { backfillPeriod: 0, maxAttempts: 1, jobKey: task, priority: -1 },
    }));
    const events = new EventEmitter();
    const failure = Promise.race(FAILURE_EVENTS.map(name => once(events, name)));

    const runner = await run({
        pgPool,
        events,
        preset: PRESET,
        concurrency: CONCURRENCY,
        noHandleSignals: true,
        logger: createWorkerLogger(services.logger),
        taskList: mapValues(jobFunctions, runJob => async payload => {
            await runJob(services, payload);
        }),
        parsedCronItems: parseCronItems(cronItems),
    });
    try {
        // Work that fell due while no runner was connected is caught up at once.
        await Promise.all(cronItems.map(({ task, options }) => runner.addJob(task, {}, options)));
        await Promise.race([stopRequest, failure, runner.promise]);
    } finally {
        // After a failure, stop() ends the runner but its promise may never settle.
        await Promise.race([runner.stop(), failure]);
    }
};

/** Keeps a graphile-worker runner alive until `stop` is called, replacing it whenever it fails. */
export const startJobRunner = (services, scheduledJobs) => {
    const logFailure = error => services.logger.warn({ err: error }, 'Job runner failed');
    const pgPool = new pg.Pool({ ...buildConnectionOptions(services.settings), max: CONCURRENCY });
    pgPool.on('connect', client => client.on('error', logFailure));
    // The pool repeats an idle client's error, which the client's own listener has logged.
    pgPool.on('error', noop);

    const stopController = new AbortController();
    const { signal } = stopController;
    const stopRequest = once(signal, 'abort');

    const superviseRunner = async () => {
        while (!signal.aborted) {
            await runJobs(services, { pgPool, scheduledJobs, stopRequest }).catch(logFailure);
            await setTimeout(RESTART_DELAY_MS, null, { signal }).catch(noop);
        }
        await pgPool.end();
    };
    const supervision = superviseRunner();

    return {
        stop: () => {
            stopController.abort();
            return supervision;
        },
    };
};
