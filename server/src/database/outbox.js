import { randomUUID } from 'node:crypto';
import { NOTIFICATION_KINDS } from '@rekan/rules/notifications';
import { chunk } from 'es-toolkit';
import { buildBulkInsert, buildRecordset, prepareQuery } from './sql.js';

export const EVENT_CHANNEL = 'rekan_events';

// A NOTIFY payload is limited to 8,000 bytes, and one message takes under 200.
const MESSAGES_PER_NOTIFY = 35;
// The retry interval levels off at about 6 hours, so a job is retried for over a year.
const MAX_JOB_ATTEMPTS = 2000;
// Lower runs first. Someone who waits for a reset code must not queue behind a company's invites.
const JOB_PRIORITIES = { sendPasswordResetMail: -1 };

const AUDIT_COLUMNS = {
    orgId: 'uuid',
    at: 'timestamptz',
    actorId: 'uuid',
    memberId: 'uuid',
    action: 'text',
    refType: 'text',
    refId: 'uuid',
    before: 'jsonb',
    after: 'jsonb',
    reason: 'text',
};

const NOTIFICATION_COLUMNS = {
    id: 'uuid',
    orgId: 'uuid',
    memberId: 'uuid',
    kind: 'text',
    params: 'jsonb',
    refType: 'text',
    refId: 'uuid',
    createdAt: 'timestamptz',
};

// A job_spec is (identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags).
const JOB_SPECS_SQL = `
    select array_agg(cast(
        (task, payload, null, null, ${MAX_JOB_ATTEMPTS}, null, priority, null) as graphile_worker.job_spec)) as specs
    from ${buildRecordset('jobs', { task: 'text', payload: 'json', priority: 'integer' })}
    having count(*) > 0`;

const writeOutbox = prepareQuery(`
    with audited as (${buildBulkInsert('audit_log', 'entries', AUDIT_COLUMNS)}),
        notified as (${buildBulkInsert('notifications', 'notifications', NOTIFICATION_COLUMNS)})
    select
        (select count(*) from (${JOB_SPECS_SQL}) batch, graphile_worker.add_jobs(batch.specs)) as job_count,
        (select count(pg_notify('${EVENT_CHANNEL}', payload))
            from json_array_elements_text(:messageChunks) as payload) as notify_count`);

const createEmptyBuffers = () => ({ entries: [], notifications: [], jobs: [], messages: [] });

/** Buffers a transaction's side effects and writes them with one statement before it commits. */
export class Outbox {
    #transaction;
    #buffers = createEmptyBuffers();

    constructor(transaction) {
        this.#transaction = transaction;
    }

    /** `action` is "<refType>.<verb>", and `entry` is {refId, memberId?, before?, after?, reason?}. */
    addAuditEntry(action, entry) {
        const { orgId, actorId, now } = this.#transaction;
        const [refType] = action.split('.');
        this.#buffers.entries.push({ orgId, actorId, at: now, action, refType, ...entry });
    }

    notifyMembers(memberIds, { kind, refId, params = {} }) {
        const { orgId, now } = this.#transaction;
        const { refType, mailed } = NOTIFICATION_KINDS[kind];
        for (const memberId of new Set(memberIds)) {
            const id = randomUUID();
            this.#buffers.notifications.push({
                id,
                orgId,
                memberId,
                kind,
                params,
                refType,
                refId,
                createdAt: now,
            });
            this.#buffers.messages.push({
                memberId,
                event: { type: 'notification', refType: 'notification', refId: id },
            });
            if (mailed) {
                this.enqueueMail('sendNotificationMail', { notificationId: id });
            }
        }
    }

    /** `task` names one of QUEUED_JOBS. Without a mail server nothing is enqueued. */
    enqueueMail(task, payload) {
        if (this.#transaction.mailEnabled) {
            this.#buffers.jobs.push({ task, payload, priority: JOB_PRIORITIES[task] ?? 0 });
        }
    }

    /** Tells the members' open sockets to refetch a record. */
    publishChange(memberIds, refType, refId) {
        for (const memberId of new Set(memberIds)) {
            this.#buffers.messages.push({ memberId, event: { type: 'changed', refType, refId } });
        }
    }

    closeSockets(sessions) {
        for (const { id, memberId } of sessions) {
            this.#buffers.messages.push({ memberId, revokedSessionId: id });
        }
    }

    /** Runs before the commit. Company-wide work also calls it after each batch, to bound memory. */
    async flush() {
        const { entries, notifications, jobs, messages } = this.#buffers;
        if (entries.length + jobs.length + messages.length === 0) {
            return;
        }
        this.#buffers = createEmptyBuffers();
        await writeOutbox(this.#transaction.db, {
            entries: JSON.stringify(entries),
            notifications: JSON.stringify(notifications),
            jobs: JSON.stringify(jobs),
            messageChunks: JSON.stringify(chunk(messages, MESSAGES_PER_NOTIFY)),
        });
    }
}
