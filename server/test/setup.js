import { after, beforeEach } from 'node:test';
import { START_TIME, startTestServer } from '../../test/support/testServer.js';

export * from '../../test/support/company.js';
export * from '../../test/support/eventSocket.js';
export * from '../../test/support/payloads.js';
export { toJakartaInstant } from '../../test/support/testServer.js';

/** Starts a server for the calling test file. Every test begins at START_TIME. */
export const setUpServer = async options => {
    const server = await startTestServer(options);
    beforeEach(() => server.setTime(START_TIME));
    after(() => server.stop());
    return server;
};

export const listNotificationKinds = async client =>
    (await client.listItems('/notifications')).map(({ kind }) => kind);

export const getAnnualBalance = async (client, year = 2027) =>
    (await client.listItems(`/leave-balances?year=${year}`))[0];

export const extractCode = mail => mail.text.match(/^[A-Z2-9]{8}$/m)[0];
