import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { connectToEmulators } from '../../dev/connectToEmulators.js';
import { callAuthAdmin, readDocument } from '../../dev/emulatorAdmin.js';
import { createTestAccount, createTestCredentials } from '../../test/support/createTestAccount.js';
import { createTestClient } from '../../test/support/createTestClient.js';
import { createTestFunctions } from '../../test/support/createTestFunctions.js';
import { extractSignInCode, getWrongCode } from '../../test/support/readSignInCode.js';

import { hashIdentifier } from './hashIdentifier.js';

jest.mock('firebase-functions/logger');

const MINUTE_MS = 60_000;

let nowMs;
let email;
const sendMail = jest.fn();
const callFunction = createTestFunctions({ mailer: { sendMail }, getNowMs: () => nowMs });

beforeEach(() => {
  nowMs = Date.UTC(2027, 0, 10);
  email = createTestCredentials().email;
  sendMail.mockReset();
});

async function requestCode(data, rawRequest) {
  await callFunction('emailCode', { data: { email, language: 'en', ...data }, rawRequest });
  return extractSignInCode(sendMail.mock.lastCall[0]);
}

function verifyCode(code) {
  return callFunction('verifyCode', { data: { email, code } });
}

function getOutcome(request) {
  return request.then(
    () => 'accepted',
    (error) => error.details.reason,
  );
}

/** Returns the claims of the ID token that the code flow ends with. */
async function signInByCode() {
  const { token } = await verifyCode(await requestCode());
  const { app, auth } = connectToEmulators({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const { claims } = await (await signInWithCustomToken(auth, token)).user.getIdTokenResult();
  await deleteApp(app);
  return claims;
}

describe('emailCode', () => {
  test('writes the message in the requested language', async () => {
    const code = await requestCode({ language: 'pl' });

    expect(sendMail).toHaveBeenCalledWith({
      to: email,
      subject: 'Twój kod logowania do Baulkline',
      text: expect.stringContaining('10 minut.'),
      html: expect.stringContaining(code),
    });
  });

  test('answers the same for a known and an unknown address', async () => {
    const addresses = [email, (await createTestAccount()).email];

    const responses = addresses.map((address) =>
      callFunction('emailCode', { data: { email: address, language: 'en' } }),
    );

    expect(await Promise.all(responses)).toEqual([{}, {}]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await requestCode();

    const stored = JSON.stringify(await readDocument(`signInCodes/${hashIdentifier(email)}`));
    expect(stored).toContain('codeHash');
    expect(stored).not.toMatch(new RegExp(`${code}|${email}`));
  });

  test('refuses a second request within a minute, however the address is typed', async () => {
    await requestCode();
    nowMs += 45_000;

    await expect(requestCode({ email: ` ${email.toUpperCase()}` })).rejects.toMatchObject({
      details: { reason: 'code-cooldown', retryAfterMs: 15_000 },
    });
  });

  test('allows 10 requests for an address in 24 hours', async () => {
    for (let index = 0; index < 10; index += 1) {
      await requestCode();
      nowMs += MINUTE_MS;
    }

    expect(await getOutcome(requestCode())).toBe('code-daily-limit');
    nowMs += (24 * 60 - 10) * MINUTE_MS;
    expect(await getOutcome(requestCode())).toBe('accepted');
  });

  test('allows one caller 30 requests an hour across addresses', async () => {
    const subnet = randomBytes(4).toString('hex').replace(/^.{4}/, '$&:');
    const rawRequest = { headers: { 'x-forwarded-for': `2001:db8:${subnet}::1` } };
    for (let index = 0; index < 30; index += 1) {
      await requestCode({ email: `${index}.${email}` }, rawRequest);
    }

    expect(await getOutcome(requestCode({}, rawRequest))).toBe('code-caller-limit');
  });

  test('reports a failure of the mail server', async () => {
    sendMail.mockRejectedValue(new Error('ECONNREFUSED'));

    expect(await getOutcome(requestCode())).toBe('mail-unavailable');
  });
});

describe('verifyCode', () => {
  test('creates a verified user for a new address', async () => {
    expect(await signInByCode()).toMatchObject({ email, email_verified: true });
  });

  test('signs in to the existing account of a verified address', async () => {
    const { userId } = await createTestAccount({ email });

    expect((await signInByCode()).sub).toBe(userId);
  });

  test('accepts a code once, also when two requests race', async () => {
    const code = await requestCode();

    const outcomes = await Promise.all([verifyCode(code), verifyCode(code)].map(getOutcome));

    expect(outcomes.sort()).toEqual(['accepted', 'code-expired']);
  });

  test.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'code-expired'],
  ])('a code that is %i ms old is %s', async (ageMs, expected) => {
    const code = await requestCode();
    nowMs += ageMs;

    expect(await getOutcome(verifyCode(code))).toBe(expected);
  });

  test('refuses the code that a newer one replaced', async () => {
    const firstCode = await requestCode();
    nowMs += MINUTE_MS;
    await requestCode();

    expect(await getOutcome(verifyCode(firstCode))).toBe('wrong-code');
  });

  test.each([
    [4, 'accepted'],
    [5, 'code-locked'],
  ])('after %i concurrent wrong attempts the right code is %s', async (attemptCount, expected) => {
    const code = await requestCode();
    await Promise.all(
      Array.from({ length: attemptCount }, () => getOutcome(verifyCode(getWrongCode(code)))),
    );

    expect(await getOutcome(verifyCode(code))).toBe(expected);
  });

  test('refuses a disabled user', async () => {
    const { userId } = await createTestAccount({ email, isEmailVerified: false, profile: null });
    await callAuthAdmin('accounts:update', { localId: userId, disableUser: true });

    expect(await getOutcome(verifyCode(await requestCode()))).toBe('account-disabled');
  });

  describe('for an address that was registered and never confirmed', () => {
    let account;
    let client;
    beforeEach(async () => {
      account = await createTestAccount({ email, isEmailVerified: false, profile: null });
      client = await createTestClient(account);
      await signInByCode();
    });
    afterEach(() => client.close());

    test('the password stops working', async () => {
      await expect(client.auth.signIn(account)).rejects.toMatchObject({
        code: 'auth/wrong-password',
      });
    });

    test('the refresh token stops working', async () => {
      await expect(client.firebase.auth.currentUser.getIdToken(true)).rejects.toThrow(
        /invalid-refresh-token/,
      );
    });
  });
});
