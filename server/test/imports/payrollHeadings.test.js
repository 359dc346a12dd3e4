import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toHeadingKeywords } from '../../src/imports/headings.js';
import { createPayslipLayout } from '../../src/imports/payslips/layout.js';

const layout = createPayslipLayout({ currency: 'IDR', rememberedTargets: new Map() });

const proposeTarget = heading =>
    layout.proposeTarget({ heading, keywords: toHeadingKeywords(heading), hasNumbers: () => true });

for (const [expectedTarget, headings] of [
    [
        'earning',
        ['GAJI POKOK', 'Tunj. Makan', 'Tunjangan Hari Raya', 'Lembur (Rp)', 'BasicSalary', 'meal_allowance'],
    ],
    [
        'deduction',
        ['Pot. BPJS', 'PPh21', 'BPJS Kesehatan 1%', 'Income tax', 'Potongan Gaji', 'No-pay deduction'],
    ],
    ['repayment', ['Kasbon', 'Potongan Kasbon', 'Loan', 'Salary advance']],
    ['totalEarnings', ['Gaji Bruto', 'Total Pendapatan', 'Gross pay', 'Total Earnings (IDR)']],
    ['totalDeductions', ['Total Potongan', 'Total deductions', 'Jumlah Potongan (Rp)']],
    ['subtotal', ['Total', 'Total Tunjangan']],
    ['net', ['Gaji Bersih', 'Take Home Pay', 'THP', 'Jumlah Diterima']],
    ['ignore', ['No', 'No. Rekening', 'No BPJS', 'Tax ID', 'NPWP', 'Golongan']],
    [null, ['Koperasi', 'Tunjangan PPh', 'Jam Lembur', 'BPJS Perusahaan', 'Sisa Kasbon', 'Tax %', 'Jabatan']],
]) {
    test(`${headings.join(', ')} are proposed as ${expectedTarget}`, () => {
        assert.deepEqual(
            headings.map(proposeTarget),
            headings.map(() => expectedTarget),
        );
    });
}
