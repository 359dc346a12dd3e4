export const LEAVE_REFUSALS = {
    unknown_leave_type: {
        status: 422,
        en: 'Choose a leave type from the list.',
        id: 'Pilih jenis cuti dari daftar.',
    },
    leave_type_name_in_use: {
        status: 409,
        en: 'A leave type with this name already exists.',
        id: 'Jenis cuti dengan nama ini sudah ada.',
    },
    not_half_days: {
        status: 422,
        en: 'Use whole or half days.',
        id: 'Gunakan hari penuh atau setengah hari.',
    },
    half_day_spans_dates: {
        status: 422,
        en: 'A half day applies to a single date.',
        id: 'Setengah hari hanya berlaku untuk satu tanggal.',
    },
    leave_year_out_of_range: {
        status: 422,
        en: 'Choose dates in last year, this year or next year.',
        id: 'Pilih tanggal pada tahun lalu, tahun ini, atau tahun depan.',
    },
    no_working_days: {
        status: 422,
        en: 'These dates contain no working day.',
        id: 'Tidak ada hari kerja pada tanggal tersebut.',
    },
    leave_overlap: {
        status: 422,
        en: 'You already have leave on {date}.',
        id: 'Anda sudah memiliki cuti pada {date}.',
    },
    leave_attachment_required: {
        status: 422,
        en: 'This leave type needs an attachment.',
        id: 'Jenis cuti ini memerlukan lampiran.',
    },
    insufficient_balance: {
        status: 422,
        en: 'Not enough leave balance in {year}: {days} requested, {remaining} left.',
        id: 'Saldo cuti {year} tidak cukup: diajukan {days} hari, tersisa {remaining} hari.',
    },
    leave_already_started: {
        status: 409,
        en: 'Approved leave can be withdrawn only until the day before it starts.',
        id: 'Cuti yang disetujui hanya dapat dibatalkan hingga sehari sebelum dimulai.',
    },
    quota_below_used: {
        status: 422,
        en: '{name} has already used {used} days in {year}, which is more than this would allow.',
        id: '{name} sudah memakai {used} hari pada {year}, melebihi jatah ini.',
    },
    zero_days: {
        status: 422,
        en: 'Enter a number of days other than 0.',
        id: 'Masukkan jumlah hari selain 0.',
    },
    leave_type_has_no_quota: {
        status: 422,
        en: 'This leave type has no quota to adjust.',
        id: 'Jenis cuti ini tidak memiliki jatah untuk disesuaikan.',
    },
};
