import { reportQuery } from '@rekan/rules/schemas/reports';
import { MEMBER_NAME_ORDER } from '../database/pagination.js';
import { selectMemberName } from '../database/sql.js';
import { defineColumns } from '../spreadsheets/columns.js';
import { getSheetText } from '../spreadsheets/texts.js';
import { selectMemberRows } from './memberRows.js';

// Names need not be unique, so the column that an import reads holds the manager's number or address.
const MANAGER_COLUMNS = `
    (select coalesce(superior.employee_no, superior.email) from members superior where superior.id = members.manager_id)
        as manager,
    ${selectMemberName('members.manager_id')} as manager_name`;

const defineLabelColumn = (field, language, getTextKey) => ({
    heading: getSheetText(field, language),
    type: 'text',
    getValue: member => getSheetText(getTextKey(member), language),
});

export const peopleReport = {
    name: 'people',
    summary: 'Report every member, in a sheet that imports back unchanged',
    titleKey: 'people',
    query: reportQuery,
    ordering: MEMBER_NAME_ORDER,

    selectRows: context =>
        selectMemberRows(context)
            .select('members.id', 'role', 'position', 'grade', 'joinDate', 'active')
            .select(context.db.raw(MANAGER_COLUMNS)),

    buildItems: (_context, members) => members,

    listColumns: ({ language }) => [
        ...defineColumns(['employeeNo', 'name', 'email'], 'text', language),
        defineLabelColumn('role', language, ({ role }) => role),
        ...defineColumns(
            ['position', 'department', 'grade', 'manager', 'managerName', 'workplaceName'],
            'text',
            language,
        ),
        ...defineColumns(['joinDate'], 'date', language),
        defineLabelColumn('status', language, ({ active }) => (active ? 'active' : 'inactive')),
    ],
};
