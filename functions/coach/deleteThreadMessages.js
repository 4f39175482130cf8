import { queryThreadMessages } from './queryThreadMessages.js';

const BATCH_SIZE = 400;

/** Deletes the messages of a deleted thread, given its last snapshot. Safe to run again. */
export async function deleteThreadMessages(threadSnapshot, { firestore }) {
  const { userId, updatedAt } = threadSnapshot.data();
  const pageQuery = queryThreadMessages(firestore, { userId, threadId: threadSnapshot.id })
    // Later messages belong to a new thread that another phone started with the same id.
    .where('createdAt', '<=', updatedAt)
    .select()
    .limit(BATCH_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = firestore.batch();
    page.docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
