import { useState } from 'react';
import { Keyboard } from 'react-native';

import { IdentitySheet } from './IdentitySheet.js';

/**
 * Renews the sign-in before a sensitive action. Render `identitySheet`; `confirmIdentity()` opens
 * it and resolves to whether the player confirmed. `submitProps` go to the sheet's Button.
 */
export function useIdentityCheck(submitProps) {
  const [request, setRequest] = useState(null);

  function confirmIdentity() {
    Keyboard.dismiss();
    // The first answer wins, so closing the sheet cancels a check that is still in flight.
    return new Promise((resolve) => setRequest({ resolve })).finally(() => setRequest(null));
  }

  const identitySheet = request && (
    <IdentitySheet submitProps={submitProps} onAnswer={request.resolve} />
  );
  return { confirmIdentity, identitySheet };
}
