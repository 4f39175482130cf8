import { createHttpsError } from '../defineCallable.js';

import { redeemSignInCode } from './signInCodes.js';

async function ensureVerifiedUser(auth, email) {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user?.disabled) {
    throw createHttpsError('permission-denied', 'account-disabled', `user ${user.uid} is disabled`);
  }
  if (user?.emailVerified) {
    return user;
  }
  // Anyone can register an address that they do not own. An unverified user cannot write rows,
  // so it is replaced: its password, tokens and pending e-mail changes all end with its uid.
  if (user) {
    await auth.deleteUser(user.uid);
  }
  return auth.createUser({ email, emailVerified: true });
}

export async function verifyEmailCode({ input }, dependencies) {
  const { auth } = dependencies;
  await redeemSignInCode(input, dependencies);
  const user = await ensureVerifiedUser(auth, input.email);
  return { token: await auth.createCustomToken(user.uid) };
}
