import { formatMoney } from '@fyeka/domain/money';
import { APPEAL_PERIOD_DAYS, SELLER_RESPONSE_DAYS } from '@fyeka/domain/returnStatus';
import { formatCode } from '@fyeka/domain/text';
import { notifyProfile } from '../inbox/notifyProfile.js';

const TEXT_BUILDERS = {
  returnRequested: ({ number, amount }) => ({
    en: {
      title: 'Return requested',
      body: `The buyer of order ${number} asks to return goods worth ${amount}. Answer within ${SELLER_RESPONSE_DAYS} days.`,
    },
    sw: {
      title: 'Ombi la kurudisha bidhaa',
      body: `Mteja wa oda ${number} anaomba kurudisha bidhaa za ${amount}. Jibu ndani ya siku ${SELLER_RESPONSE_DAYS}.`,
    },
  }),
  deliveryDisputed: ({ number }) => ({
    en: {
      title: 'Parcel reported missing',
      body: `The buyer says order ${number} never arrived. Fyeka will decide.`,
    },
    sw: {
      title: 'Kifurushi hakijafika',
      body: `Mteja anasema oda ${number} haikufika. Fyeka itaamua.`,
    },
  }),
  returnWithdrawn: ({ number }) => ({
    en: { title: 'Return withdrawn', body: `The buyer withdrew a return on order ${number}.` },
    sw: {
      title: 'Ombi limeondolewa',
      body: `Mteja ameondoa ombi la kurudisha bidhaa za oda ${number}.`,
    },
  }),
  returnAppealed: ({ number }) => ({
    en: {
      title: 'Rejection appealed',
      body: `The buyer of order ${number} has appealed. Fyeka will decide.`,
    },
    sw: {
      title: 'Mteja amekata rufaa',
      body: `Mteja wa oda ${number} amekata rufaa. Fyeka itaamua.`,
    },
  }),
  returnApproved: ({ number, storeName }) => ({
    en: {
      title: 'Return approved',
      body: `Send the goods from order ${number} back to ${storeName} to get your refund.`,
    },
    sw: {
      title: 'Ombi limekubaliwa',
      body: `Rudisha bidhaa za oda ${number} kwa ${storeName} ili urudishiwe pesa.`,
    },
  }),
  returnRejected: ({ number, storeName }) => ({
    en: {
      title: 'Return rejected',
      body: `${storeName} rejected your return on order ${number}. You can appeal within ${APPEAL_PERIOD_DAYS} days.`,
    },
    sw: {
      title: 'Ombi limekataliwa',
      body: `Duka la ${storeName} limekataa ombi lako la oda ${number}. Unaweza kukata rufaa ndani ya siku ${APPEAL_PERIOD_DAYS}.`,
    },
  }),
  returnRefundDue: ({ number, amount }) => ({
    en: {
      title: 'Your refund is next',
      body: `Your return on order ${number} is accepted. We will refund ${amount}.`,
    },
    sw: {
      title: 'Utarudishiwa pesa',
      body: `Ombi lako la oda ${number} limekamilika. Tutakurudishia ${amount}.`,
    },
  }),
  returnCompleted: ({ number }) => ({
    en: {
      title: 'Return completed',
      body: `You paid nothing for the goods returned from order ${number}, so no refund is due.`,
    },
    sw: {
      title: 'Bidhaa zimerudishwa',
      body: `Hukulipia bidhaa ulizorudisha za oda ${number}, kwa hiyo hakuna pesa ya kurudishiwa.`,
    },
  }),
  disputeApproved: ({ number }) => ({
    en: {
      title: 'Fyeka approved a return',
      body: `The buyer of order ${number} will send the goods back. Confirm when they arrive.`,
    },
    sw: {
      title: 'Fyeka imekubali ombi',
      body: `Mteja wa oda ${number} atarudisha bidhaa. Thibitisha zikifika.`,
    },
  }),
  disputeRefunded: ({ number }) => ({
    en: {
      title: 'Fyeka is refunding a buyer',
      body: `The return on order ${number} was decided for the buyer. It comes off your balance.`,
    },
    sw: {
      title: 'Fyeka inamrudishia mteja pesa',
      body: `Ombi la oda ${number} limeamuliwa kwa upande wa mteja. Pesa inakatwa kwenye salio lako.`,
    },
  }),
  disputeRejected: ({ number }) => ({
    en: {
      title: 'Fyeka rejected the return',
      body: `The return on order ${number} is closed with no refund.`,
    },
    sw: {
      title: 'Fyeka imekataa ombi',
      body: `Ombi la oda ${number} limefungwa bila kurudisha pesa.`,
    },
  }),
};

function describeReturnEvent({ orderNumber, refundAmount, storeName }, kind, link) {
  const values = { number: formatCode(orderNumber), amount: formatMoney(refundAmount), storeName };
  return { kind, topic: 'orders', link, text: TEXT_BUILDERS[kind](values) };
}

export function notifyBuyer(transaction, returnRequest, kind) {
  const notification = describeReturnEvent(returnRequest, kind, `/returns/${returnRequest.id}`);
  notifyProfile(transaction, returnRequest.profileId, notification);
}

export function notifySeller(transaction, returnRequest, kind) {
  const link = `/seller/return/${returnRequest.id}`;
  notifyProfile(
    transaction,
    returnRequest.sellerId,
    describeReturnEvent(returnRequest, kind, link),
  );
}
