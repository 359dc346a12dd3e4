import { getMonth, getMonthRange } from '@rekan/rules/dates';
import {
    attendanceQuery,
    boardQuery,
    clockHeadersSchema,
    clockTapSchema,
    correctionSchema,
} from '@rekan/rules/schemas/attendance';
import { dateField, idField } from '@rekan/rules/schemas/fields';
import * as z from 'zod';
import { slicePage } from '../database/pagination.js';
import { defineRoute, requireFound } from '../http/route.js';
import { loadSelfOrSupervised, lockMember } from '../people/members.js';
import { recordTap } from './clocking.js';
import { correctAttendance, isRepeatedCorrection, planCorrection } from './corrections.js';
import { sumWeekOvertimeMinutes } from './overtime.js';
import { listRecords, presentRecord } from './records.js';
import { loadTodayBoard } from './todayBoard.js';

export const attendanceRoutes = [
    defineRoute('POST /attendance/clock', {
        summary: 'Clock in or out',
        access: 'member',
        input: { body: clockTapSchema, headers: clockHeadersSchema },
        handle: async context => {
            const { now, headers, body } = context;
            const tap = { ...body, intent: headers['x-clock-intent'], source: headers['x-clock-source'] };
            return presentRecord(await recordTap(context, tap), now);
        },
    }),

    defineRoute('GET /attendance', {
        summary: "List a month of the caller's records, or of a member whom the caller supervises",
        access: 'member',
        input: { query: attendanceQuery },
        handle: async context => {
            const { db, now, caller, query } = context;
            const member = await loadSelfOrSupervised(context, query.memberId);
            const records = await listRecords(
                db,
                member.id,
                getMonthRange(query.month ?? getMonth(caller.today)),
            );
            return slicePage(
                records.map(record => presentRecord(record, now)),
                query,
            );
        },
    }),

    defineRoute('GET /attendance/today', {
        summary: "List who is in today: everyone for HR, else the caller's reports",
        access: 'member',
        input: { query: boardQuery },
        handle: loadTodayBoard,
    }),

    defineRoute('GET /overtime-week', {
        summary: "Sum the caller's pending and approved overtime in the week of a date",
        access: 'member',
        input: { query: z.object({ date: dateField }) },
        handle: async context => ({
            minutes: await sumWeekOvertimeMinutes(context, context.caller.member.id, context.query.date),
        }),
    }),

    defineRoute('PUT /admin/attendance/:memberId/:date', {
        summary: "Correct a member's record",
        access: 'hr_admin',
        input: { params: z.object({ memberId: idField, date: dateField }), body: correctionSchema },
        handle: async context => {
            const {
                now,
                outbox,
                params: { memberId, date },
                body,
            } = context;
            const member = requireFound(await lockMember(context, memberId));
            const plan = await planCorrection(context, member, date, body);
            if (isRepeatedCorrection(context, plan, body.reason)) {
                return presentRecord(plan.record, now);
            }
            const record = await correctAttendance(context, member, plan, body.reason);
            outbox.notifyMembers([memberId], {
                kind: 'attendance_corrected',
                refId: record.id,
                params: { date },
            });
            return presentRecord(record, now);
        },
    }),
];
