export const up = knex =>
    knex.raw(`
        create table announcements (
            id uuid primary key default gen_random_uuid(),
            seq bigint generated always as identity,
            org_id uuid not null,
            author_id uuid not null,
            title text not null,
            body text not null,
            -- Null for an announcement to everyone.
            department text,
            created_at timestamptz not null,
            foreign key (org_id, author_id) references members (org_id, id)
        );
        create index on announcements (org_id, seq);
    `);

export const down = knex => knex.raw('drop table announcements');
