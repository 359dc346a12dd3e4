import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_CODES } from '@rekan/rules/events';
import { runTransaction } from '../../src/database/transaction.js';
import { API_ROUTES } from '../../src/routes.js';
import { createOrg, openEventSocket, setUpServer } from '../setup.js';
import { createSnapshot } from './support/databaseSnapshot.js';
import { listExamples, sendCall } from './support/routeCalls.js';
import { createScenario } from './support/scenario.js';

const RECORD_PATHS = { notification: '/notifications', request: '/requests', deputy: '/colleagues' };
const END_MARKER = 'end_marker';

const server = await setUpServer();
const scenario = await createScenario(server);
const { deactivated, ...activeClients } = scenario.clients;
const listeners = { ...activeClients, foreignHr: await createOrg(server) };
const snapshot = await createSnapshot(server);

/** Opens the listener's socket. `finished` resolves to its events at the end marker, or once it closes. */
const startRecording = async listenerName => {
    const { socket, events, closeCode } = await openEventSocket(listeners[listenerName]);
    socket.on('message', message => JSON.parse(message).refType === END_MARKER && socket.close());
    const finished = closeCode.then(() =>
        events.filter(event => event.refId).map(event => ({ ...event, listenerName })),
    );
    return { finished };
};

/** Resolves to the events that `work` causes on every listener's socket. */
const recordEvents = async work => {
    const recordings = await Promise.all(Object.keys(listeners).map(startRecording));
    await work();
    // Events arrive in commit order, so the marker follows all of them.
    const memberIds = Object.values(listeners).map(({ id }) => id);
    await runTransaction(server, {}, ({ outbox }) => outbox.publishChange(memberIds, END_MARKER));
    return (await Promise.all(recordings.map(({ finished }) => finished))).flat();
};

const listUnreadableEvents = async events => {
    const replies = await Promise.all(
        events.map(({ listenerName, refType, refId }) =>
            listeners[listenerName].send('HEAD', `${RECORD_PATHS[refType]}/${refId}`),
        ),
    );
    return events.filter((_event, index) => !replies[index].ok);
};

for (const route of API_ROUTES.filter(({ method }) => method !== 'GET')) {
    test(`${route.signature} sends an event only to those who see its record before or after`, async () => {
        for (const example of listExamples(route, scenario)) {
            const { unreadableAfterCall } = await snapshot.runAndUndo(async () => {
                const events = await recordEvents(() => sendCall(listeners[example.caller], route, example));
                return { unreadableAfterCall: await listUnreadableEvents(events) };
            });
            assert.deepEqual(await listUnreadableEvents(unreadableAfterCall), []);
        }
    });
}

test("a decision's events reach exactly the owner and the approver", async () => {
    const decideStep = () =>
        listeners.manager.post(`/steps/${scenario.ids.step}/decision`, { decision: 'approved' });
    const { events } = await snapshot.runAndUndo(async () => ({ events: await recordEvents(decideStep) }));
    assert.deepEqual(new Set(events.map(event => event.listenerName)), new Set(['owner', 'manager']));
});

for (const [description, client] of Object.entries({
    stranger: server.guest,
    'deactivated member': deactivated,
})) {
    test(`a ${description}'s socket is closed without any message`, async () => {
        const { events, closeCode } = await openEventSocket(client);
        assert.equal(await closeCode, CLOSE_CODES.unauthenticated);
        assert.deepEqual(events, []);
    });
}
