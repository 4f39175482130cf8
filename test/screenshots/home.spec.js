import { PORTS } from '../../dev/stackConfig.js';
import { test } from '../support/browserTest.js';
import { createTestAccount } from '../support/createTestAccount.js';

const FIRESTORE_URL = new RegExp(`:${PORTS.firestore}/`);

test('first launch on a phone', async ({ app, capture, page }) => {
  const heldRoutes = [];
  await page.route(FIRESTORE_URL, (route) => heldRoutes.push(route));
  await app.signIn(await createTestAccount());
  await app.getText(app.t('home.restoring')).waitFor();
  await capture('01-restoring');

  await page.route(FIRESTORE_URL, (route) => route.abort());
  await Promise.allSettled(heldRoutes.map((route) => route.abort()));
  await app.getText(app.t('home.restoreFailed')).waitFor();
  await capture('02-restore-offline');
});

test('storage and sync problems', async ({ app, capture, page }) => {
  async function saveSession() {
    await app.openTab('Progress');
    await app.press(app.t('progress.logSession'));
    await app.press(app.t('sessions.save'));
  }
  const { userId } = await app.openHome();

  await page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `baulkline/${userId}/drills/damaged`,
  );
  await page.reload();
  await app.getText(app.t('home.unreadableItems')).waitFor();
  await capture('03-damaged-record');
  await app.press(app.t('home.dismiss'));

  await page.route(FIRESTORE_URL, (route) => route.abort());
  await saveSession();
  await app.getText(app.t('home.failingWrites', { count: 1 })).waitFor();
  await capture('04-failing-write');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await saveSession();
  await app.getText(app.t('common.failures.storage')).waitFor();
  await capture('05-storage-full');
});
