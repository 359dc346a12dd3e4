export const up = knex =>
    knex.raw(`
        create table notifications (
            id uuid primary key,
            seq bigint generated always as identity,
            org_id uuid not null,
            member_id uuid not null,
            kind text not null,
            params jsonb not null,
            ref_type text not null,
            ref_id uuid not null,
            read boolean not null default false,
            created_at timestamptz not null,
            foreign key (org_id, member_id) references members (org_id, id)
        );
        create index on notifications (member_id, seq);
        create index on notifications (member_id) where not read;
        create index on notifications (ref_id) where ref_type in ('document', 'announcement');
    `);

export const down = knex => knex.raw('drop table notifications');
