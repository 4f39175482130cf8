import { doc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';

import { createFailure } from './failures.js';
import { fromSnapshot, toDocuments } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

export function createPlanRepository(firestore) {
  async function writePlan(transaction, options) {
    const { userId, plan, sessions, drills, expectedActivePlanId, archivedPlanId } = options;
    const nowMs = Date.now();
    async function readRecord(collection, id) {
      const snapshot = await transaction.get(doc(firestore, collection, id));
      return snapshot.exists() ? fromSnapshot(snapshot) : null;
    }
    function writeRecord(collection, fields) {
      const record = { createdAt: nowMs, updatedAt: nowMs, isDeleted: false, ...fields };
      const [{ path, data }] = toDocuments(userId, collection, record);
      transaction.set(doc(firestore, path), data);
    }

    const [{ activePlanId }, storedPlan, archivedPlan] = await Promise.all([
      readRecord('profiles', userId),
      readRecord('plans', plan.id),
      archivedPlanId && readRecord('plans', archivedPlanId),
    ]);
    // An earlier attempt was committed, and its acknowledgement was lost.
    if (storedPlan) {
      return;
    }
    if (activePlanId !== expectedActivePlanId) {
      const message = `activePlanId is ${activePlanId}, expected ${expectedActivePlanId}`;
      throw createFailure('active-plan-changed', message);
    }

    transaction.update(doc(firestore, 'profiles', userId), {
      activePlanId: plan.id,
      syncedAt: serverTimestamp(),
    });
    if (archivedPlan && !archivedPlan.isDeleted) {
      // The rules refuse a version whose `updatedAt` is not later than the stored one.
      const updatedAt = Math.max(nowMs, archivedPlan.updatedAt + 1);
      writeRecord('plans', { ...archivedPlan, status: 'archived', updatedAt });
    }
    writeRecord('plans', plan);
    sessions.forEach((session) => writeRecord('plannedSessions', session));
    drills.forEach((drill) => writeRecord('drills', drill));
  }

  return {
    /**
     * In one transaction: stores `plan` and its `sessions`, makes it the active plan, archives
     * `archivedPlanId` unless null, and adds `drills` to the library.
     * Repeating it for the same `plan.id` changes nothing. Rejects with reason
     * "active-plan-changed" when another phone has replaced `expectedActivePlanId`.
     */
    activatePlan(options) {
      const write = (transaction) => writePlan(transaction, options);
      return withTimeout(runTransaction(firestore, write, { maxAttempts: 2 }));
    },
  };
}
