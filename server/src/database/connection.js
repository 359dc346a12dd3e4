import { userInfo } from 'node:os';
import knex from 'knex';
import pg from 'pg';
import { camelizeKeys, toSnakeCase } from './naming.js';

const CONNECT_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const { builtins } = pg.types;

// pg would parse a date as midnight in the host's time zone.
pg.types.setTypeParser(builtins.DATE, text => text);
// Amounts and counts stay below 2^53 cents, so Number holds them exactly.
pg.types.setTypeParser(builtins.NUMERIC, Number);
pg.types.setTypeParser(builtins.INT8, Number);

/** Returns the options of every pg client that the server opens. */
export const buildConnectionOptions = ({ databaseUrl: connectionString }) => {
    // For an address without a user pg reads $USER, which containers often lack. userInfo() is called
    // only then, because it throws for a user id that has no name.
    if (!new pg.Client({ connectionString }).user) {
        pg.defaults.user = userInfo().username;
    }
    return {
        connectionString,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        // Without a delay the system's applies, which is 2 hours on Linux.
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        // Frees the locks of a process that froze or lost its network inside a transaction.
        idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
        // pg parses only ISO dates, and a read that follows a lock must see what its last holder committed.
        // JIT compilation takes longer than any of these queries.
        options: '-c jit=off -c datestyle=ISO -c default_transaction_isolation=read\\ committed',
    };
};

const camelizeResponse = response => {
    if (Array.isArray(response)) {
        return response.map(camelizeKeys);
    }
    return response instanceof pg.Result ? response.rows.map(camelizeKeys) : camelizeKeys(response);
};

/** Columns are snake_case in SQL and camelCase in JavaScript, and `db.raw()` resolves to its rows. */
export const connectDatabase = ({ databaseUrl, databasePoolSize = 2 }, logger = console) =>
    knex({
        client: 'pg',
        // Statements that a transaction starts together then share one round trip.
        connection: { ...buildConnectionOptions({ databaseUrl }), pipeline: true },
        pool: { min: 0, max: databasePoolSize },
        // Bindings hold personal data and must not reach the log through an error message.
        compileSqlOnError: false,
        wrapIdentifier: (identifier, quote) => quote(toSnakeCase(identifier)),
        postProcessResponse: camelizeResponse,
        log: { warn: message => logger.warn(message), error: message => logger.error(message) },
    });
