import { formatNumber, getCurrencySymbol } from '@rekan/rules/format';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../hooks/useHome';
import { readAmountText } from '../../utils/amountText';
import { TextControl } from './TextControl';

/** Keeps the text as typed ("12.") while the form holds its number, until the form sets another one. */
const NumericControl = ({ name, readText, formatValue, ...controlProps }) => {
    const { field, fieldState } = useController({ name });
    const [typed, setTyped] = useState({ text: '', value: null });
    const value = field.value ?? null;
    const formattedText = value === null ? '' : formatValue(value);
    const text = typed.value === value ? typed.text : formattedText;

    const handleChange = newText => {
        const reading = readText(newText, text);
        setTyped(reading);
        field.onChange(reading.value);
    };
    return (
        <TextControl
            ref={field.ref}
            inputMode="decimal"
            value={text}
            onChangeText={handleChange}
            error={fieldState.error}
            {...controlProps}
        />
    );
};

// Text that is not a number stays in the form as text, so that the schema refuses it.
const readNumberText = text => {
    const number = Number(text.replace(',', '.'));
    if (text.trim() === '') {
        return { text, value: null };
    }
    return { text, value: Number.isFinite(number) ? number : text };
};

/** The decimal keypad has no minus key, so a `signed` number uses the full keyboard. */
export const FormNumber = ({ signed, ...props }) => (
    <NumericControl
        readText={readNumberText}
        formatValue={String}
        inputMode={signed ? 'text' : 'decimal'}
        {...props}
    />
);

/** A number that is grouped as it is typed. `currency` defaults to the organization's; null shows none. */
export const FormAmount = ({ currency, ...props }) => {
    const { language } = useTranslation().i18n;
    const orgCurrency = useHome()?.org.currency;
    return (
        <NumericControl
            prefix={currency === null ? undefined : getCurrencySymbol(currency ?? orgCurrency)}
            readText={(text, previousText) => readAmountText(text, previousText, language)}
            formatValue={amount => formatNumber(amount, language)}
            {...props}
        />
    );
};
