import { createWordMatcher } from '../headings.js';

const namesNet = createWordMatcher('net|nett|netto|neto|bersih|thp|take home|diterima|dibayarkan');
const namesTotal = createWordMatcher('total|subtotal|jumlah|jml');
const namesGross = createWordMatcher('gross|bruto|kotor');
const namesRepayment = createWordMatcher('kasbon|kas bon|cashbon|loans?|pinjaman|advances?');
const namesDeduction = createWordMatcher('pot|potongan|deductions?');
const namesLevy = createWordMatcher('pph|pajak|tax|bpjs|bpjstk|jamsostek|jht|jp|iuran|denda');
const namesEarning = createWordMatcher(
    'gaji|gapok|upah|tunjangan|tunj|tj|lembur|bonus|thr|insentif|komisi|honor|rapel|uang (makan|transport|transportasi)|' +
        'pendapatan|penghasilan|salary|basic|base pay|wages?|allowances?|overtime|incentives?|commission|earnings?',
);

// Hours, rates, balances and the employer's contributions stand in payroll sheets but are not paid or deducted.
const namesOtherFigure = createWordMatcher(
    'jam|hours?|hrs|hari(?! (raya|tua|libur))|days?|tarif|rate|persen|sisa|saldo|balance|outstanding|' +
        'perusahaan|employer|company|ditanggung|jkk|jkm|dasar|kena pajak|taxable|ptkp|pkp',
);

const findTotalTarget = keywords => {
    if (
        namesGross(keywords) ||
        /^\w+ (earnings?|income|pendapatan|penghasilan|penerimaan)( rp| idr)?$/.test(keywords)
    ) {
        return 'totalEarnings';
    }
    return /^\w+ (pot|potongan|deductions?)( rp| idr)?$/.test(keywords) ? 'totalDeductions' : 'subtotal';
};

/** Returns the target that a payroll heading's `keywords` name, or null if they name none or contradict. */
export const findAmountTarget = keywords => {
    if (namesOtherFigure(keywords) || /(^|\D )%/.test(keywords)) {
        return null;
    }
    if (namesNet(keywords)) {
        return 'net';
    }
    if (namesTotal(keywords) || namesGross(keywords)) {
        return findTotalTarget(keywords);
    }
    if (namesRepayment(keywords)) {
        return 'repayment';
    }
    if (namesDeduction(keywords)) {
        return 'deduction';
    }
    // "Tunjangan PPh" and "Salary tax" have words of both kinds.
    if (namesEarning(keywords) === namesLevy(keywords)) {
        return null;
    }
    return namesEarning(keywords) ? 'earning' : 'deduction';
};
