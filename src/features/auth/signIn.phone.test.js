import { screen, waitFor } from '@testing-library/react-native';

import { listEmailLinks } from '../../../dev/emulatorAdmin.js';
import {
  createTestAccount,
  createTestCredentials,
} from '../../../test/support/createTestAccount.js';
import { getWrongCode, readSignInCode } from '../../../test/support/readSignInCode.js';
import { renderApp, renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { press, typeInto } from '../../../test/support/userActions.js';

async function submitCredentials({ email, password }, buttonLabel = 'Sign in') {
  await typeInto('E-mail', email);
  await typeInto('Password', password);
  await press(buttonLabel);
}

async function signUp(credentials) {
  await press('Create an account');
  await submitCredentials(credentials, 'Sign up');
}

async function requestCode(email) {
  await typeInto('E-mail', email);
  await press('E-mail me a sign-in code');
  await screen.findByLabelText('Sign-in code');
  return readSignInCode(email);
}

async function openEmailLink(email) {
  await waitFor(async () => expect(await listEmailLinks(email)).toHaveLength(1));
  await fetch((await listEmailLinks(email))[0]);
}

function failAuthRequests(serverCode) {
  testFetch.intercept(async () =>
    Response.json({ error: { message: serverCode } }, { status: 400 }),
  );
}

describe('by password', () => {
  test('accepts an autofilled address with capitals and spaces', async () => {
    const account = await createTestAccount();
    await renderApp();

    await submitCredentials({ ...account, email: ` ${account.email.toUpperCase()} ` });

    expect(await screen.findAllByRole('tab')).toHaveLength(5);
  });

  test.each([
    ['INVALID_LOGIN_CREDENTIALS', 'Wrong e-mail or password.'],
    ['INVALID_PASSWORD', 'Wrong e-mail or password.'],
    ['TOO_MANY_ATTEMPTS_TRY_LATER', 'Too many attempts. Wait a few minutes, then try again.'],
  ])('shows %s as %j', async (serverCode, expectedMessage) => {
    await renderApp();
    failAuthRequests(serverCode);

    await submitCredentials(createTestCredentials());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says when the phone is offline', async () => {
    const app = await renderApp();
    await app.setOnline(false);

    await submitCredentials(createTestCredentials());

    expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  });

  test('says when the e-mail is not confirmed', async () => {
    const account = await createTestAccount({ isEmailVerified: false, profile: null });
    await renderApp();

    await submitCredentials(account);

    expect(await screen.findByText(/Your e-mail isn’t confirmed yet/)).toBeOnTheScreen();
  });

  test('sends a reset link for a forgotten password', async () => {
    const { email } = await createTestAccount();
    await renderApp();

    await typeInto('E-mail', email);
    await press('Forgot password?');
    await press('Send the link');

    await screen.findByText(/a link is on its way/);
    expect(await listEmailLinks(email)).toEqual([expect.stringContaining('resetPassword')]);
  });

  test('answers a reset for an unknown address in the same way', async () => {
    await renderApp();

    await press('Forgot password?');
    await typeInto('E-mail', createTestCredentials().email);
    await press('Send the link');

    expect(await screen.findByText(/a link is on its way/)).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  test('says when the address is in use', async () => {
    const account = await createTestAccount();
    await renderApp();

    await signUp(account);

    expect(await screen.findByText('That address already has an account.')).toBeOnTheScreen();
  });

  test('continues by itself once the link is opened', async () => {
    const credentials = createTestCredentials();
    await renderApp();
    await signUp(credentials);

    await openEmailLink(credentials.email);

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('renews the unverified token when the link was opened before a restart', async () => {
    const credentials = createTestCredentials();
    const app = await renderApp();
    await signUp(credentials);
    await openEmailLink(credentials.email);

    await app.restart();

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });
});

describe('by code, through SMTP', () => {
  test('accepts a code pasted with a space', async () => {
    const { email } = await createTestAccount();
    await renderApp();
    const code = await requestCode(email);

    await typeInto('Sign-in code', `${code.slice(0, 4)} ${code.slice(4)}`);

    expect(await screen.findAllByRole('tab')).toHaveLength(5);
  });

  test('says when the code is wrong', async () => {
    await renderApp();
    const code = await requestCode(createTestCredentials().email);

    await typeInto('Sign-in code', getWrongCode(code));

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('takes the first code after going back and asking again', async () => {
    const { email } = createTestCredentials();
    await renderApp();
    await requestCode(email);
    await press('Back');

    await typeInto('Sign-in code', await requestCode(email));

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });
});

describe('a stored sign-in', () => {
  test('opens Home after a restart offline', async () => {
    const app = await renderHome();
    await app.setOnline(false);

    await app.restart();

    expect(await screen.findAllByRole('tab')).toHaveLength(5);
  });

  test('returns to sign-in with a notice when Firebase has revoked it', async () => {
    const app = await renderHome();
    failAuthRequests('TOKEN_EXPIRED');

    await app.restart();

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });
});
