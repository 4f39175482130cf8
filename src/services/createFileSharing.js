import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const DIRECTORY_NAME = 'exports';

export function createFileSharing() {
  return {
    /** The file stays in the cache, because the receiving app may read it after the sheet closes. */
    async shareJsonFile({ fileName, text }) {
      const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    deleteSharedFiles() {
      const directory = new Directory(Paths.cache, DIRECTORY_NAME);
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
