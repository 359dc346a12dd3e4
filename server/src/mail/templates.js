export const MAIL_TEMPLATES = {
    invite: {
        en: {
            subject: 'Join {orgName} on Rekan',
            paragraphs: [
                'Hello {name},',
                '{orgName} uses Rekan for attendance, requests and payslips. Open the app, choose "I have an invite code" and enter this code:',
                '{code}',
                'The code works once and lasts 7 days.',
            ],
        },
        id: {
            subject: 'Bergabung dengan {orgName} di Rekan',
            paragraphs: [
                'Halo {name},',
                '{orgName} memakai Rekan untuk absensi, pengajuan, dan slip gaji. Buka aplikasinya, pilih "Saya punya kode undangan", lalu masukkan kode ini:',
                '{code}',
                'Kode hanya dapat dipakai sekali dan berlaku 7 hari.',
            ],
        },
    },
    passwordReset: {
        en: {
            subject: 'Reset your Rekan password',
            paragraphs: [
                'Hello {name},',
                'Enter this code in Rekan to choose a new password:',
                '{code}',
                'The code lasts 15 minutes. If you did not ask for it, ignore this message: your password stays as it is.',
            ],
        },
        id: {
            subject: 'Atur ulang kata sandi Rekan Anda',
            paragraphs: [
                'Halo {name},',
                'Masukkan kode ini di Rekan untuk membuat kata sandi baru:',
                '{code}',
                'Kode berlaku 15 menit. Jika Anda tidak memintanya, abaikan pesan ini: kata sandi Anda tidak berubah.',
            ],
        },
    },
    notification: {
        en: {
            subject: '{text}',
            paragraphs: [
                'Hello {name},',
                '{text}',
                'Open Rekan to see the details. You can turn these messages off under More, Settings.',
            ],
        },
        id: {
            subject: '{text}',
            paragraphs: [
                'Halo {name},',
                '{text}',
                'Buka Rekan untuk melihat rinciannya. Pesan seperti ini dapat dimatikan di Lainnya, Pengaturan.',
            ],
        },
    },
};
