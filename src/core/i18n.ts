// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import i18next from 'i18next';
import moment from 'moment';
import {initReactI18next} from 'react-i18next';
import {de} from '../locales/de';
import {en, type Translation} from '../locales/en';
import {es} from '../locales/es';

export const LANGUAGES = ['en', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

function getBaseLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

/** Returns the app's current language, for requests that produce text, such as a PDF. */
export function getCurrentLanguage(): Language {
  return getBaseLanguage(i18next.language) ?? 'en';
}

/** Returns the tag to use. It keeps the phone's region, which decides date and number formats. */
export function resolveLanguageTag(
  preference: Language | 'system',
  phoneTags: string[],
): string {
  const isMatch = (tag: string) =>
    preference === 'system'
      ? getBaseLanguage(tag)
      : getBaseLanguage(tag) === preference;
  return (
    phoneTags.find(isMatch) ?? (preference === 'system' ? 'en' : preference)
  );
}

function getMomentLocale(languageTag: string): string {
  const language = getBaseLanguage(languageTag) ?? 'en';
  return language === 'en' && languageTag !== 'en-US' ? 'en-gb' : language;
}

export function applyLanguage(languageTag: string): void {
  if (i18next.isInitialized) {
    i18next.changeLanguage(languageTag);
    return;
  }
  i18next.on('languageChanged', tag => moment.locale(getMomentLocale(tag)));
  i18next.use(initReactI18next).init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      de: {translation: de},
      es: {translation: es},
    },
    initAsync: false,
    // React Native renders text as text.
    interpolation: {escapeValue: false},
  });
}
