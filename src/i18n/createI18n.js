// Hermes has no Intl.PluralRules, which i18next needs for Polish.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as en from './en/index.js';
import * as pl from './pl/index.js';

export function createI18n(language) {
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
  return i18n;
}
