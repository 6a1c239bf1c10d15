import { sumBy } from '@fyeka/domain/collections';
import { getReturnAmount } from '@fyeka/domain/lineAmounts';
import { findParcelLine } from '@fyeka/domain/returnRequest';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { loadOrder } from '../orders/orderState.js';
import { createRefund } from '../refunds/createRefund.js';
import { notifyIfCashOrdersPaused } from '../sellerFunds/notifyIfCashOrdersPaused.js';
import { changeStock } from '../stock/changeStock.js';
import { notifyBuyer } from './notifications.js';
import { transitionReturn, updateParcelCounters } from './returnState.js';

// Rounding is cumulative, so the amounts are final only now that the order of receipt is known.
function getFinalAmounts(parcel, returnRequest) {
  const getAmount = (line, field) =>
    getReturnAmount(findParcelLine(parcel, line.id), field, line.qty);
  const lines = returnRequest.lines.map((line) => ({
    ...line,
    refundAmount: getAmount(line, 'paidAmount'),
  }));
  return {
    lines,
    refundAmount: sumBy(lines, (line) => line.refundAmount),
    sellerAmount: sumBy(lines, (line) => getAmount(line, 'sellerAmount')),
  };
}

async function createReturnRefund(transaction, returnRequest) {
  const { id: returnId, refundId: id, refundAmount: amount, orderId, storeId } = returnRequest;
  const { order, payment } = await loadOrder(transaction, orderId);
  const { mobileNumber } = await transaction.get(`returnContacts/${returnId}`);
  const cause = 'return';
  createRefund(transaction, { id, order, payment, amount, cause, storeId, returnId, mobileNumber });
}

/** Marks an open return received: reverses the sale of its units and records the refund due. */
export async function acceptReturn(transaction, openReturn, { actor, note, restock }) {
  const { id, parcelId, orderId, orderNumber, storeId } = openReturn;
  const [parcel, previousBalance] = await transaction.getAll([
    `parcels/${parcelId}`,
    `storeBalances/${storeId}`,
  ]);
  const { lines, refundAmount, sellerAmount } = getFinalAmounts(parcel, openReturn);
  const refundId = refundAmount > 0 ? `return_${id}` : null;

  transaction.update(`returns/${id}`, { lines, refundAmount, refundId, restocked: restock });
  transitionReturn(transaction, openReturn, 'received', { actor, note });
  const receivedReturn = await transaction.get(`returns/${id}`);

  for (const line of lines) {
    await changeStock(transaction, line, { stock: restock ? line.qty : 0, soldCount: -line.qty });
  }
  postLedgerEntry(transaction, 'returnReceived', id, {
    orderId,
    orderNumber,
    storeId,
    refundId,
    paidAmount: refundAmount,
    sellerAmount,
  });
  await notifyIfCashOrdersPaused(transaction, parcel, previousBalance);
  await updateParcelCounters(transaction, receivedReturn, 'received');

  if (refundId) {
    await createReturnRefund(transaction, receivedReturn);
    notifyBuyer(transaction, receivedReturn, 'returnRefundDue');
  } else {
    // A voucher paid for these units in full, so the operator has nothing to send.
    transitionReturn(transaction, receivedReturn, 'refunded', { actor: 'system' });
    notifyBuyer(transaction, receivedReturn, 'returnCompleted');
  }
}
