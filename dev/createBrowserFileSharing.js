/** The browser preview has no share sheet, so it downloads the file. */
export function createBrowserFileSharing() {
  const objectUrls = [];
  return {
    async shareJsonFile({ fileName, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
    deleteSharedFiles() {
      objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    },
  };
}
