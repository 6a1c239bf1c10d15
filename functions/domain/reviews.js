import { sumBy } from './collections.js';
import { findTextProblem } from './validation.js';

export const MAX_STARS = 5;
export const STAR_VALUES = [5, 4, 3, 2, 1];
export const MAX_REVIEW_LENGTH = 1000;

/** A delivered line takes one review, also after it is returned. */
export function canReviewLine(parcel, line) {
  return Boolean(parcel.deliveredAt) && line.reviewId === null;
}

export function findReviewProblem({ stars, text }) {
  if (!stars) return { reason: 'starsRequired', field: 'stars' };
  return findTextProblem('text', text, { maxLength: MAX_REVIEW_LENGTH, isRequired: false });
}

/** Returns the rating fields of `product` after adding `delta` reviews of `stars`. */
export function applyRatingDelta(product, stars, delta) {
  const ratingCounts = product.ratingCounts.map((count, index) =>
    index === stars - 1 ? count + delta : count,
  );
  const ratingCount = sumBy(ratingCounts, (count) => count);
  const starTotal = ratingCounts.reduce((total, count, index) => total + count * (index + 1), 0);
  return { ratingCounts, ratingCount, ratingAvg: ratingCount === 0 ? 0 : starTotal / ratingCount };
}
