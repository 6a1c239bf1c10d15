import { getOwnThread } from '../chat/threads.js';

async function copyListing(transaction, { targetId }) {
  const product = await transaction.getRequired(`products/${targetId}`, ({ active }) => active);
  const store = await transaction.get(`stores/${product.storeId}`);
  const { title, description, images, retailPrice } = product;
  return {
    authorId: store.ownerId,
    authorName: store.name,
    content: { productId: targetId, title, text: description, images, retailPrice },
  };
}

async function copyReview(transaction, { targetId }) {
  const review = await transaction.getRequired(`reviews/${targetId}`);
  const { productId, stars, text } = review;
  const { title } = await transaction.get(`products/${productId}`);
  return {
    authorId: review.profileId,
    authorName: review.firstName,
    content: { productId, title, text, stars },
  };
}

async function copyMessage(transaction, { targetId, threadId }) {
  const thread = await getOwnThread(transaction, threadId);
  const message = await transaction.getRequired(`threads/${threadId}/messages/${targetId}`);
  return {
    authorId: message.senderId,
    authorName: message.senderId === thread.shopperId ? thread.shopperName : thread.storeName,
    content: { text: message.text },
  };
}

const COPY_FUNCTIONS = { listing: copyListing, review: copyReview, message: copyMessage };

/**
 * Returns `{ authorId, authorName, content }` for a reported target that the caller can read.
 * The copy outlasts later edits, and is all that the operator sees of a thread.
 */
export function copyTarget(transaction, target) {
  return COPY_FUNCTIONS[target.kind](transaction, target);
}
