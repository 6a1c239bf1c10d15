import { formatMoney } from '@fyeka/domain/money';

export function describeCommissionConfirmed(commission) {
  const amount = formatMoney(commission.amount);
  return {
    kind: 'commissionConfirmed',
    topic: 'money',
    link: '/earn',
    text: {
      en: { title: 'Commission confirmed', body: `${amount} was added to your balance.` },
      sw: { title: 'Kamisheni imethibitishwa', body: `${amount} zimeongezwa kwenye salio lako.` },
    },
  };
}
