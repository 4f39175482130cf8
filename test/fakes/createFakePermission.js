/** The permission methods of a fake adapter. `answer` is the player's reply to the system prompt. */
export function createFakePermission({ permission = 'granted', answer = 'granted' }, calls) {
  let currentPermission = permission;
  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      currentPermission = currentPermission === 'undetermined' ? answer : currentPermission;
      return currentPermission;
    },
    /** Changes the permission as the phone's settings would. */
    setPermission(nextPermission) {
      currentPermission = nextPermission;
    },
  };
}
