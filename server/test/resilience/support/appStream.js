import { noop } from 'es-toolkit';
import { WebSocket } from 'ws';
import { EventStream } from '../../../../src/services/eventStream.service.js';

// ws throws an "error" event that has no listener, where a phone's WebSocket only closes.
globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
        super(url);
        this.on('error', noop);
    }
};

/** Runs the app's socket client until the test ends. `getServerUrl` is called for each connection. */
export const startAppStream = (testContext, { token, getServerUrl }) => {
    const observed = { events: [], catchUpCount: 0, unauthenticatedCount: 0 };
    const session = {
        token,
        get serverUrl() {
            return getServerUrl();
        },
    };
    const stream = new EventStream(session, {
        onEvent: event => observed.events.push(event),
        onCatchUp: () => (observed.catchUpCount += 1),
        onUnauthenticated: () => (observed.unauthenticatedCount += 1),
        onPoll: noop,
    });
    stream.start();
    testContext.after(() => stream.stop());
    return observed;
};
