import { createHttpsError } from '../defineCallable.js';

/** A thread that does not exist yet is available to anyone. */
export function requireThreadOwner(threadSnapshot, userId) {
  if (threadSnapshot.exists && threadSnapshot.get('userId') !== userId) {
    const message = `threadId ${threadSnapshot.id} has another owner`;
    throw createHttpsError('permission-denied', 'refused', message);
  }
}
