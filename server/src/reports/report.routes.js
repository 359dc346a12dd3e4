// A report is {name, summary, titleKey, query, ordering, selectRows, buildItems, listColumns}. `selectRows(context)`
// returns a Knex query, and `buildItems(context, rows)` completes one page or batch of its rows.
import { attendanceTrendQuery } from '@rekan/rules/schemas/reports';
import { iterateBatches, loadPage } from '../database/pagination.js';
import { defineRoute } from '../http/route.js';
import { getSheetText } from '../spreadsheets/texts.js';
import { createSheetReply } from '../spreadsheets/writing.js';
import { advanceReport } from './advanceReport.js';
import { attendanceReport } from './attendanceReport.js';
import { listDailyCounts } from './attendanceTrend.js';
import { requireKnownFilters } from './filters.js';
import { leaveReport } from './leaveReport.js';
import { peopleReport } from './peopleReport.js';

const loadReportPage = async (context, report) => {
    const page = await loadPage(report.selectRows(context), context.query, report.ordering);
    return { ...page, items: await report.buildItems(context, page.items) };
};

async function* iterateReportItems(context, report) {
    for await (const rows of iterateBatches(report.selectRows(context), report.ordering)) {
        yield report.buildItems(context, rows);
    }
}

const exportReport = async (context, report) => {
    const { format, from, to, year } = context.query;
    const title = getSheetText(report.titleKey, context.language);
    const table = {
        title,
        columns: await report.listColumns(context),
        batches: iterateReportItems(context, report),
    };
    return createSheetReply(table, format, [title, from, to, year].filter(Boolean).join(' '));
};

const defineReportRoute = report =>
    defineRoute(`GET /admin/reports/${report.name}`, {
        summary: report.summary,
        access: 'hr_admin',
        input: { query: report.query },
        prepare: requireKnownFilters,
        handle: context =>
            context.query.format === 'json' ? loadReportPage(context, report) : exportReport(context, report),
    });

export const reportRoutes = [
    ...[attendanceReport, leaveReport, advanceReport, peopleReport].map(defineReportRoute),

    defineRoute('GET /admin/reports/attendance-trend', {
        summary: 'Count the members on time, late, absent and on leave on each date of a range',
        access: 'hr_admin',
        input: { query: attendanceTrendQuery },
        prepare: requireKnownFilters,
        handle: async context => ({ days: await listDailyCounts(context) }),
    }),
];
