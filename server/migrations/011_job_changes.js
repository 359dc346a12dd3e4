export const up = knex =>
    knex.raw(`
        create table job_changes (
            request_id uuid primary key,
            seq bigint generated always as identity,
            org_id uuid not null,
            effective_at timestamptz not null,
            status text not null default 'scheduled' check (status in ('scheduled', 'applied', 'failed')),
            -- The value that the change replaced, once it is applied.
            old_value text,
            foreign key (org_id, request_id) references requests (org_id, id)
        );
        create index on job_changes (effective_at) where status = 'scheduled';
    `);

export const down = knex => knex.raw('drop table job_changes');
