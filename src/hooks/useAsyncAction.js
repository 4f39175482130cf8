import { useRef, useState } from 'react';

/**
 * Wraps an async `action` for a button. `run` ignores a second tap while pending, never rejects,
 * and keeps a failure in `error` (and passes it to `onError`).
 */
export function useAsyncAction(action, { onError } = {}) {
  const [state, setState] = useState({ isPending: false, error: null });
  // State is too late for two taps in one frame.
  const isPendingRef = useRef(false);

  async function run(...parameters) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...parameters);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
      onError?.(error);
    } finally {
      isPendingRef.current = false;
    }
  }

  const clearError = () => setState((current) => ({ ...current, error: null }));
  return { ...state, run, clearError };
}
