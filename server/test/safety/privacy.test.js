import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailListener } from '../../../dev/mailListener.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { createLogger } from '../../src/logger.js';
import { API_ROUTES } from '../../src/routes.js';
import {
    createOrg,
    extractCode,
    inviteMember,
    OFFICE,
    openEventSocket,
    PASSWORD,
    setUpServer,
    signInAgain,
} from '../setup.js';
import { createSnapshot, listAllRows } from './support/databaseSnapshot.js';
import { listExamples, sendCall } from './support/routeCalls.js';
import { createScenario } from './support/scenario.js';

const POSITION = { latitude: -6.175392, longitude: 106.827153 };
const COORDINATES = Object.values(POSITION).map(String);

const logLines = [];
const logger = createLogger({ level: 'debug', destination: { write: line => logLines.push(line) } });
const server = await setUpServer({ logger });
const scenario = await createScenario(server);
const snapshot = await createSnapshot(server);

const { owner } = scenario.clients;
const secrets = [
    PASSWORD,
    ...Object.values(scenario.codes),
    ...Object.values(scenario.clients).map(({ token }) => token),
];

const assertExcludes = (lines, values) => {
    assert.ok(lines.length > 0);
    assert.deepEqual(
        lines.filter(line => values.some(value => line.includes(value))),
        [],
    );
};

const waitForLogLine = pattern => waitUntil(() => logLines.find(line => pattern.test(line)));

const addPosition = ({ query, headers, body, ...call }) => ({
    ...call,
    query: { ...query, ...POSITION },
    headers: { ...headers, ...POSITION },
    body: body && { ...body, ...POSITION },
});

test('no route logs a secret, or logs or stores a position that is sent to it', async () => {
    const writtenRows = [];
    for (const route of API_ROUTES) {
        for (const call of listExamples(route, scenario).map(addPosition)) {
            const { changedRows } = await snapshot.runAndUndo(() =>
                sendCall(scenario.clients[call.caller], route, call),
            );
            writtenRows.push(...changedRows);
        }
    }
    assertExcludes(writtenRows, COORDINATES);
    assertExcludes(logLines, [...COORDINATES, ...secrets]);
});

test('a clock tap with a position is refused', async () => {
    const tap = { deviceTime: server.clock.now(), withinRadius: true, ...POSITION };
    await assert.rejects((await createOrg(server, OFFICE)).post('/attendance/clock', tap), { status: 422 });
});

test('the database holds no token, code or password once the mail is sent', async () => {
    await server.guest.post('/auth/forgot-password', { email: owner.member.email });
    const resetCode = extractCode(await server.waitForMail(owner.member.email, /Reset/));
    await server.waitForEmptyQueue();
    assertExcludes(await listAllRows(server), [...secrets, resetCode]);
});

test('sending mail logs no code', async () => {
    await server.waitForEmptyQueue();
    assertExcludes(
        logLines,
        server.mails.filter(({ subject }) => /Join|Reset/.test(subject)).map(extractCode),
    );
});

test('an unreadable body is not logged', async () => {
    await fetch(`${server.url}/auth/login`, { method: 'POST', body: `{"password":"${PASSWORD}"` });
    await waitForLogLine(/"status":400/);
    assertExcludes(logLines, secrets);
});

test('a failed socket does not log its token', async () => {
    await openEventSocket({ baseUrl: server.url, token: owner.token.repeat(100) });
    await waitForLogLine(/Socket failed/);
    assertExcludes(logLines, secrets);
});

test('a database failure logs neither the request nor the failing row', async t => {
    await server.db.raw('alter table sessions add constraint always_fails check (false) not valid');
    t.after(() => server.db.raw('alter table sessions drop constraint always_fails'));
    await assert.rejects(signInAgain(owner), { status: 500 });
    assertExcludes([await waitForLogLine(/always_fails/)], [PASSWORD, owner.member.email, owner.id]);
});

test('a failed mail does not log its invite code', async t => {
    // The listener offers no STARTTLS, so every delivery fails.
    const mailListener = await startMailListener({ onMail() {} });
    const failingServer = await startTestServer({
        logger,
        environment: { SMTP_URL: `${mailListener.url}?requireTLS=true` },
    });
    t.after(() => Promise.all([failingServer.stop(), mailListener.stop()]));
    const { code } = await inviteMember(await createOrg(failingServer), 'Indah Sari');
    await waitForLogLine(/STARTTLS/);
    assertExcludes(logLines, [code]);
});
