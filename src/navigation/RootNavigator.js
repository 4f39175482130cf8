import { useEffect } from 'react';

import { useDialog } from '../components/DialogProvider.js';
import { ScreenBackground } from '../components/ScreenBackground.js';
import { authRoutes } from '../features/auth/authRoutes.js';
import { useAuthState } from '../features/auth/useAuthState.js';
import { useEraseDeletedAccounts } from '../features/auth/useEraseDeletedAccounts.js';
import { VerifyEmailScreen } from '../features/auth/VerifyEmailScreen.js';
import { QueryProvider } from '../services/QueryProvider.js';
import { SyncProvider } from '../sync/SyncProvider.js';

import { AccountNavigator } from './AccountNavigator.js';
import { StackContainer } from './StackContainer.js';

export function RootNavigator({ areFontsReady }) {
  const { isLoaded, account } = useAuthState();
  const { dismiss } = useDialog();
  // A dialog must not outlive the account that opened it, as it would when a sign-in expires.
  useEffect(() => dismiss, [account?.userId, dismiss]);
  useEraseDeletedAccounts();

  if (account?.isEmailVerified) {
    // The account's data loads while the fonts do.
    return (
      <SyncProvider key={account.userId} userId={account.userId} fallback={<ScreenBackground />}>
        <QueryProvider>{areFontsReady && <AccountNavigator />}</QueryProvider>
      </SyncProvider>
    );
  }
  if (!isLoaded || !areFontsReady) {
    return <ScreenBackground />;
  }
  if (!account) {
    return <StackContainer key="signed-out" routes={authRoutes} />;
  }
  return <StackContainer key="unverified" routes={{ VerifyEmail: () => VerifyEmailScreen }} />;
}
