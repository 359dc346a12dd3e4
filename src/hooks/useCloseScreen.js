import { useNavigation } from '@react-navigation/native';

/** Returns a goBack that does nothing once the user has left, so that a slow reply cannot close another screen. */
export const useCloseScreen = () => {
    const navigation = useNavigation();
    return () => {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
};
