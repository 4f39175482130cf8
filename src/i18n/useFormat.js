import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../hooks/useToday.js';

import { createFormatters } from './createFormatters.js';

export function useFormat() {
  const { t, i18n } = useTranslation();
  const today = useToday();
  return useMemo(() => createFormatters({ t, language: i18n.language, today }), [t, i18n, today]);
}
