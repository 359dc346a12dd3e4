import { randomUUID } from 'node:crypto';
import { createAdjustableClock } from '../../dev/adjustableClock.js';
import { ApiClient } from '../../dev/apiClient.js';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { startMailListener } from '../../dev/mailListener.js';
import { SCHEDULED_JOBS } from '../../server/src/jobs/registry.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { readSettings } from '../../server/src/settings.js';
import { waitUntil } from './waitUntil.js';

/** Returns the ISO instant of a Jakarta wall time such as "2027-01-11 08:15" or "2027-01-11 08:10:01". */
export const toJakartaInstant = wallTime => new Date(`${wallTime.replace(' ', 'T')}+07:00`).toISOString();

/** A Monday. */
export const START_TIME = '2027-01-11 09:00';

export const createScratchDatabase = async () => {
    const databaseUrl = getDatabaseUrl(`rekan_test_${randomUUID().replaceAll('-', '')}`);
    await createDatabaseIfMissing(databaseUrl);
    return databaseUrl;
};

/**
 * Starts the real server on a scratch database, with an SMTP listener and a fixed clock. Scheduled jobs run
 * only through `runJob`. The pool has one connection, so a query outside its transaction hangs the test.
 */
export const startTestServer = async ({ environment, logger = createLogger({ level: 'error' }) } = {}) => {
    const databaseUrl = await createScratchDatabase();
    const mails = [];
    const mailListener = await startMailListener({ onMail: mail => mails.push(mail) });
    const clock = createAdjustableClock();
    const setTime = wallTime => clock.set(toJakartaInstant(wallTime));
    setTime(START_TIME);

    const settings = readSettings({
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: '1',
        PORT: '0',
        SMTP_URL: mailListener.url,
        ALLOW_NEW_ORGS: 'true',
        ...environment,
    });
    const { port, services, stop } = await startServer({ settings, logger, clock, scheduledJobs: {} });
    const url = `http://127.0.0.1:${port}`;

    return {
        url,
        databaseUrl,
        db: services.db,
        clock,
        mails,
        guest: new ApiClient(url),
        setTime,
        runJob: name => SCHEDULED_JOBS[name].run(services),
        waitForMail: (address, subjectPattern) =>
            waitUntil(() =>
                mails.findLast(({ to, subject }) => to === address && subjectPattern.test(subject)),
            ),
        waitForEmptyQueue: () =>
            waitUntil(async () => !(await services.db('graphile_worker.jobs').first('id'))),
        async stop() {
            await stop();
            await Promise.all([mailListener.stop(), dropDatabase(databaseUrl)]);
        },
    };
};
