import * as z from 'zod';
import { countDates } from '../dates.js';
import { SHEET_FORMATS } from '../spreadsheets.js';
import { dateField, idField, nameField, pageQuery, refuseWith, yearField } from './fields.js';

const MAX_REPORT_DAYS = 366;

const addDateRange = schema =>
    schema
        .extend({ from: dateField, to: dateField })
        .refine(({ from, to }) => to >= from, refuseWith('end_before_start', 'to'))
        .refine(
            ({ from, to }) => countDates(from, to) <= MAX_REPORT_DAYS,
            refuseWith('range_too_long', 'to'),
        );

const memberFilters = z.object({ department: nameField.optional(), workplaceId: idField.optional() });

export const reportQuery = memberFilters.extend({
    ...pageQuery.shape,
    format: z.enum(['json', ...SHEET_FORMATS]).default('json'),
});

export const reportRangeSchema = addDateRange(z.object({}));
export const attendanceReportQuery = addDateRange(reportQuery);
export const attendanceTrendQuery = addDateRange(memberFilters);
export const leaveReportQuery = reportQuery.extend({ year: yearField.optional() });
