import { getToday, summarizeRecentStats } from '@baulkline/domain';

import { writeDocuments } from '../../dev/emulatorAdmin.js';
import {
  createSampleConversations,
  createThreadDocuments,
  createUsageDocument,
} from '../../dev/seed/createSampleConversations.js';
import { createSampleTraining } from '../../dev/seed/createSampleTraining.js';
import { expect, test } from '../support/browserTest.js';
import { createTestAccount } from '../support/createTestAccount.js';

const INJURY_QUESTIONS = {
  en: 'My neck hurts after two frames',
  pl: 'Po dwóch frejmach boli mnie kark',
};
const COACH_SEND_URL = '**/coachSend';

async function ask(app, text) {
  await app.typeInto(app.t('coach.ask'), text);
  await app.press(app.t('coach.send'));
}

async function openHomeWithDocuments(app, createDocuments) {
  const account = await createTestAccount({ createRecords: createSampleTraining });
  await writeDocuments(createDocuments(account.userId));
  await app.signIn(account);
}

test('a first question', async ({ app, capture, page, context }) => {
  const { t } = app;
  await app.openHome({ profile: { aiConsentAt: null } });
  await app.getText(t('coach.noThreadsMessage')).waitFor();
  await capture('01-new-player');
  await app.typeInto(t('coach.ask'), 'Snooker '.repeat(127));
  await capture('02-too-long');

  const pendingRoute = new Promise((resolve) => page.route(COACH_SEND_URL, resolve));
  await ask(app, INJURY_QUESTIONS[app.language]);
  await capture('03-consent');
  await app.press(t('ai.agree'));
  const route = await pendingRoute;
  await capture('04-typing');
  await route.abort();
  await page.unroute(COACH_SEND_URL);
  await capture('05-unsent');

  await context.setOffline(true);
  await app.press(t('common.back'));
  await capture('06-offline');
  await context.setOffline(false);
  await app.getText(t('coach.notSent')).click();
  await app.press(t('coach.retry'));
  await app.getControl(t('coach.copy')).waitFor();
  await capture('07-injury-notice');
});

test('a player with history', async ({ app, capture, page }) => {
  const { t, language } = app;
  await openHomeWithDocuments(app, (userId) => {
    const today = getToday();
    const recentStats = summarizeRecentStats(
      createSampleTraining({ userId, today }).loggedSessions,
      today,
    );
    return createSampleConversations({ userId, language, recentStats });
  });
  await app.getText(`${t('coach.topics.tactics')} ·`).waitFor();
  await capture('08-home');

  await app.getText(t('coach.starters.weakestRate', { rate: '' })).click();
  await app.getControl(t('coach.copy')).waitFor();
  await capture('09-reply');
  await ask(app, t('coach.starters.confidence'));
  await expect(
    app.getText(t('coach.messagesLeft', { remainingCount: 28, limit: 30 })),
  ).toBeVisible();
  // FlashList recycles rows, so the last reply is the lowest one and not the last in the DOM.
  const reportButtons = app.getControl(t('ai.report'));
  await expect(async () => {
    const tops = await reportButtons.evaluateAll((buttons) =>
      buttons.map((button) => button.getBoundingClientRect().top),
    );
    await expect(reportButtons.nth(tops.indexOf(Math.max(...tops)))).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
  await capture('10-follow-up');
  await app.press(t('ai.report'));
  await capture('11-report');
  await app.press(t('common.cancel'));
  await app.press(t('coach.deleteThread'));
  await capture('12-delete');
  await app.press(t('common.delete'));
  await page.getByText(`${t('coach.topics.general')} ·`).scrollIntoViewIfNeeded();
  await capture('13-conversations');
});

test('a long history at the daily limit', async ({ app, capture, page, context }) => {
  const { t, language } = app;
  const titles = Object.values(t('coach.starters.categories', { returnObjects: true }));
  await openHomeWithDocuments(app, (userId) => [
    createUsageDocument({ userId, count: 30 }),
    ...titles.flatMap((title, index) => {
      const followUps = Array.from(
        { length: index === 0 ? 39 : 0 },
        (_, number) => `${title} ${number + 2}`,
      );
      const updatedAt = Date.now() - (index + 1) * 3_600_000;
      const questions = [title, ...followUps];
      return createThreadDocuments({
        userId,
        key: `thread-${index}`,
        language,
        questions,
        updatedAt,
      });
    }),
  ]);
  await app.getControl(t('coach.allConversations')).waitFor();
  await capture('14-limit-home');
  await app.press(t('coach.allConversations'));
  const openThread = (title) =>
    page.getByText(title, { exact: true }).filter({ visible: true }).last().click();
  await capture('15-all-conversations');

  await openThread(titles[0]);
  await expect(app.getControl(t('ai.report')).last()).toBeInViewport();
  await ask(app, t('coach.starters.confidence'));
  await expect(app.getControl(t('coach.retry'))).toBeInViewport();
  await capture('16-limit-refused');
  await page.mouse.move(100, 200);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(app.getText(`${titles[0]} 24`)).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });
  await capture('17-earlier-messages');

  await app.press(t('common.back'));
  await context.setOffline(true);
  await openThread(titles[1]);
  await capture('18-conversation-offline');
});
