/** Returns the query for a thread's messages, newest first. */
export function queryThreadMessages(firestore, { userId, threadId }) {
  return firestore
    .collection('coachMessages')
    .where('userId', '==', userId)
    .where('threadId', '==', threadId)
    .orderBy('createdAt', 'desc');
}
