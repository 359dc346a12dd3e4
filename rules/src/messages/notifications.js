// These texts also appear in banners and e-mails, so they never contain an amount or a reason for leave.
export const NOTIFICATION_KINDS = {
    step_waiting: {
        refType: 'request',
        mailed: true,
        en: "{name}'s {requestType} request is waiting for your decision.",
        id: 'Pengajuan {requestType} dari {name} menunggu keputusan Anda.',
    },
    step_overdue: {
        refType: 'request',
        mailed: true,
        en: "{name}'s {requestType} request has waited two working days for your decision.",
        id: 'Pengajuan {requestType} dari {name} sudah dua hari kerja menunggu keputusan Anda.',
    },
    step_approved: {
        refType: 'request',
        en: '{name} approved your {requestType} request. Another step remains.',
        id: '{name} menyetujui pengajuan {requestType} Anda. Masih ada tahap berikutnya.',
    },
    request_approved: {
        refType: 'request',
        mailed: true,
        en: 'Your {requestType} request was approved.',
        id: 'Pengajuan {requestType} Anda disetujui.',
    },
    request_rejected: {
        refType: 'request',
        mailed: true,
        en: 'Your {requestType} request was rejected.',
        id: 'Pengajuan {requestType} Anda ditolak.',
    },
    request_withdrawn: {
        refType: 'request',
        en: "{name}'s {requestType} request was withdrawn.",
        id: 'Pengajuan {requestType} dari {name} dibatalkan.',
    },
    deputy_named: {
        refType: 'deputy',
        en: '{name} named you as their deputy from {startDate} to {endDate}.',
        id: '{name} menunjuk Anda sebagai pengganti dari {startDate} hingga {endDate}.',
    },
    leave_adjusted: {
        refType: 'leave_balance',
        en: 'HR adjusted your leave balance for {year}.',
        id: 'HR menyesuaikan saldo cuti Anda untuk tahun {year}.',
    },
    leave_day_returned: {
        refType: 'request',
        en: '{date} is now a holiday, so it no longer counts as leave.',
        id: '{date} kini menjadi hari libur, jadi tidak lagi dihitung sebagai cuti.',
    },
    attendance_corrected: {
        refType: 'attendance',
        en: 'HR corrected your attendance for {date}.',
        id: 'HR mengoreksi absensi Anda pada {date}.',
    },
    marked_absent: {
        refType: 'attendance',
        en: 'You were marked absent on {date}.',
        id: 'Anda tercatat tidak hadir pada {date}.',
    },
    job_details_changed: {
        refType: 'member',
        en: 'Your job details were updated.',
        id: 'Data pekerjaan Anda telah diperbarui.',
    },
    job_change_failed: {
        refType: 'request',
        mailed: true,
        en: "{name}'s change of manager was not applied: the new manager is inactive or reports to them.",
        id: 'Pergantian atasan {name} tidak diterapkan: atasan baru nonaktif atau merupakan bawahannya.',
    },
    payslip_published: {
        refType: 'payslip',
        en: 'Your payslip for {period} is ready.',
        id: 'Slip gaji {period} Anda sudah terbit.',
    },
    payslip_revised: {
        refType: 'payslip',
        en: 'Your payslip for {period} was revised.',
        id: 'Slip gaji {period} Anda direvisi.',
    },
    payslip_retracted: {
        refType: 'payslip',
        en: 'Your payslip for {period} was retracted.',
        id: 'Slip gaji {period} Anda ditarik.',
    },
    financial_record_added: {
        refType: 'financial_record',
        en: 'HR added an entry to your financial records.',
        id: 'HR menambahkan entri pada catatan keuangan Anda.',
    },
    reimbursement_paid: {
        refType: 'financial_record',
        en: 'Your reimbursement has been paid.',
        id: 'Reimbursement Anda sudah dibayar.',
    },
    bill_waiting: {
        refType: 'bill',
        mailed: true,
        en: 'A bill from {vendor} is waiting for your authorization.',
        id: 'Tagihan dari {vendor} menunggu otorisasi Anda.',
    },
    bill_authorized: {
        refType: 'bill',
        mailed: true,
        en: '{name} authorized the bill from {vendor}.',
        id: '{name} mengotorisasi tagihan dari {vendor}.',
    },
    bill_declined: {
        refType: 'bill',
        mailed: true,
        en: '{name} declined the bill from {vendor}.',
        id: '{name} menolak tagihan dari {vendor}.',
    },
    document_shared: {
        refType: 'document',
        en: 'A document was shared with you: {title}',
        id: 'Dokumen dibagikan kepada Anda: {title}',
    },
    announcement_posted: { refType: 'announcement', en: 'Announcement: {title}', id: 'Pengumuman: {title}' },
};

export const REQUEST_TYPE_NAMES = {
    leave: { en: 'leave', id: 'cuti' },
    overtime: { en: 'overtime', id: 'lembur' },
    travel: { en: 'travel', id: 'perjalanan dinas' },
    advance: { en: 'advance', id: 'kasbon' },
    job_change: { en: 'job change', id: 'mutasi' },
    reimbursement: { en: 'reimbursement', id: 'reimbursement' },
    attendance_fix: { en: 'attendance fix', id: 'koreksi absensi' },
    remote_work: { en: 'remote work', id: 'kerja jarak jauh' },
};
