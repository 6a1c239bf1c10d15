import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** A MediaStore in the app's document directory. Its URLs resolve only on the same phone. */
export function createLocalMediaStore() {
  const directory = new Directory(Paths.document, 'media');

  return {
    async upload(uri) {
      directory.create({ idempotent: true });
      const source = new File(uri);
      const destination = new File(directory, `${randomUUID()}${source.extension}`);
      await source.copy(destination);
      return destination.uri;
    },

    async remove(url) {
      if (!url.startsWith(directory.uri)) return;
      const file = new File(url);
      if (file.exists) file.delete();
    },
  };
}
