import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { doc, getDoc } from 'firebase/firestore/lite';

import { adminFirestore, readDocument } from '../dev/emulatorAdmin.js';
import { createTestAccount, createTestCredentials } from '../test/support/createTestAccount.js';

function runScript(...parameters) {
  return promisify(execFile)(process.execPath, ['scripts/setEditorRole.js', ...parameters], {
    env: process.env,
  });
}

test.each([true, false])('sets isEditor to %s', async (isEditor) => {
  const { userId, email } = await createTestAccount({ profile: { isEditor: !isEditor } });

  await runScript(email.toUpperCase(), String(isEditor));

  expect(await readDocument(`profiles/${userId}`)).toMatchObject({ isEditor });
});

test('advances syncedAt', async () => {
  const { userId, email } = await createTestAccount();
  const readSyncedAtMs = async () =>
    (await getDoc(doc(adminFirestore, 'profiles', userId))).get('syncedAt').toMillis();
  const previousMs = await readSyncedAtMs();

  await runScript(email, 'true');

  expect(await readSyncedAtMs()).toBeGreaterThan(previousMs);
});

test('prints the usage for a flag other than true or false', async () => {
  await expect(runScript('editor@example.test', 'yes')).rejects.toThrow('Usage:');
});

test('fails for an unknown address', async () => {
  await expect(runScript(createTestCredentials().email, 'true')).rejects.toThrow('No user has');
});

test('fails for a user without a profile', async () => {
  const { email } = await createTestAccount({ profile: null });

  await expect(runScript(email, 'true')).rejects.toThrow('has no profile');
});
