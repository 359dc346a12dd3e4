export const FINANCE_REFUSALS = {
    payslip_exists: {
        status: 409,
        en: 'This person already has a payslip for this period. Revise that one.',
        id: 'Karyawan ini sudah memiliki slip gaji untuk periode ini. Revisi slip tersebut.',
    },
    payslip_retracted: {
        status: 409,
        en: 'This payslip has been retracted.',
        id: 'Slip gaji ini sudah ditarik.',
    },
    negative_net: {
        status: 422,
        en: 'The deductions are larger than the earnings. Confirm that the net pay is negative.',
        id: 'Potongan lebih besar daripada pendapatan. Konfirmasikan bahwa gaji bersih negatif.',
    },
    advance_needs_deduction: {
        status: 422,
        en: 'Only a deduction can repay an advance.',
        id: 'Hanya potongan yang dapat melunasi kasbon.',
    },
    unknown_advance: {
        status: 422,
        en: "Choose one of this person's advances in the same currency.",
        id: 'Pilih salah satu kasbon karyawan ini dengan mata uang yang sama.',
    },
    repayment_exceeds_balance: {
        status: 422,
        en: 'This is more than the {balance} still owed on the advance.',
        id: 'Jumlah ini melebihi sisa kasbon sebesar {balance}.',
    },
    not_payable: {
        status: 409,
        en: 'Only a reimbursement that is still unpaid can be marked paid.',
        id: 'Hanya reimbursement yang belum dibayar yang dapat ditandai lunas.',
    },
    bill_approver_invalid: {
        status: 422,
        en: 'Choose an approver or an HR admin.',
        id: 'Pilih seorang penyetuju atau admin HR.',
    },
    bill_already_decided: {
        status: 409,
        en: 'This bill has already been decided.',
        id: 'Tagihan ini sudah diputuskan.',
    },
};
