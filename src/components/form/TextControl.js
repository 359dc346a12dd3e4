import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText';
import { ControlBox, FieldFrame } from './FieldFrame';

/** The text box that every typed field uses. Further props, `ref` among them, go to the TextInput. */
export const TextControl = ({ label, optional, hint, error, prefix, trailing, ...inputProps }) => {
    const colors = useColors();
    const [focused, setFocused] = useState(false);
    return (
        <FieldFrame label={label} optional={optional} hint={hint} error={error}>
            <ControlBox error={error} focused={focused}>
                {prefix ? (
                    <AppText tone="muted" style={styles.prefix}>
                        {prefix}
                    </AppText>
                ) : null}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.muted}
                    scrollEnabled={!inputProps.multiline}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={[
                        styles.input,
                        inputProps.multiline && styles.multiline,
                        { color: inputProps.readOnly ? colors.muted : colors.text },
                    ]}
                    {...inputProps}
                />
                {trailing}
            </ControlBox>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    prefix: { paddingLeft: SPACING.md },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: CONTROL_HEIGHT - 2,
        paddingHorizontal: SPACING.md,
        fontFamily: FONTS.regular,
        fontSize: 15,
    },
    multiline: { minHeight: 88, paddingTop: SPACING.md, paddingBottom: SPACING.md, textAlignVertical: 'top' },
});
