import { useMemo } from 'react';

import { useToday } from '../hooks/useToday.js';

import { createFormatters } from './createFormatters.js';
import { useTranslation } from './useTranslation.js';

export function useFormat() {
  const { t, language } = useTranslation();
  const today = useToday();
  return useMemo(() => createFormatters({ t, language, today }), [t, language, today]);
}
