import { getCallerNetwork } from './getCallerNetwork.js';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::6', '2001:db8:0:0'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
  [undefined, null],
])('X-Forwarded-For %j gives %j', (header, expected) => {
  expect(getCallerNetwork({ headers: { 'x-forwarded-for': header } })).toBe(expected);
});
