export const up = knex =>
    knex.raw(`
        create table payslips (
            id uuid primary key,
            seq bigint generated always as identity,
            org_id uuid not null,
            member_id uuid not null,
            period text not null,
            lines jsonb not null,
            net numeric(16, 2) not null,
            currency text not null,
            -- The member's job when the payslip was published.
            position text not null,
            department text not null,
            published_at timestamptz not null,
            retracted_at timestamptz,
            retraction_reason text,
            unique (org_id, id),
            foreign key (org_id, member_id) references members (org_id, id)
        );
        create unique index payslips_period_key on payslips (member_id, period) where retracted_at is null;
        create index on payslips (org_id, period, seq);

        -- The content that each revision replaced.
        create table payslip_revisions (
            payslip_id uuid not null references payslips,
            seq bigint generated always as identity,
            lines jsonb not null,
            net numeric(16, 2) not null,
            reason text not null,
            revised_at timestamptz not null,
            primary key (payslip_id, seq)
        );
        create trigger append_only before update or delete or truncate on payslip_revisions
            execute function reject_change();
    `);

export const down = knex => knex.raw('drop table payslip_revisions, payslips');
