import { mapValues } from 'es-toolkit';
import { issueResetCode } from '../../../src/accounts/passwordResets.js';
import {
    addMember,
    ADVANCE,
    buildLeave,
    createCompany,
    inviteMember,
    NIGHT_WORKPLACE,
    PDF_BYTES,
    TRAVEL,
} from '../../setup.js';

const uploadPdf = (client, text) =>
    client.uploadFile(Buffer.concat([PDF_BYTES, Buffer.from(text)]), 'file.pdf');

const createRequests = async ({ owner, manager }, sickLeave) => {
    const sickNote = await uploadPdf(owner, 'private-sick-note');
    const draftFile = await uploadPdf(owner, 'private-draft-file');
    const buildSickLeave = (date, reason, file) =>
        buildLeave(sickLeave, date, date, { reason, attachmentId: file.id });
    const request = await owner.submitRequest(
        'leave',
        buildSickLeave('2027-01-07', 'private-leave-reason', sickNote),
    );
    const draft = await owner.post('/requests', {
        type: 'leave',
        draft: true,
        payload: buildSickLeave('2027-01-06', 'private-draft-reason', draftFile),
    });
    const trip = await owner.submitRequest('travel', { ...TRAVEL, purpose: 'private-trip-purpose' });
    await manager.decideRequest(trip);
    const advanceRequest = await owner.submitRequest('advance', ADVANCE);
    return { sickNote, draftFile, request, step: request.steps[0], draft, trip, advanceRequest };
};

const createFinanceRecords = async ({ hr, owner, manager }) => {
    const entry = { memberId: owner.id, amount: 4321.87, date: '2027-01-04', description: 'private-entry' };
    return {
        advance: await hr.post('/admin/finance', { ...entry, kind: 'advance' }),
        reimbursement: await hr.post('/admin/finance', { ...entry, kind: 'reimbursement' }),
        payslip: await hr.post('/admin/payslips', {
            memberId: owner.id,
            period: '2026-12',
            lines: [{ label: 'private-salary', kind: 'earning', amount: 98765.43 }],
        }),
        bill: await hr.post('/admin/bills', {
            vendor: 'private-vendor',
            amount: 750_000,
            currency: 'IDR',
            approverId: manager.id,
        }),
    };
};

const createHrRecords = async ({ hr, owner }, annualLeave) => {
    const documentFile = await uploadPdf(hr, 'private-contract-file');
    await hr.post('/admin/leave-adjustments', {
        memberId: owner.id,
        leaveTypeId: annualLeave.id,
        year: 2027,
        days: 2,
        reason: 'private-adjustment',
    });
    return {
        documentFile,
        document: await hr.post('/admin/documents', {
            category: 'private-category',
            title: 'private-contract-title',
            fileId: documentFile.id,
            visibleTo: owner.id,
        }),
        announcement: await hr.post('/admin/announcements', {
            title: 'private-announcement',
            body: 'Audit next week',
            department: owner.member.department,
        }),
        attendance: await hr.put(`/admin/attendance/${owner.id}/2027-01-11`, {
            clockIn: '07:53',
            reason: 'private-correction',
        }),
        holiday: await hr.post('/admin/holidays', { date: '2027-02-01', name: 'Founding day' }),
        workplace: await hr.post('/admin/workplaces', NIGHT_WORKPLACE),
    };
};

/** Creates an organization in which `owner` has one record of every kind. Returns {clients, ids, codes}. */
export const createScenario = async server => {
    const { hr, manager, employee: owner, annualLeave, sickLeave } = await createCompany(server);
    const clients = {
        owner,
        colleague: await addMember(hr, 'Citra Dewi', { managerId: manager.id }),
        manager,
        approver: await addMember(hr, 'Agus Salim', { role: 'approver' }),
        hr,
        deactivated: await addMember(hr, 'Dedi Kurnia', { role: 'hr_admin' }),
    };
    await hr.patch(`/admin/members/${clients.deactivated.id}`, { active: false });
    await hr.patch(`/admin/members/${owner.id}`, { grade: 'private-grade', employeeNo: 'private-number' });
    await hr.put('/admin/request-types/remote_work', { enabled: true });
    await owner.put('/deputy', {
        memberId: clients.colleague.id,
        startDate: '2027-01-11',
        endDate: '2027-01-15',
    });
    const invite = await inviteMember(hr, 'Indah Sari');
    const resetCode = await issueResetCode({ db: server.db, now: server.clock.now() }, owner.member.userId);

    const records = {
        ...clients,
        org: hr.org,
        annualLeave,
        sickLeave,
        invitee: invite.member,
        ...(await createRequests(clients, sickLeave)),
        ...(await createFinanceRecords(clients)),
        ...(await createHrRecords(clients, annualLeave)),
        notification: (await owner.listItems('/notifications'))[0],
        session: (await owner.listItems('/me/sessions'))[0],
    };
    return {
        clients,
        ids: mapValues(records, ({ id }) => id),
        codes: { invite: invite.code, reset: resetCode },
    };
};
