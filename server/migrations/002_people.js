export const up = knex =>
    knex.raw(`
        create extension if not exists pg_trgm;

        create table users (
            id uuid primary key default gen_random_uuid(),
            email text not null constraint users_email_key unique,
            password_hash text not null
        );

        create table members (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organizations,
            user_id uuid unique references users,
            name text not null,
            email text not null,
            role text not null check (role in ('employee', 'approver', 'hr_admin')),
            manager_id uuid check (manager_id <> id),
            workplace_id uuid,
            position text not null default '',
            department text not null default '',
            grade text not null default '',
            employee_no text,
            join_date date,
            active boolean not null default true,
            -- When the invite was accepted or the member was last reactivated.
            active_since timestamptz,
            language text not null default 'en',
            banners_enabled boolean not null default true,
            email_enabled boolean not null default true,
            created_on date not null,
            -- Only the "C" collation lets one index serve both the order and a prefix search.
            sort_name text collate "C" generated always as (lower(name)) stored,
            search_text text generated always as (
                lower(name || ' ' || email || ' ' || position || ' ' || department)
            ) stored,
            unique (org_id, id),
            constraint members_email_key unique (org_id, email) deferrable,
            constraint members_employee_no_key unique (org_id, employee_no) deferrable,
            foreign key (org_id, manager_id) references members (org_id, id),
            constraint members_workplace_fkey
                foreign key (org_id, workplace_id) references workplaces (org_id, id)
        );
        create index on members (org_id, sort_name, id);
        create index on members (org_id, department, sort_name, id);
        create index on members (org_id, role) where active and role <> 'employee';
        create index on members (manager_id, sort_name, id);
        create index on members (workplace_id) where workplace_id is not null;
        create index on members using gin (search_text gin_trgm_ops);
    `);

export const down = knex => knex.raw('drop table members, users');
