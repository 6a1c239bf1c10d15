import { formatMoney } from '@fyeka/domain/money';
import { formatCode } from '@fyeka/domain/text';

const STRAY_CAUSE_TEXT = {
  latePayment: { en: 'The order was already cancelled.', sw: 'Oda ilikuwa imeshaghairiwa.' },
  duplicatePayment: { en: 'The order was already paid.', sw: 'Oda ilikuwa imeshalipiwa.' },
  wrongAmount: { en: 'That is not the order total.', sw: 'Kiasi hicho hakilingani na oda.' },
};

export function describeTransferAwaited(order) {
  const number = formatCode(order.number);
  const total = formatMoney(order.total);
  return {
    kind: 'transferAwaited',
    topic: 'orders',
    link: `/payment/${order.id}`,
    text: {
      en: {
        title: 'Waiting for your transfer',
        body: `Send ${total} with the reference ${number}.`,
      },
      sw: {
        title: 'Tunasubiri malipo ya benki',
        body: `Tuma ${total} ukitumia kumbukumbu ${number}.`,
      },
    },
  };
}

export function describePaymentFailed(order) {
  const number = formatCode(order.number);
  return {
    kind: 'paymentFailed',
    topic: 'orders',
    link: `/payment/${order.id}`,
    text: {
      en: { title: 'Payment failed', body: `Order ${number} is not paid yet. Try again.` },
      sw: { title: 'Malipo yameshindikana', body: `Oda ${number} bado haijalipiwa. Jaribu tena.` },
    },
  };
}

export function describeStrayPayment(order, amount, cause) {
  const number = formatCode(order.number);
  const money = formatMoney(amount);
  const causeText = STRAY_CAUSE_TEXT[cause];
  return {
    kind: 'strayPayment',
    topic: 'orders',
    link: `/orders/${order.id}`,
    text: {
      en: {
        title: `We will refund ${money}`,
        body: `We received ${money} for order ${number}. ${causeText.en}`,
      },
      sw: {
        title: `Tutakurudishia ${money}`,
        body: `Tumepokea ${money} kwa oda ${number}. ${causeText.sw}`,
      },
    },
  };
}
