import { DRILL_CATALOG, localizeCatalogDrill, resolveLibraryDrill } from '@baulkline/domain';
import { useMemo } from 'react';

import { useLanguage } from '../../i18n/useLocale.js';
import { useRecords } from '../../sync/useRecords.js';

// Screens see a drill as `{ id, name, description, category, targetAttempts, layout, record }`.
// - `id` is the catalogue id for a catalogue drill, saved or not, and the record id for a
//   player's own. Results store it as `drillId`.
// - `layout` is null without a diagram, and `record` is null outside the library.
// - A catalogue drill also has the other fields and texts of its entry (see docs/drills.md).

export function useCatalogDrills() {
  const language = useLanguage();
  return useMemo(
    () => DRILL_CATALOG.map((drill) => localizeCatalogDrill(drill, language)),
    [language],
  );
}

/** Returns the drills that the player has created or saved, by name. */
export function useLibraryDrills() {
  const records = useRecords('drills');
  const language = useLanguage();
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return records
      .map((record) => resolveLibraryDrill(record, language))
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [language, records]);
}

/** Returns a function from a `drillId` to the drill, or null when it is unknown or deleted. */
export function useGetDrill() {
  const records = useRecords('drills');
  const language = useLanguage();
  const catalogDrills = useCatalogDrills();
  return useMemo(() => {
    const libraryDrills = records.map((record) => resolveLibraryDrill(record, language));
    const drillsById = new Map(
      [...catalogDrills, ...libraryDrills].map((drill) => [drill.id, drill]),
    );
    return (drillId) => drillsById.get(drillId) ?? null;
  }, [catalogDrills, language, records]);
}
