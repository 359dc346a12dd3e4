import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Connects to /events with the client's token, and collects the messages. */
export const openEventSocket = async ({ baseUrl, token }) => {
    const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/events`);
    const events = [];
    socket.on('message', message => events.push(JSON.parse(message)));
    const closeCode = new Promise(resolve => socket.once('close', resolve));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token }));
    await Promise.race([once(socket, 'message'), closeCode]);
    return { socket, events, closeCode, waitForEvent: predicate => waitUntil(() => events.find(predicate)) };
};
