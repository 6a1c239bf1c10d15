import { randomUUID } from 'node:crypto';
import { getReturnableQty } from '@fyeka/domain/returnRequest';

/**
 * Requests a return from the parcel `parcelId` as its buyer, and returns it. By default it covers
 * every returnable unit; `qty` limits it to that many of the first line.
 */
export async function requestReturn(shop, parcelId, { qty, ...fields } = {}) {
  const parcel = await shop.getDocument(`parcels/${parcelId}`);
  const returnableLines = parcel.lines
    .map((line) => ({ lineId: line.id, qty: getReturnableQty(line) }))
    .filter((line) => line.qty > 0);
  const { returnId } = await shop.call({ id: parcel.profileId }, 'requestReturn', {
    requestId: randomUUID(),
    parcelId,
    lines: qty ? [{ lineId: parcel.lines[0].id, qty }] : returnableLines,
    reason: 'damaged',
    ...fields,
  });
  return shop.getDocument(`returns/${returnId}`);
}

export async function approveReturn(shop, { id, sellerId }, note) {
  await shop.call({ id: sellerId }, 'decideReturn', { returnId: id, decision: 'approve', note });
  return shop.getDocument(`returns/${id}`);
}

export async function rejectReturn(shop, { id, sellerId }, note = 'The seal is broken.') {
  await shop.call({ id: sellerId }, 'decideReturn', { returnId: id, decision: 'reject', note });
  return shop.getDocument(`returns/${id}`);
}

export async function appealReturn(shop, { id, profileId }, note = 'It arrived that way.') {
  await shop.call({ id: profileId }, 'appealReturn', { returnId: id, note });
  return shop.getDocument(`returns/${id}`);
}

export async function receiveReturn(shop, { id, sellerId }, { restock = true } = {}) {
  await shop.call({ id: sellerId }, 'receiveReturn', { returnId: id, restock });
  return shop.getDocument(`returns/${id}`);
}

/** Requests, approves and receives a return, which leaves the refund `refundId` due. */
export async function createReceivedReturn(shop, parcelId, { restock, ...fields } = {}) {
  const returnRequest = await approveReturn(shop, await requestReturn(shop, parcelId, fields));
  return receiveReturn(shop, returnRequest, { restock });
}

/** Settles a refund as `operator`, by default a new one, and returns the refund. */
export async function settleRefund(shop, refundId, { operator, ...fields } = {}) {
  const input = { refundId, receipt: 'QGH7K2LM90', ...fields };
  await shop.call(operator ?? (await shop.createOperator()), 'settleRefund', input);
  return shop.getDocument(`refunds/${refundId}`);
}

export async function decideDispute(shop, operator, { id }, decision) {
  await shop.call(operator, 'decideDispute', {
    returnId: id,
    decision,
    note: 'We called both sides.',
  });
  return shop.getDocument(`returns/${id}`);
}
