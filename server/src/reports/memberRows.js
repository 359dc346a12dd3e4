import { defineColumns } from '../spreadsheets/columns.js';
import { getMemberFilter } from './filters.js';

/** Selects the filtered members with the fields that say who a report's row is about. */
export const selectMemberRows = context =>
    context
        .db('members')
        .leftJoin('workplaces', 'workplaces.id', 'members.workplaceId')
        .where(getMemberFilter(context))
        .select('members.name', 'employeeNo', 'email', 'department', 'sortName', {
            memberId: 'members.id',
            workplaceName: 'workplaces.name',
        });

export const defineMemberColumns = language =>
    defineColumns(['employeeNo', 'name', 'department', 'workplaceName'], 'text', language);
