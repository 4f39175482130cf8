import { readdirSync, readFileSync } from 'node:fs';

import * as en from './en/index.js';
import * as pl from './pl/index.js';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], pl: ['one', 'few', 'many'] };

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const strings = { en: new Map(flattenStrings(en)), pl: new Map(flattenStrings(pl)) };

function listBaseKeys(language) {
  return [
    ...new Set([...strings[language].keys()].map((key) => key.replace(PLURAL_SUFFIX, ''))),
  ].sort();
}

function listPlaceholders(language) {
  const pairs = [...strings[language]].flatMap(([key, text]) =>
    (text.match(/{{\w+/g) ?? []).map(
      (placeholder) => `${key.replace(PLURAL_SUFFIX, '')} ${placeholder}`,
    ),
  );
  return [...new Set(pairs)].sort();
}

test('Polish and English have the same keys', () => {
  expect(listBaseKeys('pl')).toEqual(listBaseKeys('en'));
});

test('Polish and English use the same placeholders', () => {
  expect(listPlaceholders('pl')).toEqual(listPlaceholders('en'));
});

test.each(['en', 'pl'])('every plural has each form of %s', (language) => {
  const pluralKeys = [...strings.en.keys(), ...strings.pl.keys()].filter((key) =>
    PLURAL_SUFFIX.test(key),
  );
  const expectedKeys = pluralKeys.flatMap((key) =>
    PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
  );

  expect(expectedKeys.filter((key) => !strings[language].has(key))).toEqual([]);
});

test('every literal key in the source has a string', () => {
  const knownKeys = new Set(listBaseKeys('en'));
  const usedKeys = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(/\bt\(\s*'([\w.-]+)'/g)])
    .map((match) => match[1]);

  expect(usedKeys.filter((key) => !knownKeys.has(key))).toEqual([]);
});
