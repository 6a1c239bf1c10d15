import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Holds shared files. The receiving app may read one long after the share sheet has closed. */
export const getShareDirectory = () => new Directory(Paths.cache, 'shared');

/** Deletes the exports, receipts and downloaded photos, which include private return photos. */
export async function deleteCachedFiles() {
  try {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
    await Image.clearDiskCache();
  } catch (error) {
    console.warn('The cached files were not deleted.', error);
  }
}
