import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { connectToEmulators } from '../../dev/connectToEmulators.js';
import { createServices } from '../../src/services/createServices.js';
import { createLocalStore } from '../../src/sync/createLocalStore.js';
import { createSyncEngine } from '../../src/sync/createSyncEngine.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';

/**
 * A signed-in phone without its screens, in plain Node: the app's services, `store` and `engine`.
 * `wrapRemote` can add faults to the sync remote. Call `close()` when done.
 */
export async function createTestClient(
  account,
  { storage = createMemoryStorage(), wrapRemote = (remote) => remote, getNowMs } = {},
) {
  const firebase = connectToEmulators({ persistence: inMemoryPersistence, appName: randomUUID() });
  const services = createServices({ firebase, storage });
  await services.auth.signIn(account);
  const store = createLocalStore({ storage, userId: account.userId, getNowMs });
  const engine = createSyncEngine({ store, remote: wrapRemote(services.syncRemote), getNowMs });
  await engine.load();
  return {
    ...services,
    firebase,
    store,
    engine,
    async close() {
      engine.stop();
      await deleteApp(firebase.app);
    },
  };
}
