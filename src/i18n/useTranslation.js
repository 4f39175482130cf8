import { createContext, useContext } from 'react';

export const TranslationContext = createContext(null);

/**
 * Returns `{ t, language }`. It is a plain context read, because every list row calls it and
 * react-i18next's hook subscribes and copies the instance on each mount.
 */
export function useTranslation() {
  return useContext(TranslationContext);
}
