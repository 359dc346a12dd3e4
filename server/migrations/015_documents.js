export const up = knex =>
    knex.raw(`
        create table documents (
            id uuid primary key default gen_random_uuid(),
            seq bigint generated always as identity,
            org_id uuid not null,
            category text not null,
            title text not null,
            file_id uuid not null,
            -- Null for a document that everyone can see.
            member_id uuid,
            uploaded_by uuid not null,
            uploaded_at timestamptz not null,
            foreign key (org_id, file_id) references files (org_id, id),
            foreign key (org_id, member_id) references members (org_id, id),
            foreign key (org_id, uploaded_by) references members (org_id, id)
        );
        create index on documents (org_id, category, seq);
        create index on documents (org_id, member_id);
        create index on documents (file_id);
    `);

export const down = knex => knex.raw('drop table documents');
