import { formatMoney } from '@fyeka/domain/money';
import { formatCode } from '@fyeka/domain/text';

export function describeRefundSettled(refund, receipt) {
  const number = formatCode(refund.orderNumber);
  const amount = formatMoney(refund.amount);
  return {
    kind: 'refundSettled',
    topic: 'money',
    link: `/orders/${refund.orderId}`,
    text: {
      en: {
        title: 'Refund sent',
        body: `We sent you ${amount} for order ${number}. Receipt: ${receipt}.`,
      },
      sw: {
        title: 'Pesa imerudishwa',
        body: `Tumekutumia ${amount} za oda ${number}. Risiti: ${receipt}.`,
      },
    },
  };
}
