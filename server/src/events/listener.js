import pg from 'pg';
import { EVENT_CHANNEL } from '../database/outbox.js';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 30_000;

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
        client = new pg.Client({
            connectionString: settings.databaseUrl,
            keepAlive: true,
            keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        });
        client.on('notification', ({ payload }) => JSON.parse(payload).forEach(onMessage));
        client.on('error', logFailure);
        // pg emits "end" both for a lost connection and for a failed attempt to connect.
        client.once('end', () => {
            if (!isStopped) {
                reconnectTimer = setTimeout(
                    () => connect().then(onReconnect, logFailure),
                    RECONNECT_DELAY_MS,
                );
            }
        });
        await client.connect();
        await client.query(`listen ${EVENT_CHANNEL}`);
    };

    await connect();
    return {
        stop: () => {
            isStopped = true;
            clearTimeout(reconnectTimer);
            return client.end();
        },
    };
};
