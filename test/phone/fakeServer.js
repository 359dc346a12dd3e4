import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Starts an HTTP server that records each call and answers it with the next of its `replies`. A reply is
 * {status, body}; without one the connection is dropped.
 */
export const startFakeServer = async () => {
    const calls = [];
    const replies = [];
    const server = createServer(async (request, response) => {
        const call = {
            path: request.url,
            headers: request.headers,
            body: JSON.parse((await text(request)) || 'null'),
        };
        calls.push(call);
        const reply = replies.shift();
        if (reply) {
            response.writeHead(reply.status, { Connection: 'close' }).end(JSON.stringify(reply.body));
        } else {
            response.destroy();
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const session = {
        serverUrl: `http://127.0.0.1:${server.address().port}`,
        token: 'token',
        memberId: randomUUID(),
    };
    return { session, calls, replies, stop: () => once(server.close(), 'close') };
};
