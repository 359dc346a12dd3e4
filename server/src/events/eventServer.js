import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@rekan/rules/events';
import { WebSocket, WebSocketServer } from 'ws';
import * as z from 'zod';
import { findCaller } from '../accounts/caller.js';
import { findRevokedSessionIds } from '../accounts/sessions.js';
import { startListener } from './listener.js';
import { SocketRegistry } from './socketRegistry.js';

const MAX_MESSAGE_BYTES = 1024;
const HANDSHAKE_TIMEOUT_MS = 10_000;
const CLOSE_TIMEOUT_MS = 2000;

const handshakeSchema = z.object({ token: z.string(), heartbeat: z.boolean().optional() });

const parseHandshake = message => {
    try {
        return handshakeSchema.parse(JSON.parse(message));
    } catch {
        return null;
    }
};

// Clients cannot observe ping frames, so one that detects dead connections asks for heartbeat messages.
const startHeartbeat = (socket, sendsMessages) => {
    let isAlive = true;
    socket.on('pong', () => {
        isAlive = true;
    });
    const timer = setInterval(() => {
        if (!isAlive) {
            socket.terminate();
            return;
        }
        isAlive = false;
        socket.ping();
        if (sendsMessages) {
            socket.send(JSON.stringify({ type: 'heartbeat' }));
        }
    }, HEARTBEAT_INTERVAL_MS);
    socket.once('close', () => clearInterval(timer));
};

const authenticateSocket = async ({ db, clock }, registry, socket, message) => {
    const handshake = parseHandshake(message);
    const { revocationCount } = registry;
    const caller = handshake && (await findCaller(db, handshake.token, clock.now()));
    if (!caller || socket.readyState !== WebSocket.OPEN) {
        socket.close(CLOSE_CODES.unauthenticated);
        return;
    }
    socket.send(JSON.stringify({ type: 'ready' }));
    registry.add(socket, caller);
    startHeartbeat(socket, handshake.heartbeat);

    // A revocation that arrived between findCaller and registry.add found no socket to close.
    const mayBeRevoked = registry.revocationCount !== revocationCount;
    if (mayBeRevoked && (await findRevokedSessionIds(db, [caller.sessionId])).size > 0) {
        socket.close(CLOSE_CODES.unauthenticated);
    }
};

export const startEventServer = async (services, httpServer) => {
    const { db, logger } = services;
    const registry = new SocketRegistry();
    const socketServer = new WebSocketServer({
        noServer: true,
        path: '/events',
        maxPayload: MAX_MESSAGE_BYTES,
        // ws would wait 30 s for a dead client to answer the close frame.
        closeTimeout: CLOSE_TIMEOUT_MS,
    });

    const closeAllSockets = code => socketServer.clients.forEach(socket => socket.close(code));

    const acceptSocket = socket => {
        const handshakeTimer = setTimeout(() => socket.terminate(), HANDSHAKE_TIMEOUT_MS);
        socket.once('close', () => clearTimeout(handshakeTimer));
        socket.on('error', error => logger.debug({ err: error }, 'Socket failed'));
        socket.once('message', message => {
            clearTimeout(handshakeTimer);
            authenticateSocket(services, registry, socket, message).catch(error => {
                logger.error({ err: error }, 'Socket authentication failed');
                socket.close(CLOSE_CODES.serverError);
            });
        });
    };

    const resynchronizeSockets = async () => {
        try {
            registry.resynchronize(await findRevokedSessionIds(db, registry.listSessionIds()));
        } catch (error) {
            logger.error({ err: error }, 'Socket resynchronization failed');
            closeAllSockets(CLOSE_CODES.serverError);
        }
    };

    const listener = await startListener(services, {
        onMessage: message => registry.deliver(message),
        onReconnect: resynchronizeSockets,
    });
    httpServer.on('upgrade', (request, stream, head) =>
        socketServer.handleUpgrade(request, stream, head, acceptSocket),
    );

    return {
        stop: () => {
            closeAllSockets(CLOSE_CODES.goingAway);
            socketServer.close();
            return listener.stop();
        },
    };
};
