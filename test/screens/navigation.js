import { readFileSync } from 'node:fs';
import { seedDemoCompany } from '../../dev/demo/seed.js';
import { servePreview } from '../support/browser.js';
import { startTestServer } from '../support/testServer.js';

// Long enough for a debounced search and a sheet's entry.
const SETTLE_DELAY_MS = 300;

const readText = (key, language) => {
    const [file, ...path] = key.split('.');
    const texts = JSON.parse(
        readFileSync(new URL(`../../src/locales/${language}/${file}.json`, import.meta.url)),
    );
    return path.reduce((node, name) => node[name], texts);
};

/** Starts a server and a preview with the demo company, and returns them with a client for each role. */
export const startDemo = async () => {
    const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '5' } });
    server.setTime('2027-01-21 08:40');
    const { sari, budi, dewi } = await seedDemoCompany(server);
    await server.runJob('markAbsences');
    await server.runJob('remindOverdueApprovers');
    const preview = await servePreview(server.url);
    return {
        server,
        phoneOptions: { previewUrl: preview.url, time: server.clock.now() },
        clients: { employee: sari, manager: budi, hr: dewi },
        stop: () => preview.stop().then(server.stop),
    };
};

/** Restarts the app and follows a route of the catalogue. `beforeLastTap` runs just before the screen opens. */
export const openScreen = async (phone, { tab, buttons }, language, beforeLastTap) => {
    const taps = [
        ...(tab ? [() => phone.openTab(readText(`screens.tabs.${tab}`, language))] : []),
        ...buttons.map(
            button => () => phone.tap(typeof button === 'string' ? readText(button, language) : button),
        ),
    ];
    await phone.page.reload();
    for (const tap of taps) {
        if (tap === taps.at(-1) && beforeLastTap) {
            await waitForScreen(phone);
            await beforeLastTap();
        }
        await tap();
    }
    await waitForScreen(phone);
};

const waitForScreen = async ({ page }) => {
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await page.evaluate(() => document.fonts.ready);
};
