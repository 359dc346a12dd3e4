import { mapValues } from 'es-toolkit';
import { parseCronItems, run } from 'graphile-worker';
import { QUEUED_JOBS } from './registry.js';
import { createWorkerLogger } from './workerLogger.js';

const CONCURRENCY = 4;

export const startJobRunner = async (services, scheduledJobs) => {
    const jobFunctions = { ...QUEUED_JOBS, ...mapValues(scheduledJobs, job => job.run) };
    // A scheduled job catches up on whatever is due, so its next run replaces a retry.
    const cronItems = Object.entries(scheduledJobs).map(([task, { cron }]) => ({
        task,
        match: cron,
        options: { backfillPeriod: 0, maxAttempts: 1, jobKey: task, priority: -1 },
    }));

    const runner = await run({
        connectionString: services.settings.databaseUrl,
        concurrency: CONCURRENCY,
        maxPoolSize: CONCURRENCY,
        noHandleSignals: true,
        logger: createWorkerLogger(services.logger),
        taskList: mapValues(jobFunctions, runJob => async payload => {
            await runJob(services, payload);
        }),
        parsedCronItems: parseCronItems(cronItems),
    });
    // Work that fell due while no process was running is caught up at once.
    await Promise.all(cronItems.map(({ task, options }) => runner.addJob(task, {}, options)));
    return runner;
};
