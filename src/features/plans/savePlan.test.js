import { randomUUID } from 'node:crypto';

import { addCalendarDays, DRILL_CATALOG, getToday } from '@baulkline/domain';

import { readDocument, readRows, writeRecords } from '../../../dev/emulatorAdmin.js';
import { createPlanWithSessions } from '../../../dev/seed/createSamplePlan.js';
import { createLargestPlanDraft } from '../../../test/support/createLargestPlanDraft.js';
import { createTestAccount } from '../../../test/support/createTestAccount.js';
import { createTestClient } from '../../../test/support/createTestClient.js';
import { getScopedId } from '../../sync/syncedCollections.js';

import { createPlanRecords } from './createPlanRecords.js';
import { savePlan } from './savePlan.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const clients = [];

afterEach(() => Promise.all(clients.splice(0).map((client) => client.close())));

async function openClient(account) {
  const client = await createTestClient(account);
  clients.push(client);
  await client.engine.pullChanges();
  return client;
}

function createDraft(fields) {
  const { plan, plannedSessions } = createPlanWithSessions({
    id: randomUUID(),
    startDate: getToday(),
    lengthDays: 2,
    ...fields,
  });
  return { ...plan, sessions: plannedSessions };
}

function saveDraft(client, draft, overrides) {
  return savePlan({ ...client, draft, language: 'en', confirmArchive: () => true, ...overrides });
}

async function readPlanStatuses({ userId }) {
  const plans = await readRows('plans', userId);
  return Object.fromEntries(plans.map(({ id, status }) => [id, status]));
}

test('the rules accept the largest valid plan, with the archiving of the previous one', async () => {
  const account = await createTestAccount();
  const client = await openClient(account);
  await saveDraft(client, createDraft());

  await saveDraft(client, createLargestPlanDraft());

  const { plans, plannedSessions, drills } = client.store.state.getState().records;
  expect(Object.values(plans).map(({ status }) => status)).toEqual(['archived', 'active']);
  expect(Object.values(plannedSessions)).toHaveLength(1 + 30);
  expect(Object.values(drills)).toHaveLength(DRILL_CATALOG.length);
});

test('one refused session leaves everything unchanged', async () => {
  const account = await createTestAccount();
  const client = await openClient(account);
  const firstDraft = createDraft();
  await saveDraft(client, firstDraft);
  const invalidDraft = createDraft({ lengthDays: 3 });
  invalidDraft.sessions[1].minutes = 181;

  await expect(saveDraft(client, invalidDraft)).rejects.toMatchObject({
    code: 'permission-denied',
  });

  expect(await readPlanStatuses(account)).toEqual({ [firstDraft.id]: 'active' });
  expect(await readRows('plannedSessions', account.userId)).toHaveLength(1);
  expect(await readRows('drills', account.userId)).toHaveLength(3);
});

test('a retry after a lost acknowledgement stores one plan', async () => {
  const account = await createTestAccount();
  const client = await openClient(account);
  const draft = createDraft();
  const planRepository = {
    async activatePlan(options) {
      await client.planRepository.activatePlan(options);
      throw new Error('Response lost');
    },
  };
  await expect(saveDraft(client, draft, { planRepository })).rejects.toThrow('Response lost');

  expect(await saveDraft(client, draft)).toBe(true);
  expect(await readPlanStatuses(account)).toEqual({ [draft.id]: 'active' });
});

test('asks about the plan that another phone has activated', async () => {
  const account = await createTestAccount();
  const [firstClient, secondClient] = [await openClient(account), await openClient(account)];
  const firstDraft = createDraft();
  const confirmArchive = jest.fn(() => false);
  await saveDraft(firstClient, firstDraft);

  expect(await saveDraft(secondClient, createDraft(), { confirmArchive })).toBe(false);
  expect(confirmArchive.mock.calls).toMatchObject([[{ id: firstDraft.id }]]);
  expect(await readPlanStatuses(account)).toEqual({ [firstDraft.id]: 'active' });
});

test('two phones that save at once leave one active plan', async () => {
  const account = await createTestAccount();
  const phones = [await openClient(account), await openClient(account)];

  await Promise.all(phones.map((client) => saveDraft(client, createDraft())));

  const { activePlanId } = await readDocument(`profiles/${account.userId}`);
  const statuses = Object.entries(await readPlanStatuses(account));
  expect(statuses.filter(([, status]) => status === 'active')).toEqual([[activePlanId, 'active']]);
});

test('a plan that has ended is replaced without being archived', async () => {
  const account = await createTestAccount();
  const client = await openClient(account);
  const confirmArchive = jest.fn();
  await saveDraft(client, createDraft({ startDate: addCalendarDays(getToday(), -5) }));

  await saveDraft(client, createDraft(), { confirmArchive });

  expect(confirmArchive).not.toHaveBeenCalled();
  expect(Object.values(await readPlanStatuses(account))).not.toContain('archived');
});

test('a drill edited earlier on an offline phone keeps its edit', async () => {
  const account = await createTestAccount();
  const [onlineClient, offlineClient] = [await openClient(account), await openClient(account)];
  const draft = createDraft();
  const [drill] = createPlanRecords({ userId: account.userId, language: 'en', draft }).drills;
  const record = { ...drill, name: 'My blacks' };
  await offlineClient.store.saveRecords([{ collection: 'drills', record }]);

  await saveDraft(onlineClient, draft);
  await offlineClient.engine.flushOutbox();

  expect(await readDocument(`drills/${drill.id}`)).toMatchObject({ name: 'My blacks' });
});

describe('a library drill that changed on another phone', () => {
  async function saveAfterChange(createChange) {
    const account = await createTestAccount();
    const { userId } = account;
    const client = await openClient(account);
    const draft = createDraft();
    const [drill] = createPlanRecords({ userId, language: 'en', draft }).drills;
    await writeRecords(userId, { drills: [createChange(drill)] });
    await saveDraft(client, draft);
    return readDocument(`drills/${getScopedId(userId, drill.catalogId)}`);
  }

  test('keeps its edit', async () => {
    const stored = await saveAfterChange((drill) => ({ ...drill, name: 'My blacks' }));

    expect(stored.name).toBe('My blacks');
  });

  test('replaces its tombstone, even one with a future updatedAt', async () => {
    const updatedAt = Date.now() + DAY_MS;
    const stored = await saveAfterChange(({ id }) => ({ id, updatedAt, isDeleted: true }));

    expect(stored).toMatchObject({ isDeleted: false, updatedAt: updatedAt + 1 });
  });
});
