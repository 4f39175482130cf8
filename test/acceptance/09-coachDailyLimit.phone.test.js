import { screen } from '@testing-library/react-native';

import { readDocument, readRows, writeDocuments } from '../../dev/emulatorAdmin.js';
import { createUsageDocument } from '../../dev/seed/createSampleConversations.js';
import { askCoach, findCompleteReply } from '../support/coachActions.js';
import { renderHome } from '../support/renderApp.js';
import { press } from '../support/userActions.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance check 9: Coach daily limit', async () => {
  const { userId } = (await renderHome()).account;
  await screen.findByText('30 of 30 messages left today');
  await writeDocuments([createUsageDocument({ userId, count: 30, resetsAt: Date.now() + DAY_MS })]);

  await askCoach('How do I stun the white?');

  expect(await screen.findByText(/daily limit of 30 messages\. It resets/)).toBeOnTheScreen();
  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(await readRows('coachMessages', userId)).toEqual([]);

  // The emulator's clock cannot be set, so the next day is a reset time that has passed.
  await writeDocuments([createUsageDocument({ userId, count: 30, resetsAt: Date.now() - 1 })]);
  await press('Retry');

  await findCompleteReply();
  expect(await screen.findByText('29 of 30 messages left today')).toBeOnTheScreen();
  expect(await readDocument(`aiUsage/${userId}`)).toMatchObject({ count: 1 });
});
