export const up = knex =>
    knex.raw(`
        create table financial_records (
            id uuid primary key,
            seq bigint generated always as identity,
            org_id uuid not null,
            member_id uuid not null,
            kind text not null check (kind in ('advance', 'reimbursement', 'deduction')),
            amount numeric(16, 2) not null check (amount > 0),
            balance numeric(16, 2) not null check (balance between 0 and amount),
            currency text not null,
            date date not null,
            description text not null,
            repayment_months integer check ((repayment_months is not null) = (kind = 'advance')),
            linked_request_id uuid unique,
            -- The advance that a deduction repays, and the payslip that it came from.
            advance_id uuid check (advance_id is null or kind = 'deduction'),
            payslip_id uuid,
            -- Set on a deduction whose payslip was revised or retracted.
            reversed_at timestamptz,
            paid_at timestamptz,
            unique (member_id, currency, id),
            foreign key (org_id, member_id) references members (org_id, id),
            foreign key (org_id, linked_request_id) references requests (org_id, id),
            foreign key (org_id, payslip_id) references payslips (org_id, id),
            foreign key (member_id, currency, advance_id)
                references financial_records (member_id, currency, id)
        );
        create index on financial_records (org_id, seq);
        create index on financial_records (org_id, kind, seq) where balance > 0;
        create index on financial_records (advance_id) where advance_id is not null;
        create index on financial_records (payslip_id) where payslip_id is not null;
    `);

export const down = knex => knex.raw('drop table financial_records');
