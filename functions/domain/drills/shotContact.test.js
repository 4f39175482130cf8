import { getShotContact } from './shotContact.js';

test.each([
  [0, 'full'],
  [14.5, 'threeQuarter'],
  [-30, 'half'],
  [48.6, 'quarter'],
  [60, 'thin'],
])('a cutAngle of %d is the contact "%s"', (cutAngle, expectedName) => {
  expect(getShotContact(cutAngle).name).toBe(expectedName);
});

test('a half-ball cut to the right puts the white half a ball to the left', () => {
  expect(getShotContact(30).offset).toBeCloseTo(-0.5);
});
