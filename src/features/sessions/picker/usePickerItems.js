import { filterDrills, listRecentDrillIds } from '@baulkline/domain';
import { useTranslation } from 'react-i18next';

import { useCategoryNames } from '../../drills/useCategoryNames.js';
import { useCatalogDrills, useGetDrill, useLibraryDrills } from '../../drills/useDrills.js';
import { useLoggedSessions } from '../useLoggedSessions.js';

/**
 * Returns the picker's list items: `{ id, title }` for a section, then `{ id, drill }` for each of
 * its drills that match `filters`. A drill appears only in the first section that has it.
 */
export function usePickerItems(filters) {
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
  return sections.flatMap(({ title, drills }) => {
    const matches = filterDrills(drills, filters, categoryNames).filter(
      ({ id }) => !listedIds.has(id),
    );
    matches.forEach(({ id }) => listedIds.add(id));
    const items = matches.map((drill) => ({ id: drill.id, drill }));
    return items.length > 0 ? [{ id: title, title }, ...items] : [];
  });
}
