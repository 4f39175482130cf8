import * as fc from 'fast-check';

import { validateFields } from '../schemaParts.js';

import { codeFormSchema, emailFormSchema, profileSchema, signUpSchema } from './accountSchemas.js';
import { inferCityCountry } from './inferCityCountry.js';

test('trims and lower-cases an e-mail address', () => {
  const { output } = validateFields(emailFormSchema, { email: ' Player@Example.test ' });

  expect(output).toEqual({ email: 'player@example.test' });
});

test.each(['player', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test'])(
  'rejects the e-mail address %j',
  (email) => {
    expect(validateFields(emailFormSchema, { email }).output).toBeNull();
  },
);

test.each([
  ['1234567', 'min_length'],
  ['12345678', undefined],
])('the password %j has the issue %s', (password, issueType) => {
  const { issues } = validateFields(signUpSchema, { email: 'a@example.test', password });

  expect(issues.password?.type).toBe(issueType);
});

test('separators anywhere in a code do not change it', () => {
  const separator = fc.constantFrom('', ' ', '-', '\n', '\u00a0', '\u200b', '–');
  const parts = fc.array(fc.tuple(fc.nat(9), separator), { minLength: 8, maxLength: 8 });

  fc.assert(
    fc.property(parts, (pairs) => {
      const { output } = validateFields(codeFormSchema, { code: pairs.flat().join('') });
      expect(output.code).toBe(pairs.map(([digit]) => digit).join(''));
    }),
    { seed: 147 },
  );
});

test.each([
  [' ', 'non_empty'],
  ['1234567', 'length'],
  ['123456789', 'length'],
  ['1234567O', 'digits'],
])('the code %j has the issue %s', (code, issueType) => {
  expect(validateFields(codeFormSchema, { code }).issues.code.type).toBe(issueType);
});

test.each([
  [1, 'min_length'],
  [2, undefined],
  [60, undefined],
  [61, 'max_length'],
])('a city of %i characters has the issue %s', (length, issueType) => {
  const { issues } = validateFields(profileSchema, { city: 'x'.repeat(length) });

  expect(issues.city?.type).toBe(issueType);
});

test.each([
  ['lodz', 'UK', 'PL'],
  ['Sheffield', 'PL', 'UK'],
  ['Little Snoring', 'UK', 'UK'],
  ['', 'PL', 'PL'],
])('infers the country of %j, preferring %s, as %s', (city, preferredCountry, expected) => {
  expect(inferCityCountry(city, preferredCountry)).toBe(expected);
});
