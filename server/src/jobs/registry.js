import { sendInviteMail } from '../accounts/invites.js';
import { sendPasswordResetMail } from '../accounts/passwordResets.js';
import { deleteExpiredSessions } from '../accounts/sessions.js';
import { remindOverdueApprovers } from '../approvals/reminders.js';
import { markAbsences } from '../attendance/absences.js';
import { deleteUnattachedFiles } from '../files/fileStore.js';
import { deleteExpiredIdempotencyKeys } from '../http/idempotency.js';
import { deleteExpiredRateLimits } from '../http/rateLimits.js';
import { sendNotificationMail } from '../notifications/notificationMail.js';
import { applyDueJobChanges } from '../people/jobChanges.js';
import { deleteExhaustedJobs, resumeDelayedMail, unlockAbandonedJobs } from './queueMaintenance.js';

const EVERY_MINUTE = '* * * * *';
const EVERY_QUARTER_HOUR = '*/15 * * * *';
const EVERY_HOUR = '7 * * * *';

/** Jobs that a transaction enqueues. Each is called with (services, payload). */
export const QUEUED_JOBS = { sendInviteMail, sendNotificationMail, sendPasswordResetMail };

export const SCHEDULED_JOBS = {
    unlockAbandonedJobs: { cron: EVERY_MINUTE, run: unlockAbandonedJobs },
    resumeDelayedMail: { cron: EVERY_MINUTE, run: resumeDelayedMail },
    markAbsences: { cron: EVERY_QUARTER_HOUR, run: markAbsences },
    applyDueJobChanges: { cron: EVERY_QUARTER_HOUR, run: applyDueJobChanges },
    remindOverdueApprovers: { cron: EVERY_QUARTER_HOUR, run: remindOverdueApprovers },
    deleteExhaustedJobs: { cron: EVERY_HOUR, run: deleteExhaustedJobs },
    deleteUnattachedFiles: { cron: EVERY_HOUR, run: deleteUnattachedFiles },
    deleteExpiredSessions: { cron: EVERY_HOUR, run: deleteExpiredSessions },
    deleteExpiredIdempotencyKeys: { cron: EVERY_HOUR, run: deleteExpiredIdempotencyKeys },
    deleteExpiredRateLimits: { cron: EVERY_HOUR, run: deleteExpiredRateLimits },
};
