import { getToday, summarizeRecentStats } from '@baulkline/domain';

import { callAuthAdmin, writeDocuments } from '../emulatorAdmin.js';

import { createAccount } from './createAccount.js';
import { createSampleConversations } from './createSampleConversations.js';
import { createSampleDrills } from './createSampleDrills.js';
import { createSampleMindset } from './createSampleMindset.js';
import { createSamplePastPlans } from './createSamplePastPlans.js';
import {
  createSampleSavedTournaments,
  createSampleTournaments,
} from './createSampleTournaments.js';
import { createSampleTraining } from './createSampleTraining.js';

export const TEST_PASSWORD = 'baulkline-dev';
export const TEST_LOGINS = {
  player: {
    email: 'player@example.test',
    description: 'club player in Łódź, with history and a plan',
  },
  editor: { email: 'editor@example.test', description: 'tournament editor in Sheffield' },
  newcomer: { email: 'new@example.test', description: 'no profile yet' },
};

const RECORD_SOURCES = [
  createSampleTraining,
  createSamplePastPlans,
  createSampleDrills,
  createSampleSavedTournaments,
  createSampleMindset,
];

function createPlayerRecords(seed) {
  const merged = {};
  for (const createRecords of RECORD_SOURCES) {
    for (const [collection, records] of Object.entries(createRecords(seed))) {
      merged[collection] = [...(merged[collection] ?? []), ...records];
    }
  }
  return merged;
}

function createLogin(name, options) {
  return createAccount({ email: TEST_LOGINS[name].email, password: TEST_PASSWORD, ...options });
}

/** Creates the test logins and their data, unless the emulators already hold users. */
export async function seedEmulators() {
  const { recordsCount } = await callAuthAdmin('accounts:query', { returnUserInfo: false });
  if (Number(recordsCount) > 0) {
    return;
  }
  const today = getToday();
  const editor = await createLogin('editor', {
    profile: { displayName: 'Listings Editor', city: 'Sheffield', country: 'UK', isEditor: true },
  });
  const { userId } = await createLogin('player', { createRecords: createPlayerRecords });
  await createLogin('newcomer', { profile: null });

  const recentStats = summarizeRecentStats(
    createSampleTraining({ userId, today }).loggedSessions,
    today,
  );
  const report = {
    userId,
    kind: 'reply',
    reason: 'other',
    text: 'A sample report.',
    createdAt: Date.now(),
  };
  await writeDocuments([
    ...createSampleTournaments({ editorId: editor.userId, today }),
    ...createSampleConversations({ userId, recentStats }),
    { path: 'aiReports/sample-report', data: report },
  ]);
}
