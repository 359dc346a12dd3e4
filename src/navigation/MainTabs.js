import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon } from '../components/AppIcon';
import { AppText } from '../components/AppText';
import { useHasApprovals, useHome, useIsHrAdmin } from '../hooks/useHome';
import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { InboxScreen } from '../screens/approver/InboxScreen';
import { FinanceScreen } from '../screens/employee/FinanceScreen';
import { HomeScreen } from '../screens/employee/HomeScreen';
import { MoreScreen } from '../screens/employee/MoreScreen';
import { RequestListScreen } from '../screens/employee/RequestListScreen';
import { SPACING } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { SessionEffects } from './SessionEffects';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 58;
const LABEL_SIZE = 11;
// The mean width of a label's character, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;

const useTabs = () => {
    const { pending } = useHome();
    const hasApprovals = useHasApprovals();
    const isHrAdmin = useIsHrAdmin();
    return [
        { name: 'Home', component: HomeScreen, icon: 'home-variant', headerShown: false },
        { name: 'Requests', component: RequestListScreen, icon: 'text-box' },
        hasApprovals && {
            name: 'Approvals',
            component: InboxScreen,
            icon: 'check-circle',
            badge: pending.approvals,
        },
        { name: 'Finance', component: FinanceScreen, icon: 'wallet', badge: pending.bills },
        isHrAdmin && { name: 'Admin', component: AdminHomeScreen, icon: 'shield-account' },
        { name: 'More', component: MoreScreen, icon: 'dots-horizontal-circle' },
    ].filter(Boolean);
};

export const MainTabs = () => {
    const { t } = useTranslation();
    const colors = useColors();
    const { width, fontScale } = useWindowDimensions();
    const { bottom } = useSafeAreaInsets();
    const tabs = useTabs().map(tab => ({ ...tab, label: t(`screens.tabs.${tab.name}`) }));
    const labelsFit = tabs.every(
        ({ label }) => label.length * CHARACTER_WIDTH_RATIO * LABEL_SIZE * fontScale <= width / tabs.length,
    );

    const screenOptions = {
        headerTitleAlign: 'center',
        headerTitleStyle: styles.headerTitle,
        headerRightContainerStyle: styles.headerRight,
        headerShadowVisible: false,
        tabBarShowLabel: labelsFit,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarIconStyle: !labelsFit && styles.iconAlone,
        tabBarBadgeStyle: [styles.badge, { color: colors.onAccent }],
    };

    return (
        <>
            <SessionEffects />
            <Tab.Navigator screenOptions={screenOptions}>
                {tabs.map(({ name, label, component, icon, badge, headerShown }) => (
                    <Tab.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={{
                            title: label,
                            headerShown,
                            tabBarBadge: badge || undefined,
                            tabBarAccessibilityLabel: badge
                                ? t('screens.tabWithBadge', { label, badge })
                                : label,
                            tabBarIcon: ({ focused, color }) => (
                                <AppIcon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
                            ),
                            tabBarLabel: ({ focused }) => (
                                <AppText
                                    variant="caption"
                                    tone={focused ? 'accent' : 'muted'}
                                    align="center"
                                    style={styles.label}
                                >
                                    {label}
                                </AppText>
                            ),
                        }}
                    />
                ))}
            </Tab.Navigator>
        </>
    );
};

const styles = StyleSheet.create({
    headerTitle: { fontFamily: FONTS.semiBold, fontSize: 17 },
    headerRight: { paddingRight: SPACING.xs },
    label: { fontSize: LABEL_SIZE, marginHorizontal: -SPACING.sm },
    iconAlone: { marginTop: 10 },
    badge: { fontFamily: FONTS.semiBold, fontSize: LABEL_SIZE },
});
