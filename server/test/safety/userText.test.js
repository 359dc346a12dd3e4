import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrg, inviteMember, PDF_BYTES, setUpServer } from '../setup.js';

const server = await setUpServer();

const downloadPayslip = async text => {
    const hr = await createOrg(server, { name: text });
    await hr.patch(`/admin/members/${hr.id}`, { name: text, position: text, department: text });
    const lines = [{ label: text, kind: 'earning', amount: 1 }];
    const { id } = await hr.post('/admin/payslips', { memberId: hr.id, period: '2027-01', lines });
    return hr.send('GET', `/payslips/${id}/pdf`);
};

test("line breaks in an organization's name stay inside the mail's subject", async () => {
    const hr = await createOrg(server, { name: 'Acme\r\nBcc: other@example.com' });
    const { member } = await inviteMember(hr, 'Indah Sari');
    const { subject } = await server.waitForMail(member.email, /Join/);
    assert.equal(subject, 'Join Acme Bcc: other@example.com on Rekan');
});

for (const [description, name] of Object.entries({
    'an address': 'Indah " <other@example.com>, "',
    'an SMTP terminator': 'Indah \n.\nQUIT',
    markup: 'Indah <a href="https://example.com">Sari</a>',
    'template placeholders': 'Indah {code} $& $1',
})) {
    test(`a name with ${description} reaches its own address as text`, async () => {
        const { member } = await inviteMember(await createOrg(server), name);
        const { text } = await server.waitForMail(member.email, /Join/);
        assert.ok(text.startsWith(`Hello ${name},`), text);
    });
}

test("PDF syntax in a payslip's text adds no object to the PDF", async () => {
    const pdf = await (await downloadPayslip('x)\nendobj\n99 0 obj\n<< /S /JavaScript >>\\')).text();
    assert.match(pdf, /^%PDF/);
    assert.doesNotMatch(pdf, /^99 0 obj|x\) endobj/m);
});

test('a payslip renders with characters that its font lacks', async () => {
    assert.equal((await downloadPayslip('王 محمد क्षि ไทย 한 😀 \u202e\u0301\u0007')).status, 200);
});

test("a member's name cannot break out of the payslip's file name", async () => {
    const { headers } = await downloadPayslip('Eka"\r\nSet-Cookie: a=b');
    assert.equal(
        headers.get('content-disposition'),
        'attachment; filename="Payslip January 2027 Eka Set-Cookie a b.pdf"',
    );
});

for (const [name, expectedName] of [
    ['../../outside.pdf', 'outside.pdf'],
    ['note"; filename="run.exe', 'note filename run exe.pdf'],
    ['note\r\nSet-Cookie: a=b', 'note Set-Cookie a b.pdf'],
    ['note\u202efdp.exe', 'note fdp exe.pdf'],
    ['x'.repeat(300), `${'x'.repeat(60)}.pdf`],
]) {
    test(`an unsafe file name is downloaded as "${expectedName}"`, async () => {
        const hr = await createOrg(server);
        const { headers } = await hr.send('GET', `/files/${(await hr.uploadFile(PDF_BYTES, name)).id}`);
        assert.equal(
            headers.get('content-disposition').replaceAll('"', ''),
            `attachment; filename=${expectedName}`,
        );
    });
}

test('replies forbid caching and content sniffing', async () => {
    const { headers } = await downloadPayslip('Eka');
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
});
