import { listEmailLinks } from '../../dev/emulatorAdmin.js';
import { expect, test } from '../support/browserTest.js';
import { createTestCredentials } from '../support/createTestAccount.js';

test('a new player signs up, follows a plan, logs a session and asks the coach', async ({
  app,
  page,
}) => {
  const { email, password } = createTestCredentials();
  await page.goto('/');
  await app.press('Create an account');
  await app.typeInto('E-mail', email);
  await app.typeInto('Password', password);
  await app.press('Sign up');
  await expect.poll(() => listEmailLinks(email)).toHaveLength(1);
  await fetch((await listEmailLinks(email))[0]);

  await app.typeInto('Your name', 'Club Player');
  await app.press('Continue');
  await app.press('Club', 'radio');
  await app.press('Continue');
  await app.typeInto('Town or city', 'Łódź');
  await app.press('Start training');

  await app.openTab('Plans');
  await app.press('New plan');
  await app.press('Build my plan');
  await app.press('I agree');
  await app.press('Save plan');
  await app.press('Start session');
  await app.press('Type totals');
  await app.typeInto('Attempts', '20');
  await app.typeInto('Successes', '13');
  await app.press('Save session');
  await expect(app.getText('Session saved')).toBeVisible();

  await page.reload();
  await app.openTab('Progress');
  await expect(app.getText('65.0%')).toBeVisible();

  await app.openTab('Coach');
  await app.typeInto('Ask your coach', 'Why do I miss long pots?');
  await app.press('Send');
  await expect(app.getText('Fake coach')).toBeVisible();
});
