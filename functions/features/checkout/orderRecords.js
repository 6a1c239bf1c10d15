import { sumBy } from '@fyeka/domain/collections';
import { BANK_TRANSFER_TIMEOUT_MS } from '@fyeka/domain/limits';
import { allocateLineAmounts } from '@fyeka/domain/lineAmounts';
import { findVariant } from '@fyeka/domain/stock';
import { MINUTE_MS } from '@fyeka/domain/time';
import { generateCode } from '../../core/ids.js';
import { createPayment } from '../payments/createPayment.js';
import { getVoucherUseIds } from '../voucherUses/voucherUses.js';

const ORDER_NUMBER_LENGTH = 8;

// An order copies titles, pictures and prices, so that later edits do not change it.
function copyLine(line, catalog) {
  const { id, productId, variantId, storeId, qty, unitPrice, priceSource, flashSaleId, slashId } =
    line;
  const product = catalog.products[productId];
  return {
    id,
    productId,
    variantId,
    storeId,
    qty,
    unitPrice,
    priceSource,
    flashSaleId,
    slashId,
    title: product.title,
    variantName: findVariant(product, variantId)?.name ?? null,
    image: product.images[0] ?? null,
    categoryId: product.categoryId,
    unit: product.unit,
    sku: product.sku,
  };
}

function createParcels(transaction, order, { quote, catalog }) {
  const lineAmounts = allocateLineAmounts(quote, transaction.context.settings.platformFeePercent);
  quote.parcels.forEach(({ storeId, lines: quotedLines, deliveryFee }, index) => {
    const lines = quotedLines.map((line) => ({
      ...copyLine(line, catalog),
      ...lineAmounts.get(line.id),
      returnedQty: 0,
      openReturnQty: 0,
      reviewId: null,
    }));
    transaction.create(`parcels/${order.parcelIds[index]}`, {
      orderId: order.id,
      orderNumber: order.number,
      profileId: order.profileId,
      buyerName: order.buyerName,
      address: order.address,
      storeId,
      storeName: catalog.stores[storeId].name,
      sellerId: catalog.stores[storeId].ownerId,
      isCash: order.paymentMethod === 'cod',
      lines,
      deliveryFee,
      total: sumBy(lines, (line) => line.paidAmount),
      status: 'placed',
      timeline: [{ status: 'placed', at: order.createdAt }],
      cancellation: null,
      carrier: null,
      waybill: null,
      confirmedAt: null,
      deliveredAt: null,
      returnDeadline: null,
      openReturnCount: 0,
      fundsStatus: null,
      createdAt: order.createdAt,
    });
  });
}

function getPaymentDeadline({ now, settings }, paymentMethod) {
  const gatewayTimeoutMs = settings.paymentTimeoutMinutes * MINUTE_MS;
  return now + (paymentMethod === 'bank' ? BANK_TRANSFER_TIMEOUT_MS : gatewayTimeoutMs);
}

/** Creates the order, its parcels and its first payment, all awaiting confirmation. */
export function createOrderRecords(transaction, { request, address, quote, catalog }) {
  const { context } = transaction;
  const { caller } = context;
  const { orderId, paymentMethod, voucherId } = request;
  const { label, region, district, street, phone } = address;
  const buyerPhone = caller.phone ?? phone;

  const payment = createPayment(transaction, {
    orderId,
    profileId: caller.id,
    amount: quote.total,
    method: paymentMethod,
    payerPhone: request.payerPhone ?? buyerPhone,
  });
  const order = transaction.create(`orders/${orderId}`, {
    number: generateCode(ORDER_NUMBER_LENGTH),
    profileId: caller.id,
    buyerName: caller.name,
    buyerPhone,
    referrerId: caller.referredBy,
    addressId: address.id,
    address: { label, region, district, street, phone },
    lines: quote.lines.map((line) => copyLine(line, catalog)),
    parcelIds: quote.parcels.map((_parcel, index) => `${orderId}-${index + 1}`),
    subtotal: quote.subtotal,
    discount: quote.discount,
    deliveryFee: quote.deliveryFee,
    total: quote.total,
    voucherId,
    voucherCode: voucherId ? request.voucherCode : null,
    voucherUseIds: voucherId ? getVoucherUseIds(context, voucherId) : [],
    paymentMethod,
    paymentId: payment.id,
    paymentStatus: 'pending',
    paymentAttemptCount: 1,
    paymentDeadline: getPaymentDeadline(context, paymentMethod),
    status: 'placed',
    confirmedAt: null,
    createdAt: context.now,
  });
  createParcels(transaction, order, { quote, catalog });
  return { order, payment };
}
