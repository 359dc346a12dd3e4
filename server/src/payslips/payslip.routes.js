import { PDF_MIME } from '@rekan/rules/files';
import { sumPayslipLines } from '@rekan/rules/finance';
import { Refusal } from '@rekan/rules/refusal';
import { idParams, monthField, pageQuery } from '@rekan/rules/schemas/fields';
import {
    orgPayslipQuery,
    payslipRetractionSchema,
    payslipRevisionSchema,
    payslipSchema,
} from '@rekan/rules/schemas/finance';
import { pick } from 'es-toolkit';
import * as z from 'zod';
import { loadPage } from '../database/pagination.js';
import { toContainsPattern } from '../database/sql.js';
import { FileReply } from '../http/fileReply.js';
import { defineRoute } from '../http/route.js';
import { findMember, requireMember } from '../people/members.js';
import { loadPayslip, lockPayslip, requireNotRetracted, selectPayslips } from './payslips.js';
import { publishPayslips, retractPayslip, revisePayslips } from './publishing.js';

const LATEST_PERIOD_FIRST = {
    direction: 'desc',
    keys: { 'payslips.period': monthField, 'payslips.seq': z.int() },
};

const selectCurrentPayslips = (context, filter) =>
    selectPayslips(context)
        .where({ ...filter, retractedAt: null })
        .select('payslips.seq');

const requireConfirmedNet = ({ lines, confirmNegativeNet }) => {
    if (sumPayslipLines(lines).net < 0 && !confirmNegativeNet) {
        throw new Refusal('negative_net', { field: 'confirmNegativeNet' });
    }
};

export const payslipRoutes = [
    defineRoute('GET /payslips', {
        summary: "List the caller's payslips, latest period first",
        access: 'member',
        input: { query: pageQuery },
        handle: context => {
            const payslips = selectCurrentPayslips(context, { memberId: context.caller.member.id });
            return loadPage(payslips, context.query, LATEST_PERIOD_FIRST);
        },
    }),

    defineRoute('GET /payslips/:id', {
        summary: 'Read a payslip',
        access: 'member',
        input: { params: idParams },
        handle: context => loadPayslip(context, context.params.id),
    }),

    defineRoute('GET /payslips/:id/pdf', {
        summary: 'Download a payslip as a PDF',
        access: 'member',
        input: { params: idParams },
        handle: async context => {
            const payslip = requireNotRetracted(await loadPayslip(context, context.params.id));
            // Loaded on first use, because pdfkit adds to the start-up time and memory of every process.
            const { renderPayslipPdf } = await import('./payslipPdf.js');
            const { title, content } = renderPayslipPdf(payslip, context.caller.org, context.language);
            return new FileReply({ name: title, mime: PDF_MIME, content });
        },
    }),

    defineRoute('GET /admin/payslips', {
        summary: "List the organization's payslips",
        access: 'hr_admin',
        input: { query: orgPayslipQuery },
        handle: context => {
            const { query } = context;
            const payslips = selectCurrentPayslips(context, pick(query, ['period', 'memberId']));
            if (query.search) {
                payslips.whereLike('searchText', toContainsPattern(query.search));
            }
            return loadPage(payslips, query, LATEST_PERIOD_FIRST);
        },
    }),

    defineRoute('POST /admin/payslips', {
        summary: 'Publish a payslip',
        access: 'hr_admin',
        input: { body: payslipSchema },
        idempotent: true,
        handle: async context => {
            const { memberId, period, lines } = context.body;
            const member = requireMember(await findMember(context, memberId), 'memberId');
            requireConfirmedNet(context.body);
            const [id] = await publishPayslips(context, [{ member, period, lines }]);
            return loadPayslip(context, id);
        },
    }),

    defineRoute('POST /admin/payslips/:id/revise', {
        summary: "Replace a payslip's lines, keeping its history",
        access: 'hr_admin',
        input: { params: idParams, body: payslipRevisionSchema },
        idempotent: true,
        handle: async context => {
            const { params, body } = context;
            const payslip = await lockPayslip(context, params.id);
            requireConfirmedNet(body);
            await revisePayslips(context, [{ payslip, lines: body.lines }], body.reason);
            return loadPayslip(context, params.id);
        },
    }),

    defineRoute('POST /admin/payslips/:id/retract', {
        summary: 'Retract a payslip, which frees its period',
        access: 'hr_admin',
        input: { params: idParams, body: payslipRetractionSchema },
        idempotent: true,
        handle: async context => {
            const { params, body } = context;
            await retractPayslip(context, await lockPayslip(context, params.id), body.reason);
            return loadPayslip(context, params.id);
        },
    }),
];
