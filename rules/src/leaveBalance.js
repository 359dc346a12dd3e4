// An account is one member's standing in one leave type: {policies, entries, joinDate, firstYear}.
// `policies` are in year order, `entries` are ledger rows {year, kind, days, date}, and `firstYear` is the
// first year for which Rekan holds the member's leave.
//
// Carry-over and its expiry are derived from the entries, so leave that is filed late for last year, or for
// a date before the expiry, corrects them by itself.
import { getYear } from './dates.js';

export const findPolicy = (policies, year) => policies.filter(policy => policy.year <= year).at(-1);

const sumDays = entries => entries.reduce((total, { days }) => total + days, 0);

// Subtracting from 0 avoids the -0 that negating an empty sum would give.
const sumUsedDays = entries => 0 - sumDays(entries.filter(({ kind }) => kind !== 'adjustment'));

/** Pro-rating counts the month of joining in full, and rounds down to a half day. */
const getBaseQuota = ({ annualQuota, prorated }, joinDate, year) => {
    if (!prorated || !joinDate || year > getYear(joinDate)) {
        return annualQuota;
    }
    const monthCount = year < getYear(joinDate) ? 0 : 13 - Number(joinDate.slice(5, 7));
    return Math.floor((annualQuota * monthCount * 2) / 12) / 2;
};

const getCarriedDays = (account, year, today) => {
    const { carryOverCap } = findPolicy(account.policies, year);
    if (carryOverCap === 0 || year <= account.firstYear || year > getYear(today)) {
        return 0;
    }
    return Math.min(carryOverCap, Math.max(0, computeBalance(account, year - 1, today).remaining));
};

/**
 * Returns the balance of `year` as of the date `today`. `quota` and `remaining` are null for a type without
 * a quota, and `shortfall` is the number of used days that the quota does not cover.
 */
export const computeBalance = (account, year, today) => {
    const policy = findPolicy(account.policies, year);
    const entries = account.entries.filter(entry => entry.year === year);
    const used = sumUsedDays(entries);
    if (policy.annualQuota === null) {
        return { year, used, quota: null, remaining: null, shortfall: 0 };
    }

    const baseQuota = getBaseQuota(policy, account.joinDate, year);
    const ownQuota = baseQuota + sumDays(entries.filter(({ kind }) => kind === 'adjustment'));
    const carried = getCarriedDays(account, year, today);
    const carriedUntil = carried > 0 && policy.carryOverExpiry ? `${year}-${policy.carryOverExpiry}` : null;
    const usedAfterExpiry = carriedUntil ? sumUsedDays(entries.filter(({ date }) => date > carriedUntil)) : 0;
    const hasExpired = carriedUntil !== null && today > carriedUntil;
    const expired = hasExpired ? Math.max(0, carried - (used - usedAfterExpiry)) : 0;

    const quota = ownQuota + carried - expired;
    const shortfall = Math.max(0, used - quota, carriedUntil ? usedAfterExpiry - ownQuota : 0);
    return {
        year,
        used,
        quota,
        remaining: quota - used,
        shortfall,
        baseQuota,
        carried,
        carriedUntil,
        expired,
    };
};

/** Returns the earliest balance with a shortfall, or undefined. */
export const findShortBalance = (account, today) =>
    [...new Set(account.entries.map(entry => entry.year))]
        .sort((first, second) => first - second)
        .map(year => computeBalance(account, year, today))
        .find(balance => balance.shortfall > 0);

export const toTakenEntry = ({ date, portion }) => ({
    year: getYear(date),
    kind: 'taken',
    days: -portion,
    date,
});

/** Returns {year, days, remaining} if `account` cannot cover `leaveDays`, else null. */
export const findLeaveShortage = (account, leaveDays, today) => {
    const newEntries = leaveDays.map(toTakenEntry);
    const balance = findShortBalance({ ...account, entries: [...account.entries, ...newEntries] }, today);
    if (!balance) {
        return null;
    }
    // Leave in one year can cause a shortfall in the next, by reducing the days carried over.
    const year = Math.min(balance.year, newEntries.at(-1).year);
    const days = sumUsedDays(newEntries.filter(entry => entry.year === year));
    return { year, days, remaining: Math.max(0, days - balance.shortfall) };
};

/** Returns the first date on which `leaveDays` and the taken and pending days of `accounts` exceed one day. */
export const findOverlappingDate = (accounts, leaveDays) => {
    const entries = accounts.flatMap(account => [
        ...account.entries,
        ...account.pendingDays.map(toTakenEntry),
    ]);
    const getOccupiedPortion = date => sumUsedDays(entries.filter(entry => entry.date === date));
    return leaveDays.find(({ date, portion }) => getOccupiedPortion(date) + portion > 1)?.date;
};
