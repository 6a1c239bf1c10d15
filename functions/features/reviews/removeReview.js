import { changeRating } from './changeRating.js';

/**
 * Deletes `review` and takes it out of its product's rating; a repeat does nothing.
 * The parcel's line keeps its `reviewId`, so the buyer cannot post the review again.
 */
export async function removeReview(transaction, review) {
  const path = `reviews/${review.id}`;
  const storedReview = await transaction.get(path);
  if (!storedReview) return;
  transaction.delete(path);
  await changeRating(transaction, storedReview, -1);
}
