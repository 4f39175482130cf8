import { useEffect } from 'react';

import { useDialog } from '../components/DialogProvider.js';
import { ScreenBackground } from '../components/ScreenBackground.js';
import { authRoutes } from '../features/auth/authRoutes.js';
import { useAuthState } from '../features/auth/useAuthState.js';
import { VerifyEmailScreen } from '../features/auth/VerifyEmailScreen.js';
import { QueryProvider } from '../services/QueryProvider.js';
import { SyncProvider } from '../sync/SyncProvider.js';

import { AccountNavigator } from './AccountNavigator.js';
import { StackContainer } from './StackContainer.js';

export function RootNavigator() {
  const { isLoaded, account } = useAuthState();
  const { dismiss } = useDialog();
  // A dialog must not outlive the account that opened it, as it would when a sign-in expires.
  useEffect(() => dismiss, [account?.userId, dismiss]);

  if (!isLoaded) {
    return <ScreenBackground />;
  }
  if (!account) {
    return <StackContainer key="signed-out" routes={authRoutes} />;
  }
  if (!account.isEmailVerified) {
    return <StackContainer key="unverified" routes={{ VerifyEmail: () => VerifyEmailScreen }} />;
  }
  return (
    <SyncProvider key={account.userId} userId={account.userId} fallback={<ScreenBackground />}>
      <QueryProvider>
        <AccountNavigator />
      </QueryProvider>
    </SyncProvider>
  );
}
