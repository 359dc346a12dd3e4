import { auditQuery } from '@rekan/rules/schemas/audit';
import { pick } from 'es-toolkit';
import { loadPage, orderBySeq } from '../database/pagination.js';
import { selectMemberName } from '../database/sql.js';
import { defineRoute } from '../http/route.js';

const selectReferencedNames = (table, field) => `
    select id, name from ${table}
    where id in (cast(before ->> '${field}' as uuid), cast(after ->> '${field}' as uuid))`;

const NAMES_SQL = `(
    select json_object_agg(id, name) from (
        ${selectReferencedNames('members', 'managerId')}
        union all ${selectReferencedNames('workplaces', 'workplaceId')}
    ) referenced) as names`;

export const auditRoutes = [
    defineRoute('GET /admin/audit', {
        summary: 'List the audit log, newest first',
        access: 'hr_admin',
        input: { query: auditQuery },
        handle: ({ db, orgId, query }) => {
            const entries = db('auditLog')
                .where({ orgId, ...pick(query, ['refType', 'refId']) })
                .select('*', db.raw(NAMES_SQL))
                .select(db.raw(`${selectMemberName('audit_log.actor_id')} as actor_name`))
                .select(db.raw(`${selectMemberName('audit_log.member_id')} as member_name`));
            if (query.memberId) {
                entries.whereRaw('(actor_id = :memberId or member_id = :memberId)', {
                    memberId: query.memberId,
                });
            }
            return loadPage(entries, query, orderBySeq('auditLog'));
        },
    }),
];
