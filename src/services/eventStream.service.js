import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@rekan/rules/events';

const CONNECT_TIMEOUT_MS = 15_000;
const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const POLL_INTERVAL_MS = 30_000;

// The jitter keeps a whole company's phones from reconnecting in the same instant after a restart.
const getBackoffMs = failureCount =>
    Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);

/**
 * Keeps a socket to /events open for `session`. `handlers` are:
 *
 * - onEvent({type, refType, refId})
 * - onCatchUp(): the stream is up, and events may have been missed before.
 * - onPoll(): called every 30 seconds while the stream is down.
 * - onUnauthenticated(): the server refused the token.
 */
export class EventStream {
    constructor(session, handlers) {
        this.session = session;
        this.handlers = handlers;
        this.failureCount = 0;
    }

    /** Connects now, unless a socket is already open or opening. */
    start() {
        if (this.socket) {
            return;
        }
        this.pollTimer ??= setInterval(this.handlers.onPoll, POLL_INTERVAL_MS);
        const { serverUrl, token } = this.session;
        const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/events`);
        socket.onopen = () => socket.send(JSON.stringify({ token, heartbeat: true }));
        socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
        socket.onclose = ({ code }) => this.handleDisconnect(code);
        this.socket = socket;
        this.replaceTimer(() => this.handleDisconnect(), CONNECT_TIMEOUT_MS);
    }

    stop() {
        this.closeSocket();
        this.stopPolling();
        clearTimeout(this.timer);
    }

    handleMessage(message) {
        this.replaceTimer(() => this.handleDisconnect(), SILENCE_TIMEOUT_MS);
        if (message.type === 'ready' || message.type === 'resync') {
            this.failureCount = 0;
            this.stopPolling();
            this.handlers.onCatchUp();
        } else if (message.type !== 'heartbeat') {
            this.handlers.onEvent(message);
        }
    }

    handleDisconnect(closeCode) {
        this.closeSocket();
        this.pollTimer ??= setInterval(this.handlers.onPoll, POLL_INTERVAL_MS);
        this.replaceTimer(() => this.start(), getBackoffMs(this.failureCount));
        this.failureCount += 1;
        if (closeCode === CLOSE_CODES.unauthenticated) {
            this.handlers.onUnauthenticated();
        }
    }

    replaceTimer(callback, delayMs) {
        clearTimeout(this.timer);
        this.timer = setTimeout(callback, delayMs);
    }

    stopPolling() {
        clearInterval(this.pollTimer);
        this.pollTimer = undefined;
    }

    closeSocket() {
        if (this.socket) {
            Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close();
            this.socket = undefined;
        }
    }
}
