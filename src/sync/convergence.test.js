// Two phones run the real store, engine and remote against the emulator and its rules.
import * as fc from 'fast-check';

import { readRows } from '../../dev/emulatorAdmin.js';
import { createMemoryStorage } from '../../test/fakes/createMemoryStorage.js';
import { RESULT, SYNCED_FIELDS } from '../../test/rules/validDocuments.js';
import { createTestAccount } from '../../test/support/createTestAccount.js';
import { createTestClient } from '../../test/support/createTestClient.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { createFailure } from '../services/failures.js';

const HOUR_MS = 3_600_000;

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(
    'save',
    'save',
    'save',
    'delete',
    'synchronize',
    'synchronize',
    'setConnection',
    'setClock',
    'restart',
  ),
  sessionIndex: fc.nat(2),
  resultCount: fc.nat(3),
  connection: fc.constantFrom('online', 'offline', 'losesAcknowledgements'),
  clockMs: fc.constantFrom(HOUR_MS, 2 * HOUR_MS, 100 * HOUR_MS),
});

async function createPhone(account) {
  const phone = { storage: createMemoryStorage(), connection: 'online', clockMs: 2 * HOUR_MS };

  async function sendRequest(send) {
    const response = phone.connection === 'offline' ? null : await send();
    if (!response || phone.connection === 'losesAcknowledgements') {
      throw createFailure('offline', `connection is ${phone.connection}`);
    }
    return response;
  }

  phone.start = async () => {
    const wrapRemote = (remote) => ({
      pushRecord: (...parameters) => sendRequest(() => remote.pushRecord(...parameters)),
      fetchChanges: (...parameters) => sendRequest(() => remote.fetchChanges(...parameters)),
    });
    // A killed process writes nothing more, so each launch takes a copy of the storage.
    const items = [...phone.storage.items];
    phone.storage = createMemoryStorage();
    await phone.storage.multiSet(items);
    phone.client = await createTestClient(account, {
      storage: phone.storage,
      wrapRemote,
      getNowMs: () => phone.clockMs,
    });
  };
  await phone.start();
  return phone;
}

/** Runs a step, and returns the version of a session that it wrote, if any. */
async function runStep(phone, step, { userId, stepIndex }) {
  const { engine, store } = phone.client;
  const id = `${userId}-${step.sessionIndex}`;
  async function writeVersion(record) {
    await engine.saveRecords([{ collection: 'loggedSessions', record }]);
    return store.getEntry('loggedSessions', id).record;
  }
  switch (step.action) {
    case 'save': {
      const results = Array(step.resultCount).fill({ ...RESULT, name: `Step ${stepIndex}` });
      return writeVersion({
        ...SYNCED_FIELDS.loggedSessions,
        id,
        notes: `Step ${stepIndex}`,
        results,
      });
    }
    case 'delete':
      return writeVersion({ id, isDeleted: true });
    case 'synchronize':
      await engine.synchronize();
      break;
    case 'setConnection':
      phone.connection = step.connection;
      break;
    case 'setClock':
      phone.clockMs = step.clockMs;
      break;
    default:
      await phone.client.close();
      await phone.start();
  }
  return null;
}

async function reconnect(phones) {
  for (const phone of phones) {
    phone.connection = 'online';
    const { engine, store } = phone.client;
    await waitUntil(() => engine.flushOutbox().then(() => store.listPendingEntries().length === 0));
  }
  for (const { client } of phones) {
    await waitUntil(() => client.engine.pullChanges());
  }
}

async function checkConvergence(steps) {
  const account = await createTestAccount();
  const { userId } = account;
  const phones = [await createPhone(account), await createPhone(account)];
  const versions = [];
  try {
    for (const [stepIndex, step] of steps.entries()) {
      versions.push(await runStep(phones[step.phoneIndex], step, { userId, stepIndex }));
    }
    await reconnect(phones);
  } finally {
    await Promise.all(phones.map(({ client }) => client.close()));
  }

  const serverSessions = await readRows('loggedSessions', userId);
  const serverResults = await readRows('sessionDrills', userId);
  const writtenIds = new Set(versions.filter(Boolean).map(({ id }) => id));
  expect(new Set(serverSessions.map(({ id }) => id))).toEqual(writtenIds);
  for (const { drillCount, ...serverSession } of serverSessions) {
    const written = versions.filter((version) => version?.id === serverSession.id);
    const latestMs = Math.max(...written.map(({ updatedAt }) => updatedAt));
    const [first, second] = phones.map(
      ({ client }) => client.store.getEntry('loggedSessions', serverSession.id).record,
    );

    expect(written.filter(({ updatedAt }) => updatedAt === latestMs)).toContainEqual(first);
    expect(second).toEqual(first);
    expect(first).toMatchObject(serverSession);
    expect(serverResults.filter((result) => result.loggedSessionId === first.id)).toMatchObject(
      first.results ?? [],
    );
  }
}

test('two phones converge with the server on the latest version of each session', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkConvergence), {
    seed: 147,
    numRuns: 15,
    endOnFailure: true,
  });
}, 300_000);
