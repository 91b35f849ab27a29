// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

export type Language = 'fr' | 'en';

export const DEFAULT_LANGUAGE: Language = 'fr';

/** French defines the keys; a key missing from English is a type error. */
interface Strings<Key extends string> {
  fr: Record<Key, string>;
  en: Record<NoInfer<Key>, string>;
}

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'zero' | 'one' | 'other'}`
  ? Base
  : Key;

export type Translate<Key extends string> = (
  key: WithoutPluralSuffix<Key>,
  values?: Record<string, string | number>,
) => string;

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

function registerStrings(namespace: string, strings: Strings<string>): void {
  i18n.addResourceBundle('fr', namespace, strings.fr);
  i18n.addResourceBundle('en', namespace, strings.en);
}

export function applyLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

/** Registers a feature's strings and returns the hook that translates them. */
export function createStringsHook<Key extends string>(
  namespace: string,
  strings: Strings<Key>,
): () => Translate<Key> {
  registerStrings(namespace, strings);
  return function useStrings() {
    const { t } = useTranslation(namespace);
    return (key, values) => t(key, { ...values });
  };
}

/** The counterpart of createStringsHook for code that runs outside React. */
export function createTranslator<Key extends string>(
  namespace: string,
  strings: Strings<Key>,
): Translate<Key> {
  registerStrings(namespace, strings);
  return (key, values) => i18n.t(key, { ...values, ns: namespace });
}
