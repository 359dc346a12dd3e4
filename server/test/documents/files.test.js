import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { MAX_FILE_BYTES } from '@rekan/rules/limits';
import sharp from 'sharp';
import { addMember, buildLeave, createCompany, PDF_BYTES, setUpServer } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee, sickLeave;

beforeEach(async () => {
    ({ hr, manager, employee, sickLeave } = await createCompany(server));
});

const buildPdf = sizeBytes => Buffer.concat([PDF_BYTES, randomBytes(sizeBytes - PDF_BYTES.length)]);
const submitSickLeave = (client, file) =>
    client.submitRequest(
        'leave',
        buildLeave(sickLeave, '2027-01-08', '2027-01-08', { attachmentId: file.id }),
    );

test('a file of exactly the limit downloads unchanged', async () => {
    const bytes = buildPdf(MAX_FILE_BYTES);
    const { id } = await hr.uploadFile(bytes, 'handbook.pdf');
    assert.ok(bytes.equals(await hr.get(`/files/${id}`)));
});

test('a file one byte over the limit is refused', async () => {
    await assert.rejects(hr.uploadFile(buildPdf(MAX_FILE_BYTES + 1), 'handbook.pdf'), { status: 413 });
});

test("a file's type comes from its content", async () => {
    assert.equal((await hr.uploadFile(PDF_BYTES, 'photo.png')).mime, 'application/pdf');
    await assert.rejects(hr.uploadFile(Buffer.from('<html></html>'), 'page.pdf'), {
        code: 'file_type_unsupported',
    });
});

for (const format of ['jpeg', 'png']) {
    test(`a ${format} photo loses its GPS metadata and keeps its orientation`, async () => {
        const photo = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'white' } })
            .withMetadata({ orientation: 6 })
            .withExifMerge({ IFD3: { GPSMapDatum: 'SECRET-DATUM', GPSLatitude: '6/1 12/1 0/1' } })
            .toFormat(format)
            .toBuffer();
        assert.ok(photo.includes('SECRET-DATUM'));

        const stored = await hr.get(`/files/${(await hr.uploadFile(photo, 'note')).id}`);
        assert.ok(!stored.includes('SECRET-DATUM'));
        assert.equal((await sharp(stored).metadata()).orientation, 6);
    });
}

test('only its uploader can attach a file', async () => {
    await assert.rejects(submitSickLeave(employee, await manager.uploadFile(PDF_BYTES, 'note.pdf')), {
        code: 'unknown_file',
    });
});

test("a former HR admin cannot regain a document's file by attaching it", async () => {
    const formerHr = await addMember(hr, 'Dedi Kurnia', { role: 'hr_admin' });
    const file = await formerHr.uploadFile(PDF_BYTES, 'contract.pdf');
    const document = { category: 'Contracts', title: 'Contract', fileId: file.id, visibleTo: employee.id };
    await formerHr.post('/admin/documents', document);
    await hr.patch(`/admin/members/${formerHr.id}`, { role: 'employee' });
    await assert.rejects(submitSickLeave(formerHr, file), { code: 'unknown_file' });
});

test('an approver can download an attachment once its request is submitted', async () => {
    const file = await employee.uploadFile(PDF_BYTES, 'note.pdf');
    await assert.rejects(manager.get(`/files/${file.id}`), { status: 404 });
    await submitSickLeave(employee, file);
    assert.deepEqual(await manager.get(`/files/${file.id}`), PDF_BYTES);
});

test("the sweep deletes an upload that was never attached, and keeps a draft's", async () => {
    const [unattached, attached] = [
        await employee.uploadFile(PDF_BYTES, 'a.pdf'),
        await employee.uploadFile(PDF_BYTES, 'b.pdf'),
    ];
    await employee.post('/requests', { type: 'leave', draft: true, payload: { attachmentId: attached.id } });
    server.setTime('2027-01-12 09:01');
    await server.runJob('deleteUnattachedFiles');
    await assert.rejects(employee.get(`/files/${unattached.id}`), { status: 404 });
    assert.deepEqual(await employee.get(`/files/${attached.id}`), PDF_BYTES);
});
