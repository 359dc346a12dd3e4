import assert from 'node:assert/strict';

// Each query selects the rows that violate its invariant.
const VIOLATION_QUERIES = {
    'the ledger charges approved leave once, and no other leave': `
        select id from requests
        where type = 'leave'
            and (select -coalesce(sum(days), 0) from leave_ledger where request_id = requests.id)
                <> case when status = 'approved' then cast(details ->> 'days' as numeric) else 0 end`,

    'only pending and approved leave occupies dates': `
        select id from requests
        where type = 'leave'
            and (select coalesce(sum(portion), 0) from leave_days where request_id = requests.id)
                <> case when status in ('pending', 'approved') then cast(details ->> 'days' as numeric) else 0 end`,

    'a date holds at most one day of leave': `
        select member_id, date from leave_days group by member_id, date having sum(portion) > 1`,

    'an approved request has one effect, and any other has none': `
        select id from requests
        where type in ('advance', 'reimbursement', 'job_change')
            and (select count(*) from financial_records where linked_request_id = requests.id)
                + (select count(*) from job_changes where request_id = requests.id)
                <> case when status = 'approved' then 1 else 0 end`,

    'a step is decided once': `
        select id from requests
        where (select count(*) from approval_steps where request_id = requests.id and decided_by is not null)
            <> (select count(*) from audit_log
                where ref_id = requests.id and action in ('request.approved', 'request.rejected'))`,

    "an advance's balance is its amount less its repayments, and is not negative": `
        select id from financial_records advance
        where kind = 'advance' and (balance < 0 or balance <> amount - (
            select coalesce(sum(amount), 0) from financial_records
            where advance_id = advance.id and reversed_at is null))`,

    'a payslip repays what its current lines say': `
        select id from payslips
        where (select coalesce(sum(amount), 0) from financial_records
                where payslip_id = payslips.id and reversed_at is null)
            <> (select coalesce(sum(amount), 0)
                from jsonb_to_recordset(lines) as line (amount numeric, "advanceId" uuid)
                where "advanceId" is not null and retracted_at is null)`,

    'a member has one attendance record a day': `
        select member_id, date from attendance_records group by member_id, date having count(*) > 1`,

    'attendance agrees with approved leave': `
        select member_id, date from attendance_records
        full join (select * from leave_days where approved) leave using (member_id, date)
        where case when approved then status is null or status in ('late', 'absent') else status = 'on_leave' end`,

    'a holiday is neither a working day nor a day of leave': `
        select member_id, date from attendance_records join holidays using (org_id, date) where working_day
        union all
        select member_id, date from leave_days join holidays using (org_id, date)`,

    'a pending request has one waiting step, and any other has none': `
        select id from requests
        where (select count(*) from approval_steps where request_id = requests.id and waiting_since is not null)
            <> case when status = 'pending' then 1 else 0 end`,

    'someone can decide every undecided step': `
        select id from approval_steps step
        where decision = 'pending' and not exists (
            select from members
            where org_id = step.org_id and active and (id = step.approver_id or role = step.approver_role)
                and id <> step.requester_id and id is distinct from step.excluded_id)`,

    'an inactive member has no pending request and no session': `
        select id from members
        where not active and id in (
            select member_id from requests where status = 'pending' union select member_id from sessions)`,

    'managers form no loop': `
        with recursive superiors as (
            select id, manager_id from members
            union
            select superiors.id, members.manager_id from superiors join members on members.id = superiors.manager_id
        )
        select id from superiors where id = manager_id`,

    'an organization has an active HR admin': `
        select id from organizations
        except
        select org_id from members where role = 'hr_admin' and active and user_id is not null`,
};

export const assertInvariants = async db => {
    for (const [invariant, sql] of Object.entries(VIOLATION_QUERIES)) {
        const rows = await db.raw(sql);
        assert.deepEqual(rows, [], `Invariant "${invariant}" is violated by ${JSON.stringify(rows)}`);
    }
};
