import { createSampleTraining } from '../../dev/seed/createSampleTraining.js';
import { test } from '../support/browserTest.js';

test('home', async ({ app, capture, page }) => {
  await page.goto('/');
  await app.getText(app.t('auth.signIn')).waitFor();
  await capture('0-sign-in');
  await app.openHome({ createRecords: createSampleTraining });
  await app.openTab('Progress');
  await capture('1-progress');
  await app.openTab('Plans');
  await app.press(/Long pots and break/);
  await capture('2-plan');
  await app.press(app.t('plans.startSession'));
  await capture('3-logger');
  await app.press(new RegExp(`^${app.t('sessions.date')}:`));
  await capture('4-date');
});
