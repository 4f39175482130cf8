import { filterDrills, listRecentDrillIds } from '@baulkline/domain';

import { useTranslation } from '../../../i18n/useTranslation.js';
import { useCategoryNames } from '../../drills/useCategoryNames.js';
import { useCatalogDrills, useGetDrill, useLibraryDrills } from '../../drills/useDrills.js';
import { useLoggedSessions } from '../useLoggedSessions.js';

/** Returns `{ title, items }` sections of the drills that match `filters`, each drill once. */
export function usePickerSections(filters) {
  const { t } = useTranslation();
  const categoryNames = useCategoryNames();
  const getDrill = useGetDrill();
  const recentDrills = listRecentDrillIds(useLoggedSessions()).map(getDrill).filter(Boolean);
  const sections = [
    { title: t('sessions.picker.recent'), drills: recentDrills },
    { title: t('sessions.picker.library'), drills: useLibraryDrills() },
    { title: t('sessions.picker.catalog'), drills: useCatalogDrills() },
  ];

  const listedIds = new Set();
  return sections.map(({ title, drills }) => {
    const matches = filterDrills(drills, filters, categoryNames).filter(
      ({ id }) => !listedIds.has(id),
    );
    matches.forEach(({ id }) => listedIds.add(id));
    return { title, items: matches };
  });
}
