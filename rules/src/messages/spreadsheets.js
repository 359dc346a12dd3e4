export const SPREADSHEET_REFUSALS = {
    sheet_unreadable: {
        status: 422,
        en: 'This file cannot be read as a spreadsheet. Save it as Excel Workbook (.xlsx) or CSV, without a password.',
        id: 'Berkas ini tidak terbaca sebagai spreadsheet. Simpan sebagai Excel Workbook (.xlsx) atau CSV, tanpa kata sandi.',
    },
    sheet_quote_unclosed: {
        status: 422,
        en: 'Row {row} has a quotation mark that is not closed properly.',
        id: 'Baris {row} memuat tanda kutip yang tidak ditutup dengan benar.',
    },
    sheet_too_many_rows: {
        status: 413,
        en: 'This sheet has more than {maximum} rows. Split it into several files.',
        id: 'Lembar ini berisi lebih dari {maximum} baris. Pecah menjadi beberapa berkas.',
    },
    sheet_too_many_columns: {
        status: 413,
        en: 'This sheet has more than {maximum} columns. Delete the ones you do not need.',
        id: 'Lembar ini berisi lebih dari {maximum} kolom. Hapus kolom yang tidak diperlukan.',
    },
    sheet_too_large: {
        status: 413,
        en: 'This file holds too much data once unpacked. Copy the rows you need into a new file.',
        id: 'Isi berkas ini terlalu besar setelah dibuka. Salin baris yang diperlukan ke berkas baru.',
    },
    sheet_not_found: {
        status: 422,
        en: 'The file has no sheet named “{name}” that can be imported.',
        id: 'Berkas ini tidak memiliki lembar “{name}” yang dapat diimpor.',
    },
    sheet_headings_missing: {
        status: 422,
        en: 'No heading row was found. The sheet needs a row of headings in separate columns, such as Employee No, Name and Email. If it has one, delete the rows above it.',
        id: 'Baris judul kolom tidak ditemukan. Lembar harus memiliki judul di kolom terpisah, misalnya NIK, Nama, dan Email. Jika sudah ada, hapus baris di atasnya.',
    },
    sheet_has_no_rows: {
        status: 422,
        en: 'There are no rows under the headings.',
        id: 'Tidak ada data di bawah judul kolom.',
    },
    row_too_long: {
        status: 422,
        en: 'This row has more cells than there are headings. Put quotation marks around text that contains the separator.',
        id: 'Sel di baris ini lebih banyak daripada judul kolom. Apit teks yang memuat tanda pemisah dengan tanda kutip.',
    },
    cell_formula_error: {
        status: 422,
        en: 'The cell shows the error {text}. Correct it in the sheet.',
        id: 'Sel menampilkan galat {text}. Perbaiki di berkas Anda.',
    },
    cell_encoding_damaged: {
        status: 422,
        en: '“{text}” has damaged characters. Correct them and save the file as .xlsx or CSV UTF-8.',
        id: 'Ada karakter rusak pada “{text}”. Perbaiki, lalu simpan sebagai .xlsx atau CSV UTF-8.',
    },
    cell_identifier_damaged: {
        status: 422,
        en: 'Excel has changed this number into {text}. Format the column as Text and type the number again.',
        id: 'Excel mengubah nomor ini menjadi {text}. Ubah format kolom menjadi Teks, lalu ketik ulang nomornya.',
    },
    cell_not_number: {
        status: 422,
        en: '“{text}” cannot be read as a number. This column is read like {example}.',
        id: '“{text}” tidak terbaca sebagai angka. Kolom ini dibaca seperti {example}.',
    },
    cell_not_date: {
        status: 422,
        en: '“{text}” cannot be read as a date. This column is read like {example}.',
        id: '“{text}” tidak terbaca sebagai tanggal. Kolom ini dibaca seperti {example}.',
    },
};
