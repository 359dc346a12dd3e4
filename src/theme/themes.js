import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { PALETTES } from './palettes';
import { FONTS } from './typography';

// Each font file holds one weight, so any other fontWeight would make Android fall back to its own font.
const toFontStyle = fontFamily => ({ fontFamily, fontWeight: 'normal' });

const createPaperTheme = (base, colors) => ({
    ...base,
    fonts: configureFonts({ config: { ...toFontStyle(FONTS.medium), letterSpacing: 0 } }),
    colors: {
        ...base.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        background: colors.page,
        surface: colors.surface,
        surfaceVariant: colors.mutedSoft,
        surfaceDisabled: colors.mutedSoft,
        onSurface: colors.text,
        onSurfaceVariant: colors.muted,
        onSurfaceDisabled: colors.outline,
        outline: colors.outline,
        outlineVariant: colors.divider,
        error: colors.danger,
    },
});

const createNavigationTheme = (base, colors) => ({
    ...base,
    fonts: mapValues(
        { regular: FONTS.regular, medium: FONTS.medium, bold: FONTS.semiBold, heavy: FONTS.bold },
        toFontStyle,
    ),
    colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.accent,
    },
});

const createTheme = (colors, paperBase, navigationBase) => ({
    colors,
    paper: createPaperTheme(paperBase, colors),
    navigation: createNavigationTheme(navigationBase, colors),
});

const LIGHT_THEME = createTheme(PALETTES.light, MD3LightTheme, DefaultTheme);
const DARK_THEME = createTheme(PALETTES.dark, MD3DarkTheme, DarkTheme);

export const useAppTheme = () => (useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME);
