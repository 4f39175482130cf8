import { createMemoryStorage } from '../../test/fakes/createMemoryStorage.js';

import { createLocalStore } from './createLocalStore.js';

async function loadStore({ storage = createMemoryStorage(), userId = 'user', getNowMs } = {}) {
  const store = createLocalStore({ storage, userId, getNowMs });
  await store.load();
  return store;
}

const saveCheckIn = (store, record) =>
  store.saveRecords([{ collection: 'checkIns', record: { id: 'first', ...record } }]);
const getCheckIns = (store) => store.state.getState().records.checkIns;

test('keeps a record and its outbox entry across a restart', async () => {
  const storage = createMemoryStorage();
  await saveCheckIn(await loadStore({ storage }), { score: 7 });

  const restarted = await loadStore({ storage });

  expect(restarted.listPendingEntries()).toMatchObject([{ record: { id: 'first', score: 7 } }]);
});

test('opens data stored in format version 1', async () => {
  const storage = createMemoryStorage();
  await storage.multiSet([
    [
      'baulkline/user/checkIns/first',
      '{"version":1,"data":{"record":{"id":"first","score":7,"updatedAt":5,"isDeleted":false},"isPending":true}}',
    ],
    ['baulkline/user/values/draft/note', '{"version":1,"data":"Stay down"}'],
  ]);

  const store = await loadStore({ storage });

  expect(store.getEntry('checkIns', 'first')).toMatchObject({
    record: { score: 7 },
    isPending: true,
  });
  expect(store.getValue('draft/note')).toBe('Stay down');
});

test('hides the records of another account', async () => {
  const storage = createMemoryStorage();
  await saveCheckIn(await loadStore({ storage, userId: 'user' }), { score: 7 });

  expect(getCheckIns(await loadStore({ storage, userId: 'user2' }))).toEqual({});
});

test('increases updatedAt when the clock goes back', async () => {
  const times = [5000, 1000];
  const store = await loadStore({ getNowMs: () => times.shift() });

  await saveCheckIn(store, { score: 7 });
  await saveCheckIn(store, { score: 8 });

  expect(getCheckIns(store).first.updatedAt).toBe(5001);
});

test('merges concurrent changes to different fields', async () => {
  const store = await loadStore();

  await Promise.all([saveCheckIn(store, { score: 7 }), saveCheckIn(store, { mood: 'calm' })]);

  expect(getCheckIns(store).first).toMatchObject({ score: 7, mood: 'calm' });
});

test('stores a deletion without the text of the record', async () => {
  const storage = createMemoryStorage();
  const store = await loadStore({ storage });
  await saveCheckIn(store, { note: 'Private note' });

  await saveCheckIn(store, { isDeleted: true });

  expect([...storage.items.values()].join()).not.toContain('Private note');
});

test('rejects a save on full storage and keeps the queued writes', async () => {
  const storage = createMemoryStorage();
  const store = await loadStore({ storage });
  await saveCheckIn(store, { score: 7 });
  storage.multiSet = () => Promise.reject(new Error('SQLITE_FULL'));

  await expect(saveCheckIn(store, { score: 8 })).rejects.toMatchObject({
    details: { reason: 'storage' },
  });

  expect(store.listPendingEntries()).toMatchObject([{ record: { score: 7 } }]);
});

test('reports a damaged item and loads the others', async () => {
  const storage = createMemoryStorage();
  await saveCheckIn(await loadStore({ storage }), { score: 7 });
  await storage.setItem('baulkline/user/checkIns/second', '{"version":1,"da');

  const store = await loadStore({ storage });

  expect(store.state.getState().unreadableKeys).toEqual(['checkIns/second']);
  expect(store.listPendingEntries()).toHaveLength(1);
});

test('stores nothing after it is cleared', async () => {
  const storage = createMemoryStorage();
  const store = await loadStore({ storage });
  await saveCheckIn(store, { score: 7 });

  await store.clear();
  await store.setValue('cursor', 1);

  expect(storage.items.size).toBe(0);
});
