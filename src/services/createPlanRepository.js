import { doc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';

import { createFailure } from './failures.js';
import { toDocuments } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

export function createPlanRepository(firestore) {
  return {
    /**
     * Writes `changes` (`{ collection, record }`, with complete records) and makes `planId` the
     * active plan in one transaction. Rejects with reason "active-plan-changed" when another
     * phone has replaced `expectedActivePlanId`.
     */
    activatePlan({ userId, planId, expectedActivePlanId, changes }) {
      const profileReference = doc(firestore, 'profiles', userId);
      async function writePlan(transaction) {
        const activePlanId = (await transaction.get(profileReference)).get('activePlanId');
        if (activePlanId === planId) {
          return;
        }
        if (activePlanId !== expectedActivePlanId) {
          const message = `activePlanId is ${activePlanId}, expected ${expectedActivePlanId}`;
          throw createFailure('active-plan-changed', message);
        }
        transaction.update(profileReference, { activePlanId: planId, syncedAt: serverTimestamp() });
        changes
          .flatMap(({ collection, record }) => toDocuments(userId, collection, record))
          .forEach(({ path, data }) => transaction.set(doc(firestore, path), data));
      }
      return withTimeout(runTransaction(firestore, writePlan, { maxAttempts: 2 }));
    },
  };
}
