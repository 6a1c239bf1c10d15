import { formatMoney } from '@fyeka/domain/money';
import { formatCode } from '@fyeka/domain/text';

function describeFundsEvent(kind, text) {
  return { kind, topic: 'money', link: '/seller/money', text };
}

export function describeFundsReleased(parcel, releasedAmount) {
  const number = formatCode(parcel.orderNumber);
  const amount = formatMoney(releasedAmount);
  return describeFundsEvent('fundsReleased', {
    en: {
      title: 'Money available',
      body: `${amount} from order ${number} was added to your available balance.`,
    },
    sw: {
      title: 'Pesa iko tayari',
      body: `${amount} za oda ${number} zimeongezwa kwenye salio linalopatikana.`,
    },
  });
}

export function describeCashOrdersPaused(debtAmount) {
  const debt = formatMoney(debtAmount);
  return describeFundsEvent('cashOrdersPaused', {
    en: {
      title: 'Cash orders paused',
      body: `Your store owes Fyeka ${debt}. Repay it to take cash on delivery again.`,
    },
    sw: {
      title: 'Oda za lipa ukipokea zimesitishwa',
      body: `Duka lako linadaiwa ${debt} na Fyeka. Lipa deni ili upokee tena oda za lipa ukipokea.`,
    },
  });
}

export function describeRepaymentRecorded(repaidAmount, receipt) {
  const amount = formatMoney(repaidAmount);
  return describeFundsEvent('repaymentRecorded', {
    en: { title: 'Repayment received', body: `We received ${amount}. Receipt: ${receipt}.` },
    sw: { title: 'Malipo ya deni yamepokelewa', body: `Tumepokea ${amount}. Risiti: ${receipt}.` },
  });
}
