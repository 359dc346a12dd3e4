import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';
import { getMonth, getYear } from './dates.js';
import { getLocale } from './language.js';

const DATE_LOCALES = { en: enGB, id };

const numberFormatCache = new Map();

/** Formats a "YYYY-MM-DD" date or "YYYY-MM" month with a date-fns `pattern`. */
export const formatDate = (date, language, pattern = 'd MMM yyyy') =>
    format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });

export const formatMonth = (month, language) => formatDate(month, language, 'MMMM yyyy');

/** `weekday` is 1 for Monday to 7 for Sunday. */
export const formatWeekday = (weekday, language) =>
    DATE_LOCALES[language].localize.day(weekday % 7, { width: 'abbreviated' });

export const formatDateRange = (startDate, endDate, language) => {
    const end = formatDate(endDate, language);
    if (startDate === endDate) {
        return end;
    }
    if (getMonth(startDate) === getMonth(endDate)) {
        return `${formatDate(startDate, language, 'd')}–${end}`;
    }
    const startPattern = getYear(startDate) === getYear(endDate) ? 'd MMM' : 'd MMM yyyy';
    return `${formatDate(startDate, language, startPattern)} – ${end}`;
};

export const formatNumber = (value, language, minimumFractionDigits = 0) => {
    const cacheKey = `${language}:${minimumFractionDigits}`;
    if (!numberFormatCache.has(cacheKey)) {
        const options = { minimumFractionDigits, maximumFractionDigits: 2 };
        numberFormatCache.set(cacheKey, new Intl.NumberFormat(getLocale(language), options));
    }
    return numberFormatCache.get(cacheKey).format(value);
};

export const getCurrencySymbol = currency => (currency === 'IDR' ? 'Rp' : currency);

export const formatMoney = (amount, currency, language) => {
    const digits = formatNumber(Math.abs(amount), language, Number.isInteger(amount) ? 0 : 2);
    return `${amount < 0 ? '−' : ''}${getCurrencySymbol(currency)}\u00a0${digits}`;
};

/** Replaces each {name} in `template` with `params[name]`. */
export const interpolate = (template, params, language) =>
    template.replace(/\{(\w+)\}/g, (_placeholder, name) =>
        typeof params[name] === 'number' ? formatNumber(params[name], language) : params[name],
    );
