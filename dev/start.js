import { createServer as createViteServer } from 'vite';
import { createLogger } from '../server/src/logger.js';
import { startServer } from '../server/src/server.js';
import { readSettings } from '../server/src/settings.js';
import { createAdjustableClock } from './adjustableClock.js';
import { ApiClient } from './apiClient.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins.js';
import { seedDemoCompany } from './demo/seed.js';
import { startMailListener } from './mailListener.js';
import { createPreviewConfig } from './previewConfig.js';

const PREVIEW_PORT = 5173;

const logger = createLogger({ level: 'error' });
const settings = readSettings({ ...process.env, DATABASE_URL: DEV_DATABASE_URL, ALLOW_NEW_ORGS: 'true' });

// The history is made through the API, on a server of its own whose clock can be set back.
const seedOnce = async () => {
    const clock = createAdjustableClock();
    const seedSettings = { ...settings, host: '127.0.0.1', port: 0, smtpUrl: undefined };
    const { port, services, stop } = await startServer({
        settings: seedSettings,
        logger,
        clock,
        scheduledJobs: {},
    });
    if (!(await services.db('organizations').first('id'))) {
        console.log('Creating the demo company…');
        await seedDemoCompany({ guest: new ApiClient(`http://127.0.0.1:${port}`), clock });
    }
    await stop();
};

const printMail = ({ to, subject, text }) =>
    console.log(`\n--- Mail to ${to}: ${subject}\n${text.trim()}\n---`);

await createDatabaseIfMissing(DEV_DATABASE_URL).catch(error => {
    console.error(error.message);
    process.exit(1);
});
await seedOnce();

const mailListener = await startMailListener({ onMail: printMail });
const server = await startServer({ settings: { ...settings, smtpUrl: mailListener.url }, logger });
const serverUrl = `http://127.0.0.1:${server.port}`;
const preview = await createViteServer(
    createPreviewConfig({ serverUrl, port: PREVIEW_PORT, isDevelopment: true }),
);
await preview.listen();

console.log(`
Rekan is running. Mail appears here.

  App      ${preview.resolvedUrls.local[0]}?position=office
  Server   ${serverUrl}

${Object.entries(DEMO_LOGINS)
    .map(([role, email]) => `  ${role.padEnd(9)}${email}`)
    .join('\n')}
  Password ${DEMO_PASSWORD}
`);

process.once('SIGINT', async () => {
    await Promise.all([preview.close(), server.stop(), mailListener.stop()]);
    process.exit(0);
});
