import { randomUUID } from 'node:crypto';

import { readDocument, readRows, writeRecords } from '../../dev/emulatorAdmin.js';
import { createSampleHistory } from '../../dev/seed/createSampleHistory.js';
import { RESULT, SYNCED_FIELDS } from '../../test/rules/validDocuments.js';
import { createTestAccount } from '../../test/support/createTestAccount.js';
import { createTestClient } from '../../test/support/createTestClient.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { createFailure } from '../services/failures.js';

import { OVERLAP_MS } from './pullCollection.js';

let account;
let sessionId;
let clients;

beforeEach(async () => {
  account = await createTestAccount();
  sessionId = randomUUID();
  clients = [];
});

afterEach(() => Promise.all(clients.map((client) => client.close())));

/** `pushRecord(send)` replaces the push; `send()` makes the real request. */
async function openPhone({ pushRecord = (send) => send(), ...options } = {}) {
  const wrapRemote = (remote) => ({
    ...remote,
    pushRecord: (...parameters) => pushRecord(() => remote.pushRecord(...parameters)),
  });
  clients.push(await createTestClient(account, { wrapRemote, ...options }));
  return clients.at(-1);
}

function saveSession({ engine }, fields) {
  const record = { ...SYNCED_FIELDS.loggedSessions, id: sessionId, results: [RESULT], ...fields };
  return engine.saveRecords([{ collection: 'loggedSessions', record }]);
}

async function saveAndPushSession(phone, fields) {
  await saveSession(phone, fields);
  await phone.engine.flushOutbox();
}

const getSessions = ({ store }) => store.state.getState().records.loggedSessions;
const readSessions = () => readRows('loggedSessions', account.userId);
const waitForEmptyOutbox = ({ store }) => waitUntil(() => store.listPendingEntries().length === 0);
const failOffline = () => Promise.reject(createFailure('offline', 'fetch failed'));

test('restores a session with its results on another phone', async () => {
  const [first, second] = [await openPhone(), await openPhone()];
  await saveAndPushSession(first, { results: [RESULT, { ...RESULT, successes: 5 }] });

  await second.engine.pullChanges();

  expect(getSessions(second)[sessionId]).toEqual(getSessions(first)[sessionId]);
});

test('stores one session when an acknowledgement is lost', async () => {
  const pushRecord = jest
    .fn((send) => send())
    .mockImplementationOnce((send) => send().then(failOffline));
  const phone = await openPhone({ pushRecord });

  await saveSession(phone);
  await waitForEmptyOutbox(phone);

  expect(pushRecord).toHaveBeenCalledTimes(2);
  expect(await readSessions()).toHaveLength(1);
});

test('pushes an edit made while the first write is in flight', async () => {
  const pushRecord = jest.fn((send) => send());
  const phone = await openPhone({ pushRecord });
  pushRecord.mockImplementationOnce((send) => saveSession(phone, { notes: 'Edited' }).then(send));

  await saveSession(phone, { notes: 'First' });
  await waitForEmptyOutbox(phone);

  expect(await readSessions()).toMatchObject([{ notes: 'Edited' }]);
});

test('keeps a deletion when another phone pushes its older copy', async () => {
  const pushRecord = jest.fn(failOffline);
  const [first, second] = [
    await openPhone(),
    await openPhone({ pushRecord, getNowMs: () => 1000 }),
  ];
  await saveAndPushSession(second);
  await saveAndPushSession(first, { isDeleted: true });

  pushRecord.mockImplementation((send) => send());
  await second.engine.flushOutbox();
  await waitForEmptyOutbox(second);

  expect(getSessions(second)).toEqual({});
  expect(await readSessions()).toMatchObject([{ isDeleted: true }]);
});

test('removes the results of a deleted session from the server', async () => {
  const phone = await openPhone();
  await saveAndPushSession(phone, { results: Array(20).fill(RESULT) });

  await saveAndPushSession(phone, { isDeleted: true });

  expect(await readRows('sessionDrills', account.userId)).toEqual([]);
});

test('keeps a refused write queued without blocking another', async () => {
  const phone = await openPhone();

  await saveSession(phone, { highestBreak: 150 });
  await saveAndPushSession(phone, { id: randomUUID(), highestBreak: 50 });

  expect(await readSessions()).toMatchObject([{ highestBreak: 50 }]);
  expect(phone.engine.status.getState().pushFailures).toMatchObject({
    [`loggedSessions/${sessionId}`]: { reason: 'refused' },
  });
});

test('pushes a profile edit after the server granted the editor role', async () => {
  const phone = await openPhone();
  await phone.engine.pullChanges();
  const profile = await readDocument(`profiles/${account.userId}`);
  await writeRecords(account.userId, { profiles: [{ ...profile, isEditor: true }] });

  await phone.engine.saveRecords([
    { collection: 'profiles', record: { id: account.userId, city: 'Kalisz' } },
  ]);
  await phone.engine.flushOutbox();

  expect(await readDocument(`profiles/${account.userId}`)).toMatchObject({
    city: 'Kalisz',
    isEditor: true,
  });
});

test('restores a history that is longer than one page', async () => {
  const history = createSampleHistory({
    userId: account.userId,
    today: '2026-06-12',
    sessionCount: 230,
    dayCount: 400,
  });
  await writeRecords(account.userId, {
    loggedSessions: history.map((session) => ({ ...session, results: [] })),
  });
  const phone = await openPhone();

  await phone.engine.pullChanges();

  expect(Object.keys(getSessions(phone))).toHaveLength(230);
});

test('stops re-reading the overlap once a later pull finds nothing new', async () => {
  await saveAndPushSession(await openPhone());
  let nowMs = 0;
  const pages = [];
  const wrapRemote = (remote) => ({
    fetchChanges: (...parameters) =>
      remote.fetchChanges(...parameters).then((page) => pages.push(page) && page),
  });
  const { engine } = await openPhone({ wrapRemote, getNowMs: () => nowMs });

  for (const timeMs of [0, OVERLAP_MS, OVERLAP_MS]) {
    nowMs = timeMs;
    await engine.pullChanges(['loggedSessions']);
  }

  expect(pages.map((page) => page.lastPosition?.id).slice(0, 2)).toEqual([sessionId, sessionId]);
  expect(pages.at(-1).lastPosition).toBeNull();
});

test('pulls a damaged record again', async () => {
  const phone = await openPhone();
  await saveAndPushSession(phone);
  await phone.engine.pullChanges();
  await phone.storage.setItem(`baulkline/${account.userId}/loggedSessions/${sessionId}`, '{');

  const restarted = await openPhone({ storage: phone.storage });
  await restarted.engine.pullChanges();

  expect(getSessions(restarted)[sessionId].results).toEqual([RESULT]);
  expect(restarted.store.state.getState().unreadableKeys).toEqual([]);
});
