export const up = knex =>
    knex.raw(`
        create table sessions (
            id uuid primary key default gen_random_uuid(),
            seq bigint generated always as identity,
            token_hash text not null unique,
            member_id uuid not null references members,
            device_name text not null,
            created_at timestamptz not null,
            last_used_at timestamptz not null
        );
        create index on sessions (member_id, seq);

        create table invites (
            member_id uuid primary key references members,
            code_hash text not null unique,
            expires_at timestamptz not null,
            used boolean not null default false
        );

        create table password_resets (
            user_id uuid primary key references users,
            code_hash text not null,
            expires_at timestamptz not null
        );
    `);

export const down = knex => knex.raw('drop table password_resets, invites, sessions');
