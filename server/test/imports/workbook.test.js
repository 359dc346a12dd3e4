import assert from 'node:assert/strict';
import { test } from 'node:test';
import ExcelJS from 'exceljs';
import { readWorkbook } from '../../src/spreadsheets/workbook.js';

const readCell = async (value, numFmt, { date1904 = false } = {}) => {
    const workbook = new ExcelJS.Workbook();
    workbook.properties.date1904 = date1904;
    Object.assign(workbook.addWorksheet('Staff').getCell('A1'), { value, numFmt });
    return readWorkbook(await workbook.xlsx.writeBuffer())[0].rows[0][0];
};

test('a number that is displayed with leading zeros keeps them', async () => {
    assert.equal(await readCell(123, '00000'), '00123');
});

test('an amount is read by its value, not by its rounded display', async () => {
    assert.equal(await readCell(1234.56, '#,##0'), 1234.56);
});

for (const hostTimeZone of ['Asia/Jakarta', 'America/New_York']) {
    test(`a date is read at UTC on a host in ${hostTimeZone}`, async () => {
        process.env.TZ = hostTimeZone;
        assert.deepEqual(await readCell(new Date('2019-08-17'), 'dd/mm/yyyy'), new Date('2019-08-17'));
    });
}

test('a date in the 1904 system of Excel for Mac is the same date', async () => {
    assert.deepEqual(
        await readCell(new Date('2019-08-17'), 'dd/mm/yyyy', { date1904: true }),
        new Date('2019-08-17'),
    );
});
