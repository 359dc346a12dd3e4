export const ATTENDANCE_REFUSALS = {
    outside_radius: {
        status: 422,
        en: 'You are outside the office area, so you cannot clock in.',
        id: 'Anda berada di luar area kantor, jadi tidak dapat absen masuk.',
    },
    device_clock_wrong: {
        status: 422,
        en: "Your phone's clock is wrong. Set the date and time to automatic and try again.",
        id: 'Jam di ponsel Anda tidak tepat. Atur tanggal dan waktu ke otomatis, lalu coba lagi.',
    },
    tap_too_old: {
        status: 422,
        en: "This time is more than 31 days old. Check your phone's clock, or ask HR for a correction.",
        id: 'Waktu ini sudah lewat lebih dari 31 hari. Periksa jam ponsel Anda, atau minta koreksi kepada HR.',
    },
    not_clocked_in: {
        status: 409,
        en: 'There is no open clock-in to clock out from.',
        id: 'Tidak ada absen masuk yang masih terbuka.',
    },
    clock_out_before_clock_in: {
        status: 422,
        en: 'The clock-out must come after the clock-in.',
        id: 'Absen pulang harus setelah absen masuk.',
    },
    day_complete: {
        status: 409,
        en: 'Your attendance for this day is already complete.',
        id: 'Absensi Anda untuk hari ini sudah lengkap.',
    },
    time_outside_date: {
        status: 422,
        en: 'This time does not belong to the chosen day.',
        id: 'Waktu ini bukan bagian dari hari yang dipilih.',
    },
    time_in_future: {
        status: 422,
        en: 'This is still in the future.',
        id: 'Waktu ini belum tiba.',
    },
};
