export const up = knex =>
    knex.raw(`
        create table requests (
            id uuid primary key,
            seq bigint generated always as identity,
            org_id uuid not null,
            member_id uuid not null,
            type text not null,
            payload jsonb not null,
            -- What the server derived from the payload on submit, such as the number of leave days.
            details jsonb not null default '{}',
            status text not null
                check (status in ('draft', 'pending', 'approved', 'rejected', 'withdrawn')),
            current_step integer not null default 0,
            start_date date,
            end_date date check (end_date >= start_date),
            submitted_at timestamptz,
            created_at timestamptz not null,
            updated_at timestamptz not null,
            unique (org_id, id),
            foreign key (org_id, member_id) references members (org_id, id)
        );
        create index on requests (member_id, seq);
        create index on requests (member_id, end_date) where status in ('pending', 'approved');
        create index on requests (org_id, seq);
        create index on requests (org_id, status, seq);
        create index on requests (org_id, type, seq);

        create table request_attachments (
            org_id uuid not null,
            request_id uuid not null,
            file_id uuid not null,
            primary key (request_id, file_id),
            foreign key (org_id, request_id) references requests (org_id, id),
            foreign key (org_id, file_id) references files (org_id, id)
        );
        create index on request_attachments (file_id);

        create table approval_chains (
            org_id uuid not null references organizations,
            type text not null,
            steps jsonb not null,
            primary key (org_id, type)
        );

        create table approval_steps (
            id uuid primary key,
            seq bigint generated always as identity,
            org_id uuid not null,
            request_id uuid not null,
            index integer not null,
            requester_id uuid not null,
            -- The target of a job change, who may not decide it.
            excluded_id uuid,
            approver_id uuid,
            approver_role text,
            decision text not null check (decision in ('pending', 'approved', 'rejected', 'skipped')),
            skip_reason text check (skip_reason in ('requester', 'target', 'closed')),
            comment text,
            -- The approver, or the deputy who decided for them.
            decided_by uuid check (decided_by <> requester_id),
            decided_at timestamptz,
            -- Set only on the current step of a pending request.
            waiting_since timestamptz check (waiting_since is null or decision = 'pending'),
            overdue boolean not null default false,
            unique (request_id, index),
            check (approver_id is not null or approver_role is not null),
            check (decision = 'skipped' or approver_id <> requester_id),
            foreign key (org_id, request_id) references requests (org_id, id),
            foreign key (org_id, approver_id) references members (org_id, id),
            foreign key (org_id, decided_by) references members (org_id, id)
        );
        create index on approval_steps (approver_id, seq) where decision = 'pending';
        create index on approval_steps (org_id, approver_role, seq) where decision = 'pending';

        create table deputies (
            member_id uuid primary key,
            org_id uuid not null,
            deputy_id uuid not null check (deputy_id <> member_id),
            start_date date not null,
            end_date date not null,
            -- The dates as instants in the member's time zone.
            period tstzrange not null,
            foreign key (org_id, member_id) references members (org_id, id),
            foreign key (org_id, deputy_id) references members (org_id, id)
        );
        create index on deputies (deputy_id);
    `);

export const down = knex =>
    knex.raw('drop table deputies, approval_steps, approval_chains, request_attachments, requests');
