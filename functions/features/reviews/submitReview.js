import { findParcelLine } from '@fyeka/domain/returnRequest';
import { canReviewLine } from '@fyeka/domain/reviews';
import { getFirstName } from '@fyeka/domain/text';
import { getDocument } from '../../core/documents.js';
import { deriveId } from '../../core/ids.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { changeRating } from './changeRating.js';

async function createReview(transaction, { parcelId, lineId, stars, text }) {
  const { caller, now } = transaction.context;
  const reviewId = deriveId(parcelId, lineId);
  const [parcel, storedReview] = await transaction.getAll([
    `parcels/${parcelId}`,
    `reviews/${reviewId}`,
  ]);
  if (storedReview?.stars === stars && storedReview.text === text) return { reviewId };

  const reviewedLine = findParcelLine(parcel, lineId);
  if (!canReviewLine(parcel, reviewedLine)) {
    throw createRefusal(reviewedLine.reviewId ? 'alreadyReviewed' : 'parcelNotDelivered');
  }
  const review = transaction.create(`reviews/${reviewId}`, {
    productId: reviewedLine.productId,
    orderId: parcel.orderId,
    profileId: caller.id,
    firstName: getFirstName(caller.name),
    stars,
    text,
    createdAt: now,
  });
  const lines = parcel.lines.map((line) => (line.id === lineId ? { ...line, reviewId } : line));
  transaction.update(`parcels/${parcelId}`, { lines });
  await changeRating(transaction, review, 1);
  return { reviewId };
}

/** Posts the one review of a delivered line. Sending the same review again does nothing. */
export async function submitReview(context, input) {
  const parcelPath = `parcels/${input.parcelId}`;
  const parcel = await getDocument(context.db, parcelPath);
  const line = parcel?.profileId === context.caller.id && findParcelLine(parcel, input.lineId);
  if (!line) throw createRefusal('notFound');

  return runTransaction(context, (transaction) => createReview(transaction, input), {
    queueKeys: [parcelPath, `products/${line.productId}`],
  });
}
