import { expect, test as base } from '@playwright/test';
import { servePreview } from '../support/browser.js';
import { createCompany, OFFICE } from '../support/company.js';
import { Phone } from '../support/Phone.js';
import { START_TIME, startTestServer } from '../support/testServer.js';

export * from '../support/company.js';
export * from '../support/payloads.js';
export { expect };

export const test = base.extend({
    workerServer: [
        async ({ browserName: _browserName }, provide) => {
            const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '5' } });
            const preview = await servePreview(server.url);
            await provide({ ...server, previewUrl: preview.url });
            await preview.stop();
            await server.stop();
        },
        { scope: 'worker' },
    ],

    server: async ({ workerServer }, provide) => {
        workerServer.setTime(START_TIME);
        await provide(workerServer);
    },

    company: async ({ server }, provide) => provide(await createCompany(server, OFFICE)),

    /** Opens a phone at the server's time, signed in as `client` if one is given. */
    openPhone: async ({ browser, server }, provide) => {
        const phones = [];
        await provide(async (client, options) => {
            phones.push(
                await Phone.open(browser, {
                    previewUrl: server.previewUrl,
                    time: server.clock.now(),
                    client,
                    ...options,
                }),
            );
            return phones.at(-1);
        });
        await Promise.all(phones.map(phone => phone.context.close()));
        expect(phones.flatMap(phone => phone.uncaughtErrors)).toEqual([]);
    },
});
