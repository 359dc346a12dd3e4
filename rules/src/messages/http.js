export const HTTP_REFUSALS = {
    unreadable_body: {
        status: 400,
        en: 'The request could not be read.',
        id: 'Permintaan tidak dapat dibaca.',
    },
    unauthenticated: {
        status: 401,
        en: 'You have been signed out. Please sign in again.',
        id: 'Sesi Anda telah berakhir. Silakan masuk kembali.',
    },
    forbidden: {
        status: 403,
        en: 'You are not allowed to do this.',
        id: 'Anda tidak memiliki izin untuk melakukan ini.',
    },
    not_found: {
        status: 404,
        en: 'This item does not exist, or is not available to you.',
        id: 'Data ini tidak ada atau tidak tersedia untuk Anda.',
    },
    body_too_large: {
        status: 413,
        en: 'The request is too large.',
        id: 'Permintaan terlalu besar.',
    },
    invalid_input: {
        status: 422,
        en: 'Some fields need your attention.',
        id: 'Ada isian yang perlu diperbaiki.',
    },
    invalid_cursor: {
        status: 422,
        en: 'This page of the list is not valid. Reload the list.',
        id: 'Halaman daftar ini tidak valid. Muat ulang daftar.',
    },
    idempotency_key_reused: {
        status: 409,
        en: 'This form was already sent with other values.',
        id: 'Formulir ini sudah dikirim dengan isian lain.',
    },
    too_many_attempts: {
        status: 429,
        en: 'Too many tries. Wait 15 minutes and try again.',
        id: 'Terlalu banyak percobaan. Tunggu 15 menit, lalu coba lagi.',
    },
    server_error: {
        status: 500,
        en: 'Something went wrong on the server. Please try again.',
        id: 'Terjadi gangguan pada server. Silakan coba lagi.',
    },
};
