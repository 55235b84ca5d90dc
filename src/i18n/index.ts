// Hermes has no Intl.PluralRules, and i18next would silently fall back to a one/other rule.
import 'intl-pluralrules';

import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/profile';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { pt } from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;
export type Translate = TFunction;

// Inline requires evaluate a language only when its function is called.
const RESOURCE_LOADERS: Record<Language, () => object> = {
  en: () => en,
  it: () => it,
  es: () => es,
  fr: () => fr,
  de: () => de,
  pt: () => pt,
};

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  // React and the HTML builders escape text themselves.
  interpolation: { escapeValue: false },
});

/** Loads `language` and returns the code under which i18next holds it. */
function loadLanguage(language: Language): string {
  // Plain `pt` has Brazil's plural rule, in which zero is singular.
  const code = language === 'pt' ? 'pt-PT' : language;
  if (!i18n.hasResourceBundle(code, 'translation')) {
    i18n.addResourceBundle(code, 'translation', RESOURCE_LOADERS[language]());
  }
  return code;
}

/** Sets the language of `useTranslation`. */
export function setLanguage(language: Language): void {
  const code = loadLanguage(language);
  if (i18n.language !== code) void i18n.changeLanguage(code);
}

/** For code outside React, such as documents and notifications. */
export function getTranslator(language: Language): Translate {
  return i18n.getFixedT(loadLanguage(language));
}
