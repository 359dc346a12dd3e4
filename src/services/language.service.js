import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@rekan/rules/language';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '../locales/en';
import * as id from '../locales/id';
import { usePreferenceStore } from '../store/preferenceStore';
import { refreshServerData } from './queryClient';

// Android before version 15 reports Indonesian by its former code, "in".
const getSystemLanguage = () =>
    /^(id|in)\b/.test(new Intl.DateTimeFormat().resolvedOptions().locale) ? 'id' : DEFAULT_LANGUAGE;

export const initializeLanguage = () =>
    i18next.use(initReactI18next).init({
        lng: usePreferenceStore.getState().language ?? getSystemLanguage(),
        resources: { en: { translation: { ...en } }, id: { translation: { ...id } } },
        // React renders strings as text, so nothing needs escaping.
        interpolation: { escapeValue: false },
    });

export const changeLanguage = async language => {
    usePreferenceStore.setState({ language });
    await i18next.changeLanguage(language);
    refreshServerData();
};
