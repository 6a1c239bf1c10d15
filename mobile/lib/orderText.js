import { formatMoney } from '@fyeka/domain/money';
import { getOrderAmounts, hasReceipt } from '@fyeka/domain/orderAmounts';
import { formatCode } from '@fyeka/domain/text';
import { t } from 'i18next';
import { joinDetails } from './joinDetails';

export function formatLineTitle({ title, variantName }) {
  return variantName ? `${title} (${variantName})` : title;
}

export function formatDeliveryAddress({ street, district, region }) {
  return [street, district, region].filter(Boolean).join(', ');
}

export function formatShipment({ carrier, waybill }) {
  return joinDetails([carrier, waybill && t('orders.timeline.waybill', { waybill })]);
}

/** Returns the rows `{ name, label, value, isStrong }` of an order's totals, for screen and receipt. */
export function listTotalRows(order, parcels) {
  const { paidAmount, cashDue, waivedAmount } = getOrderAmounts(order, parcels);
  const isPaidInFull = hasReceipt(order, parcels) && paidAmount === order.total;
  const rows = [
    { name: 'subtotal', amount: order.subtotal },
    order.discount > 0 && { name: 'voucher', amount: -order.discount },
    { name: 'delivery', amount: order.deliveryFee },
    !isPaidInFull && { name: 'total', amount: order.total, isStrong: true },
    waivedAmount > 0 && { name: 'waived', amount: -waivedAmount },
    hasReceipt(order, parcels) && { name: 'paid', amount: paidAmount, isStrong: true },
    cashDue > 0 && { name: 'cashDue', amount: cashDue, isStrong: true },
  ];
  return rows.filter(Boolean).map(({ name, amount, isStrong }) => ({
    name,
    label: t(`orders.totals.${name}`),
    value: formatMoney(amount),
    isStrong,
  }));
}

/** "Order 7KQ4-M2XD", or "Order" while `orderNumber` has not loaded. */
export function formatOrderTitle(orderNumber) {
  return orderNumber
    ? t('orders.numberedTitle', { number: formatCode(orderNumber) })
    : t('orders.detailTitle');
}
