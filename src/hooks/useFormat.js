import {
    formatDate,
    formatDateRange,
    formatMoney,
    formatMonth,
    formatNumber,
    formatWeekday,
} from '@rekan/rules/format';
import { toWallClock } from '@rekan/rules/timeZones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from './useHome';

const KILOBYTE = 1024;

const createFormatters = (t, language, workplaceTimeZone) => ({
    t,
    language,
    formatDate: (date, pattern) => formatDate(date, language, pattern),
    formatDateRange: ({ startDate, endDate }) => formatDateRange(startDate, endDate, language),
    formatMonth: month => formatMonth(month, language),
    formatWeekday: weekday => formatWeekday(weekday, language),
    formatNumber: value => formatNumber(value, language),
    formatMoney: (amount, currency) => formatMoney(amount, currency, language),
    formatDays: count => t('common.dayCount', { count, number: formatNumber(count, language) }),
    formatTime: (instant, timeZone) =>
        instant ? toWallClock(instant, timeZone ?? workplaceTimeZone).time : '–',
    formatClockTimes: ({ clockIn, clockOut, timeZone }) =>
        [clockIn, clockOut]
            .filter(Boolean)
            .map(instant => toWallClock(instant, timeZone).time)
            .join('–'),
    formatInstant(instant) {
        const { date, time } = toWallClock(instant, workplaceTimeZone);
        return `${formatDate(date, language)}, ${time}`;
    },
    formatDuration(totalMinutes) {
        const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
        const parts = [
            hours > 0 && t('common.hours', { hours }),
            (minutes > 0 || hours === 0) && t('common.minutes', { minutes }),
        ];
        return parts.filter(Boolean).join(' ');
    },
    formatDistance: metres =>
        metres < 1000
            ? `${Math.round(metres)}\u00a0m`
            : `${formatNumber(Math.round(metres / 100) / 10, language)}\u00a0km`,
    formatFileSize: sizeBytes =>
        sizeBytes < KILOBYTE ** 2
            ? `${Math.ceil(sizeBytes / KILOBYTE)}\u00a0KB`
            : `${formatNumber(Math.round((sizeBytes * 10) / KILOBYTE ** 2) / 10, language)}\u00a0MB`,
});

/** Returns `t` and formatters for the user's language. Instants are shown in the workplace's time zone. */
export const useFormat = () => {
    const { t, i18n } = useTranslation();
    const timeZone = useHome()?.schedule.timeZone;
    return useMemo(() => createFormatters(t, i18n.language, timeZone), [t, i18n.language, timeZone]);
};
