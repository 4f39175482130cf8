import { test } from '../support/browserTest.js';
import { createTestAccount, createTestCredentials } from '../support/createTestAccount.js';
import { readSignInCode } from '../support/readSignInCode.js';

async function openSettings(app, profile) {
  const account = await app.openHome({ profile: { displayName: 'Marta Kowal', ...profile } });
  await app.press(app.t('home.openSettings'));
  return account;
}

function pressRow(app, key) {
  return app.getText(app.t(key)).click();
}

test('overview', async ({ app, capture, page }) => {
  const { t } = app;
  await openSettings(app);
  await capture('01-settings');

  const download = page.waitForEvent('download');
  await pressRow(app, 'settings.export.title');
  await download;
  await app.getControl(t('settings.signOut')).scrollIntoViewIfNeeded();
  await capture('02-settings-end');

  await pressRow(app, 'settings.privacy.title');
  await capture('03-privacy');
  await app.press(t('common.back'));
  await pressRow(app, 'settings.credits.title');
  await capture('04-credits');
  await app.press(t('common.back'));
  await pressRow(app, 'settings.language');
  await capture('05-language');
});

test('profile and sign-out, offline', async ({ app, capture, context }) => {
  const { t } = app;
  await openSettings(app, { isEditor: true, aiConsentAt: null });
  await context.setOffline(true);
  await app.press(t('settings.editProfile'));
  await capture('06-edit-profile');
  await app.typeInto(t('onboarding.displayName'), '');
  await app.press(t('common.save'));
  await capture('07-edit-profile-error');

  await app.typeInto(t('onboarding.displayName'), 'Aleksandra Brzęczyszczykiewicz-Wiśniewska');
  await app.typeInto(t('onboarding.city'), 'Llanfairpwllgwyngyll, Isle of Anglesey');
  await app.press(t('common.save'));
  await capture('08-long-names');

  await pressRow(app, 'settings.export.title');
  await app.getText(t('common.failures.offline')).waitFor();
  await capture('09-offline');
  await app.press(t('settings.signOut'));
  await app.getText(t('settings.signOutWarning.title')).waitFor();
  await capture('10-sign-out-warning');
  await app.press(t('settings.signOutWarning.cancel'));
  await pressRow(app, 'settings.deletion.title');
  await capture('11-delete-offline');
});

test('contact', async ({ app, capture }) => {
  const { t } = app;
  const { password } = await openSettings(app);
  await pressRow(app, 'settings.password.change');
  await capture('12-change-password');
  await app.press(t('common.cancel'));

  await pressRow(app, 'settings.contactEmail');
  await app.typeInto(t('settings.changeEmail.newEmail'), createTestCredentials().email);
  await capture('13-change-email');
  await app.press(t('common.continue'));
  await app.typeInto(t('auth.password'), password);
  await capture('14-confirm-identity');
  await app.press(t('auth.sendLink'));
  await app.getText(t('auth.checkInbox')).waitFor();
  await capture('15-change-email-sent');
});

test('deletion', async ({ app, capture, page }) => {
  const { t } = app;
  const { password } = await openSettings(app);
  await pressRow(app, 'settings.deletion.title');
  await capture('16-delete');

  await app.press(t('settings.deletion.start'));
  await app.press(t('auth.identity.useCode'));
  await page.getByLabel(t('auth.code')).waitFor();
  await capture('17-delete-code');
  await page.keyboard.press('Escape');

  const heldRoute = new Promise((resolve) => page.route('**/deleteAccount', resolve, { times: 1 }));
  await app.press(t('settings.deletion.start'));
  await app.typeInto(t('auth.password'), password);
  await app.press(t('settings.deletion.confirm'));
  await app.getText(t('settings.deletion.inProgress')).waitFor();
  await capture('18-deleting');
  await (await heldRoute).abort();
  await app.getText(t('settings.deletion.interrupted')).waitFor();
  await capture('19-delete-failed');

  await app.press(t('common.retry'));
  await app.getText(t('settings.deletion.done')).waitFor();
  await capture('20-deleted');
});

test('an account without a password, and a failing sync', async ({ app, capture, page }) => {
  const { t } = app;
  const { email } = await createTestAccount({ password: undefined });
  await page.goto('/');
  await app.typeInto(t('auth.email'), email);
  await app.press(t('auth.requestCode'));
  await app.getText(t('auth.checkInbox')).waitFor();
  await app.typeInto(t('auth.code'), readSignInCode(email));
  await app.press(t('home.openSettings'));

  await page.route('**/databases/**', (route) => route.abort());
  await app.press(t('settings.sync.now'));
  await app.getText(t('settings.sync.failed')).waitFor();
  await capture('21-sync-failed');

  await pressRow(app, 'settings.deletion.title');
  await app.press(t('settings.deletion.start'));
  await app.getControl(t('auth.identity.sendCode')).waitFor();
  await capture('22-confirm-without-password');
});
