import { getPhotoQuota, MAX_PHOTO_BYTES, MAX_UPLOADS_PER_HOUR } from '@fyeka/domain/media';
import { HOUR_MS } from '@fyeka/domain/time';
import { generateId } from '../../core/ids.js';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { getFilePath, getMediaPath, getMediaUrl, getUsagePath } from './mediaPaths.js';
import { UNUSED_MEDIA_LIFETIME_MS } from './photoReferences.js';

// Patterns over the hex of a file's first SIGNATURE_BYTES. SVG is excluded: it can hold scripts.
const SIGNATURE_BYTES = 12;
const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};

function decodeImage(base64, maxBytes) {
  if (Buffer.byteLength(base64, 'base64') > maxBytes) {
    throw createRefusal('photoTooLarge', { maxKilobytes: maxBytes / 1000 });
  }
  const bytes = Buffer.from(base64, 'base64');
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTES);
  const contentType = Object.keys(SIGNATURES).find((type) => SIGNATURES[type].test(signature));
  if (!contentType) throw createRefusal('photoUnreadable');
  return { bytes, contentType };
}

/** Stores a photo and its thumbnail under a random id, and returns its host-less `url`. */
export function uploadMedia(context, { purpose, full, thumbnail }) {
  const { caller, now } = context;
  const isPrivate = purpose === 'return';
  if (!isPrivate && !caller.roles.includes('seller')) throw createRefusal('forbidden');
  const fullFile = decodeImage(full, MAX_PHOTO_BYTES.full);
  const thumbnailFile = decodeImage(thumbnail, MAX_PHOTO_BYTES.thumbnail);
  const usagePath = getUsagePath(caller.id);

  async function storePhoto(transaction) {
    const quota = getPhotoQuota(caller);
    const photoCount = (await transaction.get(usagePath))?.photoCount ?? 0;
    if (photoCount >= quota) throw createRefusal('photoQuotaReached', { limit: quota });
    await consumeRateLimit(transaction, {
      key: `uploadMedia:${caller.id}`,
      limit: MAX_UPLOADS_PER_HOUR,
      windowMs: HOUR_MS,
    });

    const mediaId = generateId();
    transaction.set(usagePath, { photoCount: photoCount + 1 });
    transaction.create(getMediaPath(mediaId), {
      ownerId: caller.id,
      purpose,
      wasCover: false,
      usageCheckAt: now + UNUSED_MEDIA_LIFETIME_MS,
      createdAt: now,
    });
    transaction.create(getFilePath(mediaId, 'full'), { ...fullFile, isPrivate });
    transaction.create(getFilePath(mediaId, 'thumbnail'), { ...thumbnailFile, isPrivate });
    return { url: getMediaUrl(mediaId) };
  }

  return runTransaction(context, storePhoto, { queueKeys: [usagePath] });
}
