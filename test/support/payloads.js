export const OVERTIME = { date: '2027-01-12', startTime: '17:00', endTime: '19:00', reason: 'Stock count' };

export const ADVANCE = { amount: 2_000_000, purpose: 'School fees', repaymentMonths: 3 };

export const TRAVEL = {
    destination: 'Surabaya',
    startDate: '2027-01-12',
    endDate: '2027-01-13',
    purpose: 'Client visit',
    estimatedCost: 3_000_000,
};

export const PAYSLIP_LINES = [
    { label: 'Salary', kind: 'earning', amount: 5000 },
    { label: 'Tax', kind: 'deduction', amount: 500 },
];

export const TWO_STEP_CHAIN = { steps: [{ kind: 'manager' }, { kind: 'role', value: 'hr_admin' }] };

export const NIGHT_WORKPLACE = {
    name: 'Gudang Makassar',
    timeZone: 'Asia/Makassar',
    workStart: '22:00',
    workEnd: '06:00',
};

export const PDF_BYTES = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n');

export const buildLeave = (leaveType, startDate, endDate = startDate, fields = {}) => ({
    leaveTypeId: leaveType.id,
    startDate,
    endDate,
    halfDay: false,
    reason: 'Family event',
    ...fields,
});
