import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds TanStack Query's online and focus managers, and returns the function that stops. */
export const watchConnectivity = serverUrl => {
    // The default probe would contact Google, and a company's server may be reachable without the internet.
    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityTest: async response => response.status === 200,
        useNativeReachability: false,
    });
    const removeNetworkListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
    );
    const appStateSubscription = AppState.addEventListener('change', state =>
        focusManager.setFocused(state !== 'background'),
    );

    return () => {
        removeNetworkListener();
        appStateSubscription.remove();
    };
};

/** Calls `listener` when the network returns or the app comes to the foreground. Returns its remover. */
export const addResumeListener = listener => {
    const removers = [onlineManager, focusManager].map(manager =>
        manager.subscribe(isActive => isActive && listener()),
    );
    return () => removers.forEach(remove => remove());
};
