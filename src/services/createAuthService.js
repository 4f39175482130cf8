import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { createFailure } from './failures.js';

const ACCOUNT_KEY = 'baulkline/account';

async function readAccount(user) {
  // The rules read the token, which can be an hour behind `user.emailVerified`. An expired token
  // cannot be renewed offline, and its replacement will agree with the user.
  const isEmailVerified = await user.getIdTokenResult().then(
    ({ claims }) => claims.email_verified === true,
    () => user.emailVerified,
  );
  const hasPassword = user.providerData.some(
    ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID,
  );
  return { userId: user.uid, email: user.email, isEmailVerified, hasPassword };
}

/**
 * `state` holds `{ isLoaded, account, hasSignInExpired }`. `account` is null when signed out, and
 * `hasSignInExpired` tells that Firebase, not the player, ended the last sign-in.
 */
export function createAuthService({ auth, storage }) {
  const state = createStore(() => ({ isLoaded: false, account: null, hasSignInExpired: false }));
  let isSignOutRequested = false;

  // Firebase can take 60 s to restore the user on a bad network, so launch uses this copy.
  const storedAccountLoad = storage
    .getItem(ACCOUNT_KEY)
    .then(JSON.parse)
    .catch(() => null)
    .then((account) => state.setState({ isLoaded: account !== null, account }));

  onIdTokenChanged(auth, async (user) => {
    await storedAccountLoad;
    const account = user && (await readAccount(user));
    if (user !== auth.currentUser) {
      return;
    }
    const wasSignedIn = state.getState().account !== null;
    const hasSignInExpired = wasSignedIn && !account && !isSignOutRequested;
    isSignOutRequested &&= account !== null;
    state.setState({ isLoaded: true, account, hasSignInExpired });
    // A failed write only makes the next launch wait for Firebase.
    storage.setItem(ACCOUNT_KEY, JSON.stringify(account)).catch(() => {});
  });

  async function getCurrentUser() {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    state,
    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    signUp: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),
    signInWithToken: (token) => signInWithCustomToken(auth, token),

    signOut() {
      isSignOutRequested = true;
      return signOut(auth);
    },

    async reauthenticateWithPassword(password) {
      const user = await getCurrentUser();
      await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
    },

    /** Firebase has no credential for a custom token, so this signs in again as the same user. */
    async reauthenticateWithToken(token) {
      const expectedUserId = (await getCurrentUser()).uid;
      const { user } = await signInWithCustomToken(auth, token);
      if (user.uid !== expectedUserId) {
        await signOut(auth);
        throw createFailure('sign-in-required', `uid is ${user.uid}, expected ${expectedUserId}`);
      }
    },

    async sendVerificationEmail(language) {
      auth.languageCode = language;
      await sendEmailVerification(await getCurrentUser());
    },

    /** Resolves for an unknown `email` too, so that the form does not reveal who has an account. */
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        if (error.code !== 'auth/user-not-found') {
          throw error;
        }
      }
    },

    /** The address changes when the link sent to `newEmail` is opened. Needs a recent sign-in. */
    async requestEmailChange(newEmail, language) {
      auth.languageCode = language;
      await verifyBeforeUpdateEmail(await getCurrentUser(), newEmail);
    },

    /** Picks up a change made through an e-mailed link. A revoked sign-in ends here. */
    async refreshAccount() {
      const user = await getCurrentUser();
      await user.reload();
      if (user.emailVerified && !state.getState().account.isEmailVerified) {
        await user.getIdToken(true);
      }
    },
  };
}
