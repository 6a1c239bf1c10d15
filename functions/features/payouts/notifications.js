import { formatMoney } from '@fyeka/domain/money';
import { formatPhone } from '@fyeka/domain/phone';

function describePayoutEvent(kind, { storeId }, text) {
  return { kind, topic: 'money', link: `${storeId ? '/seller/money' : '/earn'}?tab=payouts`, text };
}

export function describePayoutRequested(payout) {
  const amount = formatMoney(payout.amount);
  const phone = formatPhone(payout.mobileNumber);
  return describePayoutEvent('payoutRequested', payout, {
    en: {
      title: 'Payout requested',
      body: `We will send ${amount} to ${phone}. If you did not ask for this, contact us at once.`,
    },
    sw: {
      title: 'Umeomba kutoa pesa',
      body: `Tutatuma ${amount} kwenda ${phone}. Kama si wewe uliyeomba, wasiliana nasi mara moja.`,
    },
  });
}

export function describePayoutPaid(payout, receipt) {
  const amount = formatMoney(payout.amount);
  const phone = formatPhone(payout.mobileNumber);
  return describePayoutEvent('payoutPaid', payout, {
    en: { title: 'Payout sent', body: `We sent ${amount} to ${phone}. Receipt: ${receipt}.` },
    sw: {
      title: 'Pesa imetumwa',
      body: `Tumetuma ${amount} kwenda ${phone}. Risiti: ${receipt}.`,
    },
  });
}

export function describePayoutFailed(payout, note) {
  const amount = formatMoney(payout.amount);
  return describePayoutEvent('payoutFailed', payout, {
    en: { title: 'Payout failed', body: `${amount} is back in your balance. Reason: ${note}` },
    sw: {
      title: 'Kutuma pesa kumeshindikana',
      body: `${amount} zimerudi kwenye salio lako. Sababu: ${note}`,
    },
  });
}
