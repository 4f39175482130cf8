import { LANGUAGES } from '@baulkline/domain';
import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useServices } from '../services/ServicesContext.js';

import { createTranslator } from './createTranslator.js';
import { TranslationContext } from './useTranslation.js';

export const LANGUAGE_KEY = 'baulkline/language';

const LanguagePreferenceContext = createContext(null);

/** Follows the phone's language, unless the player has chosen one in Settings. */
export function LanguageProvider({ children }) {
  const { storage } = useServices();
  const [preference, setPreference] = useState(null);
  const phoneLanguages = useLocales().map((locale) => locale.languageCode);
  const language = [preference, ...phoneLanguages].find((code) => LANGUAGES.includes(code)) ?? 'en';
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => {
    storage
      .getItem(LANGUAGE_KEY)
      .catch(() => null)
      .then((stored) => setPreference(stored ?? 'system'));
  }, [storage]);

  async function savePreference(nextPreference) {
    setPreference(nextPreference);
    await storage.setItem(LANGUAGE_KEY, nextPreference);
  }

  return (
    <LanguagePreferenceContext value={[preference, savePreference]}>
      <TranslationContext value={translator}>{preference && children}</TranslationContext>
    </LanguagePreferenceContext>
  );
}

/** Returns `[preference, savePreference]`; a preference is "system", "en" or "pl". */
export function useLanguagePreference() {
  return useContext(LanguagePreferenceContext);
}
