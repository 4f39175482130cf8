/** `files` holds each `{ fileName, text }` that was shared and is still on the phone. */
export function createFakeFileSharing() {
  const files = [];
  return {
    files,
    shareJsonFile: async (file) => void files.push(file),
    deleteSharedFiles: () => void files.splice(0),
  };
}
