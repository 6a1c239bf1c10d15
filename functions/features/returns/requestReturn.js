import { getUniqueValues, sumBy } from '@fyeka/domain/collections';
import {
  findParcelLine,
  findReturnBlocker,
  findReturnRequestProblems,
  MAX_RETURN_REQUESTS_PER_DAY,
  quoteLineRefund,
  quoteRefund,
} from '@fyeka/domain/returnRequest';
import { getReturnState } from '@fyeka/domain/returnStatus';
import { DAY_MS } from '@fyeka/domain/time';
import { deriveId } from '../../core/ids.js';
import { checkMediaUrls } from '../../core/mediaUrls.js';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { getMediaPath, parseMediaId } from '../media/mediaPaths.js';
import { loadOrder } from '../orders/orderState.js';
import { runParcelTransaction } from '../orders/runParcelTransaction.js';
import { notifySeller } from './notifications.js';
import { updateParcelCounters } from './returnState.js';

const countUnits = (lines) => sumBy(lines, (line) => line.qty);

async function checkReturnWindow(transaction, parcel) {
  const blocker = findReturnBlocker(parcel, transaction.now);
  if (blocker) throw createRefusal(blocker);
  // A request that started just before the deadline can commit after the commission job.
  const commission = await transaction.get(`commissions/${parcel.orderId}`);
  if (['confirmed', 'paid'].includes(commission?.status)) throw createRefusal('returnWindowClosed');
}

async function checkPhotos(transaction, urls) {
  const { caller, config } = transaction.context;
  checkMediaUrls(config, urls, 'photos');
  const mediaPaths = getUniqueValues(urls.map(parseMediaId)).map(getMediaPath);
  const isOwnReturnPhoto = (media) => media?.ownerId === caller.id && media.purpose === 'return';
  if (!(await transaction.getAll(mediaPaths)).every(isOwnReturnPhoto)) {
    throw createRefusal('photoNotAccepted', { field: 'photos' });
  }
}

function copyLine(parcel, { lineId, qty }) {
  const line = findParcelLine(parcel, lineId);
  const { id, productId, variantId, title, variantName, image, categoryId, unit } = line;
  const item = { id, productId, variantId, title, variantName, image, categoryId, unit };
  return { ...item, qty, orderedQty: line.qty, refundAmount: quoteLineRefund(line, qty) };
}

async function createReturn(transaction, returnId, { parcel, request }) {
  const { now } = transaction;
  const { order, payment } = await loadOrder(transaction, parcel.orderId);
  const { reason, note } = request;
  const lines = request.lines.map((line) => copyLine(parcel, line));
  const status = reason === 'neverArrived' ? 'disputed' : 'requested';

  // The seller reads the return, so the buyer's numbers have their own document.
  transaction.create(`returnContacts/${returnId}`, {
    profileId: parcel.profileId,
    contactPhone: order.buyerPhone,
    mobileNumber: parcel.isCash ? request.mobileNumber : payment.payerPhone,
  });
  return transaction.create(`returns/${returnId}`, {
    orderId: order.id,
    orderNumber: order.number,
    parcelId: parcel.id,
    profileId: parcel.profileId,
    buyerName: parcel.buyerName,
    storeId: parcel.storeId,
    storeName: parcel.storeName,
    sellerId: parcel.sellerId,
    paymentMethod: payment.method,
    lines,
    lineProductIds: getUniqueValues(lines.map((line) => line.productId)),
    isWholeParcel: countUnits(lines) === countUnits(parcel.lines),
    reason,
    photos: getUniqueValues(request.photos),
    refundAmount: quoteRefund(parcel, request.lines),
    refundId: null,
    restocked: null,
    ...getReturnState(status, 'buyer', now),
    timeline: [{ status, actor: 'buyer', note, at: now }],
    createdAt: now,
  });
}

/** Opens a return on one parcel. The same `requestId` always gives the same return. */
export function requestReturn(context, input) {
  const { caller } = context;
  const { parcelId } = input;
  const returnId = deriveId(parcelId, input.requestId);
  const request = { ...input, mobileNumber: input.mobileNumber ?? caller.phone ?? '' };
  const isAccessible = (parcel) => parcel.profileId === caller.id;

  return runParcelTransaction(context, { parcelId, isAccessible }, async (transaction, parcel) => {
    if (await transaction.get(`returns/${returnId}`)) return { returnId };

    await checkReturnWindow(transaction, parcel);
    throwIfProblem(findReturnRequestProblems(parcel, request)[0]);
    await checkPhotos(transaction, request.photos);
    await consumeRateLimit(transaction, {
      key: `returnRequests:${caller.id}`,
      limit: MAX_RETURN_REQUESTS_PER_DAY,
      windowMs: DAY_MS,
    });

    const returnRequest = await createReturn(transaction, returnId, { parcel, request });
    await updateParcelCounters(transaction, returnRequest, 'opened');
    const isDisputed = returnRequest.status === 'disputed';
    notifySeller(transaction, returnRequest, isDisputed ? 'deliveryDisputed' : 'returnRequested');
    return { returnId };
  });
}
