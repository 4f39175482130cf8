import { getInjuryNoticeSuffix, isAboutInjury } from '@baulkline/domain';

import { createModelFailure } from '../ai/createModelFailure.js';
import { fetchConsentingProfile } from '../ai/fetchConsentingProfile.js';

import { createModelRequest } from './createModelRequest.js';
import { claimMessage, refundClaim, releaseClaim, removeClaim } from './messageClaims.js';
import { queryThreadMessages } from './queryThreadMessages.js';
import { requireThreadOwner } from './requireThreadOwner.js';
import { storeExchange } from './storeExchange.js';

const CONTEXT_MESSAGE_COUNT = 20;
// Servers disagree on the name of the token limit, so the length is limited here.
const MAX_REPLY_LENGTH = 6000;

async function fetchAuthorizedThread(firestore, { userId, threadId }) {
  const [thread] = await Promise.all([
    firestore.doc(`coachThreads/${threadId}`).get(),
    fetchConsentingProfile(firestore, userId),
  ]);
  requireThreadOwner(thread, userId);
  return thread;
}

async function fetchHistory(firestore, message, thread) {
  // The messages of a deleted thread remain until deleteThreadMessages has run.
  if (!thread.exists) {
    return [];
  }
  const historyQuery = queryThreadMessages(firestore, message).limit(CONTEXT_MESSAGE_COUNT - 1);
  return (await historyQuery.get()).docs.map((snapshot) => snapshot.data()).reverse();
}

/** Streams the model's reply, then the injury notice. A failure also settles `claim`. */
async function streamReply({ message, historyPromise, claim, sendChunk }, { firestore, model }) {
  const hasInjuryNotice = isAboutInjury(message.text);
  const suffix = hasInjuryNotice ? getInjuryNoticeSuffix(message.context.language) : '';
  let body = '';
  try {
    const request = createModelRequest(message, await historyPromise);
    for await (const chunk of model.streamCoachReply(request)) {
      if (body.length + chunk.length > MAX_REPLY_LENGTH) {
        throw createModelFailure(`Reply exceeds ${MAX_REPLY_LENGTH} characters`);
      }
      body += chunk;
      sendChunk(chunk);
    }
    if (body.trim() === '') {
      throw createModelFailure('Reply is empty');
    }
    return { text: body + suffix, hasInjuryNotice };
  } catch (error) {
    await (body.trim() === '' ? refundClaim : releaseClaim)(firestore, message, claim);
    throw error;
  } finally {
    // A partial reply about an injury needs the notice as much as a complete one.
    if (hasInjuryNotice) {
      sendChunk(suffix);
    }
  }
}

export async function sendCoachMessage({ userId, input, response }, dependencies) {
  const { firestore } = dependencies;
  const message = { userId, ...input };
  // The reply is finished and stored even if the phone disconnects, so that its retry finds it.
  const sendChunk = (chunk) => response.sendChunk(chunk).catch(() => {});

  const thread = await fetchAuthorizedThread(firestore, message);
  // The history loads during the claim. streamReply reports its failure, and refunds the claim.
  const historyPromise = fetchHistory(firestore, message, thread);
  historyPromise.catch(() => {});
  const claim = await claimMessage(message, dependencies);
  const { storedReply, remainingMessageCount } = claim;
  if (storedReply) {
    const { text, hasInjuryNotice } = storedReply;
    sendChunk(text);
    return { text, hasInjuryNotice, remainingMessageCount };
  }

  const reply = await streamReply({ message, historyPromise, claim, sendChunk }, dependencies);
  try {
    await storeExchange({ message, reply, initialThread: thread }, dependencies);
  } catch (error) {
    const isThreadDeleted = error.details?.reason === 'thread-deleted';
    await (isThreadDeleted ? removeClaim : releaseClaim)(firestore, message, claim);
    throw error;
  }
  return { ...reply, remainingMessageCount };
}
