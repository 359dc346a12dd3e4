import { sumAmounts } from '@rekan/rules/money';

const isSameItem = (first, second) =>
    first.kind === second.kind && first.label.toLowerCase() === second.label.toLowerCase();

const sumLines = lines => sumAmounts(lines.map(({ amount }) => amount));

// One cell of the sheet becomes several lines when it repays several advances.
const listItemLines = (lines, item) => lines.filter(line => isSameItem(line, item));

/** Compares the amount under each label, regardless of the order and of the advances that were repaid. */
export const haveSameAmounts = (firstLines, secondLines) =>
    [...firstLines, ...secondLines].every(
        item => sumLines(listItemLines(firstLines, item)) === sumLines(listItemLines(secondLines, item)),
    );

/**
 * Turns `sheetLines` into payslip lines, and spreads each repayment over `advances`, which are ordered oldest
 * first. A repayment that `previousLines` already hold keeps its advances. Returns {lines, unallocatedLines},
 * where the latter are the parts of repayments that became plain deductions.
 */
export const allocateRepayments = (sheetLines, advances, previousLines) => {
    const keptLines = sheetLines
        .filter(line => line.isRepayment && sumLines(listItemLines(previousLines, line)) === line.amount)
        .flatMap(line => listItemLines(previousLines, line));
    const reversedLines = previousLines.filter(line => !keptLines.includes(line));
    const openAdvances = advances.map(({ id, balance }) => ({
        id,
        balance: sumAmounts([balance, sumLines(reversedLines.filter(({ advanceId }) => advanceId === id))]),
    }));

    const splitRepayment = line => {
        const parts = [];
        let remainder = line.amount;
        for (const advance of openAdvances) {
            const amount = Math.min(remainder, advance.balance);
            parts.push({ ...line, amount, advanceId: advance.id });
            advance.balance = sumAmounts([advance.balance, -amount]);
            remainder = sumAmounts([remainder, -amount]);
        }
        return [...parts, { ...line, amount: remainder }].filter(({ amount }) => amount > 0);
    };

    const unallocatedLines = [];
    const lines = sheetLines.flatMap(({ isRepayment, ...line }) => {
        if (!isRepayment) {
            return line;
        }
        const keptParts = listItemLines(keptLines, line);
        const parts = keptParts.length > 0 ? keptParts : splitRepayment(line);
        unallocatedLines.push(...parts.filter(({ advanceId }) => !advanceId));
        return parts;
    });
    return { lines, unallocatedLines };
};
