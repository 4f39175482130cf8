import { screen } from '@testing-library/react-native';

import { testFetch } from './testFetch.js';
import { press, typeInto } from './userActions.js';

export async function askCoach(text) {
  await typeInto('Ask your coach', text);
  await press('Send');
}

/** A reply has its actions only once it is complete. */
export function findCompleteReply() {
  return screen.findByRole('button', { name: 'Copy the reply' });
}

/** `handler({ request, sendRequest })` returns the response of each coachSend call. */
export function interceptCoachSend(handler) {
  testFetch.intercept(({ url, options, sendRequest }) =>
    url.endsWith('/coachSend')
      ? handler({ request: JSON.parse(options.body).data, sendRequest })
      : sendRequest(),
  );
}
