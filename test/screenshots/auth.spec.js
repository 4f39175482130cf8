import { SIGN_IN_CODE_INTERVAL_MS } from '@baulkline/domain';

import { callAuthAdmin, writeDocuments } from '../../dev/emulatorAdmin.js';
import { hashIdentifier } from '../../functions/accounts/hashIdentifier.js';
import { createSignInCodeMessage } from '../../functions/mail/createSignInCodeMessage.js';
import { test } from '../support/browserTest.js';
import { createTestAccount, createTestCredentials } from '../support/createTestAccount.js';
import { getWrongCode, readSignInCode } from '../support/readSignInCode.js';

test('password', async ({ app, capture, page, context }) => {
  const { t } = app;
  const { email } = await createTestAccount();
  await page.goto('/');
  await app.getControl(t('auth.signIn')).waitFor();
  await capture('01-sign-in');

  await app.press(t('auth.signIn'));
  await capture('02-empty-fields');

  await app.signIn({ email, password: 'wrong-horse' });
  await app.getText(t('auth.failures.wrong-password')).waitFor();
  await capture('03-wrong-password');

  await context.setOffline(true);
  await app.press(t('auth.signIn'));
  await app.getText(t('common.failures.offline')).waitFor();
  await capture('04-offline');
  await context.setOffline(false);

  await app.press(t('auth.forgotPassword'));
  await capture('05-forgot-password');
  await app.press(t('auth.sendLink'));
  await app.getText(t('auth.checkInbox')).waitFor();
  await capture('06-reset-sent');
});

test('sign-up', async ({ app, capture, page, context }) => {
  const { t } = app;
  const takenAccount = await createTestAccount();
  await page.goto('/');
  await app.press(t('auth.createAccount'));
  await capture('07-sign-up');

  await app.typeInto(t('auth.email'), takenAccount.email);
  await app.typeInto(t('auth.password'), takenAccount.password);
  await app.press(t('auth.showPassword'));
  await app.press(t('auth.signUp'));
  await app.getText(t('auth.failures.email-in-use')).waitFor();
  await capture('08-address-in-use');

  await app.typeInto(t('auth.email'), createTestCredentials().email);
  await app.press(t('auth.signUp'));
  await app.getText(t('auth.verifyTitle')).waitFor();
  await capture('09-confirm-email');
  await app.press(t('auth.resend'));
  await app.getText(t('auth.verificationSent')).waitFor();
  await capture('10-link-resent');
  await context.setOffline(true);
  await capture('10-offline');
});

test('code', async ({ app, capture, page }) => {
  const { t } = app;
  const { email } = createTestCredentials();
  await page.goto('/');
  await app.typeInto(t('auth.email'), email);
  await app.press(t('auth.requestCode'));
  await app.getText(t('auth.checkInbox')).waitFor();
  await capture('11-code');

  await app.typeInto(t('auth.code'), getWrongCode(readSignInCode(email)));
  await app.getText(t('auth.failures.wrong-code')).waitFor();
  await capture('12-wrong-code');

  await app.press(t('common.back'));
  await app.press(t('auth.requestCode'));
  await app.getText(t('auth.checkInbox')).waitFor();
  await capture('13-code-already-sent');

  await writeDocuments([{ path: `signInLimits/${hashIdentifier(email)}`, data: {} }]);
  await page.clock.setFixedTime(Date.now() + SIGN_IN_CODE_INTERVAL_MS);
  await app.press(t('auth.resend'));
  await app.getText(t('auth.codeSent')).waitFor();
  await capture('14-code-resent');

  await page.goto('about:blank');
  await page.setContent(createSignInCodeMessage('40718265', app.language).html);
  await capture('15-code-message');
});

test('expired sign-in', async ({ app, capture, page }) => {
  const { userId } = await app.openHome();
  await callAuthAdmin('accounts:delete', { localId: userId });
  await page.reload();
  await app.getText(app.t('auth.signInExpired')).waitFor();
  await capture('16-signed-out');
});
