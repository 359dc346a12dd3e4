import { toCents } from '@rekan/rules/money';

/** Compares to the cent and ignores the sign, since sheets write deductions with or without a minus. */
export const isSameMagnitude = (first, second) => toCents(Math.abs(first) - Math.abs(second)) === 0;

const checkColumnTotals = (rows, column, issues) => {
    // Cents are not rounded, because a sheet adds the unrounded results of its formulas.
    let runningCents = 0;
    const sectionStartCents = [0];
    for (const { rowNumber, numbers, isTotal } of rows) {
        const value = numbers[column.index];
        if (!isTotal) {
            runningCents += Math.abs(value ?? 0) * 100 * (column.isUnsigned ? 1 : Math.sign(value ?? 0));
            continue;
        }
        const sums = sectionStartCents.map(startCents => (runningCents - startCents) / 100);
        if (value !== undefined && !sums.some(sum => isSameMagnitude(sum, value))) {
            issues.addError({ rowNumber, column }, 'total_mismatch', {
                stated: value,
                computed: sums.at(-1) || sums[0],
            });
        }
        sectionStartCents.push(runningCents);
    }
};

/** A total row must equal the sum of the records above it, counted from the top or from an earlier total row. */
export const checkTotalRows = (records, totalRows, columns, issues) => {
    const rows = [...records, ...totalRows.map(row => ({ ...row, isTotal: true }))].sort(
        (first, second) => first.rowNumber - second.rowNumber,
    );
    columns
        .filter(({ type }) => type === 'number')
        .forEach(column => checkColumnTotals(rows, column, issues));
};
