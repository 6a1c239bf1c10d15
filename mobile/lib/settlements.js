import { callServer } from './server';

// Sorts after every character of an order number, which makes a range query a prefix match.
const PREFIX_RANGE_END = '\uF8FF';

/** Matches bank orders in any status, because a transfer can arrive late or twice. */
export const describeTransferSearch = (numberPrefix) => ({
  collection: 'orders',
  where: [
    ['paymentMethod', '==', 'bank'],
    ['number', '>=', numberPrefix],
    ['number', '<', numberPrefix + PREFIX_RANGE_END],
  ],
  orderBy: [['number', 'asc']],
});

export const confirmBankTransfer = (input) => callServer('confirmBankTransfer', input);
export const settleRefund = (input) => callServer('settleRefund', input);
