import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHome } from '../../hooks/useHome';
import { SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { IconAction } from '../IconAction';
import { Logo } from '../Logo';

const MAX_BADGE_COUNT = 99;

export const HomeBar = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const colors = useColors();
    const { top } = useSafeAreaInsets();
    const { unread } = useHome();
    return (
        <View style={[styles.bar, { backgroundColor: colors.surface, paddingTop: top + SPACING.sm }]}>
            <Logo />
            <View>
                <IconAction
                    icon="bell-outline"
                    label={t('home.notifications', { unread })}
                    onPress={() => navigation.navigate('NotificationList')}
                />
                {unread > 0 && (
                    <Badge
                        aria-hidden
                        size={18}
                        style={[styles.badge, { backgroundColor: colors.accent, color: colors.onAccent }]}
                    >
                        {unread > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unread}
                    </Badge>
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        padding: SPACING.sm,
        paddingLeft: SPACING.lg,
    },
    badge: {
        position: 'absolute',
        top: 2,
        right: 2,
        fontFamily: FONTS.semiBold,
        fontSize: 11,
        pointerEvents: 'none',
    },
});
