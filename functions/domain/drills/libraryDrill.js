import { parseBalls } from './ballList.js';
import { findCatalogDrill } from './drillCatalog.js';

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

/** Returns a catalogue entry with its text in `language`, in the shape that screens use. */
export function localizeCatalogDrill({ text, ...catalogDrill }, language) {
  const { setup, ...otherText } = text[language];
  return { ...catalogDrill, ...otherText, description: setup, record: null };
}

function translateUneditedText(storedText, translations, field, language) {
  const isUnedited = Object.values(translations).some((text) => text[field] === storedText);
  return isUnedited ? translations[language][field] : storedText;
}

/**
 * Returns the drill that a `drills` record stands for. A saved catalogue drill keeps the
 * catalogue's id and coaching, and its name and description follow `language` until edited.
 */
export function resolveLibraryDrill(record, language) {
  const { name, description, category, targetAttempts, catalogId, balls } = record;
  const ownLayout = balls ? { balls: parseBalls(balls) } : null;
  const drill = { id: catalogId ?? record.id, name, description, category, targetAttempts, record };
  const catalogDrill = findCatalogDrill(catalogId);
  if (!catalogDrill) {
    return { ...drill, layout: ownLayout };
  }
  return {
    ...localizeCatalogDrill(catalogDrill, language),
    ...drill,
    name: translateUneditedText(name, catalogDrill.text, 'name', language),
    description: translateUneditedText(description, catalogDrill.text, 'setup', language),
    layout: ownLayout ?? catalogDrill.layout,
  };
}
