import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const subscribeToKeyboard = listener => {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
        Keyboard.addListener(event, listener),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
};

/** Returns the padding that clears the system bar, or 0 where the tab bar or the keyboard covers it. */
export const useBottomInset = () => {
    const { bottom } = useSafeAreaInsets();
    const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
    return isInsideTabs || isKeyboardVisible ? 0 : bottom;
};
