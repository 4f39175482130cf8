import { createTestAccount } from '../test/support/createTestAccount.js';
import { createTestFunctions } from '../test/support/createTestFunctions.js';

const data = {
  lengthDays: 7,
  sessionsPerWeek: 3,
  focus: ['potting'],
  language: 'en',
  timeZone: 'Europe/Warsaw',
};
const callFunction = createTestFunctions();

test('runs the handler for a verified caller', async () => {
  const account = await createTestAccount();

  await expect(callFunction('generatePlan', { account, data })).resolves.toMatchObject({
    lengthDays: 7,
  });
});

test('refuses an anonymous caller', async () => {
  await expect(callFunction('generatePlan', { data })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('refuses a caller with an unverified e-mail', async () => {
  const request = { account: await createTestAccount(), data, token: { email_verified: false } };

  await expect(callFunction('generatePlan', request)).rejects.toMatchObject({
    details: { reason: 'email-unverified' },
  });
});

test('names the invalid field of a request', async () => {
  const request = { account: await createTestAccount(), data: { ...data, sessionsPerWeek: 8 } };

  await expect(callFunction('generatePlan', request)).rejects.toThrow(/^sessionsPerWeek: .*8/);
});
