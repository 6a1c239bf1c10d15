import { formatMoney } from '@fyeka/domain/money';
import { getLineValue } from '@fyeka/domain/quote';
import { formatCode } from '@fyeka/domain/text';
import { t } from 'i18next';

import { formatDate } from '../dates';
import { joinDetails } from '../joinDetails';
import { formatDeliveryAddress, formatLineTitle, listTotalRows } from '../orderText';
import { renderDocument } from './renderDocument';

// The other causes return a stray payment, which was never part of the amount paid.
const PURCHASE_REFUND_CAUSES = ['cancelled', 'return'];

function describeParcel({ storeName, status, lines }) {
  return {
    heading: joinDetails([storeName, t(`orders.status.${status}`)]),
    rows: lines.map((line) => ({
      label: formatLineTitle(line),
      detail: `${t(`units.count.${line.unit}`, { count: line.qty })} × ${formatMoney(line.unitPrice)}`,
      value: formatMoney(getLineValue(line)),
    })),
  };
}

function describeRefund({ amount, cause, settledAt }) {
  return {
    label: t(settledAt ? 'orders.receipt.refunded' : 'orders.receipt.refundDue'),
    detail: t(`orders.refunds.cause.${cause}`),
    value: formatMoney(amount),
  };
}

/** Returns the buyer's receipt, for `shareDocument`. */
export function buildReceipt({ order, parcels, refunds }) {
  const number = formatCode(order.number);
  const purchaseRefunds = refunds.filter(({ cause }) => PURCHASE_REFUND_CAUSES.includes(cause));
  const sections = [
    {
      paragraphs: [
        joinDetails([formatDate(order.createdAt), t(`orders.method.${order.paymentMethod}`)]),
        t('orders.receipt.notFiscal'),
      ],
    },
    {
      heading: t('orders.receipt.buyer'),
      paragraphs: [order.buyerName, formatDeliveryAddress(order.address)],
    },
    ...parcels.map(describeParcel),
    { rows: [...listTotalRows(order, parcels), ...purchaseRefunds.map(describeRefund)] },
    { paragraphs: [t('orders.receipt.vat')] },
  ];
  return {
    baseName: `fyeka-receipt-${number}`,
    html: renderDocument({ title: t('orders.receipt.title', { number }), sections }),
  };
}
