import ExcelJS from 'exceljs';

/** Uploads `content`, bytes or the lines of a CSV file, to /admin/imports/`path` with the form's `fields`. */
export const uploadSheet = (client, path, content, fields = {}) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
        form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    form.append('file', new Blob([Array.isArray(content) ? content.join('\r\n') : content]), 'sheet');
    return client.post(`/admin/imports/${path}`, form);
};

export const buildWorkbook = rowsBySheetName => {
    const workbook = new ExcelJS.Workbook();
    Object.entries(rowsBySheetName).forEach(([name, rows]) => workbook.addWorksheet(name).addRows(rows));
    return workbook.xlsx.writeBuffer();
};

export const getCounts = ({ created, updated, unchanged }) => ({ created, updated, unchanged });

/** Returns each issue as "<cell> <code>", such as "B3 person_not_found". */
export const summarizeIssues = issues =>
    issues.map(({ columnLetter, row, code }) => `${columnLetter ?? ''}${row} ${code}`);
