import sharp from 'sharp';
import { expect, test } from './fixtures.js';

const addPicture = async hr => {
    const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
        .png()
        .toBuffer();
    const file = await hr.uploadFile(picture, 'plan.png');
    await hr.post('/admin/documents', {
        category: 'Policies',
        title: 'Floor plan',
        fileId: file.id,
        visibleTo: 'all',
    });
};

for (const [description, file, expectedMessage] of [
    [
        'an oversized file',
        { name: 'big.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(20 * 2 ** 20 + 1) },
        'This file is larger than 20 MB.',
    ],
    [
        'a file of the wrong type',
        { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') },
        'Only PDF, JPG and PNG files are accepted.',
    ],
]) {
    test(`the phone refuses ${description} before sending it`, async ({ company, openPhone }) => {
        const phone = await openPhone(company.hr);
        await phone.openTab('Admin', 'Documents', 'Upload document', 'File:');
        await phone.setServerReachable(false);
        await phone.chooseFile('Choose a file', file);
        await expect(phone.getText(expectedMessage)).toBeVisible();
    });
}

test('an employee searches for a picture, opens it and shares it', async ({
    company: { hr, employee },
    openPhone,
}) => {
    await addPicture(hr);
    const phone = await openPhone(employee);
    await phone.openTab('More', 'Documents');
    await phone.fillFields({ 'Search documents': 'floor' });
    await phone.tap('Floor plan');
    await expect(phone.page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 40);
    expect((await phone.receiveSharedFile('Share')).suggestedFilename()).toBe('Floor plan.png');
});

test('HR renames a document and moves it to a new category', async ({ company: { hr }, openPhone }) => {
    await addPicture(hr);
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Documents', 'Policies', 'Floor plan', 'Edit document');
    await phone.selectOption('Category', 'New category…');
    await phone.fillFields({ Title: 'Fire exits', Category: 'Safety' });
    await phone.tap('Save');
    await expect
        .poll(() => hr.listItems('/documents'))
        .toMatchObject([{ title: 'Fire exits', category: 'Safety' }]);
});

test('HR deletes a document', async ({ company: { hr }, openPhone }) => {
    await addPicture(hr);
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Documents', 'Policies', 'Floor plan', 'Edit document', 'Delete');
    await phone.confirm('Delete');
    await expect(phone.getText('No documents')).toBeVisible();
});
