import { readRows } from '../../dev/emulatorAdmin.js';
import { expect, test } from '../support/browserTest.js';
import { createSession } from '../support/progressRecords.js';
import { createPendingPlanRecords } from '../support/sessionRecords.js';

test.describe('in Warsaw', () => {
  test.use({ timezoneId: 'Europe/Warsaw' });

  test('a session logged at 00:30 on 15 July is dated 15 July', async ({ app, page }) => {
    await page.clock.setSystemTime('2026-07-15T00:30:00+02:00');
    const { userId } = await app.openHome();
    await app.openTab('Progress');

    await app.press('Log a session');
    await app.press('Save session');

    await expect
      .poll(() => readRows('loggedSessions', userId))
      .toMatchObject([{ date: '2026-07-15' }]);
  });
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a session of 12 June shows 12 June on every screen', async ({ app, page }) => {
    await page.clock.setSystemTime('2026-06-20T21:00:00-04:00');
    await app.openHome({
      createRecords: () => ({ loggedSessions: [createSession('2026-06-12')] }),
    });
    await app.openTab('Progress');

    await app.press(/^Fri 12 Jun/);
    await expect(app.getText('12 June 2026')).toBeVisible();
    await app.press('Edit session');
    await expect(app.getControl('Date: Fri 12 Jun')).toBeVisible();
  });
});

test.describe('on a 320 × 568 phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app }) => {
    await app.openHome({ createRecords: createPendingPlanRecords });
    await app.press('Start');
  });

  test('every scoring control is in view without scrolling', async ({ app }) => {
    for (const name of ['Made it', 'Missed', 'Undo', 'Add a drill', 'Next drill']) {
      await expect(app.getControl(name)).toBeInViewport({ ratio: 1 });
    }
  });

  test('Notes and Save both fit above a keyboard', async ({ app, page }) => {
    await app.press('Type totals');
    // The browser shows no keyboard, so the viewport loses the height of one.
    await page.setViewportSize({ width: 320, height: 568 - 260 });

    await app.getControl('Notes', 'textbox').scrollIntoViewIfNeeded();

    await expect(app.getControl('Notes', 'textbox')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('Save session')).toBeInViewport({ ratio: 1 });
  });
});

test('a draft resumed the next day continues its elapsed time', async ({ app, page }) => {
  const startMs = Date.parse('2026-07-15T18:00:00Z');
  const advanceClockTo = (minutes) => page.clock.setFixedTime(startMs + minutes * 60_000);
  await advanceClockTo(0);
  await app.openHome();
  await app.openTab('Progress');
  await app.press('Log a session');
  await app.press('Add a drill');
  await app.press('Straight blue');
  await app.press('Score shot by shot: Straight blue');
  await advanceClockTo(20);
  await app.press('Made it');

  await advanceClockTo(24 * 60);
  await page.reload();
  await app.press('Resume');
  await advanceClockTo(24 * 60 + 5);
  await app.press('Finish');

  await expect(app.getControl('Minutes', 'textbox')).toHaveValue('25');
});
