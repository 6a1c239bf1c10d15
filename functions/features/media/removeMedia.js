import { processDocuments } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import {
  getFilePath,
  getMediaPath,
  getMediaUrl,
  getUsagePath,
  parseMediaId,
} from './mediaPaths.js';

async function isPhotoInUse(transaction, url) {
  const { db } = transaction.context;
  const queries = [
    db.collection('products').where('images', 'array-contains', url),
    db.collection('stores').where('logo', '==', url),
    db.collection('stores').where('banner', '==', url),
    db.collection('returns').where('photos', 'array-contains', url),
  ];
  const matches = await Promise.all(queries.map((query) => transaction.list(query.limit(1))));
  return matches.flat().length > 0;
}

async function deleteIfUnused(transaction, media) {
  if (await isPhotoInUse(transaction, getMediaUrl(media.id))) {
    transaction.update(getMediaPath(media.id), { usageCheckAt: null });
    return;
  }
  transaction.delete(getMediaPath(media.id));
  transaction.delete(getFilePath(media.id, 'full'));
  if (!media.wasCover) transaction.delete(getFilePath(media.id, 'thumbnail'));
  transaction.increment(getUsagePath(media.ownerId), { photoCount: -1 });
}

/** Deletes a photo of the caller, unless a listing, store or return shows it. */
export function removeMedia(context, { url }) {
  const mediaId = parseMediaId(url);
  if (!mediaId) throw createRefusal('notFound');
  const isOwnPhoto = ({ ownerId }) => ownerId === context.caller.id;
  return runTransaction(context, async (transaction) => {
    const media = await transaction.getRequired(getMediaPath(mediaId), isOwnPhoto);
    await deleteIfUnused(transaction, media);
  });
}

/** Deletes the photos of abandoned forms, and those that listings and stores have dropped. */
export function removeUnusedMedia(context) {
  const dueMedia = context.db.collection('media').where('usageCheckAt', '<=', context.now);
  return processDocuments(dueMedia, ({ id }) =>
    runTransaction(context, async (transaction) => {
      const media = await transaction.get(getMediaPath(id));
      if (media) await deleteIfUnused(transaction, media);
    }),
  );
}
