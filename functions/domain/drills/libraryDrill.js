export const DEFAULT_TARGET_ATTEMPTS = 10;

/** Returns the fields of the `drills` record that saves a catalogue drill to a library. */
export function createLibraryDrillFields(catalogDrill, language) {
  return {
    name: catalogDrill.text[language].name,
    description: catalogDrill.text[language].setup,
    category: catalogDrill.category,
    targetAttempts: catalogDrill.targetAttempts,
    catalogId: catalogDrill.id,
    balls: null,
  };
}
