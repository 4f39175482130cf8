import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  sendEmailVerification,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

const ACCOUNT_KEY = 'baulkline/account';

function toAccount(user) {
  return user && { userId: user.uid, email: user.email, isEmailVerified: user.emailVerified };
}

/** `state` holds `{ isLoaded, account }`; `account` is null when signed out. */
export function createAuthService({ auth, storage }) {
  const state = createStore(() => ({ isLoaded: false, account: null }));

  // Firebase can take 60 s to restore the user on a bad network, so launch uses this copy.
  storage
    .getItem(ACCOUNT_KEY)
    .then(JSON.parse)
    .catch(() => null)
    .then((account) => {
      if (account && !state.getState().isLoaded) {
        state.setState({ isLoaded: true, account });
      }
    });

  onIdTokenChanged(auth, (user) => {
    const account = toAccount(user);
    state.setState({ isLoaded: true, account });
    // A failed write only makes the next launch wait for Firebase.
    storage.setItem(ACCOUNT_KEY, JSON.stringify(account)).catch(() => {});
  });

  function sendVerificationEmail(language) {
    auth.languageCode = language;
    return sendEmailVerification(auth.currentUser);
  }

  return {
    state,
    sendVerificationEmail,
    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    signOut: () => signOut(auth),

    async signUp({ email, password }, language) {
      await createUserWithEmailAndPassword(auth, email, password);
      await sendVerificationEmail(language);
    },

    /** Reloads the user. A new token is needed before the rules see `email_verified`. */
    async refreshVerification() {
      const user = auth.currentUser;
      await user.reload();
      if (user.emailVerified) {
        await user.getIdToken(true);
      }
    },
  };
}
