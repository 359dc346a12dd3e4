import { takeWhile, zip } from 'es-toolkit';

const SEPARATORS = { en: { group: ',', decimal: '.' }, id: { group: '.', decimal: ',' } };
const MAX_INTEGER_DIGITS = 12;

const keepDigits = text => text.replace(/\D/g, '');

const countSharedPrefix = (first, second) =>
    takeWhile(zip(first, second), ([left, right]) => left === right).length;

/** Returns what an edit put between the start and the end that `text` shares with `previousText`. */
const getInsertedText = (text, previousText) => {
    const prefixLength = countSharedPrefix([...text], [...previousText]);
    const [rest, previousRest] = [text, previousText].map(whole => [...whole.slice(prefixLength)]);
    return text.slice(prefixLength, text.length - countSharedPrefix(rest.reverse(), previousRest.reverse()));
};

const findDecimalIndex = (text, previousText, decimal) => {
    const insertedText = getInsertedText(text, previousText);
    if (insertedText.length > 1) {
        // Pasted text may come from any locale, so a separator before the last one or two digits is the decimal.
        return text.search(/[.,]\d{1,2}\s*$/);
    }
    // The keypad follows the phone's locale and may offer either separator, so a typed one is the decimal.
    const isTypedSeparator = insertedText !== '' && /[.,]$/.test(text) && !previousText.includes(decimal);
    if (isTypedSeparator) {
        return text.length - 1;
    }
    // A third digit shows that the user typed the separator to group thousands.
    const isGrouping = text.startsWith(previousText) && /[.,]\d{3}$/.test(text);
    return isGrouping ? -1 : text.indexOf(decimal);
};

/** Reads an edit of an amount field. Returns the grouped `text` to show, and its `value` or null. */
export const readAmountText = (text, previousText, language) => {
    const { group, decimal } = SEPARATORS[language];
    const decimalIndex = findDecimalIndex(text, previousText, decimal);
    const hasDecimal = decimalIndex >= 0;
    const integerDigits = keepDigits(hasDecimal ? text.slice(0, decimalIndex) : text).slice(
        0,
        MAX_INTEGER_DIGITS,
    );
    if (!integerDigits && !hasDecimal) {
        return { text: '', value: null };
    }
    const fractionDigits = hasDecimal ? keepDigits(text.slice(decimalIndex)).slice(0, 2) : '';
    // A deletion keeps leading zeros, so that the first digit of 2,000,000 can be replaced.
    const isDeletion = integerDigits !== '' && getInsertedText(text, previousText) === '';
    const shownDigits = isDeletion ? integerDigits : String(Number(integerDigits));
    const groupedDigits = shownDigits.replace(/\B(?=(\d{3})+$)/g, group);
    return {
        text: hasDecimal ? groupedDigits + decimal + fractionDigits : groupedDigits,
        value: Number(`0${integerDigits}.${fractionDigits}`),
    };
};
