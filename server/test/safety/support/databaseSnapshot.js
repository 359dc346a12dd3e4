import { waitUntil } from '../../../../test/support/waitUntil.js';
import { prepareQuery } from '../../../src/database/sql.js';

const SELECT_TABLES = `
    select cast(table_name as text) as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' and table_name not like 'knex%'
    group by table_name`;

// Lets a restore fill the tables in any order. The server's own statements are still checked at once.
const MAKE_FOREIGN_KEYS_DEFERRABLE = `
    do $$ begin
        execute (
            select string_agg(format('alter table %s alter constraint %I deferrable', conrelid::regclass, conname), ';')
            from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace);
    end $$`;

const selectRowTexts = table => `select cast(source_row as text) as content from ${table} source_row`;

const selectDifferingRows = ({ name }) => `
    select '${name}' as table_name, content
    from (${selectRowTexts(name)} union all ${selectRowTexts(`snapshot.${name}`)}) both_versions
    group by content having count(*) = 1`;

const buildTableRestoreSql = ({ name, columns }) => `
    alter table ${name} disable trigger user;
    delete from ${name} current_row
        where cast(current_row as text) not in (${selectRowTexts(`snapshot.${name}`)});
    insert into ${name} (${columns}) overriding system value
        select ${columns} from snapshot.${name} saved_row
        where cast(saved_row as text) not in (${selectRowTexts(name)})`;

const buildRestoreSql = tables =>
    [
        'set local synchronous_commit = off',
        'set constraints all deferred',
        ...tables.map(buildTableRestoreSql),
        'set constraints all immediate',
        ...tables.map(({ name }) => `alter table ${name} enable trigger user`),
    ].join(';');

/** Resolves to the text of every row in the application's tables. */
export const listAllRows = async ({ db }) => {
    const tables = await db.raw(SELECT_TABLES);
    const rows = await db.raw(tables.map(({ name }) => selectRowTexts(name)).join(' union all '));
    return rows.map(row => row.content);
};

/** Copies every table of the test server's database. */
export const createSnapshot = async ({ db }) => {
    const tables = await db.raw(SELECT_TABLES);
    await db.raw(MAKE_FOREIGN_KEYS_DEFERRABLE);
    await db.raw('create schema snapshot');
    await db.raw(tables.map(({ name }) => `create table snapshot.${name} as table ${name}`).join(';'));

    const selectChangedRows = prepareQuery(tables.map(selectDifferingRows).join(' union all '));
    // This is the only queued job that writes.
    const selectResetJobs = prepareQuery(
        `select id from graphile_worker.jobs where task_identifier = 'sendPasswordResetMail'`,
    );

    return {
        /**
         * Runs `work` and restores the snapshot. Resolves to the result of `work` with `changedRows`, the
         * text of each row that it added, changed or deleted.
         */
        async runAndUndo(work) {
            const result = await work();
            await waitUntil(async () => (await selectResetJobs(db, {})).length === 0);
            const rows = await selectChangedRows(db, {});
            const changedTables = tables.filter(({ name }) => rows.some(row => row.tableName === name));
            if (changedTables.length > 0) {
                await db.raw(buildRestoreSql(changedTables));
            }
            // A refusal is meant to count against a rate limit.
            const changedRows = rows.filter(row => row.tableName !== 'rate_limits').map(row => row.content);
            return { ...result, changedRows };
        },
    };
};
