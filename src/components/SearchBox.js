import { MAX_NAME_LENGTH } from '@rekan/rules/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER_RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';

const DEBOUNCE_MS = 250;

/** Calls the stable `onSearch` when typing pauses, so that a keystroke redraws only this box. */
export const SearchBox = ({ label, onSearch }) => {
    const { t } = useTranslation();
    const colors = useColors();
    const [text, setText] = useState('');

    useEffect(() => {
        const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [text, onSearch]);

    return (
        <View style={[styles.box, { backgroundColor: colors.mutedSoft }]}>
            <AppIcon name="magnify" size={20} />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.muted}
                value={text}
                onChangeText={setText}
                maxLength={MAX_NAME_LENGTH}
                autoCorrect={false}
                enterKeyHint="search"
                style={[styles.input, { color: colors.text }]}
            />
            {text ? (
                <IconAction icon="close" tone="muted" label={t('common.clear')} onPress={() => setText('')} />
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    box: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER_RADIUS, paddingLeft: SPACING.md },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: SPACING.sm,
        fontFamily: FONTS.regular,
        fontSize: 15,
    },
});
