export const REQUEST_REFUSALS = {
    request_id_in_use: {
        status: 409,
        en: 'This request was already submitted with other values.',
        id: 'Pengajuan ini sudah dikirim dengan isian lain.',
    },
    request_not_withdrawable: {
        status: 409,
        en: 'This request has been decided and can no longer be withdrawn.',
        id: 'Pengajuan ini sudah diputuskan dan tidak dapat dibatalkan lagi.',
    },
    request_withdrawn: {
        status: 409,
        en: 'This request has been withdrawn.',
        id: 'Pengajuan ini sudah dibatalkan.',
    },
    step_already_decided: {
        status: 409,
        en: 'This step has already been decided.',
        id: 'Tahap ini sudah diputuskan.',
    },
    step_not_current: {
        status: 409,
        en: 'An earlier step is still waiting for a decision.',
        id: 'Tahap sebelumnya masih menunggu keputusan.',
    },
    comment_required: {
        status: 422,
        en: 'Add a comment to explain the rejection.',
        id: 'Tambahkan komentar untuk menjelaskan penolakan.',
    },
    request_type_disabled: {
        status: 422,
        en: 'Your organization does not use this request type.',
        id: 'Organisasi Anda tidak memakai jenis pengajuan ini.',
    },
    end_time_not_after_start: {
        status: 422,
        en: 'The end time must be after the start time.',
        id: 'Jam selesai harus setelah jam mulai.',
    },
    overtime_too_long: {
        status: 422,
        en: 'Overtime is limited to 4 hours a day, other requests for the day included.',
        id: 'Lembur dibatasi 4 jam sehari, termasuk pengajuan lain pada hari itu.',
    },
    overtime_overlap: {
        status: 422,
        en: 'You already have overtime from {startTime} to {endTime} on this date.',
        id: 'Anda sudah memiliki lembur pukul {startTime} sampai {endTime} pada tanggal ini.',
    },
    unknown_trip: {
        status: 422,
        en: 'Choose one of your approved trips.',
        id: 'Pilih salah satu perjalanan dinas Anda yang sudah disetujui.',
    },
    threshold_not_supported: {
        status: 422,
        en: 'This request type has no amount or number of days to compare.',
        id: 'Jenis pengajuan ini tidak memiliki nominal atau jumlah hari untuk dibandingkan.',
    },
    approver_is_party: {
        status: 422,
        en: 'A request cannot go to the person who filed it, or whom it is about.',
        id: 'Pengajuan tidak dapat dialihkan kepada pengaju atau orang yang bersangkutan.',
    },
    deputy_is_self: {
        status: 422,
        en: 'Choose someone other than yourself.',
        id: 'Pilih orang selain diri Anda.',
    },
    request_decided: {
        status: 409,
        en: 'This request has already been decided.',
        id: 'Pengajuan ini sudah diputuskan.',
    },
};
