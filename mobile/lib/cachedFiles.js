import { Image } from 'expo-image';

import { deleteSharedFiles } from './shareFile';

/** Deletes the exports, receipts and downloaded photos, which include private return photos. */
export async function deleteCachedFiles() {
  try {
    deleteSharedFiles();
    await Image.clearDiskCache();
  } catch (error) {
    console.warn('The cached files were not deleted.', error);
  }
}
