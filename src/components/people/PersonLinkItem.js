import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog';
import { PanelItem } from '../PanelItem';
import { PersonDialog } from './PersonDialog';

/** A row that asks for a person and then opens `screen` with {member: {id, name}}. */
export const PersonLinkItem = ({ screen, ...itemProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dialog = useDialog();
    return (
        <>
            <PanelItem {...itemProps} onPress={dialog.open} />
            <PersonDialog
                dialog={dialog}
                title={t('people.choosePerson')}
                onSelect={({ id, name }) => navigation.navigate(screen, { member: { id, name } })}
            />
        </>
    );
};
