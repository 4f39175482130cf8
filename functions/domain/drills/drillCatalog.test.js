import { CATEGORIES, LANGUAGES, LEVELS, MAX_NAME_LENGTH } from '../constants.js';

import { DRILL_CATALOG, findCatalogDrill } from './drillCatalog.js';

function listIds(isMatch) {
  return DRILL_CATALOG.filter(isMatch).map(({ id }) => id);
}

test.each(CATEGORIES)('%s has 8 drills', (category) => {
  expect(listIds((drill) => drill.category === category)).toHaveLength(8);
});

test.each(CATEGORIES.flatMap((category) => LEVELS.map((level) => [category, level])))(
  '%s has at least 2 drills for the level %s',
  (category, level) => {
    const ids = listIds((drill) => drill.category === category && drill.level === level);

    expect(ids.length).toBeGreaterThanOrEqual(2);
  },
);

test('ids are unique', () => {
  expect(new Set(DRILL_CATALOG.map(({ id }) => id)).size).toBe(40);
});

test('findCatalogDrill returns null for an unknown id', () => {
  expect(findCatalogDrill('constructor')).toBeNull();
});

test('a set lasts from 5 to 30 minutes', () => {
  const getMinutes = (drill) => drill.targetAttempts * drill.minutesPerAttempt;

  expect(listIds((drill) => !(getMinutes(drill) >= 5 && getMinutes(drill) <= 30))).toEqual([]);
});

test('targetRate asks for at least one success and stays below mastery', () => {
  const isValid = (drill) => drill.targetRate * drill.targetAttempts >= 1 && drill.targetRate < 0.8;

  expect(listIds((drill) => !isValid(drill))).toEqual([]);
});

test('harderDrillId names a later drill of the same category, so no chain loops', () => {
  const isValid = (drill, index) =>
    DRILL_CATALOG.slice(index + 1).some(
      ({ id, category }) => id === drill.harderDrillId && category === drill.category,
    );

  expect(listIds((drill, index) => drill.harderDrillId !== null && !isValid(drill, index))).toEqual(
    [],
  );
});

test('only an advanced drill has no harder one', () => {
  expect(listIds((drill) => drill.harderDrillId === null && drill.level !== 'advanced')).toEqual(
    [],
  );
});

test.each(CATEGORIES)('%s lists its drills by level', (category) => {
  const ranks = DRILL_CATALOG.filter((drill) => drill.category === category).map(({ level }) =>
    LEVELS.indexOf(level),
  );

  expect(ranks).toEqual([...ranks].sort());
});

describe.each(LANGUAGES)('text in %s', (language) => {
  const texts = DRILL_CATALOG.map(({ text }) => text[language]);

  test.each(['setup', 'success', 'easier', 'harder'])('every %s is a sentence', (field) => {
    expect(texts.filter((text) => !text[field].endsWith('.'))).toEqual([]);
  });

  test('every drill has two or three tips', () => {
    expect(texts.filter(({ tips }) => tips.length < 2 || tips.length > 3)).toEqual([]);
  });

  test('names are unique', () => {
    expect(new Set(texts.map(({ name }) => name)).size).toBe(40);
  });

  test('names fit a library record', () => {
    expect(texts.filter(({ name }) => name.length > MAX_NAME_LENGTH)).toEqual([]);
  });
});
