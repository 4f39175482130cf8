const callbacksById = new Map();
let lastId = 0;

export function requestIdleCallback(callback) {
  lastId += 1;
  callbacksById.set(lastId, callback);
  return lastId;
}

export function cancelIdleCallback(id) {
  callbacksById.delete(id);
}

/** Stands for one idle period. */
export function runIdleCallbacks() {
  const callbacks = [...callbacksById.values()];
  callbacksById.clear();
  callbacks.forEach((callback) => callback());
}
