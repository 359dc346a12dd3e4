import { localizeName } from '@rekan/rules/language';
import { getSheetText } from './texts.js';

/** Returns one column of `type` for each of `fields`, which name both an item's property and its heading. */
export const defineColumns = (fields, type, language) =>
    fields.map(field => ({ heading: getSheetText(field, language), type, getValue: item => item[field] }));

/** Returns the column for `field` of the entry for `leaveType` in an item's `leave` list. */
export const defineLeaveColumn = (field, leaveType, language) => ({
    heading: getSheetText(field, language, { leaveType: localizeName(leaveType, language) }),
    type: 'number',
    getValue: item => item.leave?.find(({ leaveTypeId }) => leaveTypeId === leaveType.id)?.[field],
});
