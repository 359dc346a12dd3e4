import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after } from 'node:test';
import { noop } from 'es-toolkit';
import { SMTPServer } from 'smtp-server';
import { createAdjustableClock } from '../../../../dev/adjustableClock.js';
import { NIGHT_WORKPLACE } from '../../../../test/support/payloads.js';
import { issueInvites } from '../../../src/accounts/invites.js';
import { migrateDatabase } from '../../../src/database/migrate.js';
import { runTransaction } from '../../../src/database/transaction.js';
import { startJobRunner } from '../../../src/jobs/runner.js';
import { createLogger } from '../../../src/logger.js';
import { createMailer } from '../../../src/mail/mailer.js';
import { readSettings } from '../../../src/settings.js';
import { openScratchDatabase, SILENT_LOGGER } from './database.js';

/** Creates a migrated database for the calling test file. */
export const setUpDatabase = async () => {
    const database = await openScratchDatabase();
    after(database.drop);
    await migrateDatabase({ settings: database, logger: SILENT_LOGGER });
    return database;
};

/** Returns an smtp-server handler that answers its first call with `responseCode`, and accepts the rest. */
export const refuseOnce = responseCode => {
    const errors = [Object.assign(new Error('Refused for nina@example.com'), { responseCode })];
    return (...handlerArguments) => handlerArguments.at(-1)(errors.pop());
};

const startSmtpServer = async (smtpOptions, deliveries) => {
    const smtpServer = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        authOptional: true,
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, session, callback) {
            stream.resume().once('end', () => {
                deliveries.push({ to: session.envelope.rcptTo[0].address, connectionId: session.id });
                callback();
            });
        },
        ...smtpOptions,
    });
    smtpServer.on('error', noop);
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    return smtpServer;
};

const inviteToNewOrg = (services, addresses) =>
    runTransaction(services, { orgId: randomUUID() }, async context => {
        const { db, now, orgId } = context;
        const [org] = await db('organizations').insert(
            { ...NIGHT_WORKPLACE, id: orgId, createdAt: now },
            '*',
        );
        const fields = { orgId, name: 'Nina', role: 'employee', createdOn: '2027-01-11' };
        const members = await db('members').insert(
            addresses.map(email => ({ ...fields, email })),
            '*',
        );
        await issueInvites({ ...context, caller: { org } }, members);
    });

/** Builds an empty queue whose mail goes to an SMTP server with `smtpOptions`. Its runner is not started. */
export const createMailQueue = async (
    testContext,
    { databaseUrl, db },
    { credentials = '', ...smtpOptions } = {},
) => {
    const deliveries = [];
    const logLines = [];
    const smtpServer = await startSmtpServer(smtpOptions, deliveries);
    const smtpUrl = `smtp://${credentials}127.0.0.1:${smtpServer.server.address().port}`;
    const settings = readSettings({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl });
    const logger = createLogger({ destination: { write: line => logLines.push(line) } });
    const services = {
        settings,
        logger,
        db,
        clock: createAdjustableClock(),
        mailer: createMailer(settings, logger),
    };

    let runner;
    testContext.after(async () => {
        await runner?.stop();
        services.mailer.close();
        await new Promise(resolve => smtpServer.close(resolve));
        await db('graphile_worker._private_jobs').delete();
    });

    return {
        services,
        deliveries,
        logLines,
        selectJobs: () => db('graphile_worker.jobs'),
        startRunner(scheduledJobs = {}) {
            runner = startJobRunner(services, scheduledJobs);
        },
        enqueueInvites: (...addresses) => inviteToNewOrg(services, addresses),
    };
};
