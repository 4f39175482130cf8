/** The stored format. Raising it needs a migration in `parseItem` and a test (docs/data.md). */
export const FORMAT_VERSION = 1;

const ACCOUNT_KEY_PATTERN = /^baulkline\/([^/]+)\//;

function parseItem(text) {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION ? data : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the id of every account that has an item in `storage`. */
export async function listStoredUserIds(storage) {
  const userIds = (await storage.getAllKeys()).map((key) => key.match(ACCOUNT_KEY_PATTERN)?.[1]);
  return [...new Set(userIds)].filter(Boolean);
}

/** Versioned JSON items in `storage` (the AsyncStorage API), under one account's key prefix. */
export function createAccountStorage(storage, userId) {
  const prefix = `baulkline/${userId}/`;

  async function listStorageKeys() {
    return (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
  }

  return {
    /** Returns `[key, data]` pairs. `data` is undefined for an item that cannot be read. */
    async readAll() {
      const pairs = await storage.multiGet(await listStorageKeys());
      return pairs.map(([storageKey, text]) => [storageKey.slice(prefix.length), parseItem(text)]);
    },
    write(pairs) {
      return storage.multiSet(
        pairs.map(([key, data]) => [
          prefix + key,
          JSON.stringify({ version: FORMAT_VERSION, data }),
        ]),
      );
    },
    remove(keys) {
      return storage.multiRemove(keys.map((key) => prefix + key));
    },
    async clear() {
      await storage.multiRemove(await listStorageKeys());
    },
  };
}
