import { userInfo } from 'node:os';
import knex from 'knex';
import pg from 'pg';
import { camelizeKeys, toSnakeCase } from './naming.js';

const { builtins } = pg.types;

// pg would parse a date as midnight in the host's time zone.
pg.types.setTypeParser(builtins.DATE, text => text);
// Amounts and counts stay below 2^53 cents, so Number holds them exactly.
pg.types.setTypeParser(builtins.NUMERIC, Number);
pg.types.setTypeParser(builtins.INT8, Number);
// For an address without a user pg reads $USER, which containers often lack.
pg.defaults.user ??= userInfo().username;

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
        connection: { connectionString: databaseUrl, keepAlive: true },
        pool: { min: 0, max: databasePoolSize },
        // Bindings hold personal data and must not reach the log through an error message.
        compileSqlOnError: false,
        wrapIdentifier: (identifier, quote) => quote(toSnakeCase(identifier)),
        postProcessResponse: camelizeResponse,
        log: { warn: message => logger.warn(message), error: message => logger.error(message) },
    });
