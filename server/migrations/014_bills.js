export const up = knex =>
    knex.raw(`
        create table bills (
            id uuid primary key default gen_random_uuid(),
            seq bigint generated always as identity,
            org_id uuid not null,
            vendor text not null,
            amount numeric(16, 2) not null check (amount > 0),
            currency text not null,
            description text not null,
            -- Null while the bill waits for any HR admin.
            approver_id uuid check (approver_id is not null or status = 'pending'),
            status text not null default 'pending' check (status in ('pending', 'authorized', 'declined')),
            comment text,
            decided_at timestamptz,
            created_by uuid not null,
            created_at timestamptz not null,
            foreign key (org_id, approver_id) references members (org_id, id),
            foreign key (org_id, created_by) references members (org_id, id)
        );
        create index on bills (org_id, seq);
        create index on bills (org_id, approver_id, status);
    `);

export const down = knex => knex.raw('drop table bills');
