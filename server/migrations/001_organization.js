const SCHEDULE_COLUMNS = `
    time_zone text not null,
    work_start text not null,
    work_end text not null check (work_end <> work_start),
    work_days integer[] not null default '{1,2,3,4,5}',
    grace_minutes integer not null default 10 check (grace_minutes >= 0),
    office_lat double precision,
    office_lng double precision check ((office_lat is null) = (office_lng is null)),
    radius_m double precision check (radius_m is null or (radius_m > 0 and office_lat is not null))`;

export const up = knex =>
    knex.raw(`
        create table organizations (
            id uuid primary key default gen_random_uuid(),
            name text not null,
            currency text not null default 'IDR',
            disabled_request_types text[] not null default '{remote_work}',
            created_at timestamptz not null,
            ${SCHEDULE_COLUMNS}
        );

        -- Both return the row's xmin as its version. They are functions so that they read it after the wait.
        create function lock_org_shared(org_id uuid) returns text language plpgsql set lock_timeout = '100ms' as $$
        begin
            perform pg_advisory_xact_lock_shared(hashtextextended(cast(org_id as text), 0));
            return (select xmin from organizations where id = org_id);
        end $$;

        create function lock_org_exclusive(org_id uuid) returns text language sql as $$
            select pg_advisory_xact_lock(hashtextextended(cast(org_id as text), 0));
            update organizations set name = name where id = org_id returning cast(xmin as text);
        $$;

        create table workplaces (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organizations,
            name text not null,
            created_at timestamptz not null,
            ${SCHEDULE_COLUMNS},
            unique (org_id, id)
        );
        create unique index workplaces_name_key on workplaces (org_id, lower(name));

        create table holidays (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null references organizations,
            date date not null,
            name text not null,
            indonesian_name text,
            kind text not null check (kind in ('national', 'collective', 'company')),
            constraint holidays_date_key unique (org_id, date)
        );
    `);

export const down = knex =>
    knex.raw(
        'drop function lock_org_shared, lock_org_exclusive; drop table holidays, workplaces, organizations',
    );
