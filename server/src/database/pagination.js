import { Refusal } from '@rekan/rules/refusal';
import { createTextField, idField } from '@rekan/rules/schemas/fields';
import * as z from 'zod';

const BATCH_SIZE = 1000;

// An ordering is {direction, keys}. `keys` maps each selected "table.column" to the schema of its value.
export const orderBySeq = (table, direction = 'desc') => ({ direction, keys: { [`${table}.seq`]: z.int() } });

export const MEMBER_NAME_ORDER = {
    direction: 'asc',
    keys: { 'members.sortName': createTextField(1000), 'members.id': idField },
};

const getKeyValues = (row, ordering) => Object.keys(ordering.keys).map(column => row[column.split('.')[1]]);

const encodeCursor = keyValues => Buffer.from(JSON.stringify(keyValues)).toString('base64url');

export const decodeCursor = (cursor, ordering) => {
    try {
        return z.tuple(Object.values(ordering.keys)).parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
        throw new Refusal('invalid_cursor', { field: 'cursor' });
    }
};

/** Builds {items, nextCursor} from up to `limit` + 1 `rows`. */
export const buildPage = (rows, { limit }, ordering, presentRow) => {
    const pageRows = rows.slice(0, limit);
    const nextKeys = rows.length > limit ? getKeyValues(pageRows.at(-1), ordering) : null;
    return {
        items: pageRows.map(({ seq, sortName, ...row }) => (presentRow ? presentRow(row) : row)),
        nextCursor: nextKeys && encodeCursor(nextKeys),
    };
};

export const selectRowsAfter = (query, ordering, keyValues, limit) => {
    const columns = Object.keys(ordering.keys);
    const { direction } = ordering;
    if (keyValues) {
        const comparison = direction === 'asc' ? '>' : '<';
        const condition = `(${columns.map(() => '??')}) ${comparison} (${columns.map(() => '?')})`;
        query.whereRaw(condition, [...columns, ...keyValues]);
    }
    return query.orderBy(columns.map(column => ({ column, order: direction }))).limit(limit);
};

/** Runs the Knex `query` for the page that `pageQuery` ({limit, cursor}) names. */
export const loadPage = async (query, pageQuery, ordering, presentRow) => {
    const keyValues = pageQuery.cursor && decodeCursor(pageQuery.cursor, ordering);
    const rows = await selectRowsAfter(query, ordering, keyValues, pageQuery.limit + 1);
    return buildPage(rows, pageQuery, ordering, presentRow);
};

/** loadPage for a prepared query that returns :rowCount rows whose seq is below :beforeSeq, highest first. */
export const loadPreparedPage = async ({ db, query }, selectRows, bindings) => {
    const ordering = orderBySeq('page');
    const [beforeSeq] = query.cursor ? decodeCursor(query.cursor, ordering) : [Number.MAX_SAFE_INTEGER];
    return buildPage(
        await selectRows(db, { ...bindings, beforeSeq, rowCount: query.limit + 1 }),
        query,
        ordering,
    );
};

const ARRAY_ORDER = { direction: 'asc', keys: { 'array.index': z.int().min(0) } };

/** Pages a short list that is already in memory. */
export const slicePage = (items, pageQuery) => {
    const [startIndex] = pageQuery.cursor ? decodeCursor(pageQuery.cursor, ARRAY_ORDER) : [0];
    const endIndex = startIndex + pageQuery.limit;
    return {
        items: items.slice(startIndex, endIndex),
        nextCursor: items.length > endIndex ? encodeCursor([endIndex]) : null,
    };
};

/** Yields every row of the Knex `query` in batches, so that memory use does not grow with the row count. */
export async function* iterateBatches(query, ordering) {
    let keyValues = null;
    do {
        const rows = await selectRowsAfter(query.clone(), ordering, keyValues, BATCH_SIZE);
        if (rows.length > 0) {
            yield rows;
        }
        keyValues = rows.length === BATCH_SIZE ? getKeyValues(rows.at(-1), ordering) : null;
    } while (keyValues);
}
