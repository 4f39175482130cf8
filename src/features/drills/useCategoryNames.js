import { CATEGORIES } from '@baulkline/domain';
import { useMemo } from 'react';

import { useTranslation } from '../../i18n/useTranslation.js';

/** Returns each category's name in the app's language, keyed by category. */
export function useCategoryNames() {
  const { t } = useTranslation();
  return useMemo(
    () => Object.fromEntries(CATEGORIES.map((value) => [value, t(`common.categories.${value}`)])),
    [t],
  );
}
