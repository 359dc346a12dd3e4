import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PanelItem } from './PanelItem';

/** A PanelItem that opens `screen` with `params`. Its default title is that screen's. */
export const LinkItem = ({ screen, params, title, ...itemProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <PanelItem
            {...itemProps}
            title={title ?? t(`screens.${screen}`)}
            onPress={() => navigation.navigate(screen, params)}
        />
    );
};
