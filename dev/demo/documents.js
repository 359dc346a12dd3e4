import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const renderLetter = (title, text) => {
    const pdf = new PDFDocument({ size: 'A5' });
    pdf.font('Helvetica-Bold')
        .fontSize(18)
        .text(title)
        .moveDown()
        .font('Helvetica')
        .fontSize(12)
        .text(text)
        .end();
    return buffer(pdf);
};

export const seedDocuments = async ({ people: { dewi, sari } }) => {
    const documents = [
        [
            'Policies',
            'Peraturan Perusahaan',
            'all',
            'Jam kerja adalah Senin sampai Jumat, pukul 08.00 sampai 17.00.',
        ],
        [
            'Policies',
            'Travel policy',
            'all',
            'File a travel request before you book, and keep every receipt.',
        ],
        ['Forms', 'Formulir perubahan data BPJS', 'all', 'Isi formulir ini, lalu serahkan kepada HR.'],
        [
            'Contracts',
            'Perjanjian kerja Sari Puspita',
            sari.id,
            'Perjanjian kerja waktu tidak tertentu sebagai Account Executive.',
        ],
    ];
    for (const [category, title, visibleTo, text] of documents) {
        const file = await dewi.uploadFile(await renderLetter(title, text), `${title}.pdf`);
        await dewi.post('/admin/documents', { category, title, visibleTo, fileId: file.id });
    }
};
