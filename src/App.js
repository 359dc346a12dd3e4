import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppIcon } from './components/AppIcon';
import { RenderFailure } from './components/RenderFailure';
import { ToastHost } from './components/ToastHost';
import { RootStack } from './navigation/RootStack';
import { PERSIST_OPTIONS, queryClient } from './services/queryClient';
import { initializeApp } from './services/startup.service';
import { useAppTheme } from './theme/themes';

const PAPER_SETTINGS = { icon: ({ name, size, color }) => <AppIcon name={name} size={size} color={color} /> };

/** Returns the root component for `device`, the adapters that src/device/index.js documents. */
export const createApp = device => {
    const initialization = initializeApp(device);

    const App = () => {
        const theme = useAppTheme();
        const [isInitialized, setInitialized] = useState(false);
        useEffect(() => {
            initialization.then(() => setInitialized(true));
        }, []);

        return (
            <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.page }]}>
                <SafeAreaProvider>
                    <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
                        <PersistQueryClientProvider client={queryClient} persistOptions={PERSIST_OPTIONS}>
                            <StatusBar barStyle={theme.paper.dark ? 'light-content' : 'dark-content'} />
                            {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. */}
                            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                                <ErrorBoundary FallbackComponent={RenderFailure}>
                                    {isInitialized && <RootStack />}
                                </ErrorBoundary>
                            </KeyboardAvoidingView>
                            <ToastHost />
                        </PersistQueryClientProvider>
                    </PaperProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        );
    };
    return App;
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
