import pg from 'pg';
import { buildConnectionOptions } from '../database/connection.js';
import { EVENT_CHANNEL } from '../database/outbox.js';

const RECONNECT_DELAY_MS = 500;

/**
 * Passes each message that any process commits to `onMessage`. NOTIFY has no replay, so `onReconnect`
 * is called after a lost connection is restored.
 */
export const startListener = async ({ settings, logger }, { onMessage, onReconnect }) => {
    let client;
    let reconnectTimer;
    let isStopped = false;

    const logFailure = error => logger.warn({ err: error }, 'Event listener lost its database connection');

    const connect = async () => {
        client = new pg.Client(buildConnectionOptions(settings));
        client.on('notification', ({ payload }) => JSON.parse(payload).forEach(onMessage));
        client.on('error', logFailure);
        // pg emits "end" both for a lost connection and for a failed attempt to connect.
        client.once('end', () => {
            if (!isStopped) {
                reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
            }
        });
        await client.connect();
        await client.query(`listen ${EVENT_CHANNEL}`);
    };

    const reconnect = () =>
        connect().then(onReconnect, error => {
            logFailure(error);
            // A standby accepts the connection and refuses LISTEN. Ending it schedules the next attempt.
            return client.end();
        });

    await connect();
    return {
        stop: () => {
            isStopped = true;
            clearTimeout(reconnectTimer);
            return client.end();
        },
    };
};
