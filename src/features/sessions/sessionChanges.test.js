import { getToday } from '@baulkline/domain';

import { createMemoryStorage } from '../../../test/fakes/createMemoryStorage.js';
import { createSession } from '../../../test/support/progressRecords.js';
import { createPendingPlanRecords } from '../../../test/support/sessionRecords.js';
import { createLocalStore } from '../../sync/createLocalStore.js';

import { createDeleteSessionChanges, createSaveSessionChanges } from './sessionChanges.js';

const USER_ID = 'player';

async function createStoreWithPlan() {
  const store = createLocalStore({ storage: createMemoryStorage(), userId: USER_ID });
  const { plans, plannedSessions } = createPendingPlanRecords({
    userId: USER_ID,
    today: getToday(),
  });
  const plannedSessionId = plannedSessions[0].id;
  await store.saveRecords([
    { collection: 'profiles', record: { id: USER_ID, activePlanId: plans[0].id } },
    { collection: 'plans', record: plans[0] },
    { collection: 'plannedSessions', record: plannedSessions[0] },
  ]);
  return {
    getPlan: () => store.getEntry('plans', plans[0].id).record,
    getPlannedSession: () => store.getEntry('plannedSessions', plannedSessionId).record,
    deleteSession: (session) => store.saveRecords(createDeleteSessionChanges(store, session)),
    async saveSession(session = createSession(getToday(), { plannedSessionId })) {
      await store.saveRecords(createSaveSessionChanges(store, session));
      return session;
    },
  };
}

test('deleting the session that completed a plan reopens the plan', async () => {
  const { saveSession, deleteSession, getPlan } = await createStoreWithPlan();
  const session = await saveSession();
  expect(getPlan().status).toBe('completed');

  await deleteSession(session);

  expect(getPlan().status).toBe('active');
});

describe('a planned session that was logged twice', () => {
  test('is unchanged when the unlinked session is deleted', async () => {
    const { saveSession, deleteSession, getPlannedSession } = await createStoreWithPlan();
    const unlinkedSession = await saveSession();
    await saveSession();
    const expected = getPlannedSession();

    await deleteSession(unlinkedSession);

    expect(getPlannedSession()).toBe(expected);
  });

  test('is unchanged when the unlinked session is edited', async () => {
    const { saveSession, getPlannedSession } = await createStoreWithPlan();
    const unlinkedSession = await saveSession();
    await saveSession();
    const expected = getPlannedSession();

    await saveSession({ ...unlinkedSession, minutes: 20 });

    expect(getPlannedSession()).toBe(expected);
  });

  test('links to the remaining session when the linked one is deleted', async () => {
    const { saveSession, deleteSession, getPlannedSession } = await createStoreWithPlan();
    const { id } = await saveSession();

    await deleteSession(await saveSession());

    expect(getPlannedSession()).toMatchObject({ status: 'done', loggedSessionId: id });
  });
});
