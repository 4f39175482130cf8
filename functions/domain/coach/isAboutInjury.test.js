import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { normalizeSearchText } from '../normalizeSearchText.js';

import { isAboutInjury } from './isAboutInjury.js';

// The fixtures are model-written and model-labelled.
const readFixture = (path) => JSON.parse(readFileSync(`test/fixtures/${path}.json`, 'utf8'));
const questions = readFixture('coachQuestions');

test.each(questions)('$text: $isInjury', ({ text, isInjury }) => {
  expect(isAboutInjury(text)).toBe(isInjury);
});

describe.each([1, 2, 3, 4])('message set %i', (setNumber) => {
  const { injury, other } = readFixture(`injuryMessages/set${setNumber}`);

  test('finds at least 90% of the injury messages', () => {
    expect(injury.filter(isAboutInjury).length / injury.length).toBeGreaterThanOrEqual(0.9);
  });

  test('flags under 10% of the other messages', () => {
    expect(other.filter(isAboutInjury).length / other.length).toBeLessThan(0.1);
  });
});

test('ignores case and diacritics', () => {
  const shoutedQuestions = questions.map(({ text }) => normalizeSearchText(text).toUpperCase());

  expect(shoutedQuestions.map(isAboutInjury)).toEqual(questions.map(({ isInjury }) => isInjury));
});

test('finds an injury sentence after any other text', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) =>
    isAboutInjury(`${text}. My wrist hurts`),
  );

  fc.assert(property, { seed: 1 });
});
