/**
 * Node's export conditions give axios an HTTP adapter, since Jest has no XMLHttpRequest.
 * @jest-environment node
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clockStorage, flushClockQueue, submitTap } from '../../src/services/clock.service';
import { startFakeServer } from './fakeServer';

const ACCEPTED = { status: 200, body: { date: '2027-01-11' } };
const CLOCK_IN = { intent: 'in', withinRadius: true };
const CLOCK_OUT = { intent: 'out', withinRadius: null };

let server, session;

beforeEach(async () => {
    server = await startFakeServer();
    ({ session } = server);
});
afterEach(() => server.stop());

const listSentTaps = () =>
    server.calls.map(({ headers }) => `${headers['x-clock-intent']} ${headers['x-clock-source']}`);
const listWaitingTaps = async () => (await clockStorage.read(session)).taps;

test('an accepted tap is sent live and leaves the queue', async () => {
    server.replies.push(ACCEPTED);
    expect(await submitTap(session, CLOCK_IN)).toBe('accepted');
    expect(listSentTaps()).toEqual(['in live']);
    expect(await listWaitingTaps()).toEqual([]);
});

test('a tap that cannot be stored is not sent', async () => {
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
    await expect(submitTap(session, CLOCK_IN)).rejects.toThrow('Disk is full');
    expect(server.calls).toEqual([]);
});

test('a tap that got no reply is sent again as queued, with its original time', async () => {
    expect(await submitTap(session, CLOCK_IN)).toBe('queued');
    server.replies.push(ACCEPTED);
    await flushClockQueue(session);
    expect(listSentTaps()).toEqual(['in live', 'in queue']);
    expect(server.calls[1].body).toEqual(server.calls[0].body);
});

test('a new tap waits behind the queue', async () => {
    await submitTap(session, CLOCK_IN);
    await submitTap(session, CLOCK_OUT);
    expect(listSentTaps()).toEqual(['in live', 'in queue']);
});

test.each([
    ['a 401', { status: 401, body: { code: 'unauthenticated' } }],
    ['a 429', { status: 429, body: { code: 'too_many_attempts' } }],
    ['a 500', { status: 500, body: { code: 'server_error' } }],
    ["a proxy's 404", { status: 404, body: 'Not found' }],
])('a tap stays in the queue after %s', async (_description, reply) => {
    server.replies.push(reply);
    expect(await submitTap(session, CLOCK_IN)).toBe('queued');
});

test('a refusal during a flush is kept with its time, and the next tap is still sent', async () => {
    await submitTap(session, CLOCK_IN);
    await submitTap(session, CLOCK_OUT);
    server.replies.push({ status: 422, body: { code: 'tap_too_old', message: 'Too old' } }, ACCEPTED);
    await flushClockQueue(session);
    expect(await clockStorage.read(session)).toMatchObject({
        taps: [],
        refusals: [{ intent: 'in', message: 'Too old', deviceTime: server.calls[0].body.deviceTime }],
    });
});

test("another member's flush does not send the queue", async () => {
    await submitTap(session, CLOCK_IN);
    await flushClockQueue({ ...session, memberId: 'someone-else' });
    expect(server.calls).toHaveLength(1);
});

test('a queue stored in format 1 is read and sent', async () => {
    const stored =
        '{"version":1,"state":{"refusals":[],"taps":[{"id":"a","intent":"in","withinRadius":true,"deviceTime":"2027-01-11T01:00:00.000Z"}]}}';
    await AsyncStorage.setItem(`rekan.clockQueue:${session.serverUrl}:${session.memberId}`, stored);
    await flushClockQueue(session);
    expect(server.calls[0].body).toEqual({ deviceTime: '2027-01-11T01:00:00.000Z', withinRadius: true });
});
