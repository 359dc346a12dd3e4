// An action takes the context that races.js builds. It resolves to its reply, or to undefined when it
// finds no record to act on.
import { addDaysToDate } from '@rekan/rules/dates';
import { ADVANCE, buildLeave, PAYSLIP_LINES } from '../../../../test/support/payloads.js';

const ROLES = ['employee', 'approver', 'hr_admin'];
const REASON = 'Concurrent change';
// Few candidates make concurrent actions meet on the same record.
const CANDIDATE_COUNT = 4;

const drawRecent = async ({ random }, query) =>
    random.drawItem(await query.orderBy('seq', 'desc').limit(CANDIDATE_COUNT));

const selectOpenAdvances = ({ selectRows }) =>
    selectRows('financialRecords').where({ kind: 'advance' }).where('balance', '>', 0);

const drawPayslip = race => drawRecent(race, race.selectRows('payslips').where({ retractedAt: null }));

const drawWaitingStep = race =>
    drawRecent(race, race.selectRows('approvalSteps').whereNotNull('waitingSince'));

const drawPayslipLines = async (race, memberId) => {
    const advance = await drawRecent(race, selectOpenAdvances(race).where({ memberId }));
    const amount = race.random.drawInteger(100, 600);
    return [...PAYSLIP_LINES, { label: 'Instalment', kind: 'deduction', amount, advanceId: advance?.id }];
};

const submitLeave = ({ random, drawActor, drawDate, leaveType }) => {
    const startDate = drawDate(-6, 24);
    const extraDayCount = random.drawInteger(0, 2);
    const endDate = addDaysToDate(startDate, extraDayCount);
    const payload = buildLeave(leaveType, startDate, endDate, { halfDay: extraDayCount === 0 });
    return drawActor().submitRequest('leave', payload);
};

const submitAdvance = ({ drawActor }) => drawActor().submitRequest('advance', { ...ADVANCE, amount: 1000 });

const submitJobChange = ({ hr, drawMemberId, drawDate }) =>
    hr.submitRequest('job_change', {
        targetMemberId: drawMemberId(),
        field: 'manager',
        newValue: drawMemberId(),
        effectiveDate: drawDate(-2, 1),
    });

const decideStep = async race => {
    const step = await drawWaitingStep(race);
    const approver =
        step && race.drawActor(({ id, role }) => id === step.approverId || role === step.approverRole);
    const decision = race.random.drawItem(['approved', 'approved', 'approved', 'rejected']);
    return approver?.post(`/steps/${step.id}/decision`, { decision, comment: REASON });
};

const reassignStep = async race => {
    const step = await drawWaitingStep(race);
    const body = { approverId: race.drawMemberId(), reason: REASON };
    return step && race.hr.post(`/admin/steps/${step.id}/reassign`, body);
};

const withdrawRequest = async race => {
    const request = await drawRecent(
        race,
        race.selectRows('requests').whereIn('status', ['pending', 'approved']),
    );
    const owner = request && race.drawActor(({ id }) => id === request.memberId);
    return owner?.post(`/requests/${request.id}/withdraw`);
};

const grantAdvance = ({ hr, drawMemberId, today }) =>
    hr.post('/admin/finance', { memberId: drawMemberId(), kind: 'advance', amount: 1000, date: today });

const repayAdvance = async race => {
    const advance = await drawRecent(race, selectOpenAdvances(race));
    const entry = { kind: 'deduction', amount: race.random.drawInteger(100, 600), date: race.today };
    return (
        advance &&
        race.hr.post('/admin/finance', { ...entry, memberId: advance.memberId, advanceId: advance.id })
    );
};

const publishPayslip = async race => {
    const memberId = race.drawMemberId();
    const period = `2026-0${race.random.drawInteger(1, 3)}`;
    return race.hr.post('/admin/payslips', {
        memberId,
        period,
        lines: await drawPayslipLines(race, memberId),
    });
};

const revisePayslip = async race => {
    const payslip = await drawPayslip(race);
    const lines = payslip && (await drawPayslipLines(race, payslip.memberId));
    return payslip && race.hr.post(`/admin/payslips/${payslip.id}/revise`, { lines, reason: REASON });
};

const retractPayslip = async race => {
    const payslip = await drawPayslip(race);
    return payslip && race.hr.post(`/admin/payslips/${payslip.id}/retract`, { reason: REASON });
};

const tapClock = ({ random, drawActor, drawDate }) => {
    const deviceTime = `${drawDate(-6, -1)}T${random.drawItem(['07:55', '08:30', '17:05'])}:00Z`;
    return drawActor().post('/attendance/clock', { deviceTime, withinRadius: null });
};

const correctAttendance = ({ random, hr, drawMemberId, drawDate }) => {
    const body = { clockIn: random.drawItem([null, '08:00', '09:00']), clockOut: null, reason: REASON };
    return hr.put(`/admin/attendance/${drawMemberId()}/${drawDate(-6, -1)}`, body);
};

const adjustBalance = ({ random, hr, drawMemberId, leaveType, years }) =>
    hr.post('/admin/leave-adjustments', {
        memberId: drawMemberId(),
        leaveTypeId: leaveType.id,
        year: random.drawItem(years),
        days: random.drawItem([-2, -0.5, 1, 2]),
        reason: REASON,
    });

const declareHoliday = ({ hr, drawDate }) =>
    hr.post('/admin/holidays', { date: drawDate(-6, 12), name: 'Company day' });

const changeRole = ({ random, hr, drawMemberId }) =>
    hr.patch(`/admin/members/${drawMemberId()}`, { role: random.drawItem(ROLES) });

const deactivateMember = ({ hr, drawMemberId }) =>
    hr.patch(`/admin/members/${drawMemberId()}`, { active: false });

const reactivateMember = ({ random, hr, members }) => {
    const member = random.drawItem(members.filter(({ active }) => !active));
    return member && hr.patch(`/admin/members/${member.id}`, { active: true });
};

const ACTION_WEIGHTS = [
    [submitLeave, 5],
    [submitAdvance, 1],
    [submitJobChange, 2],
    [decideStep, 10],
    [reassignStep, 2],
    [withdrawRequest, 2],
    [grantAdvance, 1],
    [repayAdvance, 2],
    [publishPayslip, 2],
    [revisePayslip, 2],
    [retractPayslip, 1],
    [tapClock, 4],
    [correctAttendance, 2],
    [adjustBalance, 2],
    [declareHoliday, 1],
    [changeRole, 2],
    [deactivateMember, 1],
    [reactivateMember, 2],
];

/** Each action appears as many times as its weight. */
export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => Array(weight).fill(action));
