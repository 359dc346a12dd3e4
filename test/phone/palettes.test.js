import { PALETTES } from '../../src/theme/palettes';

const STATUS_TONES = ['muted', 'accent', 'success', 'warning', 'danger'];

const TEXT_ON_BACKGROUND = [
    ...['text', ...STATUS_TONES].flatMap(tone => [
        [tone, 'page'],
        [tone, 'surface'],
    ]),
    ...STATUS_TONES.map(tone => [tone, `${tone}Soft`]),
    ['onAccent', 'accent'],
    ['onAccent', 'danger'],
];

// WCAG 2's relative luminance.
const getLuminance = color => {
    const [red, green, blue] = color
        .match(/\w\w/g)
        .map(hex => parseInt(hex, 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = colors => {
    const luminances = colors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each(Object.entries(PALETTES))('all text in the %s palette has a contrast of 4.5', (_name, palette) => {
    expect(TEXT_ON_BACKGROUND.filter(pair => getContrast(pair.map(name => palette[name])) < 4.5)).toEqual([]);
});
