export const up = knex =>
    knex.raw(`
        -- The columns and their order are those that rate-limiter-flexible's PostgreSQL store expects.
        create table rate_limits (
            key varchar(255) primary key,
            points integer not null default 0,
            expire bigint
        );

        create table idempotency_keys (
            member_id uuid not null references members,
            key uuid not null,
            input_hash text not null,
            reply json,
            created_at timestamptz not null,
            primary key (member_id, key)
        );
    `);

export const down = knex => knex.raw('drop table idempotency_keys, rate_limits');
