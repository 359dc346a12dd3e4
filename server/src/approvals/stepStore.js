import { toSnakeCase } from '../database/naming.js';
import { buildBulkInsert, buildJsonObject, prepareQuery, selectMemberName } from '../database/sql.js';

const FIXED_COLUMNS = { id: 'uuid', orgId: 'uuid', requestId: 'uuid', index: 'integer', requesterId: 'uuid' };

const MUTABLE_COLUMNS = {
    excludedId: 'uuid',
    approverId: 'uuid',
    approverRole: 'text',
    decision: 'text',
    skipReason: 'text',
    comment: 'text',
    decidedBy: 'uuid',
    decidedAt: 'timestamptz',
    waitingSince: 'timestamptz',
    overdue: 'boolean',
};

const STEP_COLUMNS = { ...FIXED_COLUMNS, ...MUTABLE_COLUMNS };

const STEP_JSON = buildJsonObject('approval_steps', Object.keys(STEP_COLUMNS), {
    approverName: selectMemberName('approval_steps.approver_id'),
    decidedByName: selectMemberName('approval_steps.decided_by'),
});

/** The SQL for the steps of the row `requests`, in order. */
export const STEPS_SQL = `(
    select coalesce(json_agg(${STEP_JSON} order by index), '[]')
    from approval_steps where request_id = requests.id)`;

const ASSIGNMENTS = Object.keys(MUTABLE_COLUMNS)
    .map(toSnakeCase)
    .map(column => `${column} = excluded.${column}`);

const upsertProgress = prepareQuery(`
    with saved_steps as (
        ${buildBulkInsert('approval_steps', 'steps', STEP_COLUMNS)} on conflict (id) do update set ${ASSIGNMENTS}
    )
    update requests set status = :status, current_step = :currentStep, updated_at = :now where id = :requestId`);

/** Stores a request's `status`, `currentStep` and all of its `steps`. */
export const saveProgress = ({ db, now }, requestId, { status, currentStep, steps }) =>
    upsertProgress(db, { requestId, status, currentStep, now, steps: JSON.stringify(steps) });
