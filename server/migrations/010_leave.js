export const up = knex =>
    knex.raw(`
        create table leave_types (
            id uuid primary key default gen_random_uuid(),
            seq bigint generated always as identity,
            org_id uuid not null references organizations,
            name text not null,
            indonesian_name text,
            requires_attachment boolean not null default false,
            created_year integer not null,
            unique (org_id, id)
        );
        create unique index leave_types_name_key on leave_types (org_id, lower(name));

        -- A policy applies from its year until the next policy's year.
        create table leave_policies (
            leave_type_id uuid not null references leave_types,
            year integer not null,
            annual_quota numeric(4, 1) check (annual_quota >= 0),
            prorated boolean not null default false,
            carry_over_cap numeric(4, 1) not null default 0 check (carry_over_cap >= 0),
            -- "MM-DD": the last date on which carried days can be taken.
            carry_over_expiry text,
            primary key (leave_type_id, year)
        );

        -- The dates that pending and approved leave occupies.
        create table leave_days (
            org_id uuid not null,
            request_id uuid not null,
            member_id uuid not null,
            leave_type_id uuid not null,
            date date not null,
            portion numeric(2, 1) not null check (portion in (0.5, 1)),
            approved boolean not null default false,
            primary key (request_id, date),
            foreign key (org_id, request_id) references requests (org_id, id),
            foreign key (org_id, member_id) references members (org_id, id),
            foreign key (org_id, leave_type_id) references leave_types (org_id, id)
        );
        create index on leave_days (member_id, date);
        create index on leave_days (org_id, date);

        create table leave_ledger (
            seq bigint generated always as identity,
            org_id uuid not null,
            member_id uuid not null,
            leave_type_id uuid not null,
            year integer not null,
            -- "opening" is leave taken before the organization moved to Rekan.
            kind text not null check (kind in ('taken', 'returned', 'opening', 'adjustment')),
            -- The change to the remaining balance: negative for leave taken.
            days numeric(5, 1) not null,
            date date,
            request_id uuid,
            reason text,
            created_at timestamptz not null,
            primary key (member_id, seq),
            unique (request_id, date, kind),
            foreign key (org_id, member_id) references members (org_id, id),
            foreign key (org_id, leave_type_id) references leave_types (org_id, id),
            foreign key (org_id, request_id) references requests (org_id, id)
        );
        create trigger append_only before update or delete or truncate on leave_ledger
            execute function reject_change();
    `);

export const down = knex => knex.raw('drop table leave_ledger, leave_days, leave_policies, leave_types');
