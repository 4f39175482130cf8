import { DEFAULT_TARGET_ATTEMPTS, DRILL_CATALOG } from '@baulkline/domain';
import { useCallback, useMemo } from 'react';

import { useLanguage } from '../../i18n/useLocale.js';
import { useRecords } from '../../sync/useRecords.js';

// Screens see a drill as `{ id, name, description, category, targetAttempts, layout }`, where
// `layout` may be null. `id` is the catalogue id for a catalogue drill, saved or not, and the
// record id for a player's own. Results store it as `drillId`.

export function useCatalogDrills() {
  const language = useLanguage();
  return useMemo(
    () =>
      DRILL_CATALOG.map(({ text, ...drill }) => ({
        ...drill,
        ...text[language],
        description: text[language].setup,
        targetAttempts: DEFAULT_TARGET_ATTEMPTS,
      })),
    [language],
  );
}

/** Returns the drills that the player has created or saved. */
export function useLibraryDrills() {
  const records = useRecords('drills');
  const catalogDrills = useCatalogDrills();
  return useMemo(
    () =>
      records.map(
        (record) =>
          catalogDrills.find(({ id }) => id === record.catalogId) ?? { ...record, layout: null },
      ),
    [catalogDrills, records],
  );
}

/** Returns a function from a `drillId` to the drill, or null when it is unknown or deleted. */
export function useGetDrill() {
  const libraryDrills = useLibraryDrills();
  const catalogDrills = useCatalogDrills();
  return useCallback(
    (drillId) => [...libraryDrills, ...catalogDrills].find(({ id }) => id === drillId) ?? null,
    [catalogDrills, libraryDrills],
  );
}
