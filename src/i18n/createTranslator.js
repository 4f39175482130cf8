// Hermes has no Intl.PluralRules, which i18next needs for Polish.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as en from './en/index.js';
import * as pl from './pl/index.js';

/** Returns `{ t, language }`, where `t` is i18next's translation function. */
export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: { ...en } }, pl: { translation: { ...pl } } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  // "{{date, lowercase}}" puts a capitalised Polish date label inside a sentence.
  i18n.services.formatter.add('lowercase', (text) => text.toLowerCase());

  // Most strings take no values, and a lookup in i18next costs as much as rendering their text.
  const plainStrings = new Map();
  function t(key, values) {
    if (values || Array.isArray(key)) {
      return i18n.t(key, values);
    }
    if (!plainStrings.has(key)) {
      plainStrings.set(key, i18n.t(key));
    }
    return plainStrings.get(key);
  }
  return { t, language };
}
