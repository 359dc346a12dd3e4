import { sumAmounts } from './money.js';

export const sumPayslipLines = lines => {
    const sumKind = kind => sumAmounts(lines.filter(line => line.kind === kind).map(line => line.amount));
    const earnings = sumKind('earning');
    const deductions = sumKind('deduction');
    return { earnings, deductions, net: sumAmounts([earnings, -deductions]) };
};

/** Instalments are whole units, and the last one takes the rest. */
export const planInstalments = (amount, monthCount) => {
    const instalment = Math.floor(amount / monthCount);
    const lastInstalment = sumAmounts([amount, -instalment * (monthCount - 1)]);
    return [...Array(monthCount - 1).fill(instalment), lastInstalment];
};

/** Returns what remains of the first instalment that is not fully repaid. */
export const getDueInstalment = ({ amount, balance, repaymentMonths }) => {
    let plannedBalance = amount;
    for (const instalment of planInstalments(amount, repaymentMonths)) {
        plannedBalance = sumAmounts([plannedBalance, -instalment]);
        if (balance > plannedBalance) {
            return sumAmounts([balance, -plannedBalance]);
        }
    }
    return 0;
};
