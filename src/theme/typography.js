// Each name is both the font's file name, which Android uses, and its PostScript name, which iOS uses.
export const FONTS = {
    regular: 'PlusJakartaSans-Regular',
    medium: 'PlusJakartaSans-Medium',
    semiBold: 'PlusJakartaSans-SemiBold',
    bold: 'PlusJakartaSans-Bold',
};

const TABULAR = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
    clock: { fontFamily: FONTS.semiBold, fontSize: 44, lineHeight: 56, ...TABULAR },
    display: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
    title: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24 },
    figure: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24, ...TABULAR },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
    strong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
    value: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22, ...TABULAR },
    label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 0.15 },
    detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19, letterSpacing: 0.2 },
    caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
};
