export const LANGUAGES = ['en', 'id'];
export const DEFAULT_LANGUAGE = 'en';

const LOCALES = { en: 'en-GB', id: 'id-ID' };

export const getLocale = language => LOCALES[language];

/** Built-in records (leave types, holidays) have an Indonesian name until HR renames them. */
export const localizeName = ({ name, indonesianName }, language) =>
    language === 'id' && indonesianName ? indonesianName : name;
