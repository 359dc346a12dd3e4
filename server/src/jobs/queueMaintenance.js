import { MAIL_SERVER_UNAVAILABLE, SEND_TIMEOUT_MS } from '../mail/sendMail.js';

export const JOB_LOCK_TIMEOUT_MS = 2 * SEND_TIMEOUT_MS;

// A scheduled job has one attempt and may run for longer, so it says nothing about its worker.
const UNLOCK_ABANDONED_JOBS = `
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < :lockedBefore and attempts < max_attempts`;

/** Releases the queued jobs of a dead worker, which graphile-worker would keep locked for 4 hours. */
export const unlockAbandonedJobs = ({ db, clock }) =>
    db.raw(UNLOCK_ABANDONED_JOBS, { lockedBefore: new Date(clock.now() - JOB_LOCK_TIMEOUT_MS) });

/** Ends the back-off, of up to 6 hours, of mail that met an outage. Rejects while the outage lasts. */
export const resumeDelayedMail = async ({ db, mailer }) => {
    const jobIds = await db('graphile_worker.jobs')
        .whereLike('lastError', `${MAIL_SERVER_UNAVAILABLE}%`)
        .whereRaw('run_at > now()')
        .pluck('id');
    if (mailer && jobIds.length > 0) {
        await mailer.verify();
        await db.raw('select from graphile_worker.reschedule_jobs(:jobIds, run_at => now())', { jobIds });
    }
};

/** graphile-worker keeps a job that has no attempts left forever. One that is still running is skipped. */
export const deleteExhaustedJobs = ({ db }) =>
    db.raw(`select from graphile_worker.complete_jobs(
        array(select id from graphile_worker.jobs where attempts >= max_attempts))`);
