import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addDaysToDate, getYear } from '@rekan/rules/dates';
import { getDateInZone, MINUTE_MS } from '@rekan/rules/timeZones';
import { countBy, pick, range, uniq } from 'es-toolkit';
import { createEmail } from '../../../../test/support/company.js';
import { ADVANCE, PAYSLIP_LINES } from '../../../../test/support/payloads.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { connectClient } from './cluster.js';

export const RECOVERY_TIMEOUT_MS = 3 * MINUTE_MS;

const WRITER_COUNT = 4;
// Within the 31 days for which a queued tap is accepted.
const TAP_DATE_COUNT = 28;

/** Sends one write of each kind, and returns their replies. */
const writeBatch = async (post, { hr, manager, employee, annualLeave }, batchIndex) => {
    const date = addDaysToDate(getDateInZone(new Date(), 'UTC'), -1 - (batchIndex % TAP_DATE_COUNT));
    const tapClock = (intent, time) =>
        post(
            employee,
            '/attendance/clock',
            { deviceTime: `${date}T${time}:00Z`, withinRadius: null },
            { 'X-Clock-Intent': intent, 'X-Clock-Source': 'queue' },
        );

    await tapClock('in', '08:00');
    const request = await post(employee, '/requests', {
        id: randomUUID(),
        type: 'advance',
        payload: ADVANCE,
    });
    await post(manager, `/steps/${request.steps[0].id}/decision`, { decision: 'approved' });
    const invite = await post(hr, '/admin/invites', {
        name: 'Nina',
        email: createEmail('Nina'),
        role: 'employee',
    });
    const memberId = invite.member.id;
    const advance = await post(hr, '/admin/finance', { memberId, kind: 'advance', amount: 1000, date });
    const instalment = { label: 'Instalment', kind: 'deduction', amount: 100, advanceId: advance.id };
    const payslip = await post(hr, '/admin/payslips', {
        memberId,
        period: '2026-12',
        lines: [...PAYSLIP_LINES, instalment],
    });
    const adjustment = {
        memberId,
        leaveTypeId: annualLeave.id,
        year: getYear(date),
        days: 1,
        reason: 'Bonus',
    };
    await post(hr, '/admin/leave-adjustments', adjustment);
    return { request, invite, advance, payslip, attendance: await tapClock('out', '17:00') };
};

/** Writes until `stop` is called. Like the app, it repeats an unanswered call with the same Idempotency-Key. */
export const startWriteLoad = ({ servers }, company, random) => {
    const load = { batches: [], acknowledgedCount: 0, retryCount: 0 };
    let startedBatchCount = 0;
    let isStopped = false;

    const rethrowIfRefusal = error => {
        if (error.status < 500) {
            throw error;
        }
        load.retryCount += 1;
    };
    const postUntilAcknowledged = async (client, path, body, extraHeaders) => {
        const headers = { ...extraHeaders, 'Idempotency-Key': randomUUID() };
        const reply = await waitUntil(
            () =>
                connectClient(random.drawItem(servers), client)
                    .post(path, body, headers)
                    .catch(rethrowIfRefusal),
            RECOVERY_TIMEOUT_MS,
        );
        load.acknowledgedCount += 1;
        return reply;
    };
    const runWriter = async () => {
        while (!isStopped) {
            startedBatchCount += 1;
            load.batches.push(await writeBatch(postUntilAcknowledged, company, startedBatchCount));
        }
    };

    const completion = Promise.all(range(WRITER_COUNT).map(runWriter));
    return Object.assign(load, {
        waitForWrites(writeCount) {
            const targetCount = load.acknowledgedCount + writeCount;
            return waitUntil(() => load.acknowledgedCount >= targetCount, RECOVERY_TIMEOUT_MS);
        },
        stop() {
            isStopped = true;
            return completion;
        },
    });
};

/** Asserts that the database holds each write of `batches` exactly once. */
export const assertAppliedOnce = async (db, batches) => {
    const assertIds = async (query, expectedIds) => {
        const rows = await query;
        assert.deepEqual(rows.map(({ id }) => id).sort(), expectedIds.toSorted());
    };
    const listIds = recordName => batches.map(batch => batch[recordName].id);
    const inviteeIds = batches.map(({ invite }) => invite.member.id);
    const attendanceIds = uniq(listIds('attendance'));

    await assertIds(db('requests'), listIds('request'));
    await assertIds(
        db('financialRecords').whereNotNull('linkedRequestId').select({ id: 'linkedRequestId' }),
        listIds('request'),
    );
    await assertIds(db('members').where({ userId: null }), inviteeIds);
    await assertIds(db('financialRecords').where({ amount: 1000, balance: 900 }), listIds('advance'));
    await assertIds(db('payslips'), listIds('payslip'));
    await assertIds(db('leaveLedger').select({ id: 'memberId' }), inviteeIds);
    await assertIds(db('attendanceRecords').whereNotNull('clockOut'), attendanceIds);

    const expectedAuditCounts = {
        'request.submitted': batches.length,
        'request.approved': batches.length,
        // The approved advance, the entered advance and its instalment.
        'financial_record.created': 3 * batches.length,
        'payslip.published': batches.length,
        'leave_balance.adjusted': batches.length,
    };
    const auditCounts = countBy(await db('auditLog').select('action'), ({ action }) => action);
    assert.deepEqual(pick(auditCounts, Object.keys(expectedAuditCounts)), expectedAuditCounts);
};
