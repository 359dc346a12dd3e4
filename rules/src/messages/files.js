export const FILE_REFUSALS = {
    file_missing: {
        status: 422,
        en: 'Choose a file.',
        id: 'Pilih berkas.',
    },
    file_too_large: {
        status: 413,
        en: 'This file is larger than {megabytes} MB.',
        id: 'Ukuran berkas melebihi {megabytes} MB.',
    },
    file_type_unsupported: {
        status: 422,
        en: 'Only PDF, JPG and PNG files are accepted.',
        id: 'Hanya berkas PDF, JPG, dan PNG yang diterima.',
    },
    image_unreadable: {
        status: 422,
        en: 'This picture is damaged, or larger than {megapixels} megapixels.',
        id: 'Gambar ini rusak atau melebihi {megapixels} megapiksel.',
    },
    unknown_file: {
        status: 422,
        en: 'This file is no longer available. Attach it again.',
        id: 'Berkas ini tidak tersedia lagi. Lampirkan ulang.',
    },
};
