import { hash } from 'node:crypto';
import { toSnakeCase } from './naming.js';

const BINDING_PATTERN = /:\w+/g;

/**
 * Returns a function (db, bindings) that runs `sql` as a prepared statement and resolves to its rows.
 * `sql` has :name bindings, as in Knex, so casts are written cast(x as type): ::date would be read as one.
 * It names its result columns: with a table's * it would fail once a newer process adds a column.
 */
export const prepareQuery = sql => {
    const name = hash('sha1', sql);
    const bindingNames = [...new Set(sql.match(BINDING_PATTERN))].map(placeholder => placeholder.slice(1));
    // Numbered once here, which saves Knex from scanning the text on every call.
    const text = sql.replace(
        BINDING_PATTERN,
        placeholder => `$${bindingNames.indexOf(placeholder.slice(1)) + 1}`,
    );

    return (db, bindings) => {
        const values = bindingNames.map(bindingName => bindings[bindingName]);
        if (values.includes(undefined)) {
            throw new TypeError(`Binding :${bindingNames[values.indexOf(undefined)]} is undefined`);
        }
        return db.raw(text).options({ name, values });
    };
};

const INSTANT_FIELD_PATTERN = /(At|Since|Deadline|^clockIn|^clockOut)$/;

// PostgreSQL would write an instant in the session's time zone; this matches Date's toISOString().
const selectJsonValue = (table, field) => {
    const column = `${table}.${toSnakeCase(field)}`;
    return INSTANT_FIELD_PATTERN.test(field) ? `to_iso_instant(${column})` : column;
};

/** Returns the SQL for a JSON object of `table`'s camelCase `fields` and the `computed` {key: sql} pairs. */
export const buildJsonObject = (table, fields, computed = {}) => {
    const pairs = [
        ...fields.map(field => [field, selectJsonValue(table, field)]),
        ...Object.entries(computed),
    ];
    return `json_build_object(${pairs.map(([key, sql]) => `'${key}', ${sql}`).join(', ')})`;
};

export const buildColumnList = (table, fields) =>
    fields.map(field => `${table}.${toSnakeCase(field)}`).join(', ');

/** Returns the SQL for the name of the member whose id is in `idColumn`. */
export const selectMemberName = idColumn =>
    `(select named.name from members named where named.id = ${idColumn})`;

/**
 * Returns the SQL that reads the JSON array bound as :`binding` as a table named `binding`.
 * `columnTypes` maps the objects' camelCase keys to SQL types; the columns get the snake_case names.
 */
export const buildRecordset = (binding, columnTypes) => {
    const entries = Object.entries(columnTypes);
    const aliases = entries.map(([key]) => `"${key}" as ${toSnakeCase(key)}`).join(', ');
    const definitions = entries.map(([key, type]) => `"${key}" ${type}`).join(', ');
    return `(select ${aliases} from json_to_recordset(:${binding}) as input (${definitions})) as ${binding}`;
};

/** Returns the SQL that inserts any number of rows, bound as one JSON array, into `table`. */
export const buildBulkInsert = (table, binding, columnTypes) => `
    insert into ${table} (${Object.keys(columnTypes).map(toSnakeCase).join(', ')})
    select * from ${buildRecordset(binding, columnTypes)}`;

/** Returns a LIKE pattern that matches the lower-cased `text` literally, anywhere in a value. */
export const toContainsPattern = text => `%${text.toLowerCase().replace(/[\\%_]/g, '\\$&')}%`;
