import { MAX_NAME_LENGTH } from '@baulkline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { runWithAiUsage } from '../ai/aiUsage.js';
import { fetchConsentingProfile } from '../ai/fetchConsentingProfile.js';
import { createHttpsError } from '../defineCallable.js';

const CONTEXT_MESSAGE_COUNT = 20;

async function fetchHistory(firestore, userId, threadId) {
  const { docs } = await firestore
    .collection('coachMessages')
    .where('userId', '==', userId)
    .where('threadId', '==', threadId)
    .orderBy('createdAt', 'desc')
    .limit(CONTEXT_MESSAGE_COUNT - 1)
    .get();
  return docs
    .map((snapshot) => ({ role: snapshot.get('role'), text: snapshot.get('text') }))
    .reverse();
}

export async function sendCoachMessage({ userId, input, response }, dependencies) {
  const { firestore, model, getNowMs } = dependencies;
  const { threadId, messageId, text, context } = input;
  const threadReference = firestore.doc(`coachThreads/${threadId}`);
  const [thread, history] = await Promise.all([
    threadReference.get(),
    fetchHistory(firestore, userId, threadId),
    fetchConsentingProfile(firestore, userId),
  ]);
  if (thread.exists && thread.get('userId') !== userId) {
    throw createHttpsError(
      'permission-denied',
      'refused',
      `threadId ${threadId} has another owner`,
    );
  }

  const usage = { userId, counter: 'count', timeZone: context.timeZone };
  return runWithAiUsage(usage, dependencies, async ({ remainingCount }) => {
    let reply = '';
    const messages = [...history, { role: 'user', text }];
    for await (const chunk of model.streamCoachReply({ context, messages })) {
      reply += chunk;
      await response.sendChunk(chunk);
    }

    const nowMs = getNowMs();
    const title = thread.get('title') ?? text.slice(0, MAX_NAME_LENGTH);
    const batch = firestore.batch();
    batch.set(threadReference, {
      userId,
      title,
      topic: context.topic,
      updatedAt: Timestamp.fromMillis(nowMs),
    });
    [
      { role: 'user', text },
      { role: 'assistant', text: reply },
    ].forEach((message, index) => {
      const createdAt = Timestamp.fromMillis(nowMs + index);
      batch.set(firestore.doc(`coachMessages/${userId}_${messageId}_${message.role}`), {
        ...message,
        userId,
        threadId,
        createdAt,
      });
    });
    await batch.commit();
    return { text: reply, remainingMessageCount: remainingCount };
  });
}
