import { getYear } from '@rekan/rules/dates';
import { localizeName } from '@rekan/rules/language';
import { dateField, idParams, pageQuery, yearField } from '@rekan/rules/schemas/fields';
import { bundledHolidaysSchema, holidaySchema } from '@rekan/rules/schemas/organization';
import * as z from 'zod';
import { restoreWorkingDay } from '../attendance/daysOff.js';
import { loadPage } from '../database/pagination.js';
import { defineRoute, requireFound } from '../http/route.js';
import { listBundledHolidays } from './bundledHolidays.js';
import { applyNewHolidays, selectHolidaysOfYear } from './holidays.js';

const DATE_ORDER = { direction: 'asc', keys: { 'holidays.date': dateField } };

const presentHoliday = (holiday, language) => ({
    id: holiday.id,
    date: holiday.date,
    kind: holiday.kind,
    name: localizeName(holiday, language),
});

const presentHolidayList = (holidays, language) => ({
    items: holidays.map(holiday => presentHoliday(holiday, language)),
    nextCursor: null,
});

const listMissingBundledHolidays = async (context, year) => {
    const existingDates = await selectHolidaysOfYear(context, year).pluck('date');
    return listBundledHolidays().filter(
        ({ date }) => getYear(date) === year && !existingDates.includes(date),
    );
};

export const holidayRoutes = [
    defineRoute('GET /holidays', {
        summary: 'List the holidays',
        access: 'member',
        input: { query: pageQuery.extend({ year: yearField.optional() }) },
        handle: context => {
            const { db, orgId, language, query } = context;
            const holidays = query.year
                ? selectHolidaysOfYear(context, query.year)
                : db('holidays').where({ orgId });
            return loadPage(holidays, query, DATE_ORDER, holiday => presentHoliday(holiday, language));
        },
    }),

    defineRoute('POST /admin/holidays', {
        summary: 'Add a holiday',
        access: 'hr_admin',
        input: { body: holidaySchema },
        orgLock: 'exclusive',
        idempotent: true,
        handle: async context => {
            const { db, orgId, language, body } = context;
            const holidays = await db('holidays').insert({ ...body, orgId, kind: 'company' }, '*');
            await applyNewHolidays(context, holidays);
            return presentHoliday(holidays[0], language);
        },
    }),

    defineRoute('DELETE /admin/holidays/:id', {
        summary: 'Delete a holiday',
        access: 'hr_admin',
        input: { params: idParams },
        orgLock: 'exclusive',
        handle: async context => {
            const { db, orgId, outbox, params } = context;
            const [holiday] = await db('holidays').where({ orgId, id: params.id }).delete(['date', 'name']);
            await restoreWorkingDay(context, requireFound(holiday).date);
            outbox.addAuditEntry('holiday.deleted', { refId: params.id, before: holiday });
        },
    }),

    defineRoute('GET /admin/bundled-holidays', {
        summary: "List Indonesia's holidays of a year that the organization has not added",
        access: 'hr_admin',
        input: { query: z.object({ year: yearField }) },
        handle: async context =>
            presentHolidayList(
                await listMissingBundledHolidays(context, context.query.year),
                context.language,
            ),
    }),

    defineRoute('POST /admin/bundled-holidays', {
        summary: "Add Indonesia's national holidays or collective leave for a year",
        access: 'hr_admin',
        input: { body: bundledHolidaysSchema },
        orgLock: 'exclusive',
        handle: async context => {
            const { db, orgId, language, body } = context;
            const rows = (await listMissingBundledHolidays(context, body.year))
                .filter(({ kind }) => kind === body.kind)
                .map(holiday => ({ ...holiday, orgId }));
            const holidays = rows.length > 0 ? await db('holidays').insert(rows, '*') : [];
            await applyNewHolidays(context, holidays);
            return presentHolidayList(holidays, language);
        },
    }),
];
