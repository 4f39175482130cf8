/** Named timeouts that stop together. Scheduling a name replaces its earlier timeout. */
export function createTimers() {
  const timeoutIds = new Map();
  let isRunning = true;

  function cancel(name) {
    clearTimeout(timeoutIds.get(name));
    timeoutIds.delete(name);
  }

  return {
    cancel,
    isRunning: () => isRunning,
    schedule(name, delayMs, callback) {
      cancel(name);
      if (isRunning) {
        timeoutIds.set(name, setTimeout(callback, delayMs));
      }
    },
    stop() {
      isRunning = false;
      [...timeoutIds.keys()].forEach(cancel);
    },
  };
}
