import { readAmountText } from '../../src/utils/amountText';

const typeKeys = (keys, language) =>
    [...keys].reduce(({ text }, key) => readAmountText(text + key, text, language), { text: '' });

test.each([
    ['2000000', 'id', '2.000.000', 2_000_000],
    ['2000000', 'en', '2,000,000', 2_000_000],
    ['1234,5', 'id', '1.234,5', 1234.5],
    ['1234.5', 'id', '1.234,5', 1234.5],
    ['0.10', 'en', '0.10', 0.1],
    ['2.000.000', 'id', '2.000.000', 2_000_000],
    ['2,500,000.75', 'en', '2,500,000.75', 2_500_000.75],
    ['2.000.000', 'en', '2,000,000', 2_000_000],
])('typing %s in "%s" shows %s', (keys, language, text, value) => {
    expect(typeKeys(keys, language)).toEqual({ text, value });
});

test.each([
    ['Rp 2.000.000,00', 2_000_000],
    ['2,000,000.50', 2_000_000.5],
    ['Rp. 6.000.000,-', 6_000_000],
])('pasting %s reads the same in both languages', (pastedText, value) => {
    expect(['en', 'id'].map(language => readAmountText(pastedText, '', language).value)).toEqual([
        value,
        value,
    ]);
});

test('deleting a digit regroups the rest', () => {
    expect(readAmountText('2.00', '2.000', 'id')).toEqual({ text: '200', value: 200 });
});

test('an emptied field has no value', () => {
    expect(readAmountText('', '5', 'en').value).toBeNull();
});

test('deleting the first digit keeps the zeros after it', () => {
    expect(readAmountText('.050.000', '2.050.000', 'id')).toEqual({ text: '050.000', value: 50_000 });
});

test.each([
    ['deleting', '2,000,0', 20_000],
    ['typing over', '2,000,5', 20_005],
])('%s a selection does not make a group separator the decimal', (_edit, text, value) => {
    expect(readAmountText(text, '2,000,000', 'en').value).toBe(value);
});
