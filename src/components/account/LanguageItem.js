import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog';
import { changeLanguage } from '../../services/language.service';
import { ChoiceDialog } from '../ChoiceDialog';
import { PanelItem } from '../PanelItem';

const LANGUAGE_NAMES = { en: 'English', id: 'Bahasa Indonesia' };
const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export const LanguageItem = () => {
    const { t, i18n } = useTranslation();
    const dialog = useDialog();
    return (
        <>
            <PanelItem
                icon="translate"
                title={t('account.language')}
                detail={LANGUAGE_NAMES[i18n.language]}
                onPress={dialog.open}
            />
            <ChoiceDialog
                dialog={dialog}
                title={t('account.language')}
                options={OPTIONS}
                selectedValue={i18n.language}
                onSelect={changeLanguage}
            />
        </>
    );
};
