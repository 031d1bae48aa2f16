// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { ja } from './ja';

const CATALOGUES = { en, ja };

export const LANGUAGES = Object.keys(CATALOGUES);

// One instance a language keeps the current language in React state alone.
const INSTANCES = Object.fromEntries(
  LANGUAGES.map(language => [language, createI18n(language)]),
);

function createI18n(language) {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation: CATALOGUES[language] } },
    initAsync: false,
    // React Native draws text as text, and the PDF template escapes for itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function getI18n(language) {
  return INSTANCES[language];
}

export function getTranslator(language) {
  return getI18n(language).t;
}

/** The language for a `preference` of `system`, `ja` or `en`. */
export function resolveLanguage(preference, deviceLocale) {
  const language =
    preference === 'system' ? deviceLocale.split('-')[0] : preference;
  return LANGUAGES.includes(language) ? language : 'en';
}
