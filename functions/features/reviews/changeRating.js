import { applyRatingDelta } from '@fyeka/domain/reviews';

/** Adds `review` to its product's rating if `delta` is 1, or takes it out if `delta` is -1. */
export async function changeRating(transaction, review, delta) {
  const path = `products/${review.productId}`;
  transaction.update(path, applyRatingDelta(await transaction.get(path), review.stars, delta));
}
