import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { IconAction } from './IconAction';

/** Puts an icon button at the right of the screen's header for as long as it is mounted. */
export const HeaderAction = ({ icon, label, onPress }) => {
    const navigation = useNavigation();
    const handlePress = useEffectEvent(() => onPress());

    useLayoutEffect(() => {
        navigation.setOptions({
            headerRight: () => <IconAction icon={icon} label={label} onPress={() => handlePress()} />,
        });
        return () => navigation.setOptions({ headerRight: undefined });
    }, [navigation, icon, label]);

    return null;
};
