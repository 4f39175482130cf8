import { randomUUID } from 'node:crypto';

import { createAccount } from '../../dev/seed/createAccount.js';

export function createTestCredentials() {
  return { email: `${randomUUID().slice(0, 13)}@example.test`, password: 'correct-horse' };
}

/** Creates an account that no other test uses. `options` are those of `createAccount`. */
export function createTestAccount(options) {
  return createAccount({ ...createTestCredentials(), ...options });
}
