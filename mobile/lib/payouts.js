import { callServer } from './server';

/** `storeId` is null for an earner's payouts. */
export const describePayouts = (profileId, storeId) => ({
  collection: 'payouts',
  where: [
    ['profileId', '==', profileId],
    ['storeId', '==', storeId],
  ],
  orderBy: [['sequence', 'desc']],
});

export const describeStatement = (storeId) => ({
  collection: 'ledger',
  where: [['storeId', '==', storeId]],
  orderBy: [['createdAt', 'desc']],
});

export const requestPayout = (input) => callServer('requestPayout', input);
export const settlePayout = (input) => callServer('settlePayout', input);
export const failPayout = (input) => callServer('failPayout', input);
export const recordRepayment = (input) => callServer('recordRepayment', input);
