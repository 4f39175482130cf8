import { getAuth } from 'firebase-admin/auth';

import { createTestAccount } from '../../test/support/createTestAccount.js';
import { adminApp, createTestFunctions } from '../../test/support/createTestFunctions.js';

const callFunction = createTestFunctions();
const checkAccount = (userId) => callFunction('checkAccount', { data: { userId } });

test('reports a deleted account to a signed-out caller', async () => {
  const { userId } = await createTestAccount();
  await getAuth(adminApp).deleteUser(userId);

  expect(await checkAccount(userId)).toEqual({ isDeleted: true });
});

test('does not report a disabled account as deleted', async () => {
  const { userId } = await createTestAccount();
  await getAuth(adminApp).updateUser(userId, { disabled: true });

  expect(await checkAccount(userId)).toEqual({ isDeleted: false });
});

test('rejects an e-mail address as userId', async () => {
  await expect(checkAccount('player@example.test')).rejects.toMatchObject({
    details: { reason: 'invalid-input' },
  });
});
