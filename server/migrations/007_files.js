export const up = knex =>
    knex.raw(`
        create table files (
            id uuid primary key default gen_random_uuid(),
            org_id uuid not null,
            uploader_id uuid not null,
            name text not null,
            mime text not null,
            size_bytes integer not null,
            created_at timestamptz not null,
            unique (org_id, id),
            foreign key (org_id, uploader_id) references members (org_id, id)
        );

        create table file_chunks (
            file_id uuid not null references files on delete cascade,
            index integer not null,
            bytes bytea not null,
            primary key (file_id, index)
        );
        -- PDF, JPEG and PNG are compressed already.
        alter table file_chunks alter column bytes set storage external;
    `);

export const down = knex => knex.raw('drop table file_chunks, files');
