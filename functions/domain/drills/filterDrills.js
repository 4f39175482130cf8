import { normalizeSearchText } from '../normalizeSearchText.js';

function getSearchText(drill, categoryNames) {
  const name = normalizeSearchText(drill.name);
  const otherText = normalizeSearchText(`${drill.description} ${categoryNames[drill.category]}`);
  // The name without spaces lets "lineup" match "line-up".
  return `${name} ${name.replaceAll(' ', '')} ${otherText}`;
}

/**
 * Returns the drills whose name, description or category name holds every word of `query`.
 * A null `category` or `level` matches all. `categoryNames` maps a category to its label.
 */
export function filterDrills(drills, { query, category, level }, categoryNames) {
  const words = normalizeSearchText(query).split(/[ ,]/).filter(Boolean);
  const hasEveryWord = (text) => words.every((word) => text.includes(word));
  return drills.filter(
    (drill) =>
      (category === null || drill.category === category) &&
      (level === null || drill.level === level) &&
      (words.length === 0 || hasEveryWord(getSearchText(drill, categoryNames))),
  );
}
