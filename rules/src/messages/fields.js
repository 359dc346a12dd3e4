export const FIELD_REFUSALS = {
    required: {
        status: 422,
        en: 'This is required.',
        id: 'Wajib diisi.',
    },
    invalid_value: {
        status: 422,
        en: 'This value is not valid.',
        id: 'Nilai ini tidak valid.',
    },
    unknown_field: {
        status: 422,
        en: 'This field is not accepted.',
        id: 'Isian ini tidak diterima.',
    },
    invalid_characters: {
        status: 422,
        en: 'This text contains characters that cannot be saved.',
        id: 'Teks ini memuat karakter yang tidak dapat disimpan.',
    },
    invalid_email: {
        status: 422,
        en: 'Enter an e-mail address such as name@company.com.',
        id: 'Masukkan alamat email seperti nama@perusahaan.com.',
    },
    invalid_date: {
        status: 422,
        en: 'Enter a valid date.',
        id: 'Masukkan tanggal yang valid.',
    },
    invalid_time: {
        status: 422,
        en: 'Enter a time such as 08:00.',
        id: 'Masukkan jam seperti 08:00.',
    },
    invalid_currency: {
        status: 422,
        en: 'Enter a three-letter currency code such as IDR.',
        id: 'Masukkan kode mata uang tiga huruf seperti IDR.',
    },
    year_out_of_range: {
        status: 422,
        en: 'The year must be between 2000 and 2100.',
        id: 'Tahun harus di antara 2000 dan 2100.',
    },
    end_before_start: {
        status: 422,
        en: 'The end date must be on or after the start date.',
        id: 'Tanggal selesai tidak boleh sebelum tanggal mulai.',
    },
    text_too_short: {
        status: 422,
        en: 'Use at least {minimum} characters.',
        id: 'Gunakan minimal {minimum} karakter.',
    },
    text_too_long: {
        status: 422,
        en: 'Use at most {maximum} characters.',
        id: 'Gunakan maksimal {maximum} karakter.',
    },
    too_few_items: {
        status: 422,
        en: 'Add at least {minimum}.',
        id: 'Tambahkan minimal {minimum}.',
    },
    too_many_items: {
        status: 422,
        en: 'Add at most {maximum}.',
        id: 'Tambahkan maksimal {maximum}.',
    },
    number_too_small: {
        status: 422,
        en: 'Enter {minimum} or more.',
        id: 'Masukkan {minimum} atau lebih.',
    },
    number_not_above: {
        status: 422,
        en: 'Enter more than {minimum}.',
        id: 'Masukkan lebih dari {minimum}.',
    },
    number_too_big: {
        status: 422,
        en: 'Enter {maximum} or less.',
        id: 'Masukkan {maximum} atau kurang.',
    },
    not_whole_number: {
        status: 422,
        en: 'Enter a whole number.',
        id: 'Masukkan bilangan bulat.',
    },
    too_many_decimals: {
        status: 422,
        en: 'Use at most two decimals.',
        id: 'Gunakan maksimal dua angka desimal.',
    },
    range_too_long: {
        status: 422,
        en: 'Choose a period of at most one year.',
        id: 'Pilih periode paling lama satu tahun.',
    },
    draft_too_large: {
        status: 422,
        en: 'This draft is too large to save.',
        id: 'Draf ini terlalu besar untuk disimpan.',
    },
    total_too_big: {
        status: 422,
        en: 'The total is too large.',
        id: 'Jumlah totalnya terlalu besar.',
    },
};
