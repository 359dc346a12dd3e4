// An opening balance is the balance before anything was recorded in Rekan. Leave and adjustments recorded
// in Rekan apply on top of it, which is why the same file changes nothing when it is imported later.
import { computeBalance, findShortBalance } from '@rekan/rules/leaveBalance';
import { partition, sumBy } from 'es-toolkit';

// Days above the quota are imported as an adjustment with a date. HR's own adjustments have none.
const isImportedEntry = ({ kind, date }) => kind === 'opening' || (kind === 'adjustment' && date !== null);

export const reportShortBalance = (issues, location, { name }, { used, year }) =>
    issues.addError(location, 'quota_below_used', { name, used, year: String(year) });

/** Returns the ledger's expected days by kind, or null after reporting why the figures cannot be used. */
const computeExpectedDays = ({ used, remaining, location }, quota, issues) => {
    if (remaining === undefined || (quota === null && used !== undefined)) {
        return { opening: -used, adjustment: 0 };
    }
    if (quota === null) {
        issues.addError(location, 'remaining_needs_quota');
        return null;
    }
    if (used !== undefined && used + remaining !== quota) {
        issues.addError(location, 'opening_balance_mismatch', { used, remaining, quota });
        return null;
    }
    return { opening: Math.min(0, remaining - quota), adjustment: Math.max(0, remaining - quota) };
};

/**
 * Returns {entries, isNew}: the ledger entries that give `account` the opening balance in `figures`
 * ({member, used?, remaining?, location}). Returns null after reporting an error.
 */
export const planOpeningBalance = (account, figures, { year, today, issues }) => {
    const { quota, baseQuota, carried } = computeBalance(account, year, today);
    const expectedDays = computeExpectedDays(figures, quota === null ? null : baseQuota + carried, issues);
    if (!expectedDays) {
        return null;
    }
    const [importedEntries, otherEntries] = partition(
        account.entries.filter(entry => entry.year === year),
        isImportedEntry,
    );
    const entries = Object.entries(expectedDays)
        .map(([kind, days]) => ({
            memberId: account.memberId,
            leaveTypeId: account.leaveType.id,
            year,
            kind,
            days: days - sumBy(importedEntries, entry => (entry.kind === kind ? entry.days : 0)),
            date: kind === 'adjustment' ? `${year}-01-01` : null,
        }))
        .filter(({ days }) => days !== 0);

    const updatedAccount = { ...account, entries: [...account.entries, ...entries] };
    const shortBalance = findShortBalance(updatedAccount, today);
    if (shortBalance) {
        reportShortBalance(issues, figures.location, figures.member, shortBalance);
        return null;
    }
    if (otherEntries.length > 0 && quota !== null) {
        const { remaining } = computeBalance(updatedAccount, year, today);
        issues.addWarning(figures.location, 'opening_balance_has_entries', { remaining });
    }
    return { entries, isNew: importedEntries.length === 0 };
};
