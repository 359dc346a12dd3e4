export const ACCOUNT_REFUSALS = {
    wrong_credentials: {
        status: 401,
        en: 'The e-mail address or password is wrong.',
        id: 'Alamat email atau kata sandi salah.',
    },
    member_inactive: {
        status: 401,
        en: 'Your account has been deactivated. Please contact HR.',
        id: 'Akun Anda telah dinonaktifkan. Silakan hubungi HR.',
    },
    common_password: {
        status: 422,
        en: 'This password is too common. Choose one that is harder to guess.',
        id: 'Kata sandi ini terlalu umum. Pilih yang lebih sulit ditebak.',
    },
    invite_invalid: {
        status: 422,
        en: 'This invite code is wrong or has already been used.',
        id: 'Kode undangan salah atau sudah dipakai.',
    },
    invite_expired: {
        status: 422,
        en: 'Invite expired. Ask HR for a new code.',
        id: 'Undangan kedaluwarsa. Minta kode baru kepada HR.',
    },
    email_has_account: {
        status: 409,
        en: 'This e-mail address already has an account.',
        id: 'Alamat email ini sudah memiliki akun.',
    },
    wrong_password: {
        status: 422,
        en: 'This is not your current password.',
        id: 'Ini bukan kata sandi Anda saat ini.',
    },
    reset_code_invalid: {
        status: 422,
        en: 'This code is wrong or has expired.',
        id: 'Kode ini salah atau sudah kedaluwarsa.',
    },
    mail_not_configured: {
        status: 409,
        en: 'This server has no mail server. Invite people one at a time and pass their codes on.',
        id: 'Server ini belum memiliki server email. Undang karyawan satu per satu dan teruskan kodenya.',
    },
};
