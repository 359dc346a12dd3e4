import { ApiClient } from '../../../../dev/apiClient.js';
import { startMailListener } from '../../../../dev/mailListener.js';
import { startServerProcess } from '../../../../test/support/serverProcess.js';
import { openScratchDatabase } from './database.js';

/** Server processes use the system clock, so their tests use a schedule on which every date is alike. */
export const EVERY_DAY_SCHEDULE = { timeZone: 'UTC', workDays: [1, 2, 3, 4, 5, 6, 7] };

/** Returns a client that has the session of `client` and calls `server`. */
export const connectClient = (server, client) => new ApiClient(server.url, client);

/** Starts server processes at the same time on one empty database, and stops them after the test. */
export const startCluster = async (testContext, serverCount = 2) => {
    const { databaseUrl, db, drop } = await openScratchDatabase();
    const mails = [];
    const onMail = mail => mails.push(mail);
    let mailListener = await startMailListener({ onMail });

    const servers = [];
    const environment = { SMTP_URL: mailListener.url, DATABASE_POOL_SIZE: '4' };
    const startServer = async index => {
        servers[index] = await startServerProcess({ databaseUrl, environment });
    };
    testContext.after(async () => {
        await Promise.all(servers.map(server => server.kill()));
        await Promise.all([mailListener.stop(), drop()]);
    });
    await Promise.all(Array.from({ length: serverCount }, (_, index) => startServer(index)));

    return {
        databaseUrl,
        db,
        mails,
        servers,
        startServer,
        stopMailListener: () => mailListener.stop(),
        async restartMailListener() {
            mailListener = await startMailListener({ port: mailListener.port, onMail });
        },
    };
};
