import { test } from '../support/browserTest.js';
import { createTestAccount } from '../support/createTestAccount.js';

test('three steps', async ({ app, capture }) => {
  const { t } = app;
  await app.signIn(await createTestAccount({ profile: null }));
  await app.typeInto(t('onboarding.displayName'), 'Marta');
  await capture('01-name');

  await app.press(t('common.continue'));
  await app.getText(t('onboarding.steps.Game.title')).waitFor();
  await app.press(t('common.continue'));
  await capture('02-level-missing');
  await app.press(t('common.levels.club'), 'radio');
  await capture('03-level');

  await app.press(t('common.continue'));
  await app.press(t('onboarding.finish'));
  await capture('04-city-missing');
  await app.typeInto(t('onboarding.city'), 'Lo');
  await capture('05-suggestions');
  await app.press('Łódź');
  await capture('06-city');
});
