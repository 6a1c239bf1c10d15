import { callServer } from './server';

/** Lists a product's reviews, newest first; only those of `stars` unless it is null. */
export function describeReviews(productId, stars) {
  const where = [['productId', '==', productId]];
  if (stars) where.push(['stars', '==', stars]);
  return { collection: 'reviews', where, orderBy: [['createdAt', 'desc']] };
}

export const submitReview = (input) => callServer('submitReview', input);
