import { error as logError } from 'firebase-functions/logger';

import { createHttpsError } from '../defineCallable.js';
import { createSignInCodeMessage } from '../mail/createSignInCodeMessage.js';

import { chargeSignInLimits } from './chargeSignInLimits.js';
import { getCallerNetwork } from './getCallerNetwork.js';
import { issueSignInCode } from './signInCodes.js';

/** Never looks up the account, so the response cannot reveal whether `email` has one. */
export async function sendEmailCode({ input: { email, language }, request }, dependencies) {
  const callerNetwork = getCallerNetwork(request.rawRequest);
  await chargeSignInLimits({ email, callerNetwork }, dependencies);
  const code = await issueSignInCode(email, dependencies);
  try {
    await dependencies.mailer.sendMail({ to: email, ...createSignInCodeMessage(code, language) });
  } catch (error) {
    logError('sendMail failed', error);
    throw createHttpsError('unavailable', 'mail-unavailable', 'sendMail failed');
  }
  return {};
}
