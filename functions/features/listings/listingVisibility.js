import { findHideReasonProblem } from '@fyeka/domain/listing';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { replacePhotos } from '../media/photoReferences.js';
import { describeListingHidden, describeListingRestored } from './notifications.js';
import { runListingTransaction } from './runListingTransaction.js';

function getVisibilityFields(hiddenBy, moderation = null) {
  return { active: hiddenBy === null, hiddenBy, moderation };
}

export function setListingHidden(context, { productId, isHidden }) {
  return runListingTransaction(context, productId, (transaction, product) => {
    if (product.hiddenBy === 'operator') throw createRefusal('listingHiddenByOperator');
    transaction.update(`products/${productId}`, getVisibilityFields(isHidden ? 'seller' : null));
  });
}

/** Keeps the document, which orders, returns and stock holds refer to, and frees its photos. */
export function deleteListing(context, { productId }) {
  return runListingTransaction(context, productId, async (transaction, product) => {
    await replacePhotos(transaction, { previousUrls: product.images, urls: [] });
    transaction.update(`products/${productId}`, { active: false, deleted: true, images: [] });
  });
}

/** The operator's hide. Undoing it leaves hidden a listing that the seller had hidden before. */
export function moderateListing(context, { productId, isHidden, reason = '' }) {
  if (isHidden) throwIfProblem(findHideReasonProblem(reason));
  const path = `products/${productId}`;

  async function applyModeration(transaction) {
    const product = await transaction.getRequired(path, ({ deleted }) => !deleted);
    if (isHidden === (product.hiddenBy === 'operator')) return;
    const { ownerId } = await transaction.get(`stores/${product.storeId}`);
    if (isHidden) {
      const moderation = { reason, previousHiddenBy: product.hiddenBy };
      transaction.update(path, getVisibilityFields('operator', moderation));
      notifyProfile(transaction, ownerId, describeListingHidden(product, reason));
    } else {
      transaction.update(path, getVisibilityFields(product.moderation.previousHiddenBy));
      notifyProfile(transaction, ownerId, describeListingRestored(product));
    }
  }

  return runTransaction(context, applyModeration, { queueKeys: [path] });
}
