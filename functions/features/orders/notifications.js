import { formatMoney } from '@fyeka/domain/money';
import { formatCode } from '@fyeka/domain/text';

export function describeOrderConfirmed(order) {
  const number = formatCode(order.number);
  const total = formatMoney(order.total);
  return {
    kind: 'orderConfirmed',
    topic: 'orders',
    link: `/orders/${order.id}`,
    text: {
      en: { title: 'Order confirmed', body: `Order ${number} for ${total} is being prepared.` },
      sw: { title: 'Oda imethibitishwa', body: `Oda ${number} ya ${total} inaandaliwa.` },
    },
  };
}

export function describeNewParcel(parcel) {
  const number = formatCode(parcel.orderNumber);
  const { region } = parcel.address;
  return {
    kind: 'newParcel',
    topic: 'orders',
    link: `/seller/parcel/${parcel.id}`,
    text: {
      en: { title: 'New order', body: `Order ${number} is ready to ship to ${region}.` },
      sw: { title: 'Oda mpya', body: `Oda ${number} iko tayari kutumwa ${region}.` },
    },
  };
}

function getSellerCancellationText(parcel, reason) {
  const number = formatCode(parcel.orderNumber);
  if (parcel.status !== 'shipped') {
    return {
      en: { title: 'Order cancelled', body: `Order ${number} was cancelled. Do not ship it.` },
      sw: { title: 'Oda imeghairiwa', body: `Oda ${number} imeghairiwa. Usiitume.` },
    };
  }
  const cause =
    reason === 'lost'
      ? { en: 'was lost on the way', sw: 'kimepotea njiani' }
      : { en: 'was refused by the buyer', sw: 'kimekataliwa na mteja' };
  return {
    en: { title: 'Parcel closed', body: `The parcel of order ${number} ${cause.en}.` },
    sw: { title: 'Kifurushi kimefungwa', body: `Kifurushi cha oda ${number} ${cause.sw}.` },
  };
}

/** Takes `parcel` as it was before the cancellation. */
export function describeCancellationForSeller(parcel, reason) {
  return {
    kind: 'parcelCancelled',
    topic: 'orders',
    link: `/seller/parcel/${parcel.id}`,
    text: getSellerCancellationText(parcel, reason),
  };
}

function getCancellationText({ order, parcels, reason, isWholeOrder }) {
  const number = formatCode(order.number);
  if (!isWholeOrder) {
    const { storeName } = parcels[0];
    return {
      en: {
        title: 'Parcel cancelled',
        body: `The parcel from ${storeName} in order ${number} was cancelled.`,
      },
      sw: {
        title: 'Kifurushi kimeghairiwa',
        body: `Kifurushi cha ${storeName} katika oda ${number} kimeghairiwa.`,
      },
    };
  }
  if (reason === 'unpaid') {
    return {
      en: { title: 'Order cancelled', body: `Order ${number} was not paid in time.` },
      sw: { title: 'Oda imeghairiwa', body: `Oda ${number} haikulipiwa kwa wakati.` },
    };
  }
  return {
    en: { title: 'Order cancelled', body: `Order ${number} was cancelled.` },
    sw: { title: 'Oda imeghairiwa', body: `Oda ${number} imeghairiwa.` },
  };
}

export function describeCancellationForBuyer(outcome) {
  const text = getCancellationText(outcome);
  if (outcome.refundAmount > 0) {
    const amount = formatMoney(outcome.refundAmount);
    text.en.body += ` We will refund ${amount}.`;
    text.sw.body += ` Tutakurudishia ${amount}.`;
  }
  return { kind: 'orderCancelled', topic: 'orders', link: `/orders/${outcome.order.id}`, text };
}
