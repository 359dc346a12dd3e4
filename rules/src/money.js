// Amounts have at most two decimals, so arithmetic on whole cents is exact.
export const toCents = amount => Math.round(amount * 100);

export const fromCents = cents => cents / 100;

export const sumAmounts = amounts => fromCents(amounts.reduce((cents, amount) => cents + toCents(amount), 0));

export const hasWholeCents = amount => fromCents(toCents(amount)) === amount;
