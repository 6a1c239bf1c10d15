import { findParcelLine } from '@fyeka/domain/returnRequest';
import { canReviewLine } from '@fyeka/domain/reviews';
import { getFirstName } from '@fyeka/domain/text';
import { deriveId } from '../../core/ids.js';
import { createRefusal } from '../../core/refusal.js';
import { runParcelTransaction } from '../orders/runParcelTransaction.js';
import { changeRating } from './changeRating.js';

/** Posts the one review of a delivered line. Sending the same review again does nothing. */
export function submitReview(context, { parcelId, lineId, stars, text }) {
  const { caller, now } = context;
  const reviewId = deriveId(parcelId, lineId);
  const isAccessible = (parcel) => parcel.profileId === caller.id;

  return runParcelTransaction(context, { parcelId, isAccessible }, async (transaction, parcel) => {
    const reviewedLine = findParcelLine(parcel, lineId);
    if (!reviewedLine) throw createRefusal('notFound');
    const storedReview = await transaction.get(`reviews/${reviewId}`);
    if (storedReview?.stars === stars && storedReview.text === text) return { reviewId };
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
  });
}
