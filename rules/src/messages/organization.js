export const ORGANIZATION_REFUSALS = {
    new_orgs_disabled: {
        status: 403,
        en: 'This server does not accept new organizations.',
        id: 'Server ini tidak menerima organisasi baru.',
    },
    too_many_new_orgs: {
        status: 429,
        en: 'Too many organizations were created from this network. Try again in an hour.',
        id: 'Terlalu banyak organisasi dibuat dari jaringan ini. Coba lagi dalam satu jam.',
    },
    invalid_time_zone: {
        status: 422,
        en: 'Choose a time zone from the list.',
        id: 'Pilih zona waktu dari daftar.',
    },
    empty_work_hours: {
        status: 422,
        en: 'Work must end at a different time than it starts.',
        id: 'Jam pulang harus berbeda dari jam masuk.',
    },
    office_position_incomplete: {
        status: 422,
        en: 'The office needs both a latitude and a longitude.',
        id: 'Lokasi kantor memerlukan garis lintang dan garis bujur.',
    },
    unknown_workplace: {
        status: 422,
        en: 'Choose a workplace from the list.',
        id: 'Pilih lokasi kerja dari daftar.',
    },
    workplace_name_in_use: {
        status: 409,
        en: 'A workplace with this name already exists.',
        id: 'Lokasi kerja dengan nama ini sudah ada.',
    },
    workplace_has_members: {
        status: 409,
        en: "Move this workplace's people to another one before deleting it.",
        id: 'Pindahkan karyawan di lokasi kerja ini sebelum menghapusnya.',
    },
    holiday_exists: {
        status: 409,
        en: 'This date is already a holiday.',
        id: 'Tanggal ini sudah menjadi hari libur.',
    },
};
