// The error catalogue: each code has its HTTP status and its text in every language.
import { ACCOUNT_REFUSALS } from './accounts.js';
import { ATTENDANCE_REFUSALS } from './attendance.js';
import { FIELD_REFUSALS } from './fields.js';
import { FILE_REFUSALS } from './files.js';
import { FINANCE_REFUSALS } from './finance.js';
import { HTTP_REFUSALS } from './http.js';
import { IMPORT_REFUSALS } from './imports.js';
import { LEAVE_REFUSALS } from './leave.js';
import { ORGANIZATION_REFUSALS } from './organization.js';
import { PEOPLE_REFUSALS } from './people.js';
import { REQUEST_REFUSALS } from './requests.js';
import { SPREADSHEET_REFUSALS } from './spreadsheets.js';

export const REFUSALS = {
    ...ACCOUNT_REFUSALS,
    ...ATTENDANCE_REFUSALS,
    ...FIELD_REFUSALS,
    ...FILE_REFUSALS,
    ...FINANCE_REFUSALS,
    ...HTTP_REFUSALS,
    ...IMPORT_REFUSALS,
    ...LEAVE_REFUSALS,
    ...ORGANIZATION_REFUSALS,
    ...PEOPLE_REFUSALS,
    ...REQUEST_REFUSALS,
    ...SPREADSHEET_REFUSALS,
};
