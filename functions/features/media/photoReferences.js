import { getUniqueValues } from '@fyeka/domain/collections';
import { DAY_MS } from '@fyeka/domain/time';
import { createRefusal } from '../../core/refusal.js';
import { getMediaPath, parseMediaId } from './mediaPaths.js';

/** How long a photo that nothing uses is kept, for open forms and cached pages. */
export const UNUSED_MEDIA_LIFETIME_MS = 7 * DAY_MS;

/** Reads the records of the `urls` that belong to the built-in store; a removed one gives null. */
function getMediaRecords(transaction, urls) {
  return transaction.getAll(getUniqueValues(urls.map(parseMediaId)).map(getMediaPath));
}

/**
 * Records that a document's photos change from `previousUrls` to `urls`. An added photo must be a
 * public upload of the caller. A dropped one is left for `removeUnusedMedia` to check.
 */
export async function replacePhotos(transaction, { previousUrls, urls, field }) {
  const addedUrls = urls.filter((url) => !previousUrls.includes(url));
  for (const media of await getMediaRecords(transaction, addedUrls)) {
    const isUsable = media?.ownerId === transaction.context.caller.id && media.purpose !== 'return';
    if (!isUsable) throw createRefusal('photoNotAccepted', { field });
  }

  const droppedUrls = previousUrls.filter((url) => !urls.includes(url));
  const usageCheckAt = transaction.now + UNUSED_MEDIA_LIFETIME_MS;
  for (const media of await getMediaRecords(transaction, droppedUrls)) {
    if (media) transaction.update(getMediaPath(media.id), { usageCheckAt });
  }
}

/** Orders, slashes and chats copy a listing's cover, so its thumbnail is never deleted. */
export async function markCoverPhoto(transaction, url) {
  const [media] = await getMediaRecords(transaction, [url]);
  if (media && !media.wasCover) transaction.update(getMediaPath(media.id), { wasCover: true });
}
