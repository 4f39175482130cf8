import { useTranslation } from './useTranslation.js';

export function useLanguage() {
  return useTranslation().language;
}

/** Returns a function that gives the `{ language, timeZone }` of a callable's request. */
export function useGetRequestLocale() {
  const language = useLanguage();
  return () => ({ language, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
}
