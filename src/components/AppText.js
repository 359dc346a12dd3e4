import { Text } from 'react-native';
import { TEXT_STYLES } from '../theme/typography';
import { useColors } from '../theme/useColors';

/** `variant` is a key of TEXT_STYLES, and `tone` a key of the palette. */
export const AppText = ({ variant = 'body', tone = 'text', align, style, ...props }) => {
    const colors = useColors();
    return (
        <Text style={[TEXT_STYLES[variant], { color: colors[tone], textAlign: align }, style]} {...props} />
    );
};
