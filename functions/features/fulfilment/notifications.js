import { formatCode } from '@fyeka/domain/text';

export function describeParcelShipped({ orderId, orderNumber, storeName }) {
  const number = formatCode(orderNumber);
  return {
    kind: 'parcelShipped',
    topic: 'orders',
    link: `/orders/${orderId}`,
    text: {
      en: { title: 'Your parcel is on its way', body: `${storeName} has shipped order ${number}.` },
      sw: {
        title: 'Kifurushi chako kiko njiani',
        body: `Duka la ${storeName} limetuma oda ${number}.`,
      },
    },
  };
}

export function describeParcelDelivered({ orderId, orderNumber, storeName }) {
  const number = formatCode(orderNumber);
  return {
    kind: 'parcelDelivered',
    topic: 'orders',
    link: `/orders/${orderId}`,
    text: {
      en: {
        title: 'Parcel delivered',
        body: `${storeName} has delivered order ${number}. If anything is wrong, request a return.`,
      },
      sw: {
        title: 'Kifurushi kimefika',
        body: `Duka la ${storeName} limefikisha oda ${number}. Kama kuna tatizo, omba kurudisha bidhaa.`,
      },
    },
  };
}

export function describeReceiptConfirmed({ id, orderNumber }) {
  const number = formatCode(orderNumber);
  return {
    kind: 'receiptConfirmed',
    topic: 'orders',
    link: `/seller/parcel/${id}`,
    text: {
      en: { title: 'Parcel received', body: `The buyer has received order ${number}.` },
      sw: { title: 'Kifurushi kimepokelewa', body: `Mteja amepokea oda ${number}.` },
    },
  };
}
