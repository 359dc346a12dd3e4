import { addMonthsToMonth, getMonth } from '@rekan/rules/dates';

const SALARY_PER_GRADE = 2_250_000;

const buildLines = grade => {
    const salary = Number(grade.slice(1)) * SALARY_PER_GRADE;
    return [
        { label: 'Gaji pokok', kind: 'earning', amount: salary },
        { label: 'Tunjangan transportasi', kind: 'earning', amount: 750_000 },
        { label: 'Tunjangan makan', kind: 'earning', amount: 660_000 },
        { label: 'BPJS Kesehatan', kind: 'deduction', amount: salary / 100 },
        { label: 'BPJS Ketenagakerjaan', kind: 'deduction', amount: (salary * 3) / 100 },
        { label: 'PPh 21', kind: 'deduction', amount: salary / 40 },
    ];
};

const seedPayslips = async ({ people: { dewi }, today, setHoursAgo }) => {
    const members = await dewi.listItems('/admin/members');
    const advances = await dewi.listItems('/admin/finance?kind=advance');
    for (const [monthOffset, hoursAgo] of [
        [-2, 27 * 24],
        [-1, 9 * 24],
    ]) {
        setHoursAgo(hoursAgo);
        for (const { id: memberId, grade } of members) {
            const instalments = advances
                .filter(advance => advance.memberId === memberId && monthOffset === -1)
                .map(advance => ({
                    label: 'Cicilan kasbon',
                    kind: 'deduction',
                    amount: advance.dueInstalment,
                    advanceId: advance.id,
                }));
            await dewi.post('/admin/payslips', {
                memberId,
                period: addMonthsToMonth(getMonth(today), monthOffset),
                lines: [...buildLines(grade), ...instalments],
            });
        }
    }
};

const seedBills = async ({ people: { dewi, budi, ratna }, setHoursAgo }) => {
    const addBill = (approver, vendor, amount, currency, description) =>
        dewi.post('/admin/bills', { approverId: approver.id, vendor, amount, currency, description });
    setHoursAgo(4 * 24);
    const { id } = await addBill(budi, 'Percetakan Sinar Pagi', 3_250_000, 'IDR', 'Product catalogues');
    await budi.post(`/bills/${id}/decision`, { decision: 'authorized' });
    await addBill(ratna, 'Graha Sudirman Properti', 48_000_000, 'IDR', 'Sewa kantor satu triwulan');
    await addBill(budi, 'Harbour Trade Expo', 1240.5, 'USD', 'Stand at the Singapore trade fair');
};

export const seedFinance = async demo => {
    await seedPayslips(demo);
    await seedBills(demo);
};
