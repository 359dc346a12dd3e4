import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';
import { ControlBox, FieldFrame } from './FieldFrame';

/** A field that shows `text` and opens a picker. An optional one has a button that calls `onClear`. */
export const PickerControl = ({ text, placeholder, icon, onPress, onClear, ...frameProps }) => {
    const { t } = useTranslation();
    const colors = useColors();
    const { label, optional, error } = frameProps;
    const shownText = text ?? placeholder ?? t('common.choose');
    const isClearable = Boolean(optional && text);
    return (
        <FieldFrame {...frameProps}>
            <ControlBox error={error}>
                <Pressable
                    role="button"
                    aria-label={`${label}: ${shownText}`}
                    onPress={() => onPress()}
                    style={({ pressed }) => [styles.button, pressed && { backgroundColor: colors.pressed }]}
                >
                    <AppText tone={text ? 'text' : 'muted'} style={styles.text}>
                        {shownText}
                    </AppText>
                    {!isClearable && <AppIcon name={icon} size={18} />}
                </Pressable>
                {isClearable && (
                    <IconAction
                        icon="close"
                        tone="muted"
                        label={t('common.clearField', { label })}
                        onPress={onClear}
                    />
                )}
            </ControlBox>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    button: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: SPACING.md,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.sm,
    },
    text: { flex: 1 },
});
