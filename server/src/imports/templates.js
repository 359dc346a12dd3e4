import { iterateBatches, MEMBER_NAME_ORDER } from '../database/pagination.js';
import { selectMembers } from '../people/members.js';
import { defineColumns } from '../spreadsheets/columns.js';
import { getSheetText } from '../spreadsheets/texts.js';

/** Returns a table with one row for each active member, and the empty `valueColumns` for HR to fill in. */
export const buildMemberTemplate = (context, titleKey, valueColumns) => ({
    title: getSheetText(titleKey, context.language),
    columns: [...defineColumns(['employeeNo', 'name', 'email'], 'text', context.language), ...valueColumns],
    batches: iterateBatches(selectMembers(context).where({ active: true }), MEMBER_NAME_ORDER),
});
