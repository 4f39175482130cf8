// The React Query keys of the coach, and the updates that spare a fetch after a send or a deletion.
import { getCoachMessageId } from '@baulkline/domain';

export const RECENT_THREAD_COUNT = 5;
export const RECENT_THREADS_KEY = ['coach', 'threads', 'recent'];
export const ALL_THREADS_KEY = ['coach', 'threads', 'all'];
export const USAGE_KEY = ['coach', 'usage'];

const THREADS_KEY = ['coach', 'threads'];

export const PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

export function getMessagesKey(threadId) {
  return ['coach', 'messages', threadId];
}

export function listRows(pagedData) {
  return pagedData?.pages.flatMap((page) => page.rows) ?? [];
}

/** Returns `pagedData` without the rows in `removedIds`, and with `newRows` first. */
function replaceRows(pagedData, removedIds, newRows = []) {
  const pages = pagedData?.pages.map((page, index) => {
    const rows = page.rows.filter(({ id }) => !removedIds.includes(id));
    return { ...page, rows: index === 0 ? [...newRows, ...rows] : rows };
  });
  return pages && { ...pagedData, pages };
}

/** A new thread has no history, so it opens without a fetch. */
export function cacheEmptyThread(queryClient, threadId) {
  const pages = [{ rows: [], nextCursor: null }];
  queryClient.setQueryData(getMessagesKey(threadId), { pages, pageParams: [null] });
}

/** Adds an answered `message` (see useUnsentMessages) and its `reply` to the cached lists. */
export async function cacheExchange(queryClient, { userId, message, reply }) {
  const { threadId, messageId, text, topic } = message;
  const queryKey = getMessagesKey(threadId);
  const rows = [
    { role: 'assistant', text: reply.text, hasInjuryNotice: reply.hasInjuryNotice },
    { role: 'user', text },
  ].map((row) => ({ ...row, id: getCoachMessageId(userId, messageId, row.role) }));
  const rowIds = rows.map(({ id }) => id);

  // A fetch that began before the reply was stored would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  if (!queryClient.setQueryData(queryKey, (data) => replaceRows(data, rowIds, rows))) {
    // The history has not loaded, so the exchange stands alone until it does.
    const pages = [{ rows, nextCursor: null }];
    queryClient.setQueryData(queryKey, { pages, pageParams: [null] });
    queryClient.invalidateQueries({ queryKey });
  }

  queryClient.setQueryData(RECENT_THREADS_KEY, (threads = []) => {
    const thread = threads.find(({ id }) => id === threadId) ?? {
      id: threadId,
      title: message.title,
      topic,
    };
    const otherThreads = threads.filter(({ id }) => id !== threadId);
    return [{ ...thread, updatedAt: Date.now() }, ...otherThreads].slice(0, RECENT_THREAD_COUNT);
  });
  queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}

export function removeCachedThread(queryClient, threadId) {
  queryClient.setQueryData(RECENT_THREADS_KEY, (threads) =>
    threads?.filter(({ id }) => id !== threadId),
  );
  queryClient.setQueryData(ALL_THREADS_KEY, (data) => replaceRows(data, [threadId]));
  queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}
