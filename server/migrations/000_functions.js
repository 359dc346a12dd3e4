export const up = knex =>
    knex.raw(`
        create function reject_change() returns trigger language plpgsql as $$
        begin
            raise exception 'Table % is append-only', tg_table_name;
        end $$;

        create function to_iso_instant(instant timestamptz) returns text language sql stable as $$
            select to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
        $$;
    `);

export const down = knex => knex.raw('drop function reject_change, to_iso_instant');
