import { STEPS_SQL } from '../approvals/stepStore.js';
import { buildColumnList, buildJsonObject, prepareQuery, selectMemberName } from '../database/sql.js';

export const REQUEST_FIELDS = [
    'id',
    'orgId',
    'memberId',
    'type',
    'payload',
    'details',
    'status',
    'currentStep',
    'submittedAt',
    'createdAt',
    'updatedAt',
];

/** Returns findRequest's query for the request of :orgId whose id is `idSql`. */
export const prepareRequestQuery = idSql =>
    prepareQuery(`
    select ${buildColumnList('requests', REQUEST_FIELDS)},
        ${selectMemberName('requests.member_id')} as member_name,
        ${STEPS_SQL} as steps,
        (select coalesce(json_agg(${buildJsonObject('files', ['id', 'name', 'mime', 'sizeBytes'])}), '[]')
            from request_attachments join files on files.id = file_id where request_id = requests.id
        ) as attachments
    from requests where org_id = :orgId and id = ${idSql}`);

const selectRequest = prepareRequestQuery(':id');

// The conflict clause replaces only the caller's own draft.
const upsertRequest = prepareQuery(`
    insert into requests (id, org_id, member_id, type, payload, details, status, start_date, end_date,
        submitted_at, created_at, updated_at)
    values (:id, :orgId, :memberId, :type, :payload, :details, :status, :startDate, :endDate,
        :submittedAt, :now, :now)
    on conflict (id) do update set
        (type, payload, details, status, start_date, end_date, submitted_at, updated_at) = (
            excluded.type, excluded.payload, excluded.details, excluded.status, excluded.start_date,
            excluded.end_date, excluded.submitted_at, excluded.updated_at)
        where requests.member_id = excluded.member_id and requests.status = 'draft'
    returning id`);

/** Returns the organization's request with its `memberName`, `steps` and `attachments`, or undefined. */
export const findRequest = async ({ db, orgId }, id) => (await selectRequest(db, { orgId, id }))[0];

/** Inserts `request` or replaces its draft. Returns false if its id belongs to any other request. */
export const saveRequest = async ({ db, orgId, now }, request, dateRange) => {
    const savedRows = await upsertRequest(db, {
        ...request,
        orgId,
        now,
        payload: JSON.stringify(request.payload),
        details: JSON.stringify(request.details),
        startDate: dateRange?.startDate ?? null,
        endDate: dateRange?.endDate ?? null,
        submittedAt: request.status === 'draft' ? null : now,
    });
    return savedRows.length > 0;
};
