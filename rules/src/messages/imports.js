// The errors and the warnings of an import's preview.
export const IMPORT_REFUSALS = {
    import_has_errors: {
        status: 422,
        en: 'Nothing was saved, because the file has errors.',
        id: 'Tidak ada data yang disimpan karena berkas masih berisi kesalahan.',
    },
    column_unplaced: {
        status: 422,
        en: 'Choose what the column “{heading}” holds, or leave it out.',
        id: 'Tentukan isi kolom “{heading}”, atau lewati kolom ini.',
    },
    column_duplicated: {
        status: 422,
        en: 'Column {letter} holds the same thing. Leave one of the two out.',
        id: 'Kolom {letter} berisi data yang sama. Lewati salah satunya.',
    },
    column_choice_invalid: {
        status: 422,
        en: 'The choice for column {letter} does not fit this sheet.',
        id: 'Pilihan untuk kolom {letter} tidak sesuai dengan lembar ini.',
    },
    identity_column_missing: {
        status: 422,
        en: 'The sheet needs a column with employee numbers or e-mail addresses.',
        id: 'Lembar harus memiliki kolom NIK atau alamat email.',
    },
    amount_column_missing: {
        status: 422,
        en: 'The sheet needs at least one column of earnings or deductions.',
        id: 'Lembar harus memiliki minimal satu kolom pendapatan atau potongan.',
    },
    days_column_missing: {
        status: 422,
        en: 'The sheet needs a column of leave used or leave remaining.',
        id: 'Lembar harus memiliki kolom cuti terpakai atau sisa cuti.',
    },
    date_order_assumed: {
        status: 422,
        en: "These dates are read day first, so 03/02 is 3 February. Change the column's format if the month comes first.",
        id: 'Tanggal dibaca dengan urutan tanggal lalu bulan, jadi 03/02 berarti 3 Februari. Ubah format kolom jika bulan ditulis lebih dahulu.',
    },
    thousands_assumed: {
        status: 422,
        en: 'The separator in this column is read as thousands, not as decimals.',
        id: 'Tanda pemisah di kolom ini dibaca sebagai ribuan, bukan desimal.',
    },
    row_skipped: {
        status: 422,
        en: '“{text}” is read as a note and is not imported.',
        id: '“{text}” dianggap catatan dan tidak diimpor.',
    },
    row_duplicated: {
        status: 422,
        en: 'Row {row} is about the same person.',
        id: 'Karyawan yang sama sudah ada di baris {row}.',
    },
    value_duplicated: {
        status: 422,
        en: '“{text}” is also in row {row}.',
        id: '“{text}” juga ada di baris {row}.',
    },
    person_unnamed: {
        status: 422,
        en: 'This row has no employee number or e-mail address.',
        id: 'Baris ini tidak memiliki NIK atau alamat email.',
    },
    person_not_found: {
        status: 422,
        en: 'No one matches “{text}”.',
        id: 'Tidak ada karyawan yang cocok dengan “{text}”.',
    },
    person_ambiguous: {
        status: 422,
        en: 'More than one person matches “{text}”. Use their exact employee number or e-mail address.',
        id: 'Lebih dari satu karyawan cocok dengan “{text}”. Gunakan NIK atau alamat email yang tepat.',
    },
    person_conflict: {
        status: 422,
        en: 'The employee number belongs to {name}, but this cell names {otherName}.',
        id: 'NIK ini milik {name}, tetapi sel ini merujuk ke {otherName}.',
    },
    person_name_differs: {
        status: 422,
        en: 'This row is imported for {name}, whose name differs from “{text}”.',
        id: 'Baris ini diimpor untuk {name}, yang namanya berbeda dari “{text}”.',
    },
    new_person_needs_name: {
        status: 422,
        en: 'A new person needs a name.',
        id: 'Nama wajib diisi untuk karyawan baru.',
    },
    new_person_needs_email: {
        status: 422,
        en: 'A new person needs an e-mail address.',
        id: 'Alamat email wajib diisi untuk karyawan baru.',
    },
    email_kept: {
        status: 422,
        en: '{name} has joined, so their e-mail address stays {email}.',
        id: '{name} sudah bergabung, jadi alamat emailnya tetap {email}.',
    },
    role_not_recognized: {
        status: 422,
        en: '“{text}” is not a role. Use Employee, Approver or HR admin.',
        id: '“{text}” bukan peran. Gunakan Karyawan, Penyetuju, atau Admin HR.',
    },
    hr_admin_granted: {
        status: 422,
        en: "{name} becomes an HR admin and will see everyone's pay.",
        id: '{name} menjadi admin HR dan dapat melihat gaji seluruh karyawan.',
    },
    workplace_not_found: {
        status: 422,
        en: 'There is no workplace named “{text}”. Add it under Workplaces first.',
        id: 'Lokasi kerja “{text}” belum ada. Tambahkan dahulu di menu Lokasi kerja.',
    },
    manager_inactive: {
        status: 422,
        en: '{name} is deactivated and cannot be a manager.',
        id: '{name} nonaktif dan tidak dapat menjadi atasan.',
    },
    leave_type_not_found: {
        status: 422,
        en: 'There is no leave type named “{text}”.',
        id: 'Jenis cuti “{text}” tidak ditemukan.',
    },
    leave_type_missing: {
        status: 422,
        en: 'This row does not say which leave type it is for.',
        id: 'Baris ini tidak menyebutkan jenis cuti.',
    },
    remaining_needs_quota: {
        status: 422,
        en: 'This leave type has no quota, so give the days used.',
        id: 'Jenis cuti ini tidak memiliki jatah, jadi isi jumlah hari terpakai.',
    },
    opening_balance_mismatch: {
        status: 422,
        en: '{used} used and {remaining} remaining do not add up to the quota of {quota} days.',
        id: 'Terpakai {used} dan sisa {remaining} tidak sesuai dengan jatah {quota} hari.',
    },
    opening_balance_has_entries: {
        status: 422,
        en: 'Leave and adjustments already recorded in Rekan count as well, which leaves {remaining} days.',
        id: 'Cuti dan penyesuaian yang sudah tercatat di Rekan tetap dihitung, sehingga sisanya {remaining} hari.',
    },
    amount_negative: {
        status: 422,
        en: 'This amount is negative. Put a correction in its own earning or deduction column.',
        id: 'Jumlah ini negatif. Tulis koreksi di kolom pendapatan atau potongan tersendiri.',
    },
    amounts_rounded: {
        status: 422,
        en: 'Amounts in this column are rounded to two decimals.',
        id: 'Jumlah di kolom ini dibulatkan menjadi dua desimal.',
    },
    total_mismatch: {
        status: 422,
        en: 'The sheet says {stated}, but the figures add up to {computed}.',
        id: 'Di berkas tertulis {stated}, sedangkan hasil penjumlahannya {computed}.',
    },
    net_missing: {
        status: 422,
        en: 'The net pay is empty. Check this row.',
        id: 'Gaji bersih kosong. Periksa baris ini.',
    },
    payslip_row_empty: {
        status: 422,
        en: 'The row of {name} has no amounts and is skipped.',
        id: 'Baris {name} tidak berisi nominal dan dilewati.',
    },
    repayment_without_advance: {
        status: 422,
        en: '{name} has no open advance for {amount}, so it is a plain deduction.',
        id: '{name} tidak memiliki sisa kasbon untuk {amount}, jadi dicatat sebagai potongan biasa.',
    },
    heading_unusable: {
        status: 422,
        en: 'Give this column a short heading. It becomes the label on the payslip.',
        id: 'Beri kolom ini judul yang singkat. Judulnya menjadi nama komponen di slip gaji.',
    },
    sheet_assumed: {
        status: 422,
        en: 'The file has several sheets. Only “{text}” is imported.',
        id: 'Berkas ini memiliki beberapa lembar. Hanya “{text}” yang diimpor.',
    },
};
