import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { type Language, LANGUAGES, type Words, wordsIn } from './areas';
import { isolate } from './isolate';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Words };
  }
}

const deviceLocale = Intl.DateTimeFormat().resolvedOptions().locale;

export const deviceLanguage: Language =
  LANGUAGES.find(language => deviceLocale.startsWith(language)) ?? 'en';

void i18next.use(initReactI18next).init({
  lng: deviceLanguage,
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: wordsIn(language) }]),
  ),
  // React shows text as text. A name that holds {{ or $t( stays as it is too.
  interpolation: { escape: isolate, skipOnVariables: true },
});

export const i18n = i18next;

/** For dates and numbers: the device's own, unless another language was chosen. */
export const currentLocale = (): string =>
  i18n.language === deviceLanguage ? deviceLocale : i18n.language;
