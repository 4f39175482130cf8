import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountFunctions } from './accounts/createAccountFunctions.js';
import { createCoachFunctions } from './coach/createCoachFunctions.js';
import { createMindsetFunctions } from './mindset/createMindsetFunctions.js';
import { createPlanFunctions } from './plans/createPlanFunctions.js';

/** Returns every deployed function by name. The entry point supplies the model and the mailer. */
export function createFunctions({
  app,
  model,
  mailer,
  secrets = { model: [], mailer: [] },
  getNowMs = Date.now,
}) {
  const dependencies = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    model,
    mailer,
    secrets,
    getNowMs,
  };
  return {
    ...createCoachFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createMindsetFunctions(dependencies),
    ...createPlanFunctions(dependencies),
  };
}
