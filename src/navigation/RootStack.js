import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { HomeContext, useHomeQuery } from '../hooks/useHome';
import { FirstLoadScreen } from '../screens/auth/FirstLoadScreen';
import { useDialogStore } from '../store/dialogStore';
import { useSession } from '../store/sessionStore';
import { useAppTheme } from '../theme/themes';
import { FONTS } from '../theme/typography';
import { ADMIN_SCREENS } from './adminScreens';
import { APPROVER_SCREENS } from './approverScreens';
import { AUTH_SCREENS } from './authScreens';
import { EMPLOYEE_SCREENS } from './employeeScreens';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const MEMBER_SCREENS = {
    Tabs: { component: MainTabs, headerShown: false },
    ...EMPLOYEE_SCREENS,
    ...APPROVER_SCREENS,
};

const SCREEN_OPTIONS = {
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: FONTS.semiBold, fontSize: 17 },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
};

const selectScreens = role => {
    if (!role) {
        return AUTH_SCREENS;
    }
    return role === 'hr_admin' ? { ...MEMBER_SCREENS, ...ADMIN_SCREENS } : MEMBER_SCREENS;
};

// A screen is {component, headerShown?, getTitle?(params, t)}. Its default title is the text "screens.<name>".
const ScreenStack = ({ role }) => {
    const { t } = useTranslation();
    const isCoveredByDialog = useDialogStore(state => state.openCount > 0);
    return (
        <View aria-hidden={isCoveredByDialog} collapsable={false} style={styles.fill}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                {Object.entries(selectScreens(role)).map(([name, { component, headerShown, getTitle }]) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={component}
                        initialParams={{}}
                        options={({ route }) => ({
                            headerShown,
                            title: getTitle?.(route.params, t) || t(`screens.${name}`),
                        })}
                    />
                ))}
            </Stack.Navigator>
        </View>
    );
};

export const RootStack = () => {
    const theme = useAppTheme();
    const session = useSession();
    const homeQuery = useHomeQuery();
    const home = session ? homeQuery.data : null;

    if (session && !home) {
        return <FirstLoadScreen query={homeQuery} />;
    }
    return (
        <HomeContext value={home}>
            <NavigationContainer key={session?.token} theme={theme.navigation}>
                <Portal.Host>
                    <ScreenStack role={home?.member.role} />
                </Portal.Host>
            </NavigationContainer>
        </HomeContext>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
