import * as fc from 'fast-check';

import { normalizeSearchText } from './normalizeSearchText.js';

test.each([
  ['Łódź', 'lodz'],
  ['ŁÓDŹ', 'lodz'],
  ['Łódź'.normalize('NFD'), 'lodz'],
  ['ąćęłńóśźż', 'acelnoszz'],
  ['Bielsko-Biała', 'bielsko biala'],
  ['Bielsko – Biała', 'bielsko biala'],
  ['  Stoke\u00a0on\tTrent\n', 'stoke on trent'],
  ['King’s Lynn', 'kings lynn'],
  ["King's Lynn", 'kings lynn'],
  ['St. Albans', 'st albans'],
  [' - ', ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('ignores case and surrounding whitespace in any Polish text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aąbcćeęlłnńoósśzźż -.') });
  fc.assert(
    fc.property(text, (value) => {
      expect(normalizeSearchText(` ${value.toUpperCase()} `)).toBe(normalizeSearchText(value));
    }),
    { seed: 1 },
  );
});
