export const up = knex =>
    knex.raw(`
        -- What HR said that a column of the payroll sheet holds. "keywords" is the normalized heading.
        create table payroll_headings (
            org_id uuid not null references organizations,
            keywords text not null,
            target text not null,
            primary key (org_id, keywords)
        );
    `);

export const down = knex => knex.raw('drop table payroll_headings');
