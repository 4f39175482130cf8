import { create } from 'zustand';

/**
 * The reply that is arriving in each thread, as `{ [threadId]: { messageId, text } }`. It is held
 * outside the screens, so a reply continues when the player leaves, and a chunk renders only the
 * component that selects `text`.
 */
export const useReplyStreams = create(() => ({}));

export function startReplyStream({ threadId, messageId }) {
  useReplyStreams.setState({ [threadId]: { messageId, text: '' } });
}

export function appendReplyChunk(threadId, chunk) {
  useReplyStreams.setState(({ [threadId]: stream }) =>
    stream ? { [threadId]: { ...stream, text: stream.text + chunk } } : {},
  );
}

export function endReplyStream(threadId) {
  useReplyStreams.setState(({ [threadId]: endedStream, ...streams }) => streams, true);
}

/** Returns the id of the thread's message that is being answered, or null. */
export function useSendingMessageId(threadId) {
  return useReplyStreams((streams) => streams[threadId]?.messageId ?? null);
}
