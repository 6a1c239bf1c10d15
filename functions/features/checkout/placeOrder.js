import { findAddressProblems } from '@fyeka/domain/address';
import { getDocument } from '../../core/documents.js';
import { deriveId } from '../../core/ids.js';
import { checkRateLimit, getRateLimitPath } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { getCancellationLimit } from '../orders/cancellationLimit.js';
import { confirmOrder } from '../orders/confirmOrder.js';
import {
  checkOpenOrderLimit,
  getOpenOrderCountsPath,
  updateOpenOrderCounts,
} from '../orders/openOrderCounts.js';
import { startGatewayPayment } from '../payments/gatewayCalls.js';
import { describeTransferAwaited } from '../payments/notifications.js';
import { recordMoneyReceived } from '../payments/paymentOutcome.js';
import { getProductPaths, holdOrderStock } from '../stock/orderStock.js';
import { findVoucherId } from '../voucherUses/findVoucherId.js';
import { addVoucherUses, getVoucherPaths } from '../voucherUses/voucherUses.js';
import { getClosedRequestPath } from './closeOrderRequest.js';
import { createOrderRecords } from './orderRecords.js';
import { quoteOrder } from './quoteOrder.js';

async function beginPayment(transaction, { order, payment }) {
  if (order.paymentMethod === 'cod') {
    await confirmOrder(transaction, order.id);
  } else if (order.total === 0) {
    await recordMoneyReceived(transaction, payment.id, 0);
  } else if (order.paymentMethod === 'bank') {
    notifyProfile(transaction, order.profileId, describeTransferAwaited(order));
  } else {
    transaction.runAfterCommit(() => startGatewayPayment(transaction.context, payment));
  }
}

async function createOrder(transaction, request) {
  const { context } = transaction;
  const cancellationLimit = getCancellationLimit(context.caller.id);
  const [existingOrder, closedRequest, address] = await transaction.getAll([
    `orders/${request.orderId}`,
    getClosedRequestPath(request.orderId),
    `addresses/${request.addressId}`,
    // Prefetched for the steps below.
    getOpenOrderCountsPath(context.caller.id),
    getRateLimitPath(context, cancellationLimit),
    ...getProductPaths(request.lines),
    ...(request.voucherId ? getVoucherPaths(context, request.voucherId) : []),
  ]);
  if (existingOrder) return;
  if (closedRequest) throw createRefusal('orderNotPlaced');
  if (address?.profileId !== context.caller.id) {
    throw createRefusal('addressNotFound', { field: 'addressId' });
  }
  // The client writes addresses, and an unknown region would avoid that region's delivery fee.
  if (findAddressProblems(address).length > 0) {
    throw createRefusal('addressInvalid', { field: 'addressId' });
  }

  const getAll = (paths) => transaction.getAll(paths);
  const { quote, catalog } = await quoteOrder(context, getAll, { request, region: address.region });
  await checkOpenOrderLimit(transaction, request.paymentMethod);
  await checkRateLimit(transaction, cancellationLimit);

  const { order, payment } = createOrderRecords(transaction, { request, address, quote, catalog });
  await holdOrderStock(transaction, order);
  addVoucherUses(transaction, order, 1);
  updateOpenOrderCounts(transaction, order, null, order.status);
  await beginPayment(transaction, { order, payment });
}

/** Places an order. The same `requestId` always gives the same order. */
export async function placeOrder(context, input) {
  const { caller, db } = context;
  const orderId = deriveId(caller.id, input.requestId);
  // The voucher look-up can refuse, which a repeated request must not.
  if (input.voucherCode && (await getDocument(db, `orders/${orderId}`))) return { orderId };

  const voucherId = input.voucherCode ? await findVoucherId(context, input.voucherCode) : null;
  const queueKeys = [getOpenOrderCountsPath(caller.id), ...getProductPaths(input.lines)];
  if (voucherId) queueKeys.push(`vouchers/${voucherId}`);

  const request = { ...input, orderId, voucherId };
  const work = (transaction) => createOrder(transaction, request);
  await runTransaction(context, work, { queueKeys, canGroup: true });
  return { orderId };
}
