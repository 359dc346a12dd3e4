export const PEOPLE_REFUSALS = {
    unknown_member: {
        status: 422,
        en: 'Choose an active person from this organization.',
        id: 'Pilih karyawan aktif dari organisasi ini.',
    },
    email_in_use: {
        status: 409,
        en: 'Someone else already has this e-mail address.',
        id: 'Alamat email ini sudah dipakai karyawan lain.',
    },
    email_locked: {
        status: 422,
        en: 'The e-mail address cannot be changed after the person has joined.',
        id: 'Alamat email tidak dapat diubah setelah karyawan bergabung.',
    },
    employee_no_in_use: {
        status: 409,
        en: 'Someone else already has this employee number.',
        id: 'Nomor induk ini sudah dipakai karyawan lain.',
    },
    manager_cycle: {
        status: 422,
        en: 'This would make a person their own manager, directly or through others.',
        id: 'Pilihan ini membuat seseorang menjadi atasan bagi dirinya sendiri, langsung atau melalui orang lain.',
    },
    last_hr_admin: {
        status: 409,
        en: 'The organization needs at least one active HR admin.',
        id: 'Organisasi harus memiliki minimal satu admin HR yang aktif.',
    },
    invitee_inactive: {
        status: 409,
        en: 'This person is deactivated. Reactivate them before inviting them.',
        id: 'Karyawan ini nonaktif. Aktifkan kembali sebelum mengundangnya.',
    },
    unknown_department: {
        status: 422,
        en: 'Choose a department from the list.',
        id: 'Pilih departemen dari daftar.',
    },
};
