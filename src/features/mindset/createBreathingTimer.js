import { createStore } from 'zustand/vanilla';

/**
 * Times one run of `durationSeconds`. `state` holds `{ status, elapsedSeconds }` and changes
 * once a second; `status` is "idle", "running", "paused" or "finished".
 * Elapsed time is always read from the monotonic clock, so a late timeout causes no drift.
 */
export function createBreathingTimer({ durationSeconds, getNowMs = () => performance.now() }) {
  const state = createStore(() => ({ status: 'idle', elapsedSeconds: 0 }));
  const durationMs = durationSeconds * 1000;
  let elapsedBeforeStartMs = 0;
  let startedAtMs = null;
  let timeoutId;

  function getElapsedMs() {
    const runningMs = startedAtMs === null ? 0 : getNowMs() - startedAtMs;
    return Math.min(durationMs, elapsedBeforeStartMs + runningMs);
  }

  function stopClock(status) {
    clearTimeout(timeoutId);
    elapsedBeforeStartMs = getElapsedMs();
    startedAtMs = null;
    state.setState({
      status: elapsedBeforeStartMs === durationMs ? 'finished' : status,
      elapsedSeconds: Math.floor(elapsedBeforeStartMs / 1000),
    });
  }

  function handleTick() {
    const elapsedMs = getElapsedMs();
    if (elapsedMs === durationMs) {
      stopClock('finished');
      return;
    }
    timeoutId = setTimeout(handleTick, Math.ceil(1000 - (elapsedMs % 1000)));
    state.setState({ status: 'running', elapsedSeconds: Math.floor(elapsedMs / 1000) });
  }

  return {
    state,
    getElapsedMs,
    finish: () => stopClock('finished'),

    /** Starts or resumes the run. */
    start() {
      if (['idle', 'paused'].includes(state.getState().status)) {
        startedAtMs = getNowMs();
        handleTick();
      }
    },

    pause() {
      if (state.getState().status === 'running') {
        stopClock('paused');
      }
    },
  };
}
