import { createFakePermission } from './createFakePermission.js';

/** A PushService that shows nothing. `calls` records every call that is not a read. */
export function createFakePushService({ token = null, ...permissionOptions } = {}) {
  const calls = [];
  const scheduled = new Map();
  const tapListeners = new Set();
  return {
    ...createFakePermission(permissionOptions, calls),
    calls,
    async register() {
      calls.push({ method: 'register' });
      return token;
    },
    async schedule(at, title, { id = `notification-${calls.length}`, body, tournamentId } = {}) {
      calls.push({ method: 'schedule', at, title });
      scheduled.set(id, { id, at, title, body, tournamentId });
      return id;
    },
    listScheduled: async () => [...scheduled.values()],
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      scheduled.delete(id);
    },
    async cancelAll() {
      calls.push({ method: 'cancelAll' });
      scheduled.clear();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    /** Taps the scheduled notification with this id. */
    tapNotification(id) {
      tapListeners.forEach((listener) => listener(scheduled.get(id).tournamentId));
    },
  };
}
