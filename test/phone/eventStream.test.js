import { EventStream } from '../../src/services/eventStream.service';

let sockets, handlers, stream;

class FakeWebSocket {
    send = jest.fn();
    close = jest.fn();

    constructor(url) {
        this.url = url;
        sockets.push(this);
    }
}

const receiveMessage = message => sockets.at(-1).onmessage({ data: JSON.stringify(message) });
const dropConnection = (code = 1006) => sockets.at(-1).onclose({ code });

const measureReconnectDelay = () => {
    const [socketCount, startTime] = [sockets.length, Date.now()];
    dropConnection();
    while (sockets.length === socketCount) {
        jest.advanceTimersToNextTimer();
    }
    return Date.now() - startTime;
};

beforeEach(() => {
    jest.useFakeTimers();
    sockets = [];
    global.WebSocket = FakeWebSocket;
    handlers = { onEvent: jest.fn(), onCatchUp: jest.fn(), onPoll: jest.fn(), onUnauthenticated: jest.fn() };
    stream = new EventStream({ serverUrl: 'https://hr.example.com', token: 'secret' }, handlers);
    stream.start();
});

afterEach(() => {
    stream.stop();
    jest.restoreAllMocks();
});

test('the token goes in the first message, not in the address', () => {
    sockets[0].onopen();
    expect(sockets[0].url).toBe('wss://hr.example.com/events');
    expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret","heartbeat":true}');
});

test('events are passed on and heartbeats are not', () => {
    const event = { type: 'changed', refType: 'request', refId: 'request-1' };
    [{ type: 'ready' }, { type: 'heartbeat' }, event].forEach(receiveMessage);
    expect(handlers.onEvent.mock.calls).toEqual([[event]]);
});

test.each([
    [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
    [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('with a jitter of %d the reconnect delay doubles up to its limit', (jitter, expectedDelays) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    const delays = expectedDelays.map(measureReconnectDelay);
    Math.random.mockRestore();
    expect(delays).toEqual(expectedDelays);
});

test('a connection resets the reconnect delay', () => {
    [1, 2, 3].forEach(measureReconnectDelay);
    receiveMessage({ type: 'ready' });
    expect(measureReconnectDelay()).toBeLessThanOrEqual(1000);
});

test('a socket that misses two heartbeats is replaced', () => {
    receiveMessage({ type: 'ready' });
    jest.advanceTimersByTime(54_000);
    expect(sockets).toHaveLength(1);
    jest.advanceTimersByTime(2000);
    expect(sockets).toHaveLength(2);
});

test('it polls every 30 seconds, only while it is down', () => {
    receiveMessage({ type: 'ready' });
    dropConnection();
    jest.advanceTimersByTime(61_000);
    stream.start();
    receiveMessage({ type: 'ready' });
    jest.advanceTimersByTime(50_000);
    expect(handlers.onPoll).toHaveBeenCalledTimes(2);
});

test('it catches up after every connection and on a resync', () => {
    receiveMessage({ type: 'ready' });
    measureReconnectDelay();
    [{ type: 'ready' }, { type: 'resync' }].forEach(receiveMessage);
    expect(handlers.onCatchUp).toHaveBeenCalledTimes(3);
});

test('it reports a revoked token', () => {
    dropConnection(4401);
    expect(handlers.onUnauthenticated).toHaveBeenCalledTimes(1);
});

test('a stopped stream leaves no timer running', () => {
    dropConnection();
    stream.stop();
    expect(jest.getTimerCount()).toBe(0);
});
