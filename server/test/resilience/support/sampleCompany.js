import { randomUUID } from 'node:crypto';
import { createCompany } from '../../../../test/support/company.js';
import {
    ADVANCE,
    buildLeave,
    NIGHT_WORKPLACE,
    PAYSLIP_LINES,
    PDF_BYTES,
} from '../../../../test/support/payloads.js';
import { toJakartaInstant } from '../../../../test/support/testServer.js';

const reason = 'Agreed with HR';

const writeSettings = async (send, { hr, manager, employee }) => {
    await send(hr, 'POST', '/admin/workplaces', NIGHT_WORKPLACE);
    await send(hr, 'POST', '/admin/holidays', { date: '2027-04-01', name: 'Founding day' });
    await send(hr, 'POST', '/admin/leave-types', {
        name: 'Study leave',
        annualQuota: 3,
        requiresAttachment: false,
    });
    await send(hr, 'PUT', '/admin/chains/job_change', { steps: [{ kind: 'role', value: 'hr_admin' }] });
    await send(hr, 'PATCH', `/admin/members/${employee.id}`, { employeeNo: '00102' });
    await send(manager, 'PUT', '/deputy', {
        memberId: hr.id,
        startDate: '2027-03-01',
        endDate: '2027-03-05',
    });
};

const writeAttendance = async (send, { hr, employee }) => {
    for (const [intent, time] of Object.entries({ in: '08:00', out: '09:00' })) {
        const tap = { deviceTime: toJakartaInstant(`2027-01-11 ${time}`), withinRadius: null };
        await send(employee, 'POST', '/attendance/clock', tap, { 'X-Clock-Intent': intent });
    }
    const correction = { clockIn: '08:00', clockOut: '17:00', reason };
    await send(hr, 'PUT', `/admin/attendance/${employee.id}/2027-01-08`, correction);
};

const writeRequests = async (send, { hr, manager, employee, annualLeave }) => {
    const submitRequest = (client, type, payload) =>
        send(client, 'POST', '/requests', { id: randomUUID(), type, payload });
    const approveRequest = (client, { steps }) =>
        send(client, 'POST', `/steps/${steps[0].id}/decision`, { decision: 'approved' });

    const { id: attachmentId } = await employee.uploadFile(PDF_BYTES, 'Invitation.pdf');
    const leave = buildLeave(annualLeave, '2027-02-01', '2027-02-02', { attachmentId });
    await approveRequest(manager, await submitRequest(employee, 'leave', leave));
    const adjustment = { memberId: employee.id, leaveTypeId: annualLeave.id, year: 2027, days: 1.5, reason };
    await send(hr, 'POST', '/admin/leave-adjustments', adjustment);

    const jobChange = {
        targetMemberId: employee.id,
        field: 'grade',
        newValue: 'G4',
        effectiveDate: '2027-03-01',
    };
    await approveRequest(hr, await submitRequest(manager, 'job_change', jobChange));

    const { steps } = await submitRequest(employee, 'advance', ADVANCE);
    await send(hr, 'POST', `/admin/steps/${steps[0].id}/reassign`, { approverId: hr.id, reason });
};

const writeFinance = async (send, { hr, manager, employee }) => {
    const entry = { memberId: employee.id, amount: 1000.5, date: '2027-01-04' };
    const reimbursement = await send(hr, 'POST', '/admin/finance', { ...entry, kind: 'reimbursement' });
    await send(hr, 'POST', `/admin/finance/${reimbursement.id}/pay`);

    const advance = await send(hr, 'POST', '/admin/finance', { ...entry, kind: 'advance' });
    const publishPayslip = period =>
        send(hr, 'POST', '/admin/payslips', { memberId: employee.id, period, lines: PAYSLIP_LINES });
    const [retracted, revised] = [await publishPayslip('2026-11'), await publishPayslip('2026-12')];
    const lines = [
        ...PAYSLIP_LINES,
        { label: 'Instalment', kind: 'deduction', amount: 250, advanceId: advance.id },
    ];
    await send(hr, 'POST', `/admin/payslips/${retracted.id}/retract`, { reason });
    await send(hr, 'POST', `/admin/payslips/${revised.id}/revise`, { lines, reason });

    const bill = await send(hr, 'POST', '/admin/bills', {
        vendor: 'Toko Kertas',
        amount: 120.25,
        currency: 'USD',
        approverId: manager.id,
    });
    await send(manager, 'POST', `/bills/${bill.id}/decision`, { decision: 'authorized' });
};

const writeNews = async (send, { hr }) => {
    const { id: fileId } = await hr.uploadFile(PDF_BYTES, 'Handbook.pdf');
    await send(hr, 'POST', '/admin/documents', {
        category: 'Policies',
        title: 'Handbook',
        fileId,
        visibleTo: 'all',
    });
    await send(hr, 'POST', '/admin/announcements', { title: 'Welcome', body: 'Selamat datang.' });
};

const sendOnce = (client, ...call) => client.call(...call);

/**
 * Creates a company with one record of each kind on a test server at START_TIME. Each form's call goes
 * through `send(client, method, path, body, headers)`, with the headers that the app sends.
 */
export const createSampleCompany = async (server, send = sendOnce) => {
    const company = await createCompany(server);
    const sendWithKey = (client, method, path, body, headers) =>
        send(client, method, path, body, {
            ...headers,
            ...(method === 'POST' && { 'Idempotency-Key': randomUUID() }),
        });
    for (const writeRecords of [writeSettings, writeAttendance, writeRequests, writeFinance, writeNews]) {
        await writeRecords(sendWithKey, company);
    }
    return company;
};

const importPayslip = ({ hr, manager }) => {
    const form = new FormData();
    form.append('columns', JSON.stringify({ B: { target: 'earning' } }));
    form.append('file', new Blob([`Email,Premi\n${manager.member.email},100`]), 'payroll.csv');
    return hr.post('/admin/imports/payslips?period=2026-12&commit=true', form);
};

/** Creates the sample company, and the rows that only imports, jobs and password resets write. */
export const fillDatabase = async server => {
    const company = await createSampleCompany(server);
    await importPayslip(company);
    await server.guest.post('/auth/forgot-password', { email: company.manager.member.email });
    server.setTime('2027-01-13 09:00');
    await server.runJob('markAbsences');
    await server.waitForEmptyQueue();
    return company;
};
