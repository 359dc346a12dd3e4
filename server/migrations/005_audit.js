export const up = knex =>
    knex.raw(`
        create table audit_log (
            seq bigint generated always as identity,
            id uuid not null default gen_random_uuid(),
            org_id uuid not null,
            at timestamptz not null,
            actor_id uuid,
            -- The member whom the changed record concerns.
            member_id uuid,
            action text not null,
            ref_type text not null,
            ref_id uuid not null,
            before jsonb,
            after jsonb,
            reason text,
            primary key (org_id, seq),
            foreign key (org_id, actor_id) references members (org_id, id),
            foreign key (org_id, member_id) references members (org_id, id)
        );
        create index on audit_log (actor_id, seq);
        create index on audit_log (member_id, seq);
        create index on audit_log (ref_id, seq);
        create index on audit_log (org_id, ref_type, seq);
        create trigger append_only before update or delete or truncate on audit_log
            execute function reject_change();
    `);

export const down = knex => knex.raw('drop table audit_log');
