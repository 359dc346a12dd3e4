export const up = knex =>
    knex.raw(`
        -- A record keeps the time zone, deadline and kind of day that applied when it was made, so that
        -- a later change of schedule does not rewrite it.
        create table attendance_records (
            id uuid not null default gen_random_uuid(),
            org_id uuid not null,
            member_id uuid not null,
            date date not null,
            status text not null check (status in ('present', 'late', 'absent', 'on_leave')),
            clock_in timestamptz,
            clock_in_received_at timestamptz,
            clock_out timestamptz check (clock_out > clock_in),
            clock_out_received_at timestamptz,
            clock_out_deadline timestamptz,
            time_zone text not null,
            working_day boolean not null,
            late_minutes integer not null default 0,
            within_radius boolean,
            radius_waiver text check (radius_waiver in ('remote_work', 'travel')),
            synced_late boolean not null default false,
            corrected_by uuid,
            correction_reason text,
            primary key (member_id, date),
            check ((clock_in is not null) = (status in ('present', 'late'))),
            foreign key (org_id, member_id) references members (org_id, id),
            foreign key (org_id, corrected_by) references members (org_id, id)
        );
        create index on attendance_records (org_id, date, status);

        -- The last date for which absences were set. schedule_id is a workplace's or an organization's id.
        create table absence_checkpoints (
            schedule_id uuid primary key,
            date date not null
        );
    `);

export const down = knex => knex.raw('drop table absence_checkpoints, attendance_records');
