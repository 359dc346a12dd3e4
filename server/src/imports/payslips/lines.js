import { fromCents, toCents } from '@rekan/rules/money';
import { sumBy } from 'es-toolkit';
import { isSameMagnitude } from '../totals.js';
import { isLineColumn } from './layout.js';

// A smaller difference is floating-point error in the sheet's formula, not a third decimal.
const ROUNDING_TOLERANCE = 1e-4;

const roundToCents = amount => fromCents(toCents(amount));

const getAmount = (record, column) => record.numbers[column.index] ?? 0;

const sumColumns = (record, columns) => sumBy(columns, column => Math.abs(getAmount(record, column)));

/** Returns the sums that a total `column` may state, the most likely one first. */
const listExpectedTotals = (record, column, lineColumns) => {
    const earnings = sumColumns(
        record,
        lineColumns.filter(({ target }) => target === 'earning'),
    );
    const deductions = sumColumns(record, lineColumns) - earnings;
    const totals = { net: earnings - deductions, totalEarnings: earnings, totalDeductions: deductions };
    if (column.target !== 'subtotal') {
        return [totals[column.target]];
    }
    // "Total Tunjangan" adds up the earnings, or the deductions, in some of the columns just before it.
    const precedingColumns = lineColumns.filter(({ index }) => index < column.index);
    const isEarning = candidate => candidate.target === 'earning';
    const sameKindColumns = precedingColumns.filter(
        other => isEarning(other) === isEarning(precedingColumns.at(-1)),
    );
    const subtotals = sameKindColumns.map((_column, index) =>
        sumColumns(record, sameKindColumns.slice(index)),
    );
    return [...Object.values(totals), ...subtotals];
};

const warnAboutRounding = (records, lineColumns, issues) => {
    for (const column of lineColumns) {
        const roundedRecord = records.find(record => {
            const amount = getAmount(record, column);
            return Math.abs(amount - roundToCents(amount)) > ROUNDING_TOLERANCE;
        });
        if (roundedRecord) {
            issues.addWarning({ rowNumber: roundedRecord.rowNumber, column }, 'amounts_rounded');
        }
    }
};

/**
 * Returns a function that checks a record of `sheet` against its total columns, and returns its non-zero
 * lines as {label, kind, amount, isRepayment}.
 */
export const createLineReader = ({ columns, records }, issues) => {
    const lineColumns = columns.filter(isLineColumn);
    const totalColumns = columns.filter(
        column => !isLineColumn(column) && records.some(({ numbers }) => column.index in numbers),
    );
    const hasNetColumn = totalColumns.some(({ target }) => target === 'net');
    // Among positive deductions a negative one may be a refund, unless the net confirms that it is deducted.
    const positiveOnlyColumns = lineColumns.filter(
        column =>
            column.target === 'earning' ||
            (!hasNetColumn && records.some(record => getAmount(record, column) > 0)),
    );
    warnAboutRounding(records, lineColumns, issues);

    const checkTotal = (record, column) => {
        const location = { rowNumber: record.rowNumber, column };
        const stated = record.numbers[column.index];
        const totals = listExpectedTotals(record, column, lineColumns);
        const isNet = column.target === 'net';
        const agrees = total =>
            isNet ? toCents(total - (stated ?? 0)) === 0 : isSameMagnitude(total, stated);
        if (stated !== undefined && !totals.some(agrees)) {
            issues.addError(location, 'total_mismatch', { stated, computed: totals[0] });
        } else if (isNet && !totals.some(agrees)) {
            issues.addError(location, 'net_missing');
        }
    };

    return record => {
        const negativeColumns = positiveOnlyColumns.filter(column => getAmount(record, column) < 0);
        negativeColumns.forEach(column =>
            issues.addError({ rowNumber: record.rowNumber, column }, 'amount_negative'),
        );
        if (negativeColumns.length === 0) {
            totalColumns.forEach(column => checkTotal(record, column));
        }
        return lineColumns
            .map(column => ({
                label: column.heading,
                kind: column.target === 'earning' ? 'earning' : 'deduction',
                amount: roundToCents(Math.abs(getAmount(record, column))),
                isRepayment: column.target === 'repayment',
            }))
            .filter(({ amount }) => amount > 0);
    };
};
