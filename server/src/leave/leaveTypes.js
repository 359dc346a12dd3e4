import { localizeName } from '@rekan/rules/language';
import { findPolicy } from '@rekan/rules/leaveBalance';
import { pick } from 'es-toolkit';
import { buildJsonObject, prepareQuery } from '../database/sql.js';

export const POLICY_FIELDS = ['annualQuota', 'prorated', 'carryOverCap', 'carryOverExpiry'];

const TYPE_FIELDS = ['name', 'indonesianName', 'requiresAttachment'];

// A type's first policy also covers every year before the type existed.
const FIRST_POLICY_YEAR = 0;

const DEFAULT_LEAVE_TYPES = [
    { name: 'Annual leave', indonesianName: 'Cuti tahunan', annualQuota: 12 },
    { name: 'Sick leave', indonesianName: 'Cuti sakit', annualQuota: null, requiresAttachment: true },
];

const POLICIES_SQL = `(
    select json_agg(${buildJsonObject('leave_policies', ['year', ...POLICY_FIELDS])} order by year)
    from leave_policies where leave_type_id = leave_types.id)`;

/** The SQL for the leave types of :orgId, each with its policies. */
export const LEAVE_TYPES_SQL = `(
    select json_agg(
        ${buildJsonObject('leave_types', ['id', 'orgId', 'createdYear', ...TYPE_FIELDS], { policies: POLICIES_SQL })}
        order by seq)
    from leave_types where org_id = :orgId)`;

const selectLeaveTypes = prepareQuery(`select ${LEAVE_TYPES_SQL} as leave_types`);

export const listLeaveTypes = async ({ db, orgId }) => (await selectLeaveTypes(db, { orgId }))[0].leaveTypes;

export const presentLeaveType = (leaveType, year, language) => ({
    ...pick(leaveType, ['id', 'orgId', 'requiresAttachment']),
    name: localizeName(leaveType, language),
    ...pick(findPolicy(leaveType.policies, year), POLICY_FIELDS),
});

/** Returns the new type's id. */
export const insertLeaveType = async ({ db, orgId }, fields, createdYear) => {
    const [{ id }] = await db('leaveTypes').insert({ ...pick(fields, TYPE_FIELDS), orgId, createdYear }, [
        'id',
    ]);
    await db('leavePolicies').insert({
        ...pick(fields, POLICY_FIELDS),
        leaveTypeId: id,
        year: FIRST_POLICY_YEAR,
    });
    return id;
};

export const insertDefaultLeaveTypes = async (context, createdYear) => {
    for (const fields of DEFAULT_LEAVE_TYPES) {
        await insertLeaveType(context, fields, createdYear);
    }
};
