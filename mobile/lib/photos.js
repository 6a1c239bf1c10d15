import { launchImageLibraryAsync } from 'expo-image-picker';

import { builtInMediaStore } from './builtInMediaStore';
import { getRuntime } from './runtime';
import { shrinkPhoto } from './shrinkPhoto';

const getMediaStore = () => getRuntime().services.mediaStore ?? builtInMediaStore;

/** Opens the system's photo picker, which needs no permission, and resolves to local URIs. */
export async function pickPhotos(maxCount) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Shrinks and stores the photo at `uri`, and resolves to its URL. */
export async function uploadPhoto(uri, { purpose, onShrunk }) {
  const photo = await shrinkPhoto(uri, 'full');
  onShrunk();
  return getMediaStore().upload(photo.uri, { purpose, base64: photo.base64 });
}

/** Removes an upload that was never saved. A failure only leaves an unused file, so it is logged. */
export async function discardPhoto(url) {
  try {
    await getMediaStore().remove(url);
  } catch (error) {
    console.warn(`Failed to remove the unused photo ${url}.`, error);
  }
}
