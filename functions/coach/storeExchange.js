import { createThreadTitle } from '@baulkline/domain';
import { FieldPath, FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getUsageReference } from '../ai/aiUsage.js';
import { getDeletionReference, requireExistingAccount } from '../ai/requireExistingAccount.js';
import { retryOnConflict } from '../ai/retryOnConflict.js';
import { createHttpsError } from '../defineCallable.js';

import { getMessageReference } from './messageClaims.js';
import { requireThreadOwner } from './requireThreadOwner.js';

async function commitExchange({ message, reply, initialThread }, { firestore, getNowMs }) {
  const { userId, threadId, messageId, text, context } = message;
  const [thread, deletion] = await firestore.getAll(
    initialThread.ref,
    getDeletionReference(firestore, userId),
  );
  requireExistingAccount(deletion);
  requireThreadOwner(thread, userId);
  if (initialThread.exists && !thread.exists) {
    throw createHttpsError('not-found', 'thread-deleted', `threadId ${threadId} was deleted`);
  }

  // `createdAt` is the paging cursor, so it strictly increases within a thread.
  const questionMs = Math.max(getNowMs(), (thread.get('updatedAt')?.toMillis() ?? 0) + 1);
  const updatedAt = Timestamp.fromMillis(questionMs + 1);
  const batch = firestore.batch();
  if (thread.exists) {
    batch.update(thread.ref, { updatedAt }, { lastUpdateTime: thread.updateTime });
  } else {
    const title = createThreadTitle(text);
    batch.create(thread.ref, { userId, title, topic: context.topic, updatedAt });
  }
  for (const fields of [
    { role: 'user', text, createdAt: Timestamp.fromMillis(questionMs) },
    { role: 'assistant', ...reply, createdAt: updatedAt },
  ]) {
    batch.set(getMessageReference(firestore, message, fields.role), {
      userId,
      threadId,
      ...fields,
    });
  }
  const claimPath = new FieldPath('messageClaims', messageId);
  batch.update(getUsageReference(firestore, userId), claimPath, FieldValue.delete());
  // This deletes nothing: its precondition fails the batch if the account's deletion has begun.
  batch.delete(deletion.ref, { exists: false });
  await batch.commit();
}

/**
 * Stores a question and its reply and removes the message's claim, in one commit. It writes nothing
 * and rejects if the account, or the thread in the snapshot `initialThread`, has been deleted.
 */
export function storeExchange(exchange, dependencies) {
  return retryOnConflict(() => commitExchange(exchange, dependencies));
}
